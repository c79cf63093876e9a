import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useState } from 'react';
import { SAMPLE_RIDE_ID, sampleRideReader } from '../storage/sampleRide';
import { localApi } from './localApi';
import { useRide } from './rides';
import { useServices } from './ServicesContext';

/** The source of a ride's analysis: the RideStore, or the bundled sample ride. */
export function getRideReader(services, rideId) {
  return rideId === SAMPLE_RIDE_ID ? sampleRideReader : services.rideStore;
}

const analysisApi = localApi.injectEndpoints({
  endpoints: builder => ({
    // The argument also holds the ride's `analysisRevision`, so a new analysis is a new cache entry.
    readAnalysisPart: builder.query({
      query:
        ({ rideId, methodName }) =>
        services =>
          getRideReader(services, rideId)[methodName](rideId),
    }),
  }),
});

function useAnalysisPart(rideId, methodName) {
  const analysisRevision = useRide(rideId)?.analysisRevision ?? null;
  const { currentData, isError, refetch } = analysisApi.useReadAnalysisPartQuery(
    analysisRevision === null ? skipToken : { rideId, methodName, analysisRevision },
  );
  return { data: currentData, isError, refetch };
}

/** `{data: {ride, calibration, notes, accuracy, leanBands, track}, isError, refetch}` */
export function useRideOverview(rideId) {
  return useAnalysisPart(rideId, 'readOverview');
}

/** `{data: {corners, brakingZones, wheelies}, isError, refetch}` */
export function useRideEvents(rideId) {
  return useAnalysisPart(rideId, 'readEvents');
}

/** `{data: track, isError, refetch}` */
export function useRideThumbnail(rideId) {
  return useAnalysisPart(rideId, 'readThumbnail');
}

/**
 * The 10 Hz series within `range` (`{startT, endT}`); nothing is read while `range` is null.
 * Its typed arrays stay out of the Redux store.
 * @returns {{data: object|undefined, isError: boolean, refetch: () => void}}
 */
export function useRideSeries(rideId, range) {
  const services = useServices();
  const analysisRevision = useRide(rideId)?.analysisRevision;
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const refetch = useCallback(() => setAttemptCount(count => count + 1), []);
  const { startT, endT } = range ?? {};
  const requestKey = [rideId, analysisRevision, startT, endT, attemptCount].join();

  useEffect(() => {
    let isCurrent = true;
    if (startT !== undefined) {
      getRideReader(services, rideId)
        .readSeries(rideId, { startT, endT })
        .then(
          data => isCurrent && setResult({ requestKey, data }),
          error => isCurrent && setResult({ requestKey, error }),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [services, rideId, startT, endT, requestKey]);

  const currentResult = result?.requestKey === requestKey ? result : null;
  return { data: currentResult?.data, isError: Boolean(currentResult?.error), refetch };
}
