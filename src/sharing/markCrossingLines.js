import { getLocalOffset, METERS_PER_LATITUDE_DEGREE } from '../geo/geodesy';

/**
 * Finds the lines of a path that touch a circle, their ends included.
 *
 * A point that is `d` from a circle's edge stays on its side for the next `d` of the path, so those
 * lines are decided together and only the ones at the edge are tested singly.
 * @param {{lat: ArrayLike<number>, lon: ArrayLike<number>}} path
 * @param {import('./hiddenCircles').Circle[]} circles
 * @returns {Uint8Array} 1 at `index` if the line from point `index` to the next touches a circle.
 */
export function markCrossingLines({ lat, lon }, circles) {
  const mask = new Uint8Array(lat.length);
  const maxLengthsM = accumulateMaxLengths(lat, lon);
  const getPosition = index => ({ lat: lat[index], lon: lon[index] });
  for (const circle of circles) {
    let index = 0;
    while (index < lat.length - 1) {
      const { eastM, northM } = getLocalOffset(circle, getPosition(index));
      const clearanceM = Math.hypot(eastM, northM) - circle.radiusM;
      const endIndex = findLastIndexWithin(maxLengthsM, index, Math.abs(clearanceM));
      const isCrossing =
        endIndex > index
          ? clearanceM < 0
          : doesLineTouchCircle(getPosition(index), getPosition(index + 1), circle);
      const nextIndex = Math.max(endIndex, index + 1);
      if (isCrossing) {
        mask.fill(1, index, nextIndex);
      }
      index = nextIndex;
    }
  }
  return mask;
}

/**
 * Whether any line of a track touches `circle`.
 * @param {{lat: number, lon: number}[][]} track
 */
export function doesTrackTouchCircle(track, circle) {
  return track.some(points => {
    const path = { lat: points.map(point => point.lat), lon: points.map(point => point.lon) };
    return markCrossingLines(path, [circle]).includes(1);
  });
}

/** An upper bound of the path's length up to each point: Σ (|Δlat| + |Δlon|), as at the equator. */
function accumulateMaxLengths(lat, lon) {
  const { length } = lat;
  const metersPerDegree = METERS_PER_LATITUDE_DEGREE;
  const maxLengthsM = new Float64Array(length);
  let sumDeg = 0;
  for (let index = 1; index < length; index++) {
    const latStep = lat[index] - lat[index - 1];
    const lonStep = lon[index] - lon[index - 1];
    sumDeg += (latStep < 0 ? -latStep : latStep) + (lonStep < 0 ? -lonStep : lonStep);
    maxLengthsM[index] = sumDeg * metersPerDegree;
  }
  return maxLengthsM;
}

/** The last index that is less than `distanceM` beyond `startIndex`, or else `startIndex`. */
function findLastIndexWithin(lengthsM, startIndex, distanceM) {
  const limitM = lengthsM[startIndex] + distanceM;
  let low = startIndex;
  let high = lengthsM.length;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (lengthsM[middle] < limitM) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}

function doesLineTouchCircle(from, to, circle) {
  const start = getLocalOffset(circle, from);
  // Measured from `from`, so that a line across the circle's antimeridian stays short.
  const line = getLocalOffset({ lat: circle.lat, lon: from.lon }, to);
  const eastM = line.eastM;
  const northM = line.northM - start.northM;
  const squaredLength = eastM * eastM + northM * northM;
  const projection = -(start.eastM * eastM + start.northM * northM);
  const nearestFraction = squaredLength && Math.min(1, Math.max(0, projection / squaredLength));
  const distanceM = Math.hypot(
    start.eastM + nearestFraction * eastM,
    start.northM + nearestFraction * northM,
  );
  return distanceM <= circle.radiusM;
}
