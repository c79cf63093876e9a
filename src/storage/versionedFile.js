// The phone's file system neither writes atomically nor moves over an existing file. A document is
// therefore written under a temporary name and moved to `<name>.<revision>.json`; only then is the
// previous revision removed. An interruption leaves the old document or the new one, never a mix.

const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.json(\.tmp)?$/;

async function listRevisions(fileSystem, directory, name) {
  const entries = await fileSystem.listDirectory(directory);
  return entries
    .map(entry => FILE_NAME_PATTERN.exec(entry.name))
    .filter(match => match?.[1] === name)
    .map(([fileName, , revision, temporarySuffix]) => ({
      path: `${directory}/${fileName}`,
      revision: Number(revision),
      isTemporary: temporarySuffix !== undefined,
    }))
    .sort((first, second) => second.revision - first.revision);
}

/**
 * Atomically replaces the JSON document `name` in an existing `directory`. The caller runs writes
 * and reads of one document one at a time.
 */
export async function writeVersionedJson(fileSystem, directory, name, value) {
  const previousFiles = await listRevisions(fileSystem, directory, name);
  const path = `${directory}/${name}.${(previousFiles[0]?.revision ?? 0) + 1}.json`;
  await fileSystem.writeText(`${path}.tmp`, JSON.stringify(value));
  await fileSystem.move(`${path}.tmp`, path);
  for (const file of previousFiles) {
    await fileSystem.remove(file.path);
  }
}

/**
 * @returns {Promise<*>} The newest revision of the document, or null if none was ever completed.
 * Rejects if `directory` is missing, and with a SyntaxError if the file is damaged.
 */
export async function readVersionedJson(fileSystem, directory, name) {
  const files = await listRevisions(fileSystem, directory, name);
  const newestFile = files.find(file => !file.isTemporary);
  return newestFile ? JSON.parse(await fileSystem.readText(newestFile.path)) : null;
}
