import { ANALYSIS_VERSION } from '../src/analysis/analysisVersion';
import { offsetPosition, RADIANS_PER_DEGREE } from '../src/geo/geodesy';

export const ROAD_ORIGIN = { lat: 46.53, lon: 10.45 };

const PATH_POINT_COUNT = 9;
const SAMPLE_INTERVAL_MS = 100;
const APPROACH_LENGTH_M = 200;

/**
 * A straight, a circular arc and a straight. The arc starts at `origin`, at a distance of 0 m.
 * @returns {{direction: string, lengthM: number, getPosition: Function, getHeadingDeg: Function}}
 */
export function buildBend({
  origin = ROAD_ORIGIN,
  headingDeg = 0,
  direction = 'right',
  radiusM = 60,
  turnDeg = 120,
} = {}) {
  const sign = direction === 'right' ? 1 : -1;
  const lengthM = radiusM * turnDeg * RADIANS_PER_DEGREE;
  const startRad = headingDeg * RADIANS_PER_DEGREE;
  const getArcLengthM = distanceM => Math.min(lengthM, Math.max(0, distanceM));
  const getHeadingRad = distanceM => startRad + (sign * getArcLengthM(distanceM)) / radiusM;
  return {
    direction,
    lengthM,
    getHeadingDeg: distanceM => (getHeadingRad(distanceM) / RADIANS_PER_DEGREE + 360) % 360,
    getPosition(distanceM) {
      const rad = getHeadingRad(distanceM);
      const straightM = distanceM - getArcLengthM(distanceM);
      return offsetPosition(origin, {
        eastM: sign * radiusM * (Math.cos(startRad) - Math.cos(rad)) + straightM * Math.sin(rad),
        northM: sign * radiusM * (Math.sin(rad) - Math.sin(startRad)) + straightM * Math.cos(rad),
      });
    },
    getTurnDeg: (startM, endM) =>
      (getArcLengthM(endM) - getArcLengthM(startM)) / radiusM / RADIANS_PER_DEGREE,
  };
}

/** A corner on `bend`, ridden at the constant `apexSpeed`. Options in metres are along the bend. */
export function buildBendCorner({
  bend = buildBend(),
  startM = 0,
  endM = bend.lengthM,
  turnInM = startM,
  throttleOnM = endM,
  apexSpeed = 20,
  ...overrides
} = {}) {
  const getT = distanceM => ((APPROACH_LENGTH_M + distanceM) / apexSpeed) * 1000;
  return {
    id: 0,
    direction: bend.direction,
    startT: getT(startM),
    turnInT: getT(turnInM),
    apexT: getT((startM + endM) / 2),
    throttleOnT: throttleOnM === null ? null : getT(throttleOnM),
    endT: getT(endM),
    maxLeanDeg: 30,
    entrySpeed: apexSpeed,
    apexSpeed,
    exitSpeed: apexSpeed,
    segmentId: null,
    brakingZoneId: null,
    startDistanceM: APPROACH_LENGTH_M + startM,
    lengthM: endM - startM,
    startHeadingDeg: bend.getHeadingDeg(startM),
    headingChangeDeg: bend.getTurnDeg(startM, endM),
    path: Array.from({ length: PATH_POINT_COUNT }, (_, index) => {
      const { lat, lon } = bend.getPosition(
        startM + ((endM - startM) * index) / (PATH_POINT_COUNT - 1),
      );
      return [lat, lon];
    }),
    unreliable: [],
    ...overrides,
  };
}

/** The events and series of a ride through one bend. `brakingM` adds a braking zone from there. */
export function buildBendPass({ bend = buildBend(), brakingM = null, ...cornerOptions } = {}) {
  const brakingZoneId = brakingM === null ? null : 0;
  const corner = buildBendCorner({ bend, brakingZoneId, ...cornerOptions });
  const brakingZone = {
    id: 0,
    startT: ((APPROACH_LENGTH_M + brakingM) / corner.apexSpeed) * 1000,
    endT: corner.startT,
    cornerId: 0,
    unreliable: [],
  };
  return {
    corners: [corner],
    brakingZones: brakingM === null ? [] : [brakingZone],
    series: buildSeries(bend, corner),
  };
}

function buildSeries(bend, corner) {
  const stepM = (corner.apexSpeed * SAMPLE_INTERVAL_MS) / 1000;
  const length = Math.ceil((2 * APPROACH_LENGTH_M + bend.lengthM) / stepM);
  const leanDeg = corner.direction === 'right' ? corner.maxLeanDeg : -corner.maxLeanDeg;
  const getPosition = index => bend.getPosition(index * stepM - APPROACH_LENGTH_M);
  const isInCorner = t => t >= corner.startT && t <= corner.endT;
  const buildChannel = (ArrayType, getValue) => ArrayType.from({ length }, (_, i) => getValue(i));
  return {
    startT: 0,
    intervalMs: SAMPLE_INTERVAL_MS,
    length,
    lat: buildChannel(Float64Array, index => getPosition(index).lat),
    lon: buildChannel(Float64Array, index => getPosition(index).lon),
    leanDeg: buildChannel(Float32Array, i => (isInCorner(i * SAMPLE_INTERVAL_MS) ? leanDeg : 0)),
    speedMps: buildChannel(Float32Array, () => corner.apexSpeed),
    accelerationG: new Float32Array(length),
    pitchDeg: new Float32Array(length),
    distanceM: buildChannel(Float32Array, index => index * stepM),
    flags: new Uint8Array(length),
  };
}

/** Stores a finished ride whose analysis has the given events and series. */
export async function storeCornerRide(
  rideStore,
  { id, name = id, startedAt = 0, corners, brakingZones = [], series = buildBendPass().series },
) {
  await rideStore.createRide({ id, name, startedAt, firmMount: false });
  return rideStore.saveAnalysis(id, buildCornerAnalysis({ corners, brakingZones, series }));
}

/** The part of an analysis that the segment index and the Corners screens read. */
export function buildCornerAnalysis({ corners, ...parts }) {
  const { endT, startDistanceM, lengthM } = corners.at(-1);
  return {
    analysisVersion: ANALYSIS_VERSION,
    ride: {
      state: 'ready',
      endT,
      durationS: endT / 1000,
      distanceM: startDistanceM + lengthM,
      maxLeanLeftDeg: 0,
      maxLeanRightDeg: 0,
      cornerCount: corners.length,
    },
    corners: corners.map((corner, id) => ({ ...corner, id })),
    brakingZones: [],
    wheelies: [],
    notes: [],
    track: [],
    thumbnail: [],
    ...parts,
  };
}
