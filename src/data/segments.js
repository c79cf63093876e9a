import { skipToken } from '@reduxjs/toolkit/query/react';
import { updateExcludedApexTs } from '../segments/passes';
import { buildPassProfile, getProfileRange } from '../segments/passProfile';
import { localApi } from './localApi';
import { updateRide } from './rides';

async function readPassProfile(rideStore, segment, { rideId, cornerId }) {
  const { corners, brakingZones } = await rideStore.readEvents(rideId);
  const corner = corners[cornerId];
  const brakingZone = brakingZones.find(({ id }) => id === corner.brakingZoneId);
  const series = await rideStore.readSeries(rideId, getProfileRange(corner, brakingZone));
  return buildPassProfile({ segment, corner, brakingZone, series });
}

const segmentApi = localApi.enhanceEndpoints({ addTagTypes: ['SegmentNames'] }).injectEndpoints({
  endpoints: builder => ({
    listSegments: builder.query({
      // Immer skips a frozen value; it would otherwise walk tens of thousands of segments.
      query: minPassCount => async services =>
        Object.freeze(await services.segmentStore.listSegments({ minPassCount })),
      structuralSharing: false,
      providesTags: ['Rides', 'SegmentNames'],
    }),
    getSegment: builder.query({
      query: segmentId => services => services.segmentStore.getSegment(segmentId),
      providesTags: ['Rides', 'SegmentNames'],
    }),
    findCornerSegment: builder.query({
      query:
        ({ rideId, corner }) =>
        services =>
          services.segmentStore.findCornerSegment(rideId, corner),
      providesTags: ['Rides'],
    }),
    readPassProfiles: builder.query({
      query:
        ({ course, passKeys }) =>
        services =>
          Promise.all(passKeys.map(key => readPassProfile(services.rideStore, course, key))),
      providesTags: ['Rides'],
    }),
  }),
});

/** `{data: {segments, totalCount}, isError, refetch}`. Another filter's data stays while it loads. */
export function useSegments(minPassCount) {
  const { data, isError, refetch } = segmentApi.useListSegmentsQuery(minPassCount);
  return { data, isError, refetch };
}

/** `{data, isError, refetch}`: the segment with its passes, or null once no ride has the corner. */
export function useSegment(segmentId) {
  const { currentData, isError, refetch } = segmentApi.useGetSegmentQuery(segmentId);
  return { data: currentData, isError, refetch };
}

/** `{data, isError, refetch}`: one PassProfile for each of `passes`. */
export function usePassProfiles({ direction, heading, lengthM, encodedPath }, passes) {
  const { currentData, isError, refetch } = segmentApi.useReadPassProfilesQuery({
    course: { direction, heading, lengthM, encodedPath },
    passKeys: passes.map(({ rideId, cornerId }) => ({ rideId, cornerId })),
  });
  return { data: currentData, isError, refetch };
}

/**
 * @returns {{segmentId: string, passCount: number, bestPass: {rideId, cornerId}|null}|null} Null
 * while loading, without a `corner`, and for a corner that counts towards no segment.
 */
export function useCornerSegment(rideId, corner) {
  const request = corner ? { rideId, corner } : skipToken;
  return segmentApi.useFindCornerSegmentQuery(request).currentData ?? null;
}

/** A null `name` restores the default name. */
export const renameSegment = (segmentId, name) => async (dispatch, _, services) => {
  await services.segmentStore.renameSegment(segmentId, name, services.clock.now());
  dispatch(segmentApi.util.invalidateTags(['SegmentNames']));
};

/** Leaves a pass out of its segment's bests, or counts it again. */
export const setPassExcluded = (pass, isExcluded) => async (dispatch, _, services) => {
  const { corners } = await services.rideStore.readEvents(pass.rideId);
  const ride = await services.rideStore.getRide(pass.rideId);
  const corner = corners[pass.cornerId];
  const excludedApexTs = updateExcludedApexTs(ride.excludedApexTs, corner, isExcluded);
  await dispatch(updateRide(pass.rideId, { excludedApexTs }));
};
