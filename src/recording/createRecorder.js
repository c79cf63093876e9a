import { v4 as createUuid } from 'uuid';
import { createFormatter, resolveUnits } from '../i18n/createFormatter';
import { i18n } from '../i18n/i18n';
import { createTaskQueue } from '../storage/createTaskQueue';
import { readSettings } from '../storage/settingsStorage';
import { createOdometer } from './createOdometer';
import { planRecovery } from './endConditions';
import { getDefaultRideName } from './getDefaultRideName';
import { createRideClock } from './rideClock';
import { findStartBlockers } from './startBlockers';
import { startCapture } from './startCapture';

/**
 * @typedef {object} RecorderState
 * @property {'idle'|'recording'|'stopping'|'save_failed'} status After 'save_failed' the samples
 *   are stored but the ride is not yet marked as ended; `stop` tries again.
 * @property {string|null} rideId The ride being recorded.
 * @property {string|null} finishedRideId The ride that has just ended, until the app has shown it.
 */

function waitUntilActive(appState) {
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(isActive => {
      if (isActive) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Records rides from the sensors into `services.rideStore`. It lives outside the React tree. */
export function createRecorder(services) {
  const listeners = new Set();
  // Recovery, start and stop run one at a time, so a double tap or a late error cannot interleave.
  const enqueue = createTaskQueue();
  let state = { status: 'idle', rideId: null, finishedRideId: null };
  let capture = null;
  let endChanges = null;
  let finalLiveStatus = { elapsedMs: 0, gpsQuality: 'searching' };

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener(state));
  }

  function startBackgroundTask() {
    return services.backgroundTask.start({
      title: i18n.t('recording.lockScreenTitle'),
      description: i18n.t('recording.serviceDescription'),
      // iOS expires the task after about 30 s; background location keeps the ride going.
      onExpiration: () => capture?.flushSamples(),
    });
  }

  async function releaseDevice() {
    try {
      await services.backgroundTask.stop();
    } catch (error) {
      console.warn('Could not stop the background task', error);
    }
    // Android's service owns the notification until it has stopped.
    await services.lockScreen.hide();
  }

  async function captureRide(ride, { rideClock, odometer, gap }) {
    const settings = await readSettings(services.keyValueStore);
    const writer = services.rideStore.openSampleWriter(ride.id);
    if (gap) {
      writer.addGap(gap);
    }
    capture = startCapture(services, {
      ride,
      writer,
      rideClock,
      odometer,
      formatter: createFormatter(resolveUnits(settings, services.locale)),
      onEndCondition: endReason =>
        enqueue(() => state.rideId === ride.id && stopRide(endReason)).catch(error =>
          console.warn(`Could not end ride ${ride.id} (${endReason})`, error),
        ),
    });
    setState({ status: 'recording', rideId: ride.id, finishedRideId: null });
  }

  async function startRide({ firmMount }) {
    if (state.status !== 'idle') {
      return [];
    }
    const blockers = await findStartBlockers(services);
    if (blockers.length > 0) {
      return blockers;
    }
    const rideClock = createRideClock(services.clock, 0);
    const startedAt = rideClock.getStartedAt();
    const name = getDefaultRideName(startedAt);
    const ride = await services.rideStore.createRide({
      id: createUuid(),
      name,
      startedAt,
      firmMount,
    });
    try {
      await startBackgroundTask();
      await captureRide(ride, { rideClock, odometer: createOdometer() });
    } catch (error) {
      await releaseDevice();
      await services.rideStore.deleteRide(ride.id);
      throw error;
    }
    return [];
  }

  async function markFinished(rideId, { endedAt, endReason }) {
    await services.rideStore.updateRide(rideId, { state: 'processing', endedAt, endReason });
    setState({ status: 'idle', rideId: null, finishedRideId: rideId });
  }

  async function stopRide(endReason) {
    if (state.status === 'idle') {
      return;
    }
    setState({ status: 'stopping' });
    if (capture) {
      finalLiveStatus = capture.getLiveStatus();
      endChanges = { endedAt: await capture.stop(), endReason };
      capture = null;
    }
    try {
      await markFinished(state.rideId, endChanges);
    } catch (error) {
      setState({ status: 'save_failed' });
      throw error;
    } finally {
      await releaseDevice();
    }
  }

  async function resumeRide(ride, { lastSampleT, resumeT }) {
    const rideClock = createRideClock(services.clock, resumeT);
    const odometer = createOdometer();
    odometer.addStoredFixes((await services.rideStore.readRecording(ride.id)).fixes);
    if (!(await services.backgroundTask.isRunning())) {
      await startBackgroundTask();
    }
    const gap = { startT: lastSampleT, endT: Math.round(rideClock.getElapsedMs()) };
    await captureRide(ride, { rideClock, odometer, gap });
  }

  async function recoverRide(ride, { canResume }) {
    let plan = null;
    try {
      plan = await planRecovery(services, ride);
      if (canResume && plan.endReason === null) {
        await resumeRide(ride, plan);
        return;
      }
    } catch (error) {
      console.warn(`Could not resume ride ${ride.id}`, error);
    }
    // Without a plan, the analysis sets `endedAt`.
    await markFinished(ride.id, {
      endedAt: plan && ride.startedAt + plan.lastSampleT,
      endReason: plan?.endReason ?? 'interrupted',
    });
  }

  async function recoverRides() {
    if (state.status !== 'idle') {
      return;
    }
    const rides = await services.rideStore.listRides();
    const unfinishedRides = rides.filter(ride => ride.state === 'recording');
    // Android may restart the service without a screen. Only the foreground can start a new one.
    const isServiceRunning = await services.backgroundTask.isRunning();
    if (unfinishedRides.length > 0 && !isServiceRunning && !services.appState.isActive()) {
      await waitUntilActive(services.appState);
    }
    // Oldest first, so that the one ride that may resume comes last.
    for (const ride of [...unfinishedRides].reverse()) {
      try {
        await recoverRide(ride, { canResume: ride === unfinishedRides[0] });
      } catch (error) {
        console.warn(`Could not recover ride ${ride.id}`, error);
      }
    }
    if (state.status === 'idle') {
      await releaseDevice();
    }
  }

  return {
    /** Resumes or finishes the ride of a killed process. Call it once at launch; never rejects. */
    recover: () => enqueue(recoverRides).catch(error => console.warn('Recovery failed', error)),

    /**
     * Starts a ride. Rejects, leaving no ride behind, if the phone refuses the background task.
     * @param {{firmMount: boolean}} options
     * @returns {Promise<import('./startBlockers').StartBlocker[]>} Empty once the ride records.
     */
    start: options => enqueue(() => startRide(options)),

    /** Ends the ride and leaves it in the state 'processing'. */
    stop: () => enqueue(() => stopRide(null)),

    /** Resolves once every recovery, start and stop requested so far has finished. */
    waitUntilSettled: () => enqueue(() => undefined),

    clearFinishedRide: () => setState({ finishedRideId: null }),

    /** @returns {RecorderState} The same object until the state changes. */
    getState: () => state,

    /** Calls `listener` with each new state. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Values that change continuously, for a screen to poll. They freeze when the ride ends. */
    getLiveStatus: () => capture?.getLiveStatus() ?? finalLiveStatus,
  };
}
