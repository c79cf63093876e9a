import { getHeadingDeg } from '../src/geo/geodesy';
import { getSamplePosition } from '../src/sharing/seriesSamples';
import { buildRouteRide } from './buildRouteRide';

export const ROUTE_ORIGIN = { lat: 46.5, lon: 10.4 };
const SPEED_MPS = 20;
const CORNER_DURATION_MS = 4000;

function buildCorner(series, startT, id) {
  const startIndex = startT / series.intervalMs;
  const path = Array.from({ length: 9 }, (_, step) =>
    getSamplePosition(series, startIndex + step * 5),
  );
  return {
    id,
    direction: 'left',
    startT,
    turnInT: startT + 500,
    apexT: startT + 2000,
    throttleOnT: null,
    endT: startT + CORNER_DURATION_MS,
    maxLeanDeg: 30,
    entrySpeed: 20,
    apexSpeed: 15,
    exitSpeed: 25,
    segmentId: null,
    brakingZoneId: null,
    startDistanceM: series.distanceM[startIndex],
    lengthM: (SPEED_MPS * CORNER_DURATION_MS) / 1000,
    startHeadingDeg: getHeadingDeg(path[0], path[1]),
    headingChangeDeg: 45,
    path: path.map(({ lat, lon }) => [lat, lon]),
    unreliable: [],
  };
}

function buildTrack(series, maxPointCount) {
  const stride = Math.ceil(series.length / maxPointCount);
  const points = Array.from({ length: Math.ceil(series.length / stride) }, (_, step) => ({
    t: step * stride * series.intervalMs,
    ...getSamplePosition(series, step * stride),
    leanDeg: 0,
  }));
  return [points];
}

/** Builds a complete analysis of a ride due north from ROUTE_ORIGIN at 20 m/s. */
export function buildRouteAnalysis({ distanceM = 2000, cornerStartTs = [50000] } = {}) {
  const waypoints = [
    [0, 0],
    [0, distanceM],
  ];
  const { series, ride: ends } = buildRouteRide(ROUTE_ORIGIN, waypoints, SPEED_MPS);
  const durationS = distanceM / SPEED_MPS;
  return {
    analysisVersion: 1,
    ride: {
      ...ends,
      state: 'ready',
      failureReason: null,
      startT: 0,
      endT: durationS * 1000,
      ridingStartT: 0,
      ridingEndT: durationS * 1000,
      distanceM,
      durationS,
      movingTimeS: durationS,
      maxSpeedMps: SPEED_MPS,
      maxLeanLeftDeg: 30,
      maxLeanRightDeg: 0,
      maxLeanLeftAt: ends.startAt,
      maxLeanRightAt: null,
      firmMount: false,
      accuracyScore: 90,
      cornerCount: cornerStartTs.length,
      brakingZoneCount: 0,
      wheelieCount: 0,
    },
    calibration: { rotation: { w: 1, x: 0, y: 0, z: 0 }, confidence: 1, recalibratedCount: 0 },
    corners: cornerStartTs.map((startT, id) => buildCorner(series, startT, id)),
    brakingZones: [],
    wheelies: [],
    notes: [],
    accuracy: { timestampMs: [], gyroLeanDeg: [], kinematicLeanDeg: [], courseLeanDeg: [] },
    leanBands: { bandWidthDeg: 5, leftS: Array(12).fill(0), rightS: Array(12).fill(0) },
    series,
    track: buildTrack(series, 2000),
    thumbnail: buildTrack(series, 120),
  };
}
