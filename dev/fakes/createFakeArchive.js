import { unzipSync, zipSync } from 'fflate';
import { readWholeFile } from './readWholeFile';

const normalizePath = path => path.replaceAll('\\', '/').replace(/\/+$/, '');
const isDirectoryEntry = path => /[/\\]$/.test(path);

function reportProgress({ onProgress, signal }, progress) {
  if (signal?.aborted) {
    throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
  }
  onProgress?.(progress);
}

async function listFiles(fileSystem, directory, entryPrefix = '') {
  const files = [];
  for (const { name, isDirectory } of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    const entryPath = entryPrefix + name;
    files.push(
      ...(isDirectory ? await listFiles(fileSystem, path, `${entryPath}/`) : [{ path, entryPath }]),
    );
  }
  return files;
}

/**
 * The `archive` service on fflate, in memory. Like the phone's library it rejects a selection that
 * matches nothing, and like its iOS side it keeps a backslash as part of a file name. It rejects an
 * existing archive, to which the Android side would append.
 */
export function createFakeArchive(fileSystem) {
  return {
    async compress({ directories, archivePath, ...controls }) {
      if (await fileSystem.exists(archivePath)) {
        throw new Error(`${archivePath} already exists`);
      }
      const files = (
        await Promise.all(directories.map(path => listFiles(fileSystem, path)))
      ).flat();
      const contents = {};
      for (const [index, { path, entryPath }] of files.entries()) {
        reportProgress(controls, index / files.length);
        contents[entryPath] = await readWholeFile(fileSystem, path);
      }
      await fileSystem.writeBytes(archivePath, zipSync(contents, { level: 1 }));
      reportProgress(controls, 1);
    },

    async listEntries(archivePath) {
      const entries = [];
      unzipSync(await readWholeFile(fileSystem, archivePath), {
        filter({ name, originalSize }) {
          const isDirectory = isDirectoryEntry(name);
          entries.push({ path: name, sizeBytes: originalSize, isDirectory, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },

    async extract({ archivePath, entryPaths, directory, ...controls }) {
      const prefixes = entryPaths.map(path => `${normalizePath(path)}/`);
      const isSelected = ({ name }) =>
        !isDirectoryEntry(name) &&
        prefixes.some(prefix => `${normalizePath(name)}/`.startsWith(prefix));
      const archiveBytes = await readWholeFile(fileSystem, archivePath);
      const files = Object.entries(unzipSync(archiveBytes, { filter: isSelected }));
      if (files.length === 0) {
        throw new Error('None of the requested entries were found in the archive');
      }
      for (const [index, [entryPath, bytes]] of files.entries()) {
        reportProgress(controls, index / files.length);
        const path = `${directory}/${entryPath}`;
        await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
        await fileSystem.writeBytes(path, bytes);
      }
      reportProgress(controls, 1);
    },
  };
}
