import Share from 'react-native-share';
import { toFileUrl } from './fileUrls';

/** The system's share sheet. Android can share only from the cache directory. */
export function createFileShare() {
  return {
    /**
     * Resolves to false if the rider dismissed the sheet. On Android the receiving app may read the
     * file after this resolves, so the caller keeps it.
     */
    async shareFile({ path, mimeType }) {
      const result = await Share.open({
        url: toFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      });
      return result.success;
    },
  };
}
