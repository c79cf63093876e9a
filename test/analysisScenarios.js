import { simulateRide } from '../dev/simulator/simulateRide';
import { analyzeRecording } from '../src/analysis/analyzeRecording';

export const createStraight = (durationS, options) => ({ type: 'straight', durationS, ...options });
export const createStop = (durationS, events) => ({ type: 'stop', durationS, events });
export const createBend = (direction, leanDeg, durationS, options) => ({
  type: 'bend',
  direction,
  leanDeg,
  durationS,
  speedMps: 16,
  ...options,
});

/** About 55 s with both kinds of calibration evidence: speed changes, and a bend to each side. */
export const WARM_UP_SECTIONS = [
  createStraight(14, { speedMps: 24 }),
  createBend('left', 25, 5),
  createStraight(12, { speedMps: 22 }),
  createBend('right', 30, 5),
  createStraight(16, { speedMps: 22 }),
];

/** Simulates a ride and analyses it as one with a firm mount. */
export async function analyzeScenario(scenario) {
  const simulation = simulateRide(scenario);
  const analysis = await analyzeRecording(simulation.recording, { firmMount: true });
  return { ...simulation, analysis };
}

/** The estimated lean over a span of the ride. */
export function getLeans({ series }, startT, endT) {
  const getIndex = timeMs => Math.round((timeMs - series.startT) / series.intervalMs);
  return Array.from(series.leanDeg.subarray(getIndex(startT), getIndex(endT)));
}

export function getMaxDeviation(values, expected) {
  return values.length > 0 ? Math.max(...values.map(value => Math.abs(value - expected))) : NaN;
}

export function getNoteKinds({ notes }) {
  return notes.map(note => note.kind);
}

/** The paths of all numbers in `value` that are NaN or infinite. */
export function findNonFinitePaths(value, path = '') {
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [path];
  }
  if (ArrayBuffer.isView(value)) {
    return value.every(Number.isFinite) ? [] : [path];
  }
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, child]) =>
    findNonFinitePaths(child, `${path}.${key}`),
  );
}
