import { getLocalOffset, RADIANS_PER_DEGREE } from '../geo/geodesy';
import { alignCourses, decodeCourse, getCornerCourse } from './course';

const PROFILE_MARGIN_MS = 3000;

/**
 * A pass as a function of distance along the road. 0 m is the start of the segment.
 * @typedef {object} PassProfile
 * @property {number[]} distanceM Never decreasing; the next four arrays have the same length.
 * @property {number[]} leanDeg Positive into the corner, whichever way it bends.
 * @property {number[]} speedMps
 * @property {number[]} lat
 * @property {number[]} lon
 * @property {{brakingM: number|null, turnInM: number|null, throttleOnM: number|null}} points Null
 * when the pass has no such point, or a ride note marks the signal behind it unreliable.
 */

/** The part of a ride's series that `buildPassProfile` needs. */
export function getProfileRange(corner, brakingZone) {
  return {
    startT: Math.min(corner.turnInT, brakingZone?.startT ?? Infinity) - PROFILE_MARGIN_MS,
    endT: Math.max(corner.endT, corner.throttleOnT ?? -Infinity) + PROFILE_MARGIN_MS,
  };
}

/** @returns {PassProfile} */
export function buildPassProfile({ segment, corner, brakingZone, series }) {
  const shiftM = getStartOffsetM(corner, segment) - getSeriesDistanceM(series, corner.startT);
  const locatePoint = (t, isReliable) =>
    t === null || !isReliable ? null : getSeriesDistanceM(series, t) + shiftM;
  const leanSign = corner.direction === 'right' ? 1 : -1;
  return {
    distanceM: Array.from(series.distanceM, distanceM => distanceM + shiftM),
    leanDeg: Array.from(series.leanDeg, leanDeg => leanDeg * leanSign),
    speedMps: Array.from(series.speedMps),
    lat: Array.from(series.lat),
    lon: Array.from(series.lon),
    points: {
      brakingM: locatePoint(brakingZone?.startT ?? null, brakingZone?.unreliable.length === 0),
      turnInM: locatePoint(corner.turnInT, !corner.unreliable.includes('lean')),
      throttleOnM: locatePoint(corner.throttleOnT, !corner.unreliable.includes('speed')),
    },
  };
}

/** Distance along the road from the segment's start to the corner's. */
function getStartOffsetM(corner, segment) {
  const course = getCornerCourse(corner);
  const reference = decodeCourse(segment);
  const { offsetM } = alignCourses(course, reference);
  if (offsetM !== null) {
    return offsetM;
  }
  // A pass can match by its start alone, with GNSS error too large for the courses to overlap.
  const { eastM, northM } = getLocalOffset(reference.positions[0], course.positions[0]);
  const headingRad = reference.heading * RADIANS_PER_DEGREE;
  return eastM * Math.sin(headingRad) + northM * Math.cos(headingRad);
}

function getSeriesDistanceM({ startT, intervalMs, length, distanceM }, t) {
  const position = Math.min(length - 1, Math.max(0, (t - startT) / intervalMs));
  const index = Math.floor(position);
  const nextIndex = Math.min(length - 1, index + 1);
  return distanceM[index] + (position - index) * (distanceM[nextIndex] - distanceM[index]);
}
