import { readWholeFile } from '../dev/fakes/readWholeFile';

/**
 * The `filePicker` and `fileShare` services for tests. Files that leave the app collect in
 * `sentFiles`. Set `pickedBytes` to the file that the rider picks, and `isCancelling` to dismiss.
 */
export function createFakeFileDialogs(fileSystem) {
  const dialogs = { sentFiles: [], pickedBytes: null, isCancelling: false };

  async function sendFile({ path, mimeType }) {
    if (dialogs.isCancelling) {
      return false;
    }
    const bytes = await readWholeFile(fileSystem, path);
    dialogs.sentFiles.push({ name: path.split('/').pop(), mimeType, bytes });
    return true;
  }

  dialogs.fileShare = { shareFile: sendFile };
  dialogs.filePicker = {
    saveFile: sendFile,
    pickFile: async () => (dialogs.isCancelling ? null : { sizeBytes: dialogs.pickedBytes.length }),
    async copyToCache() {
      const directory = `${fileSystem.cacheDirectory}/picked`;
      await fileSystem.makeDirectory(directory);
      await fileSystem.writeBytes(`${directory}/picked-file`, dialogs.pickedBytes);
      return `${directory}/picked-file`;
    },
  };
  return dialogs;
}
