import { analyzeRide } from './analysisJobs';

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
