// What backup, restore and export share: working directories, the free-space check and errors.
import { removeIfExists } from './fileOperations';

/** Stays free after a transfer, so that a ride can still be recorded. */
const RESERVED_BYTES = 50e6;

/** The name of the file picker's copy, which it puts in a cache directory with a random name. */
export const PICKED_FILE_NAME = 'picked-file';

const getTransferDirectory = fileSystem => `${fileSystem.cacheDirectory}/transfer`;

/** A failure whose cause can be explained to the rider. `reason` selects the message. */
export class TransferError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'TransferError';
    this.reason = reason;
    this.details = details;
  }
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) {
    throw new TransferError('cancelled', 'The transfer was cancelled');
  }
}

export async function assertFreeSpace(fileSystem, requiredBytes) {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new TransferError('no_space', `${missingBytes} more bytes must be free`, {
      missingBytes,
    });
  }
}

/** Returns an empty working directory, discarding what an earlier transfer left behind. */
export async function prepareTransferDirectory(fileSystem) {
  const directory = getTransferDirectory(fileSystem);
  await removeTransferFiles(fileSystem);
  await fileSystem.makeDirectory(directory);
  return directory;
}

/** Removes every working file and every copy of a picked file. They can hold complete tracks. */
export async function removeTransferFiles(fileSystem) {
  await removeIfExists(fileSystem, getTransferDirectory(fileSystem));
  for (const { name, isDirectory } of await fileSystem.listDirectory(fileSystem.cacheDirectory)) {
    const directory = `${fileSystem.cacheDirectory}/${name}`;
    if (isDirectory && (await fileSystem.exists(`${directory}/${PICKED_FILE_NAME}`))) {
      await fileSystem.remove(directory);
    }
  }
}

/** Formats an epoch time as YYYY-MM-DD in the phone's time zone, for file names. */
export function formatFileDate(epochMs) {
  const offsetMs = new Date(epochMs).getTimezoneOffset() * 60000;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 10);
}
