import { MAX_RIDE_DURATION_MS } from '../analysis/thresholds';
import { i18n } from '../i18n/i18n';
import { createFixAligner } from './createFixAligner';
import { checkPermissions, checkStorage } from './endConditions';
import { getGpsQuality } from './getGpsQuality';
import {
  FLUSH_INTERVAL_MS,
  LOCK_SCREEN_INTERVAL_MS,
  MAX_CONSECUTIVE_FLUSH_FAILURES,
  MAX_STATIONARY_MS,
  STORAGE_CHECK_INTERVAL_MS,
} from './limits';
import { createSampleTimeConverter } from './rideClock';

const MIN_STARTED_AT_CORRECTION_MS = 2000;

/**
 * Streams the sensors into one ride's files, from a start or resume until `stop`.
 * Periodic work is driven by arriving samples, because timers stall on a locked Android phone.
 *
 * @param {object} services
 * @param {object} options
 * @param {object} options.ride
 * @param {object} options.writer From `rideStore.openSampleWriter`.
 * @param {object} options.rideClock From `createRideClock`.
 * @param {object} options.odometer From `createOdometer`, holding the distance so far.
 * @param {object} options.formatter From `createFormatter`, in the rider's units.
 * @param {(endReason: string) => void} options.onEndCondition Called when the ride must end.
 */
export function startCapture(
  services,
  { ride, writer, rideClock, odometer, formatter, onEndCondition },
) {
  const { appState, lockScreen, motionSensor, positionSensor, rideStore } = services;
  let { startedAt } = ride;
  let lastFix = null;
  let flushFailureCount = 0;
  let nextFlushT = 0;
  let nextLockScreenT = 0;
  let nextStorageCheckT = 0;
  let isStopped = false;

  function requestEnd(endReason) {
    if (endReason && !isStopped) {
      onEndCondition(endReason);
    }
  }

  // A check that fails says nothing about the ride, which therefore continues.
  function runCheck(check) {
    check(services).then(requestEnd, error => console.warn(`${check.name} failed`, error));
  }

  async function flushSamples() {
    try {
      await writer.flush();
      flushFailureCount = 0;
    } catch (error) {
      console.warn(`Flush failed for ride ${ride.id}`, error);
      flushFailureCount += 1;
      if (flushFailureCount >= MAX_CONSECUTIVE_FLUSH_FAILURES) {
        requestEnd('storage_full');
      }
    }
  }

  function updateLockScreen() {
    nextLockScreenT = rideClock.getElapsedMs() + LOCK_SCREEN_INTERVAL_MS;
    lockScreen.show({
      startedAt,
      title: i18n.t('recording.lockScreenTitle'),
      distanceText: formatter.formatDistance(odometer.getDistanceM()).text,
    });
  }

  // The lock screen's timer and a later resume both count from `startedAt` on the wall clock.
  function correctStartedAt() {
    if (Math.abs(rideClock.getStartedAt() - startedAt) >= MIN_STARTED_AT_CORRECTION_MS) {
      startedAt = rideClock.getStartedAt();
      updateLockScreen();
      rideStore
        .updateRide(ride.id, { startedAt })
        .catch(error => console.warn(`Could not correct startedAt of ride ${ride.id}`, error));
    }
  }

  function runDueTasks() {
    const nowT = rideClock.getElapsedMs();
    if (nowT < nextFlushT) {
      return;
    }
    nextFlushT = nowT + FLUSH_INTERVAL_MS;
    flushSamples();
    correctStartedAt();
    if (nowT >= nextLockScreenT) {
      updateLockScreen();
    }
    if (nowT >= nextStorageCheckT) {
      nextStorageCheckT = nowT + STORAGE_CHECK_INTERVAL_MS;
      runCheck(checkStorage);
    }
    if (nowT >= MAX_RIDE_DURATION_MS) {
      requestEnd('duration_limit');
    } else if (nowT - odometer.getLastMovingT() >= MAX_STATIONARY_MS) {
      requestEnd('stationary');
    }
  }

  function createSampleHandler(addSample) {
    const convertToRideTime = createSampleTimeConverter(rideClock);
    return (epochMs, x, y, z) => {
      const sampleT = convertToRideTime(epochMs);
      if (sampleT >= 0 && sampleT <= MAX_RIDE_DURATION_MS) {
        addSample(sampleT, x, y, z);
      }
      runDueTasks();
    };
  }

  const alignFix = createFixAligner(rideClock, fix => {
    if (fix.timestampMs <= MAX_RIDE_DURATION_MS) {
      lastFix = fix;
      writer.addFix(fix);
      odometer.addFix(fix);
    }
  });

  function handleAppStateChange(isActive) {
    flushSamples();
    if (isActive) {
      // iOS ends a Live Activity after 8 hours, and only the foreground can start another.
      updateLockScreen();
      runCheck(checkPermissions);
    }
  }

  const unsubscribeFunctions = [
    positionSensor.subscribe({
      onFix: fix => {
        alignFix(fix);
        runDueTasks();
      },
      // 'unavailable' is transient, as in a tunnel: the watch continues.
      onError: ({ reason }) =>
        requestEnd(reason === 'permission_denied' ? 'permission_revoked' : null),
    }),
    motionSensor.subscribe({
      onAcceleration: createSampleHandler(writer.addAcceleration),
      onRotationRate: createSampleHandler(writer.addRotationRate),
      onError: () => requestEnd('interrupted'),
    }),
    appState.subscribe(handleAppStateChange),
  ];
  updateLockScreen();

  return {
    flushSamples,

    getLiveStatus() {
      const elapsedMs = rideClock.getElapsedMs();
      return { elapsedMs, gpsQuality: getGpsQuality(lastFix, elapsedMs) };
    },

    /** Stops the sensors and writes what is buffered. Resolves to the ride's `endedAt`. */
    async stop() {
      isStopped = true;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      const endedAt = startedAt + Math.round(rideClock.getElapsedMs());
      try {
        await writer.close();
      } catch (error) {
        console.warn(`Final flush failed for ride ${ride.id}`, error);
      }
      return endedAt;
    },
  };
}
