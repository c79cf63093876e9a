import { createFakeFileSystem } from '../../test/createFakeFileSystem';

const DATABASE_NAME = 'tornante-files';
// Keyed by [path, offset], so that an append stores only its own bytes. A directory's value is null.
const STORE_NAME = 'chunks';

function awaitRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open(DATABASE_NAME, 1);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return awaitRequest(request);
}

async function loadChunks(database, fileSystem) {
  const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
  const [keys, chunks] = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest));
  for (const [index, [path]] of keys.entries()) {
    if (chunks[index] === null) {
      await fileSystem.makeDirectory(path);
    } else {
      await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
      await fileSystem.appendBytes(path, chunks[index]);
    }
  }
}

function deleteTree(store, path) {
  store.delete(IDBKeyRange.bound([path], [path, Infinity]));
  store.delete(IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]));
}

/** The in-memory file system, mirrored to IndexedDB so that it survives a reload of the preview. */
export async function createPersistentFileSystem() {
  const database = await openDatabase();
  const memory = createFakeFileSystem();
  await loadChunks(database, memory);

  function runTransaction(writeChanges) {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite', { durability: 'relaxed' });
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      writeChanges(transaction.objectStore(STORE_NAME));
    });
  }

  // Mirrors the result whether or not `operation` succeeds: a failed write can leave a partial file.
  async function mirrorTrees(paths, operation) {
    try {
      await operation;
    } finally {
      const isPresent = await Promise.all(paths.map(memory.exists));
      const entries = paths.filter((_, index) => isPresent[index]).flatMap(memory.listTree);
      await runTransaction(store => {
        paths.forEach(path => deleteTree(store, path));
        entries.forEach(({ path, bytes }) => store.put(bytes, [path, 0]));
      });
    }
  }

  const getSizeOrZero = async path => ((await memory.exists(path)) ? memory.getSize(path) : 0);

  async function appendBytes(path, bytes) {
    const offset = await getSizeOrZero(path);
    try {
      await memory.appendBytes(path, bytes);
    } finally {
      const writtenBytes = bytes.slice(0, (await getSizeOrZero(path)) - offset);
      if (writtenBytes.length > 0) {
        await runTransaction(store => store.put(writtenBytes, [path, offset]));
      }
    }
  }

  return {
    ...memory,
    appendBytes,
    writeBytes: (path, bytes) => mirrorTrees([path], memory.writeBytes(path, bytes)),
    writeText: (path, text) => mirrorTrees([path], memory.writeText(path, text)),
    move: (from, to) => mirrorTrees([from, to], memory.move(from, to)),
    remove: path => mirrorTrees([path], memory.remove(path)),
    async makeDirectory(path) {
      await memory.makeDirectory(path);
      await runTransaction(store => store.put(null, [path, 0]));
    },
  };
}
