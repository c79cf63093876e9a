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

  const offsets = measureOffsets(fixes, positions, eastM, northM);

  // Degrees replace the dead-reckoned metres in place, which saves two arrays.
  const lat = northM;
  const lon = eastM;
  let sample = 0;
  fixes.forEach(({ lat: originLat, lon: originLon }, index) => {
    const position = positions[index];
    const nextPosition = positions[index + 1] ?? Infinity;
    const next = Math.min(index + 1, fixes.length - 1);
    const eastSlope =
      (offsets.driftEastM[next] - offsets.driftEastM[index]) / (nextPosition - position);
    const northSlope =
      (offsets.driftNorthM[next] - offsets.driftNorthM[index]) / (nextPosition - position);
    const eastOriginM = offsets.driftEastM[index] - offsets.fixEastM[index];
    const northOriginM = offsets.driftNorthM[index] - offsets.fixNorthM[index];
    const lonPerMeter = 1 / getMetersPerLongitudeDegree(originLat);
    const end = Math.min(length, nextPosition);
    for (; sample < end; sample++) {
      const elapsed = sample > position ? sample - position : 0;
      const longitude =
        originLon + (eastM[sample] + eastOriginM + eastSlope * elapsed) * lonPerMeter;
      lat[sample] =
        originLat + (northM[sample] + northOriginM + northSlope * elapsed) * LATITUDE_PER_METER;
      lon[sample] = longitude >= 180 || longitude < -180 ? wrapDegrees(longitude) : longitude;
    }
  });
  return { lat, lon, distanceM };
}

/** Per fix, its offset from the first fix, and the smoothed drift from the path to the fixes. */
function measureOffsets(fixes, positions, eastM, northM) {
  const fixEastM = new Float64Array(fixes.length);
  const fixNorthM = new Float64Array(fixes.length);
  for (let index = 1; index < fixes.length; index++) {
    const step = getLocalOffset(fixes[index - 1], fixes[index]);
    fixEastM[index] = fixEastM[index - 1] + step.eastM;
    fixNorthM[index] = fixNorthM[index - 1] + step.northM;
  }
  // The weight of the previous fix in an exponential smoother, which forgets across a gap.
  const timeConstant = FIX_SMOOTHING_S / INTERVAL_S;
  const weights = positions.map((position, index) =>
    Math.exp((positions[index - 1] - position) / timeConstant),
  );
  const getDrift = (fixM, pathM) =>
    smoothBothWays(
      fixM.map((value, index) => value - interpolateAt(pathM, positions[index])),
      weights,
    );
  return {
    fixEastM,
    fixNorthM,
    driftEastM: getDrift(fixEastM, eastM),
    driftNorthM: getDrift(fixNorthM, northM),
  };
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
    const speedMps = speed[index];
    const gapFlags = flags[index] & BOTH_GAPS;
    const isUnbounded = gapFlags & GPS_GAP && (index < firstPosition || index > lastPosition);
    if (speedMps > MIN_MOVING_SPEED_MPS && !isUnbounded) {
      const stepM = speedMps * stepS;
      distance += stepM;
      if (gapFlags !== BOTH_GAPS) {
        const direction = heading[index];
        east -= stepM * Math.sin(direction);
        north += stepM * Math.cos(direction);
      }
    }
    eastM[index] = east;
    northM[index] = north;
    distanceM[index] = distance;
  }
  return { eastM, northM, distanceM };
}

function smoothBothWays(values, weights) {
  const last = values.length - 1;
  for (let index = 1; index <= last; index++) {
    values[index] += weights[index] * (values[index - 1] - values[index]);
  }
  for (let index = last; index > 0; index--) {
    values[index - 1] += weights[index] * (values[index] - values[index - 1]);
  }
  return values;
}
