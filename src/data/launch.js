import { analyzePendingRides } from './analysisJobs';
import { clearTransferCache } from './fileTransfers';
import { loadRides } from './rides';
import { restoreSession } from './session';
import { loadSettings } from './settings';

/** Loads what the first screen needs, then starts the background work. Rejects if storage fails. */
export const launchApp = () => async dispatch => {
  await Promise.all([dispatch(loadSettings()), dispatch(loadRides()), dispatch(restoreSession())]);
  dispatch(clearTransferCache());
  dispatch(analyzePendingRides());
};
