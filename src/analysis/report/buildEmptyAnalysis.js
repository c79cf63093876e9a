import { INTERVAL_MS } from '../constants';
import { SERIES_FLAGS } from '../seriesFlags';
import { summarizeRide } from './summarizeRide';

/** The parts of an analysis for a recording without positions, from which nothing can be derived. */
export function buildEmptyAnalysis({ startT, endT, fixes }) {
  const series = {
    startT,
    intervalMs: INTERVAL_MS,
    length: 1,
    lat: Float64Array.of(fixes[0]?.lat ?? 0),
    lon: Float64Array.of(fixes[0]?.lon ?? 0),
    leanDeg: new Float32Array(1),
    speedMps: new Float32Array(1),
    accelerationG: new Float32Array(1),
    pitchDeg: new Float32Array(1),
    distanceM: new Float32Array(1),
    flags: Uint8Array.of(SERIES_FLAGS.GPS_GAP | SERIES_FLAGS.NOT_RIDING),
  };
  const affects = ['lean', 'speed', 'position', 'corners', 'braking'];
  return {
    ...summarizeRide(series, []),
    series,
    calibration: { rotation: { w: 1, x: 0, y: 0, z: 0 }, confidence: 0, recalibratedCount: 0 },
    corners: [],
    brakingZones: [],
    wheelies: [],
    notes: [{ id: 0, kind: 'gps_gap', startT, endT, affects }],
    accuracyScore: 0,
    accuracy: {
      timestampMs: [],
      gyroLeanDeg: [],
      kinematicLeanDeg: [],
      courseLeanDeg: [],
      meanDiffDeg: null,
      agreementPct: null,
      leanRatio: null,
      residualDeg: 0,
      sensorHealth: 0,
      gapShare: 1,
    },
  };
}
