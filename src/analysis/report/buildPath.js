import {
  getLocalOffset,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  wrapDegrees,
} from '../../geo/geodesy';
import { INTERVAL_MS, INTERVAL_S } from '../constants';
import { interpolateAt } from '../math/filters';
import { SERIES_FLAGS } from '../seriesFlags';

/** Below this speed the estimate is noise, and adds no distance. */
const MIN_MOVING_SPEED_MPS = 0.7;
/** Time constant with which the path follows the fixes. */
const FIX_SMOOTHING_S = 1.5;
const { GPS_GAP, SENSOR_GAP } = SERIES_FLAGS;
const BOTH_GAPS = GPS_GAP | SENSOR_GAP;
const LATITUDE_PER_METER = 1 / METERS_PER_LATITUDE_DEGREE;

/**
 * Dead-reckons the path and ties it to the fixes, so that it curves between them and in tunnels.
 *
 * @returns {{lat: Float64Array, lon: Float64Array, distanceM: Float32Array}}
 */
export function buildPath({ startT, length, fixes }, { speed, heading, intervals }, flags) {
  const lagMs = intervals[0].positionLagMs;
  const positions = fixes.map(fix => (fix.timestampMs - lagMs - startT) / INTERVAL_MS);
  const { eastM, northM, distanceM } = deadReckon(speed, heading, flags, positions);

  // `drift` is the way from the dead-reckoned path to the fixes, in metres from the first fix.
  const anchors = [];
  let fixEastM = 0;
  let fixNorthM = 0;
  fixes.forEach((fix, index) => {
    const step = getLocalOffset(fixes[Math.max(0, index - 1)], fix);
    fixEastM += step.eastM;
    fixNorthM += step.northM;
    const position = positions[index];
    const driftEastM = fixEastM - interpolateAt(eastM, position);
    const driftNorthM = fixNorthM - interpolateAt(northM, position);
    anchors.push({ fix, position, fixEastM, fixNorthM, driftEastM, driftNorthM });
  });
  smoothDrift(anchors);
  smoothDrift([...anchors].reverse());

  const lat = new Float64Array(length);
  const lon = new Float64Array(length);
  let sample = 0;
  anchors.forEach((from, index) => {
    const to = anchors[index + 1] ?? { ...from, position: Infinity };
    const span = to.position - from.position;
    const eastSlope = (to.driftEastM - from.driftEastM) / span;
    const northSlope = (to.driftNorthM - from.driftNorthM) / span;
    const eastOriginM = from.driftEastM - from.fixEastM;
    const northOriginM = from.driftNorthM - from.fixNorthM;
    const lonPerMeter = 1 / getMetersPerLongitudeDegree(from.fix.lat);
    const { lat: originLat, lon: originLon } = from.fix;
    const end = Math.min(length, to.position);
    for (; sample < end; sample++) {
      const elapsed = sample > from.position ? sample - from.position : 0;
      const offsetNorthM = northM[sample] + northOriginM + northSlope * elapsed;
      const longitude =
        originLon + (eastM[sample] + eastOriginM + eastSlope * elapsed) * lonPerMeter;
      lat[sample] = originLat + offsetNorthM * LATITUDE_PER_METER;
      lon[sample] = longitude >= 180 || longitude < -180 ? wrapDegrees(longitude) : longitude;
    }
  });
  return { lat, lon, distanceM };
}

/** Integrates the velocity. Nothing is added in a gap before the first fix or after the last. */
function deadReckon(speed, heading, flags, fixPositions) {
  const { length } = flags;
  const eastM = new Float64Array(length);
  const northM = new Float64Array(length);
  const distanceM = new Float32Array(length);
  const firstPosition = fixPositions[0];
  const lastPosition = fixPositions[fixPositions.length - 1];
  let east = 0;
  let north = 0;
  let distance = 0;
  const stepS = INTERVAL_S;
  for (let index = 1; index < length; index++) {
    const speedMps = (speed[index - 1] + speed[index]) / 2;
    const gapFlags = flags[index] & BOTH_GAPS;
    const isUnbounded = gapFlags & GPS_GAP && (index < firstPosition || index > lastPosition);
    if (speedMps > MIN_MOVING_SPEED_MPS && !isUnbounded) {
      const stepM = speedMps * stepS;
      distance += stepM;
      if (gapFlags !== BOTH_GAPS) {
        east -= stepM * Math.sin(heading[index]);
        north += stepM * Math.cos(heading[index]);
      }
    }
    eastM[index] = east;
    northM[index] = north;
    distanceM[index] = distance;
  }
  return { eastM, northM, distanceM };
}

/** One direction of an exponential smoother, which forgets across a gap. */
function smoothDrift(anchors) {
  for (let index = 1; index < anchors.length; index++) {
    const previous = anchors[index - 1];
    const anchor = anchors[index];
    const elapsedS = Math.abs(anchor.position - previous.position) * INTERVAL_S;
    const weight = Math.exp(-elapsedS / FIX_SMOOTHING_S);
    anchor.driftEastM += weight * (previous.driftEastM - anchor.driftEastM);
    anchor.driftNorthM += weight * (previous.driftNorthM - anchor.driftNorthM);
  }
}
