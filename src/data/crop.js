import { analyzeRide } from './analysisJobs';

const MIN_IDLE_END_MS = 5 * 60 * 1000;
/** Kept after the last riding moment, so that the final braking and stop stay in the ride. */
const STOP_MARGIN_MS = 10000;

/**
 * @param {object} analyzedRide `Analysis.ride`.
 * @returns {number|null} Where to end a ride that finishes with five minutes or more of no riding.
 */
export function findSuggestedEndT({ endT, ridingEndT }) {
  const hasIdleEnd = Number.isFinite(ridingEndT) && endT - ridingEndT >= MIN_IDLE_END_MS;
  return hasIdleEnd ? ridingEndT + STOP_MARGIN_MS : null;
}

/**
 * Analyses a ride again within `crop` (`{startT, endT}`), or whole if it is null. A crop that would
 * leave a failed ride is reverted, because a failed ride has no summary from which to undo it.
 * @returns A thunk that resolves to 'applied', 'too_short' or 'failed'.
 */
export const changeCrop = (rideId, crop) => async (dispatch, getState) => {
  const findRide = () => getState().rides.find(ride => ride.id === rideId);
  const previousCrop = findRide().crop;
  if (!(await dispatch(analyzeRide(rideId, { crop })))) {
    return 'failed';
  }
  if (crop !== null && findRide()?.state === 'failed') {
    await dispatch(analyzeRide(rideId, { crop: previousCrop }));
    return 'too_short';
  }
  return 'applied';
};
