import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SAMPLE_RIDE_ID, sampleRideReader } from '../storage/sampleRide';
import { analyzePendingRides } from './analysisJobs';
import { localApi } from './localApi';
import { loadRides, useRide } from './rides';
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

/** A failed read marks the ride's analysis as outdated in the RideStore; this replaces it. */
const repairDamagedRides = () => async dispatch => {
  await dispatch(loadRides());
  await dispatch(analyzePendingRides());
};

/** Makes a query's `refetch` also repair a damaged analysis. The query is loading meanwhile. */
function useRepairingQuery(rideId, { data, isError, refetch }) {
  const dispatch = useDispatch();
  const isAnalyzing = useSelector(state => state.analysisJobs[rideId]?.status === 'running');
  function repairAndRefetch() {
    refetch();
    dispatch(repairDamagedRides()).catch(error => console.warn('Could not list the rides', error));
  }
  return { data, isError: isError && !isAnalyzing, refetch: repairAndRefetch };
}

function useAnalysisPart(rideId, methodName) {
  const analysisRevision = useRide(rideId)?.analysisRevision ?? null;
  const { currentData, isError, refetch } = analysisApi.useReadAnalysisPartQuery(
    analysisRevision === null ? skipToken : { rideId, methodName, analysisRevision },
  );
  return useRepairingQuery(rideId, { data: currentData, isError, refetch });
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
  const refetch = () => setAttemptCount(count => count + 1);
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
  const isError = Boolean(currentResult?.error);
  return useRepairingQuery(rideId, { data: currentResult?.data, isError, refetch });
}
