import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_MS } from '../constants';
import { computeMovingAverage, interpolateAt } from '../math/filters';
import { countFlags, findRangesBelow, mergeRanges, setFlags } from '../math/ranges';
import { SERIES_FLAGS } from '../seriesFlags';
import {
  BRAKING_DECELERATION_G,
  MIN_BRAKING_DURATION_MS,
  MIN_RIDING_SPEED_MPS,
  MIN_TRAIL_BRAKING_OVERLAP_MS,
} from '../thresholds';
import { findCrossings, getTimeAt, listUnreliable, measureDistances } from './eventSpans';

/** A zone stays whole through a dip of its deceleration that remains above this, less noise. */
const MIN_DIP_DECELERATION_G = 0.15;
const MAX_DIP_SAMPLES = 15;
/** The peak is a mean over this many samples to each side per m/s²·√s of noise. */
const PEAK_RADIUS_PER_NOISE = 10;
const MAX_PEAK_RADIUS = 5;
/** No road tire decelerates harder: beyond this it is a crash or a GNSS fault. */
const MAX_DECELERATION_G = 1.8;
/** Under vibration, a zone's loss of speed must exceed the minimum by this many deviations. */
const MIN_Z_SCORE = 2;
const MAX_SPEED_MARGIN_MPS = 1;
const MIN_SPEED_LOSS_MPS = (BRAKING_DECELERATION_G * GRAVITY_MPS2 * MIN_BRAKING_DURATION_MS) / 1000;
const MIN_GNSS_LOSS_SHARE = 0.55;
/** A zone belongs to the corner that it overlaps, or that starts this soon after it. */
const MAX_CORNER_DELAY_MS = 3000;

/**
 * Finds the braking zones, sets the `BRAKING` flag over them, and sets `brakingZoneId` on `corners`.
 *
 * @param {object[]} blocks Bike-frame blocks, for the accelerometer's noise and the GNSS speed.
 * @returns {object[]} The zones in time order.
 */
export function detectBrakingZones(series, corners, blocks) {
  const { accelerationG } = series;
  const getForwardNoise = sample => blocks[Math.floor(sample / BINS_PER_BLOCK)].forwardNoise;
  const getDeceleration = index => -accelerationG[index];
  const ranges = mergeRanges(
    findRangesBelow(accelerationG, -BRAKING_DECELERATION_G),
    (previous, next) =>
      next.start - previous.end <= MAX_DIP_SAMPLES &&
      accelerationG
        .subarray(previous.end, next.start)
        .every(value => -value > getMinDipG(getForwardNoise(next.start))),
  );
  const spans = ranges
    .map(range => ({
      ...range,
      ...findCrossings(series, range, getDeceleration, BRAKING_DECELERATION_G),
      peakDecelG: measurePeakG(accelerationG, range, getForwardNoise(range.start)),
    }))
    .filter(span => isBrakingZone(series, span, getForwardNoise(span.start)))
    .filter(span => isShownByGnss(series, span, blocks));
  spans.forEach(span => setFlags(series.flags, span, SERIES_FLAGS.BRAKING));

  const zones = spans.map((span, id) => describeZone(series, span, id));
  linkToCorners(zones, corners);
  return zones;
}

function getMinDipG(forwardNoise) {
  const marginG = (MIN_Z_SCORE * Math.sqrt(forwardNoise)) / GRAVITY_MPS2;
  return Math.max(MIN_DIP_DECELERATION_G / 3, MIN_DIP_DECELERATION_G - marginG);
}

/** The greatest of many noisy samples is too great, so noise calls for a longer mean. */
function measurePeakG(accelerationG, { start, end }, forwardNoise) {
  const radius = Math.min(
    Math.floor(PEAK_RADIUS_PER_NOISE * Math.sqrt(forwardNoise)),
    Math.floor((end - start) / 4),
    MAX_PEAK_RADIUS,
  );
  const averages = computeMovingAverage(accelerationG.subarray(start, end), radius);
  return -averages.reduce((min, value) => Math.min(min, value));
}

function isBrakingZone({ flags, speedMps }, span, forwardNoise) {
  const lossMps =
    interpolateAt(speedMps, span.startPosition) - interpolateAt(speedMps, span.endPosition);
  const isInGpsGap = countFlags(flags, span, SERIES_FLAGS.GPS_GAP) > 0;
  // In a GPS gap, no fix limits the accelerometer's error.
  const marginMps =
    (isInGpsGap ? 2 : 1) * Math.min(MAX_SPEED_MARGIN_MPS, MIN_Z_SCORE * Math.sqrt(forwardNoise));
  const isUnobserved =
    isInGpsGap &&
    countFlags(flags, span, SERIES_FLAGS.SENSOR_GAP | SERIES_FLAGS.LEAN_UNRELIABLE) > 0;
  return (
    (span.endPosition - span.startPosition) * INTERVAL_MS >= MIN_BRAKING_DURATION_MS &&
    lossMps >= MIN_SPEED_LOSS_MPS + marginMps &&
    speedMps[span.start] > MIN_RIDING_SPEED_MPS &&
    span.peakDecelG < MAX_DECELERATION_G &&
    !isUnobserved
  );
}

/** Vibration that aliases to near 0 Hz can pass for braking, but the GNSS speed does not fall. */
function isShownByGnss({ speedMps }, { start, end }, blocks) {
  const sources = blocks
    .slice(
      Math.max(0, Math.round(start / BINS_PER_BLOCK) - 1),
      Math.round(end / BINS_PER_BLOCK) + 1,
    )
    .map(block => block.source);
  const gnssLossMps = sources.reduce((sum, source) => sum + Math.max(0, -source.forwardMps2), 0);
  return (
    sources.some(source => !source.hasGnss || !source.isForcePlausible) ||
    gnssLossMps >= MIN_GNSS_LOSS_SHARE * (speedMps[start] - speedMps[end - 1])
  );
}

function describeZone(series, span, id) {
  return {
    id,
    startT: getTimeAt(series, span.startPosition),
    endT: getTimeAt(series, span.endPosition),
    peakDecelG: span.peakDecelG,
    startSpeed: interpolateAt(series.speedMps, span.startPosition),
    endSpeed: interpolateAt(series.speedMps, span.endPosition),
    trailBraked: false,
    overlapS: 0,
    cornerId: null,
    ...measureDistances(series, span),
    unreliable: listUnreliable(series, span),
  };
}

function linkToCorners(zones, corners) {
  let firstIndex = 0;
  for (const zone of zones) {
    while (corners[firstIndex]?.apexT <= zone.startT) {
      firstIndex++;
    }
    // Braking that begins after an apex is for the next corner, even while the bike still leans.
    let index = firstIndex;
    while (corners[index + 1]?.startT < zone.endT) {
      index++;
    }
    const corner = corners[index];
    if (corner && corner.startT - zone.endT <= MAX_CORNER_DELAY_MS) {
      const overlapMs = Math.min(zone.endT, corner.endT) - Math.max(zone.startT, corner.startT);
      zone.cornerId = corner.id;
      zone.overlapS = Math.max(0, overlapMs) / 1000;
      zone.trailBraked = overlapMs >= MIN_TRAIL_BRAKING_OVERLAP_MS;
      // Of several zones before one corner, the last is the one that leads into it.
      corner.brakingZoneId = zone.id;
    }
  }
}
