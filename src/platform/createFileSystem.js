/* global TextEncoder */
import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

async function getSize(path) {
  return (await stat(path)).size;
}

/** A length of 0 reads to the end on iOS, and a read at the end of the file throws on Android. */
async function readBytes(path, position, length) {
  const readableLength = Math.min(length, (await getSize(path)) - position);
  if (readableLength <= 0) {
    return new Uint8Array(0);
  }
  return toByteArray(await read(path, readableLength, position, 'base64'));
}

function writeBytes(path, bytes) {
  return writeFile(path, fromByteArray(bytes), 'base64');
}

/** iOS rejects an existing destination and Android overwrites it. This rejects on both. */
async function move(from, to) {
  if (await exists(to)) {
    throw new Error(`EEXIST: destination ${to} already exists`);
  }
  await moveFile(from, to);
}

async function listDirectory(path) {
  const entries = await readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.isDirectory() ? 0 : entry.size,
  }));
}

/**
 * Files in the app's container, by absolute path. The container moves between iOS installs, so
 * store no path. No write is atomic or creates a parent directory. Text is UTF-8.
 * On iOS an append can resolve with nothing written, so callers compare the size afterwards.
 */
export function createFileSystem() {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    makeDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    listDirectory,
    exists,
    getSize,
    readBytes,
    writeBytes,
    appendBytes: (path, bytes) => appendFile(path, fromByteArray(bytes), 'base64'),
    readText: path => readFile(path, 'utf8'),
    // Hermes encodes natively; the library's own UTF-8 encoder is JavaScript.
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    move,
    remove: unlink,
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
  };
}
