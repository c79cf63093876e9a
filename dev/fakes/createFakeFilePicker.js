import { v4 as createUuid } from 'uuid';
import { createFakeFileShare } from './createFakeFileShare';

function openFileDialog() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The `filePicker` service of the preview, on the browser's file input and downloads. */
export function createFakeFilePicker(fileSystem) {
  return {
    async pickFile() {
      const file = await openFileDialog();
      return file && { file, sizeBytes: file.size };
    },

    async copyToCache({ file }) {
      const directory = `${fileSystem.cacheDirectory}/${createUuid()}`;
      const path = `${directory}/picked-file`;
      await fileSystem.makeDirectory(directory);
      await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return path;
    },

    // Removes the source, as iOS does.
    async saveFile(file) {
      await createFakeFileShare(fileSystem).shareFile(file);
      await fileSystem.remove(file.path);
      return true;
    },
  };
}
