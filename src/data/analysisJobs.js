import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { ANALYSIS_VERSION } from '../analysis/analysisVersion';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { createTaskQueue } from '../storage/createTaskQueue';
import { loadRides } from './rides';

const PROGRESS_STEP_COUNT = 50;

/** By ride id, `{status: 'running'|'failed', progress}` for each analysis that has not succeeded. */
export const analysisJobsSlice = createSlice({
  name: 'analysisJobs',
  initialState: {},
  reducers: {
    setProgress(jobs, { payload: { rideId, progress } }) {
      jobs[rideId] = { status: 'running', progress };
    },
    markFailed(jobs, { payload: rideId }) {
      jobs[rideId] = { status: 'failed', progress: 0 };
    },
    removeJob(jobs, { payload: rideId }) {
      delete jobs[rideId];
    },
  },
});

const { setProgress, markFailed, removeJob } = analysisJobsSlice.actions;

// One at a time, since an analysis holds a whole ride in memory.
const enqueueAnalysis = createTaskQueue();

async function runAnalysis(rideStore, rideId, changes, onProgress) {
  const ride = await rideStore.getRide(rideId);
  if (!ride) {
    throw new Error(`Ride ${rideId} was deleted before its analysis started`);
  }
  const { firmMount, crop } = { ...ride, ...changes };
  const recording = await rideStore.readRecording(rideId);
  const analysis = await analyzeRecording(recording, { firmMount, crop, onProgress });
  if (changes) {
    // If the app dies before the save, this state has the ride analysed again at the next launch.
    await rideStore.updateRide(rideId, { ...changes, state: 'processing' });
  }
  await rideStore.saveAnalysis(rideId, analysis);
}

/**
 * Analyses a stored ride; its earlier analysis stays readable meanwhile. Never rejects.
 * @param {{firmMount?: boolean, crop?: object|null}} [changes] Stored only if the analysis succeeds.
 * @returns A thunk that resolves to whether the analysis succeeded.
 */
export const analyzeRide = (rideId, changes) => async (dispatch, getState, services) => {
  function reportProgress(exactProgress) {
    const progress = Math.floor(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (progress !== getState().analysisJobs[rideId]?.progress) {
      dispatch(setProgress({ rideId, progress }));
    }
  }

  dispatch(setProgress({ rideId, progress: 0 }));
  try {
    await enqueueAnalysis(() => runAnalysis(services.rideStore, rideId, changes, reportProgress));
    await dispatch(loadRides());
    dispatch(removeJob(rideId));
    return true;
  } catch (error) {
    console.warn(`Analysis of ride ${rideId} failed`, error);
    dispatch(markFailed(rideId));
    return false;
  }
};

function isAnalysisPending(ride) {
  return (
    ride.state === 'processing' ||
    (ride.state !== 'recording' && ride.analysisVersion < ANALYSIS_VERSION)
  );
}

/** Analyses, newest first, every ride that is unprocessed or was analysed by an older version. */
export const analyzePendingRides = () => async (dispatch, getState) => {
  const attemptedIds = new Set();
  const findNextRide = () => {
    const { rides, analysisJobs } = getState();
    return rides.find(
      ride => isAnalysisPending(ride) && !analysisJobs[ride.id] && !attemptedIds.has(ride.id),
    );
  };
  for (let ride = findNextRide(); ride; ride = findNextRide()) {
    attemptedIds.add(ride.id);
    await dispatch(analyzeRide(ride.id));
  }
};

/** The ride's running or failed analysis, or undefined. */
export function useAnalysisJob(rideId) {
  return useSelector(state => state.analysisJobs[rideId]);
}
