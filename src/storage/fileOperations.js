// Bytes cross to native code as base64, converted in JavaScript. Large transfers are split, which
// bounds both the memory and the time for which one conversion blocks the screen.
const MAX_TRANSFER_BYTES = 256 * 1024;

/** Reads `length` bytes at `position` into a new, aligned buffer. Rejects if the file is shorter. */
export async function readByteRange(fileSystem, path, position, length) {
  const bytes = new Uint8Array(length);
  for (let offset = 0; offset < length; offset += MAX_TRANSFER_BYTES) {
    const expectedLength = Math.min(MAX_TRANSFER_BYTES, length - offset);
    const chunk = await fileSystem.readBytes(path, position + offset, expectedLength);
    if (chunk.length !== expectedLength) {
      throw new Error(`${path} ends before byte ${position + length}`);
    }
    bytes.set(chunk, offset);
  }
  return bytes;
}

/** Appends `bytes` of any length. */
export async function appendByteRange(fileSystem, path, bytes) {
  for (let offset = 0; offset < bytes.length; offset += MAX_TRANSFER_BYTES) {
    await fileSystem.appendBytes(path, bytes.subarray(offset, offset + MAX_TRANSFER_BYTES));
  }
}

/** Rejects unless the file has the expected size: on iOS a failed append can report success. */
export async function verifyFileSize(fileSystem, path, expectedSizeBytes) {
  const actualSizeBytes = await fileSystem.getSize(path);
  if (actualSizeBytes !== expectedSizeBytes) {
    throw new Error(`${path} has ${actualSizeBytes} bytes, expected ${expectedSizeBytes}`);
  }
}

export async function removeIfExists(fileSystem, path) {
  if (await fileSystem.exists(path)) {
    await fileSystem.remove(path);
  }
}

/** Creates `directory`, discarding anything that it held. */
export async function resetDirectory(fileSystem, directory) {
  await removeIfExists(fileSystem, directory);
  await fileSystem.makeDirectory(directory);
}

/** Total size of the files below `directory`, in bytes. */
export async function getDirectorySize(fileSystem, directory) {
  let sizeBytes = 0;
  for (const entry of await fileSystem.listDirectory(directory)) {
    sizeBytes += entry.isDirectory
      ? await getDirectorySize(fileSystem, `${directory}/${entry.name}`)
      : entry.sizeBytes;
  }
  return sizeBytes;
}
