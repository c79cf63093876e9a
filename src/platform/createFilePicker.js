import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { PICKED_FILE_NAME } from '../storage/fileTransfer';
import { toFilePath, toFileUrl } from './fileUrls';

function returnNullIfCancelled(error) {
  if (error?.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** The system's open and save dialogs. */
export function createFilePicker() {
  return {
    /**
     * Offers every file type, because document providers disagree on the MIME type of a ZIP file.
     * @returns {Promise<{uri: string, sizeBytes: number|null}|null>} Null if the rider cancelled.
     */
    async pickFile() {
      const files = await pick({ mode: 'import' }).catch(returnNullIfCancelled);
      return files && { uri: files[0].uri, sizeBytes: files[0].size };
    },

    /** Resolves to the path of a copy, alone in a new cache directory that the caller removes. */
    async copyToCache({ uri }) {
      const [result] = await keepLocalCopy({
        files: [{ uri, fileName: PICKED_FILE_NAME }],
        destination: 'cachesDirectory',
      });
      if (result.status !== 'success') {
        throw new Error(`Could not copy the picked file: ${result.copyError}`);
      }
      return toFilePath(result.localUri);
    },

    /**
     * Saves a file where the rider chooses; resolves to false if they cancelled. iOS moves the file
     * instead of copying it, so `path` may no longer exist afterwards.
     */
    async saveFile({ path, mimeType }) {
      const results = await saveDocuments({
        sourceUris: [toFileUrl(path)],
        fileName: path.split('/').pop(),
        mimeType,
        copy: false,
      }).catch(returnNullIfCancelled);
      if (results?.[0].error) {
        throw new Error(`Could not save ${path}: ${results[0].error}`);
      }
      return results !== null;
    },
  };
}
