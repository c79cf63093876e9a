import { DEGREES_PER_RADIAN } from '../../geo/geodesy';
import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_MS, INTERVAL_S } from '../constants';
import { computeMovingAverage, smoothPreservingPeaks } from '../math/filters';
import { findRangesBelow, setFlags } from '../math/ranges';
import { clamp } from '../math/statistics';
import { SERIES_FLAGS } from '../seriesFlags';
import { MAX_RIDING_LEAN_DEG, MIN_GPS_GAP_MS, MIN_RIDING_SPEED_MPS } from '../thresholds';
import { buildPath } from './buildPath';

const { GPS_GAP, SENSOR_GAP, LEAN_UNRELIABLE, NOT_RIDING } = SERIES_FLAGS;

/** Samples around a fall or a handled phone that are unreliable too. */
const DISTURBANCE_MARGIN = 20;
const MIN_HANDLING_SAMPLES = 30;
/** Farther than this from a fix, the dead-reckoned speed no longer supports a lean. */
const MAX_DEAD_RECKONING_SAMPLES = 600;
/** Forward-force noise, in (m/s²)²·s, above which acceleration needs the longer filter. */
const HIGH_FORWARD_NOISE = 0.2 ** 2;

/** Roll-rate noise, in (rad/s)²·s, above which the lean is better with a longer filter. */
const HIGH_ROLL_NOISE = 0.03 ** 2;
const HIGH_ROLL_NOISE_RADIUS = 4;

/** @returns {object[]} The sample ranges of more than 5 s without a valid fix. */
export function findGpsGaps({ startT, endT, length, fixes }) {
  const times = [startT, ...fixes.map(fix => fix.timestampMs), endT];
  const getSample = time => clamp(Math.round((time - startT) / INTERVAL_MS), 0, length);
  const ranges = [];
  for (let index = 1; index < times.length; index++) {
    if (times[index] - times[index - 1] > MIN_GPS_GAP_MS) {
      ranges.push({
        start: index === 1 ? 0 : getSample(times[index - 1]) + 1,
        end: index === times.length - 1 ? length : getSample(times[index]),
      });
    }
  }
  return ranges;
}

/**
 * Builds the 10 Hz series that the event detectors and the screens read.
 *
 * @param {{gpsGaps: object[], sensorGaps: object[], uncalibratedRanges: object[]}} spans Sample ranges.
 */
export function buildSeries(input, attitude, spans) {
  const { startT, length } = input;
  const leanDeg = smoothRoll(attitude);
  const speedMps = computeMovingAverage(attitude.speed, 1);
  const flags = new Uint8Array(length);
  const degreesPerRadian = DEGREES_PER_RADIAN;
  const maxLeanDeg = MAX_RIDING_LEAN_DEG;
  for (let index = 0; index < length; index++) {
    const lean = (leanDeg[index] *= degreesPerRadian);
    if (lean > maxLeanDeg || lean < -maxLeanDeg) {
      leanDeg[index] = Math.sign(lean) * maxLeanDeg;
      setFlags(flags, { start: index, end: index + 1 }, LEAN_UNRELIABLE, DISTURBANCE_MARGIN);
    }
  }
  for (const range of findRangesBelow(speedMps, MIN_RIDING_SPEED_MPS)) {
    setFlags(flags, range, NOT_RIDING);
  }
  flagSpans(flags, spans, attitude.disturbedRanges);

  return {
    startT,
    intervalMs: INTERVAL_MS,
    length,
    ...buildPath(input, attitude, flags),
    leanDeg,
    speedMps,
    accelerationG: differentiateSpeed(speedMps, attitude.blocks),
    pitchDeg: new Float32Array(length),
    flags,
  };
}

function smoothRoll({ roll, blocks }) {
  const isNoisy = isMedianNoiseAbove(blocks, 'rollNoise', HIGH_ROLL_NOISE);
  return smoothPreservingPeaks(isNoisy ? computeMovingAverage(roll, HIGH_ROLL_NOISE_RADIUS) : roll);
}

function isMedianNoiseAbove(blocks, name, limit) {
  const moving = blocks.filter(
    block => block.isMeasured && block.source.speedMps > MIN_RIDING_SPEED_MPS,
  );
  const noisyCount = moving.filter(block => block[name] > limit).length;
  return noisyCount > 0 && noisyCount >= moving.length / 2;
}

function flagSpans(flags, { gpsGaps, sensorGaps, uncalibratedRanges }, disturbedRanges) {
  for (const range of gpsGaps) {
    setFlags(flags, range, GPS_GAP);
    // A gap at an end of the ride has no fix on one side to correct the speed.
    const isOpen = range.start === 0 || range.end === flags.length;
    const reach = isOpen ? MAX_DEAD_RECKONING_SAMPLES / 6 : MAX_DEAD_RECKONING_SAMPLES;
    const start = range.start === 0 ? 0 : range.start + reach;
    const end = range.end === flags.length ? range.end : range.end - reach;
    // Dead reckoning does not survive a handled phone.
    const isHandled = disturbedRanges.some(
      other =>
        Math.min(other.end, range.end) - Math.max(other.start, range.start) >= MIN_HANDLING_SAMPLES,
    );
    setFlags(flags, isHandled ? range : { start, end }, LEAN_UNRELIABLE);
  }
  for (const range of sensorGaps) {
    // The filter replaces whole blocks.
    const start = Math.floor(range.start / BINS_PER_BLOCK) * BINS_PER_BLOCK;
    const end = Math.ceil(range.end / BINS_PER_BLOCK) * BINS_PER_BLOCK;
    setFlags(flags, range, SENSOR_GAP);
    setFlags(flags, { start, end }, LEAN_UNRELIABLE);
  }
  uncalibratedRanges.forEach(range => setFlags(flags, range, LEAN_UNRELIABLE));
  disturbedRanges.forEach(range => setFlags(flags, range, LEAN_UNRELIABLE, DISTURBANCE_MARGIN));
}

/** The fused speed follows the accelerometer between fixes, and has no gravity or grade in it. */
function differentiateSpeed(speedMps, blocks) {
  const radius = isMedianNoiseAbove(blocks, 'forwardNoise', HIGH_FORWARD_NOISE) ? 3 : 2;
  const accelerationG = new Float32Array(speedMps.length);
  const factor = 1 / (2 * radius * INTERVAL_S * GRAVITY_MPS2);
  for (let index = speedMps.length - radius - 1; index >= radius; index--) {
    accelerationG[index] = (speedMps[index + radius] - speedMps[index - radius]) * factor;
  }
  return accelerationG;
}
