import { removeTransferFiles } from '../storage/fileTransfer';
import { signOut } from './account';
import { localApi } from './localApi';
import { loadRides } from './rides';
import { loadSettings } from './settings';

/**
 * Returns the app to its state after installation. Rejects if any part could not be deleted, and
 * can then be repeated.
 */
export const deleteAllData = () => async (dispatch, _, services) => {
  // First, because it can wait 15 s for the server, and a kill then must not leave half the data.
  await dispatch(signOut());
  try {
    await services.rideStore.deleteAllRides();
    await services.segmentStore.clear();
    await removeTransferFiles(services.fileSystem);
    await services.tileSource.clearCache();
    // Last, so that no ride outlives the privacy zones.
    await services.keyValueStore.clear();
  } finally {
    dispatch(localApi.util.resetApiState());
    await dispatch(loadRides());
  }
  await dispatch(loadSettings());
};
