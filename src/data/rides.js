import { createSelector, createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { i18n } from '../i18n/i18n';
import { getSampleRide, SAMPLE_RIDE_ID } from '../storage/sampleRide';
import { localApi } from './localApi';

export const ridesSlice = createSlice({
  name: 'rides',
  initialState: [],
  reducers: { setRides: (_, action) => action.payload },
});

/** Reads the list from the RideStore. Dispatch it after any change to the store. */
export const loadRides = () => async (dispatch, _, services) => {
  // The list must not offer to open or delete a ride that is about to resume.
  await services.recorder.waitUntilSettled();
  const rides = await services.rideStore.listRides();
  // A ride whose metadata was lost is recovered without its name.
  const namedRides = rides.map(ride =>
    ride.name ? ride : { ...ride, name: i18n.t('rides.recoveredName') },
  );
  dispatch(ridesSlice.actions.setRides(namedRides));
  dispatch(localApi.util.invalidateTags(['Rides']));
};

export const updateRide = (rideId, changes) => async (dispatch, _, services) => {
  await services.rideStore.updateRide(rideId, changes);
  await dispatch(loadRides());
};

export const deleteRide = rideId => async (dispatch, _, services) => {
  await services.rideStore.deleteRide(rideId);
  await dispatch(loadRides());
  // Erases the ride's corner positions now. After a failure, the next read of segments does it.
  services.segmentStore.synchronize().catch(error => console.warn('Segment update failed', error));
};

/** The rider's own rides, newest first. */
export function useRides() {
  return useSelector(ridesSlice.selectSlice);
}

const selectRidesById = createSelector(
  [ridesSlice.selectSlice],
  rides => new Map(rides.map(ride => [ride.id, ride])),
);

/** A stored ride or the sample ride; undefined once it has been deleted. */
export function useRide(rideId) {
  return useSelector(state =>
    rideId === SAMPLE_RIDE_ID ? getSampleRide() : selectRidesById(state).get(rideId),
  );
}

const storageApi = localApi.injectEndpoints({
  endpoints: builder => ({
    getUsedBytes: builder.query({
      query: () => services => services.rideStore.getUsedBytes(),
      providesTags: ['Rides'],
    }),
  }),
});

/** The size of all stored rides; undefined until it is known. */
export function useUsedBytes() {
  return storageApi.useGetUsedBytesQuery().data;
}
