import { RADIANS_PER_DEGREE, wrapDegrees } from '../../geo/geodesy';
import { INTERVAL_MS, INTERVAL_S } from '../constants';
import { getQuantile } from '../math/statistics';
import { MIN_GPS_GAP_MS, MIN_RIDING_SPEED_MPS } from '../thresholds';

const MIN_VELOCITY_NOISE_MPS = 0.06;
const DEFAULT_VELOCITY_NOISE_MPS = 0.3;
const MAX_NOISE_SAMPLE_COUNT = 600;
// Manoeuvres inflate the upper quantiles, so the lower quartile measures the noise. For a third
// difference of white noise it is 0.319·√20 standard deviations.
const NOISE_QUANTILE = 0.25;
const NOISE_QUANTILE_DEVIATIONS = 0.319 * Math.sqrt(20);

/**
 * Measures the receiver's velocity noise, and assigns each aligned fix to its nearest sample.
 *
 * @returns {object} `noise` (`speedMps`, `crossTrackMps`), each fix's index in `samples`, and
 *   `readFix(index)`, which gives a fix with its `delayS` after that sample and its `forwardMps2`.
 */
export function prepareGnss({ startT, fixes }) {
  const getPosition = fix => (fix.timestampMs - startT) / INTERVAL_MS;
  const samples = fixes.map(fix => Math.round(getPosition(fix)));
  return {
    samples,
    readFix(index) {
      const fix = fixes[index];
      const previous = fixes[index - 1] ?? fix;
      const next = fixes[index + 1] ?? fix;
      const spanMs = next.timestampMs - previous.timestampMs;
      const hasNeighbors = spanMs > 0 && spanMs < MIN_GPS_GAP_MS;
      return {
        delayS: (getPosition(fix) - samples[index]) * INTERVAL_S,
        speedMps: fix.speedMps,
        headingDeg: fix.headingDeg,
        forwardMps2: hasNeighbors ? (1000 * (next.speedMps - previous.speedMps)) / spanMs : 0,
        isSpeedDerived: fix.isSpeedDerived,
        isHeadingDerived: fix.isHeadingDerived,
      };
    },
    noise: {
      speedMps: measureNoise(fixes, (from, to) => to.speedMps - from.speedMps),
      crossTrackMps: measureNoise(
        fixes,
        (from, to, speedMps) =>
          wrapDegrees(to.headingDeg - from.headingDeg) * RADIANS_PER_DEGREE * speedMps,
      ),
    },
  };
}

function measureNoise(fixes, getChange) {
  const stride = Math.ceil(fixes.length / MAX_NOISE_SAMPLE_COUNT);
  const magnitudes = [];
  for (let index = 3; index < fixes.length; index += stride) {
    const { speedMps } = fixes[index - 1];
    const difference =
      getChange(fixes[index - 1], fixes[index], speedMps) -
      2 * getChange(fixes[index - 2], fixes[index - 1], speedMps) +
      getChange(fixes[index - 3], fixes[index - 2], speedMps);
    if (speedMps > MIN_RIDING_SPEED_MPS && Number.isFinite(difference)) {
      magnitudes.push(Math.abs(difference) / NOISE_QUANTILE_DEVIATIONS);
    }
  }
  const noiseMps = getQuantile(magnitudes, NOISE_QUANTILE, DEFAULT_VELOCITY_NOISE_MPS);
  return Math.hypot(noiseMps, MIN_VELOCITY_NOISE_MPS);
}
