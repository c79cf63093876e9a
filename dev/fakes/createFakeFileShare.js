import { readWholeFile } from './readWholeFile';

const OBJECT_URL_LIFETIME_MS = 60000;

/** The `fileShare` service of the preview: the browser downloads the file. */
export function createFakeFileShare(fileSystem) {
  return {
    async shareFile({ path, mimeType }) {
      const blob = new Blob([await readWholeFile(fileSystem, path)], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = path.split('/').pop();
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
      return true;
    },
  };
}
