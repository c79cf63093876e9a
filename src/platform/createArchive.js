import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

// The library's own `signal` option rejects while native code is still writing. `cancel` makes the
// operation itself reject, after which its files can be removed safely.
async function runOperation(startOperation, { onProgress, signal }) {
  if (signal?.aborted) {
    throw new Error('The archive operation was cancelled before it started');
  }
  const cancelOperation = () => cancel();
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancelOperation);
  try {
    await startOperation();
  } finally {
    signal?.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

/** ZIP files, streamed by native code. `onProgress` receives 0..1 and `signal` cancels. */
export function createArchive() {
  return {
    /** Archives the contents of `directories`, without their own names, to a new file. */
    compress: ({ directories, archivePath, ...controls }) =>
      runOperation(() => zip(directories, archivePath, BEST_SPEED), controls),

    /** @returns {Promise<{path: string, sizeBytes: number, isDirectory: boolean, isEncrypted: boolean}[]>} */
    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        sizeBytes: size,
        isDirectory,
        isEncrypted,
      }));
    },

    /** Extracts the entries at or below `entryPaths`, which must not be empty. */
    extract: ({ archivePath, entryPaths, directory, ...controls }) =>
      runOperation(() => unzip(archivePath, directory, { entries: entryPaths }), controls),
  };
}
