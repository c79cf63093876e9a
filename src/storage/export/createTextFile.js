/* global TextEncoder */
import { appendByteRange, verifyFileSize } from '../fileOperations';

/**
 * Creates a UTF-8 file to write in parts. The text is encoded here, natively, because the file
 * library's encoder is JavaScript and costs more than producing the text.
 * @returns {Promise<(text: string) => Promise<void>>} Appends, and rejects unless all was written.
 */
export async function createTextFile(fileSystem, path) {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  await fileSystem.writeText(path, '');
  return async function appendText(text) {
    const bytes = encoder.encode(text);
    await appendByteRange(fileSystem, path, bytes);
    sizeBytes += bytes.length;
    await verifyFileSize(fileSystem, path, sizeBytes);
  };
}
