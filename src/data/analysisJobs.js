import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { ANALYSIS_VERSION } from '../analysis/analysisVersion';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { hasExhaustedAttempts, runCountedAttempt } from '../storage/analysisAttempts';
import { createTaskQueue } from '../storage/createTaskQueue';
import { loadRides } from './rides';

const PROGRESS_STEP_COUNT = 50;
const SLICE_DURATION_MS = 100;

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

/** Lets the progress render and sensor events run. A yield can cost a frame, so it is rate-limited. */
function createYieldControl(clock) {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise(resolve => setTimeout(resolve));
      sliceStartMs = clock.getMonotonicMs();
    }
  };
}

async function runAnalysis({ rideStore, clock }, rideId, changes, onProgress) {
  // Read when the job's turn comes, so that it uses the changes of the jobs before it.
  const ride = await rideStore.getRide(rideId);
  const recording = await rideStore.readRecording(rideId);
  const { firmMount, crop } = { ...ride, ...changes };
  const options = { firmMount, crop, onProgress, yieldControl: createYieldControl(clock) };
  const analysis = await analyzeRecording(recording, options);
  await rideStore.saveAnalysis(rideId, analysis, changes);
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

  const runJob = () => runAnalysis(services, rideId, changes, reportProgress);
  dispatch(setProgress({ rideId, progress: 0 }));
  try {
    await enqueueAnalysis(() => runCountedAttempt(services.keyValueStore, rideId, runJob));
    await dispatch(loadRides());
    dispatch(removeJob(rideId));
    return true;
  } catch (error) {
    console.warn(`Analysis of ride ${rideId} failed`, error);
    // A deleted ride can come back from a backup, and must not find a failed job then.
    const isDeleted = !getState().rides.some(ride => ride.id === rideId);
    dispatch(isDeleted ? removeJob(rideId) : markFailed(rideId));
    return false;
  }
};

/** A failed ride has no summary from which the rider could undo its crop. */
const hasFailedCrop = ride => ride.state === 'failed' && ride.crop !== null;

function isAnalysisPending(ride) {
  return (
    ride.state === 'processing' ||
    hasFailedCrop(ride) ||
    (ride.state !== 'recording' && ride.analysisVersion < ANALYSIS_VERSION)
  );
}

/**
 * Analyses, newest first, every ride that is unprocessed or was analysed by an older version. It
 * starts none during a recording, which needs the memory more. Never rejects.
 */
export const analyzePendingRides = () => async (dispatch, getState, services) => {
  const attemptedIds = new Set();
  const findNextRide = () => {
    const { rides, analysisJobs } = getState();
    return rides.find(
      ride => isAnalysisPending(ride) && !analysisJobs[ride.id] && !attemptedIds.has(ride.id),
    );
  };
  const isRecorderIdle = () => services.recorder.getState().status === 'idle';

  for (let ride = findNextRide(); ride && isRecorderIdle(); ride = findNextRide()) {
    attemptedIds.add(ride.id);
    // Claims the ride, so that a second call skips it.
    dispatch(setProgress({ rideId: ride.id, progress: 0 }));
    // An analysis that exhausts the memory would otherwise kill the app at every launch.
    if (await hasExhaustedAttempts(services.keyValueStore, ride.id)) {
      dispatch(markFailed(ride.id));
    } else {
      await dispatch(analyzeRide(ride.id, hasFailedCrop(ride) ? { crop: null } : undefined));
    }
  }
};

/** The ride's running or failed analysis, or undefined. */
export function useAnalysisJob(rideId) {
  return useSelector(state => state.analysisJobs[rideId]);
}
