// Hairpins stacked within the matching tolerance all match each other by position. Their order
// along the road tells them apart.
import { getDistanceM } from '../geo/geodesy';
import { classifyCorner } from './classifyCorner';
import { getCentre, getCornerCourse } from './course';

/** Above the GNSS drift within one ride, and below the spacing of stacked hairpins. */
const MIN_STACK_SPACING_M = 10;
/** A lap turns through 360° in all. Stacked hairpins turn back and forth, through 0°. */
const MIN_LAP_TURN_DEG = 180;
/** How far the start of a corner can move along the road from one ride to another. */
const MAX_ROAD_DISTANCE_ERROR_M = 50;

/**
 * One corner of the ride that is being matched.
 * @typedef {object} Visit
 * @property {object} corner
 * @property {import('./course').Course} course
 * @property {{lat: number, lon: number}} centre
 * @property {number} totalTurnDeg The signed heading change of all the ride's earlier corners.
 * @property {object} [segment] Once it is matched.
 */

/** @returns {Visit[]} One for each corner whose position is known, in ride order. */
export function listVisits(corners) {
  const visits = [];
  let totalTurnDeg = 0;
  for (const corner of corners) {
    const course = getCornerCourse(corner);
    if (course !== null) {
      visits.push({ corner, course, centre: getCentre(course.positions), totalTurnDeg });
    }
    totalTurnDeg += (corner.direction === 'right' ? 1 : -1) * corner.headingChangeDeg;
  }
  return visits;
}

/** Whether `visit` is a hairpin above or below `earlierVisit`, and not a return to it. */
export function isStackedHairpin(visit, earlierVisit) {
  return (
    classifyCorner(visit.corner) === 'hairpin' &&
    classifyCorner(earlierVisit.corner) === 'hairpin' &&
    Math.abs(visit.totalTurnDeg - earlierVisit.totalTurnDeg) < MIN_LAP_TURN_DEG &&
    getDistanceM(visit.centre, earlierVisit.centre) >= MIN_STACK_SPACING_M
  );
}

/** Whether `segment` lies as far along the road from the previous corner as `visit` does. */
export function isNextAlongRoad(segment, visit, previousVisit) {
  if (previousVisit?.segment.referenceRideId !== segment.referenceRideId) {
    return false;
  }
  const riddenM = visit.corner.startDistanceM - previousVisit.corner.startDistanceM;
  const expectedM = segment.startDistanceM - previousVisit.segment.startDistanceM;
  return Math.abs(riddenM - expectedM) <= MAX_ROAD_DISTANCE_ERROR_M;
}
