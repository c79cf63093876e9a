const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
const DEFAULT_FREE_BYTES = 64e9;

const createDirectoryNode = () => ({ children: new Map() });
const createFileNode = () => ({ buffer: new Uint8Array(0), sizeBytes: 0 });
const splitPath = path => path.split('/').filter(Boolean);
const getContent = file => file.buffer.subarray(0, file.sizeBytes);

function createError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

function getTotalSize(node) {
  return node.children
    ? [...node.children.values()].reduce((sum, child) => sum + getTotalSize(child), 0)
    : node.sizeBytes;
}

/**
 * An in-memory `fileSystem` service that keeps the traps of the phone's: a write creates no parent
 * directory and truncates in place, a full disk leaves a partial write, `move` and `copy` reject an
 * existing destination, `remove` rejects a missing path, and a read of no bytes or at the end of a
 * file is an error. `setFreeBytes` and `setDropsAppends` inject faults.
 */
export function createFakeFileSystem() {
  const root = createDirectoryNode();
  let freeBytes = DEFAULT_FREE_BYTES;
  let dropsAppends = false;

  const findNode = names => names.reduce((node, name) => node?.children?.get(name), root);

  function getNode(path) {
    const node = findNode(splitPath(path));
    if (!node) {
      throw createError('ENOENT', path);
    }
    return node;
  }

  function getFile(path) {
    const node = getNode(path);
    if (node.children) {
      throw createError('EISDIR', path);
    }
    return node;
  }

  function getParentEntry(path) {
    const names = splitPath(path);
    const name = names.pop();
    const siblings = findNode(names)?.children;
    if (!siblings) {
      throw createError('ENOENT', path);
    }
    return { siblings, name };
  }

  function addNode(path, node) {
    const { siblings, name } = getParentEntry(path);
    if (siblings.has(name)) {
      throw createError('EEXIST', path);
    }
    siblings.set(name, node);
    return node;
  }

  function detachNode(path) {
    const { siblings, name } = getParentEntry(path);
    siblings.delete(name);
  }

  const exists = path => findNode(splitPath(path)) !== undefined;
  const openFile = path => (exists(path) ? getFile(path) : addNode(path, createFileNode()));

  function appendToFile(file, path, bytes) {
    const writtenBytes = bytes.subarray(0, Math.min(bytes.length, freeBytes));
    const sizeBytes = file.sizeBytes + writtenBytes.length;
    if (sizeBytes > file.buffer.length) {
      const buffer = new Uint8Array(Math.max(sizeBytes, file.buffer.length * 2));
      buffer.set(getContent(file));
      file.buffer = buffer;
    }
    file.buffer.set(writtenBytes, file.sizeBytes);
    file.sizeBytes = sizeBytes;
    freeBytes -= writtenBytes.length;
    if (writtenBytes.length < bytes.length) {
      throw createError('ENOSPC', path);
    }
  }

  async function writeBytes(path, bytes) {
    const file = openFile(path);
    freeBytes += file.sizeBytes;
    file.sizeBytes = 0;
    appendToFile(file, path, bytes);
  }

  async function appendBytes(path, bytes) {
    if (!(dropsAppends && exists(path))) {
      appendToFile(openFile(path), path, bytes);
    }
  }

  function makeDirectory(path) {
    let node = root;
    for (const name of splitPath(path)) {
      if (!node.children.has(name)) {
        node.children.set(name, createDirectoryNode());
      }
      node = node.children.get(name);
      if (!node.children) {
        throw createError('ENOTDIR', path);
      }
    }
  }

  function listTree(path) {
    const node = getNode(path);
    if (!node.children) {
      return [{ path, bytes: getContent(node).slice() }];
    }
    const descendants = [...node.children.keys()].flatMap(name => listTree(`${path}/${name}`));
    return [{ path, bytes: null }, ...descendants];
  }

  makeDirectory(DOCUMENT_DIRECTORY);
  makeDirectory(CACHE_DIRECTORY);

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    makeDirectory: async path => makeDirectory(path),
    exists: async path => exists(path),
    getSize: async path => getFile(path).sizeBytes,
    getFreeBytes: async () => freeBytes,
    writeBytes,
    appendBytes,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    readText: async path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(getContent(getFile(path))),

    async readBytes(path, position, length) {
      const file = getFile(path);
      if (length <= 0 || position >= file.sizeBytes) {
        throw createError('EINVAL', `${path}, position ${position}, length ${length}`);
      }
      return getContent(file).slice(position, position + length);
    },

    // Listed in reverse creation order, because the phone promises no order.
    async listDirectory(path) {
      const { children } = getNode(path);
      if (!children) {
        throw createError('ENOTDIR', path);
      }
      return [...children].reverse().map(([name, node]) => ({
        name,
        isDirectory: node.children !== undefined,
        sizeBytes: node.sizeBytes ?? 0,
      }));
    },

    async move(from, to) {
      addNode(to, getNode(from));
      detachNode(from);
    },

    async remove(path) {
      freeBytes += getTotalSize(getNode(path));
      detachNode(path);
    },

    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },

    /** While true, an append to an existing file resolves and writes nothing, as can occur on iOS. */
    setDropsAppends(isEnabled) {
      dropsAppends = isEnabled;
    },

    /** Lists `path` and all below it as `{path, bytes}`, parents first; directories have null bytes. */
    listTree,
  };
}
