import { removeTransferFiles } from '../storage/fileTransfer';
import { signOut } from './account';
import { localApi } from './localApi';
import { loadRides } from './rides';
import { loadSettings } from './settings';

/** Returns the app to its state after installation. Rejects if any part could not be deleted. */
export const deleteAllData = () => async (dispatch, _, services) => {
  await services.rideStore.deleteAllRides();
  await services.segmentStore.clear();
  await services.tileSource.clearCache();
  await removeTransferFiles(services.fileSystem);
  await dispatch(signOut());
  await services.keyValueStore.clear();
  dispatch(localApi.util.resetApiState());
  await dispatch(loadRides());
  await dispatch(loadSettings());
};
