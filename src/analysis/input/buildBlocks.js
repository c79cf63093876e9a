import { getDistanceM, RADIANS_PER_DEGREE, wrapDegrees } from '../../geo/geodesy';
import { BINS_PER_BLOCK, BLOCK_MS, GRAVITY_MPS2 } from '../constants';
import { clamp } from '../math/statistics';
import { MIN_GPS_GAP_MS, MIN_RIDING_SPEED_MPS } from '../thresholds';

/** Across a longer gap the speeds at its ends say nothing about the speed inside it. */
const MAX_INTERPOLATED_GAP_MS = 180000;
const MAX_LATERAL_MPS2 = 2 * GRAVITY_MPS2;

/**
 * @typedef {object} Block One second: mean sensor readings, and the motion that GNSS alone implies.
 * @property {number} index
 * @property {object} force Device frame, m/s².
 * @property {object} rate Device frame, rad/s.
 * @property {boolean} hasGnss False inside a GPS gap, where the speed is a guess and turns are 0.
 * @property {number} speedMps
 * @property {number} forwardMps2
 * @property {number} turnRate About the vertical, left positive, rad/s.
 * @property {number} leanRad `atan(v·ω/g)`, right positive.
 * @property {number} leanRate rad/s.
 * @property {boolean} hasMotion Set by `assessSensors`.
 * @property {boolean} isForcePlausible Set by `assessSensors`.
 * @property {number} slowForceNoise (m/s²)²·s. Set by `assessSensors`.
 */

/** @returns {Block[]} `input.fixes` must be aligned to the motion clock and have speeds. */
export function buildBlocks({ startT, length, force, rate, fixes }) {
  const blocks = [];
  const sampleGnss = createGnssSampler(fixes);
  let start = sampleGnss(startT);
  for (let index = 0; index * BINS_PER_BLOCK < length; index++) {
    const end = sampleGnss(startT + (index + 1) * BLOCK_MS);
    const speedMps = (start.speedMps + end.speedMps) / 2;
    const hasGnss = start.isCovered && end.isCovered;
    const maxTurnRate = MAX_LATERAL_MPS2 / speedMps;
    const turnRate = hasGnss
      ? clamp(end.courseRad - start.courseRad, -maxTurnRate, maxTurnRate)
      : 0;
    const startBin = index * BINS_PER_BLOCK;
    const endBin = Math.min(length, startBin + BINS_PER_BLOCK);
    blocks.push({
      index,
      force: getBlockMean(force, startBin, endBin),
      rate: getBlockMean(rate, startBin, endBin),
      hasGnss,
      speedMps,
      forwardMps2: hasGnss ? end.speedMps - start.speedMps : 0,
      turnRate,
      leanRad: -Math.atan((speedMps * turnRate) / GRAVITY_MPS2),
      leanRate: 0,
      hasMotion: true,
      isForcePlausible: true,
      slowForceNoise: 0,
    });
    start = end;
  }
  for (let index = 1; index < blocks.length - 1; index++) {
    if (blocks[index - 1].hasGnss && blocks[index + 1].hasGnss) {
      blocks[index].leanRate = (blocks[index + 1].leanRad - blocks[index - 1].leanRad) / 2;
    }
  }
  return blocks;
}

function getBlockMean({ x, y, z }, start, end) {
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  for (let bin = start; bin < end; bin++) {
    sumX += x[bin];
    sumY += y[bin];
    sumZ += z[bin];
  }
  const count = end - start;
  return { x: sumX / count, y: sumY / count, z: sumZ / count };
}

/** Interpolates speed and the unwrapped counter-clockwise course at non-decreasing times. */
function createGnssSampler(fixes) {
  let index = 0;
  let courseRad = 0;
  let turnRad = getTurnRad(fixes[0], fixes[1]);
  return timestampMs => {
    while (index < fixes.length - 1 && fixes[index + 1].timestampMs <= timestampMs) {
      index++;
      courseRad += turnRad;
      turnRad = getTurnRad(fixes[index], fixes[index + 1] ?? fixes[index]);
    }
    const from = fixes[index];
    const to = fixes[index + 1];
    const elapsedMs = timestampMs - from.timestampMs;
    if (!to || elapsedMs < 0) {
      return { speedMps: from.speedMps, courseRad, isCovered: false };
    }
    const spanMs = to.timestampMs - from.timestampMs;
    const fraction = elapsedMs / spanMs;
    const isCovered = spanMs <= MIN_GPS_GAP_MS;
    const speedMps = from.speedMps + (to.speedMps - from.speedMps) * fraction;
    return {
      speedMps: isCovered ? speedMps : guessGapSpeed(from, to, fraction, speedMps),
      courseRad: courseRad + turnRad * fraction,
      isCovered,
    };
  };
}

/** The mean speed across a gap is at least that of the straight line between its ends. */
function guessGapSpeed(from, to, fraction, interpolatedMps) {
  const spanMs = to.timestampMs - from.timestampMs;
  const chordSpeedMps = (1000 * getDistanceM(from, to)) / spanMs;
  if (spanMs > MAX_INTERPOLATED_GAP_MS) {
    return chordSpeedMps;
  }
  const shortfallMps = Math.max(0, chordSpeedMps - (from.speedMps + to.speedMps) / 2);
  return interpolatedMps + 6 * fraction * (1 - fraction) * shortfallMps;
}

function getTurnRad(from, to) {
  const turnDeg = wrapDegrees(from.headingDeg - to.headingDeg);
  const isMoving = Math.min(from.speedMps, to.speedMps) > MIN_RIDING_SPEED_MPS;
  return isMoving && !Number.isNaN(turnDeg) ? turnDeg * RADIANS_PER_DEGREE : 0;
}
