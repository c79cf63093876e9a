import path from 'node:path';
import { GRAVITY_MPS2 } from '../../src/analysis/constants';
import { getQuantile } from '../../src/analysis/math/statistics';
import { MIN_RIDING_SPEED_MPS } from '../../src/analysis/thresholds';
import { getDistanceM } from '../../src/geo/geodesy';
import { createStream } from '../simulator/createRecording';
import { readCsvColumns } from './readCsvColumns';

const TIME_RANGE = [-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];
// The analysis drops an implausible reading itself, so only what no sensor writes is refused.
const READING_RANGE = [-1e9, 1e9];
const MOTION_RANGES = {
  t_ms: TIME_RANGE,
  ...Object.fromEntries(['ax', 'ay', 'az', 'gx', 'gy', 'gz'].map(name => [name, READING_RANGE])),
};
const POSITION_RANGES = {
  t_ms: TIME_RANGE,
  lat: [-90, 90],
  lon: [-180, 180],
  speed_mps: READING_RANGE,
  heading_deg: READING_RANGE,
  h_acc_m: READING_RANGE,
};
const UNIT_CHECK_SAMPLE_COUNT = 1000;
const MAX_MEDIAN_RATE_RAD_PER_S = 2;
/** Knots, the nearest other unit, give 1.94. */
const MAX_SPEED_RATIO = 1.6;
const SPEED_CHECK_ROW_SPAN = 5;
const MIN_INTERVAL_MS = 0.5;
const MAX_INTERVAL_MS = 500;

/**
 * Reads `motion.csv` and `position.csv` from `directory`.
 *
 * @returns {Promise<object>} The recording that `analyzeRecording` takes.
 */
export async function readRecordingDirectory(directory) {
  // The smaller file goes first, so that a fault in it or an overlong ride is reported quickly.
  const position = await readCsvColumns(path.join(directory, 'position.csv'), POSITION_RANGES);
  const motion = await readCsvColumns(path.join(directory, 'motion.csv'), MOTION_RANGES);
  const force = dropUnknownRows([motion.t_ms, motion.ax, motion.ay, motion.az]);
  const rate = dropUnknownRows([motion.t_ms, motion.gx, motion.gy, motion.gz]);
  assertUnits(motion.t_ms, force, rate);
  assertSpeedUnit(position);
  assertAscending('motion.csv', motion.t_ms);
  assertAscending('position.csv', position.t_ms);
  return {
    accelerometer: createStream(...force),
    gyroscope: createStream(...rate),
    fixes: {
      timestampMs: position.t_ms,
      lat: position.lat,
      lon: position.lon,
      speedMps: position.speed_mps,
      headingDeg: position.heading_deg,
      hAccM: position.h_acc_m,
    },
    gaps: [],
  };
}

/** A row may hold one sensor's sample and leave the other's fields empty. */
function dropUnknownRows(columns) {
  const [, x, y, z] = columns;
  const isKnown = (_, index) => !Number.isNaN(x[index] + y[index] + z[index]);
  return x.every(isKnown) ? columns : columns.map(values => values.filter(isKnown));
}

/** The quantile of `getValue` over evenly spread indexes below `length`; NaN when there are none. */
function sampleQuantile(length, fraction, getValue) {
  const count = Math.max(0, Math.min(length, UNIT_CHECK_SAMPLE_COUNT));
  const values = Array.from({ length: count }, (_, index) =>
    getValue(Math.floor((index * length) / count)),
  );
  return getQuantile(values, fraction, NaN);
}

function assertUnits(timestampMs, force, rate) {
  const getMagnitude = ([, x, y, z], fraction) =>
    sampleQuantile(x.length, fraction, index => Math.hypot(x[index], y[index], z[index]));
  const forceMps2 = getMagnitude(force, 0.75);
  if (forceMps2 < GRAVITY_MPS2 / 3) {
    throw new Error(
      `motion.csv: the typical magnitude of ax, ay, az is ${forceMps2.toFixed(2)}; expected m/s² including gravity, about 9.81.`,
    );
  }
  const rateRadPerS = getMagnitude(rate, 0.5);
  if (rateRadPerS > MAX_MEDIAN_RATE_RAD_PER_S) {
    throw new Error(
      `motion.csv: the typical magnitude of gx, gy, gz is ${rateRadPerS.toFixed(1)}; expected rad/s, not °/s.`,
    );
  }
  // Ten rows at a time, as batched samples can share a timestamp.
  const intervalMs = sampleQuantile(timestampMs.length - 10, 0.5, index =>
    Math.abs((timestampMs[index + 10] - timestampMs[index]) / 10),
  );
  if (intervalMs < MIN_INTERVAL_MS || intervalMs > MAX_INTERVAL_MS) {
    throw new Error(
      `motion.csv: t_ms advances by ${intervalMs.toPrecision(3)} a row; expected milliseconds, at 20 to 200 Hz.`,
    );
  }
}

/** Compares the reported speed with the distance between positions, wherever the bike is fast. */
function assertSpeedUnit({ t_ms: timestampMs, lat, lon, speed_mps: speedMps }) {
  const getPoint = index => ({ lat: lat[index], lon: lon[index] });
  const ratios = [];
  for (let first = 0, last = SPEED_CHECK_ROW_SPAN; last < lat.length; first++, last++) {
    const durationS = (timestampMs[last] - timestampMs[first]) / 1000;
    const travelMps = getDistanceM(getPoint(first), getPoint(last)) / durationS;
    const reportedMps = (speedMps[first] + speedMps[last]) / 2;
    if (travelMps > 2 * MIN_RIDING_SPEED_MPS && reportedMps > 0) {
      ratios.push(reportedMps / travelMps);
    }
  }
  const ratio = getQuantile(ratios, 0.25, 1);
  if (ratio > MAX_SPEED_RATIO) {
    throw new Error(
      `position.csv: speed_mps is ${ratio.toFixed(1)} times the speed between positions; expected m/s, not km/h, mph or knots.`,
    );
  }
}

/** Single reordered rows and clock steps are repaired by the analysis; an unsorted file is not. */
function assertAscending(fileName, timestampMs) {
  const lag = 50;
  const getAdvance = index => timestampMs[index + lag] - timestampMs[index];
  if (sampleQuantile(timestampMs.length - lag, 0.4, getAdvance) < 0) {
    throw new Error(`${fileName}: the rows are not in time order; sort them by t_ms, ascending.`);
  }
}
