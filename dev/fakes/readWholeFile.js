import { readByteRange } from '../../src/storage/fileOperations';

export async function readWholeFile(fileSystem, path) {
  return readByteRange(fileSystem, path, 0, await fileSystem.getSize(path));
}
