import { offsetPosition } from '../src/geo/geodesy';

const START_POSITION = { lat: 46.5, lon: 10.4 };
const FIX_INTERVAL_MS = 1000;
const GRAVITY_MPS2 = 9.81;

/** Resolves once the promises that are already settling have run. */
export const waitForPendingWork = () => new Promise(resolve => setImmediate(resolve));

/**
 * Feeds a fake device the samples of an upright bike on a straight road to the north.
 * @param {object} device From `createFakeDevice`.
 */
export function createSensorFeed({ clock, motionSensor, positionSensor }, startNorthM = 0) {
  let northM = startNorthM;
  let sinceFixMs = 0;

  function emitFix(speedMps) {
    const position = offsetPosition(START_POSITION, { eastM: 0, northM });
    positionSensor.emitFix({
      timestampMs: clock.now(),
      ...position,
      speedMps,
      headingDeg: 0,
      hAccM: 4,
    });
  }

  return {
    getNorthM: () => northM,

    /** Advances the clock by `durationMs`. An `intervalMs` above 1000 thins the fixes too. */
    async ride(durationMs, { speedMps = 20, intervalMs = 20, hasFixes = true } = {}) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
        clock.advance(intervalMs);
        northM += (speedMps * intervalMs) / 1000;
        sinceFixMs += intervalMs;
        motionSensor.emitAcceleration(clock.now(), 0, 0, GRAVITY_MPS2);
        motionSensor.emitRotationRate(clock.now(), 0, 0, 0);
        if (sinceFixMs >= FIX_INTERVAL_MS) {
          sinceFixMs = 0;
          if (hasFixes) {
            emitFix(speedMps);
          }
          await waitForPendingWork();
        }
      }
      await waitForPendingWork();
    },
  };
}
