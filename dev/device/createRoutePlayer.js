import { simulateRoute } from './routes';

export const SAMPLE_INTERVAL_MS = 10;
const SAMPLES_PER_SECOND = 1000 / SAMPLE_INTERVAL_MS;
// Every route begins with a longer standstill than this.
const STANDSTILL_SAMPLE_COUNT = 5 * SAMPLES_PER_SECOND;

const convertUnknown = value => (Number.isNaN(value) ? null : value);

/** Plays a simulated route into a fake device. Past the route's end the bike stands still. */
export function createRoutePlayer({ clock, motionSensor, positionSensor }, routeOptions) {
  const { motion, fixes } = simulateRoute(routeOptions);

  return {
    emitMotion(sampleIndex) {
      const index =
        sampleIndex < motion.ax.length ? sampleIndex : sampleIndex % STANDSTILL_SAMPLE_COUNT;
      const epochMs = Math.round(clock.now());
      motionSensor.emitAcceleration(epochMs, motion.ax[index], motion.ay[index], motion.az[index]);
      motionSensor.emitRotationRate(epochMs, motion.gx[index], motion.gy[index], motion.gz[index]);
    },

    /** Emits the fix that is due at `sampleIndex`, if any. */
    emitDueFix(sampleIndex) {
      const sinceFirstFixS =
        (sampleIndex - Math.round(fixes.timestampMs[0] / SAMPLE_INTERVAL_MS)) / SAMPLES_PER_SECOND;
      if (!Number.isInteger(sinceFirstFixS)) {
        return;
      }
      const index = Math.min(sinceFirstFixS, fixes.lat.length - 1);
      positionSensor.emitFix({
        timestampMs: Math.round(clock.now()),
        lat: fixes.lat[index],
        lon: fixes.lon[index],
        speedMps: index < sinceFirstFixS ? 0 : convertUnknown(fixes.speedMps[index]),
        headingDeg: convertUnknown(fixes.headingDeg[index]),
        hAccM: fixes.hAccM[index],
      });
    },
  };
}
