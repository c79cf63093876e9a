import { getDistanceM, METERS_PER_LATITUDE_DEGREE, wrapDegrees } from '../geo/geodesy';
import { alignCourses, decodeCourse, getCentre } from './course';

const MAX_START_DISTANCE_M = 25;
const MAX_START_HEADING_DIFFERENCE_DEG = 30;
const MIN_COVERAGE = 0.5;

/**
 * Finds the segment that a corner belongs to. Both must bend the same way, and either start within
 * 25 m and 30° of each other or cover the same stretch of road.
 * A corner can match several, as when it spans two bends that another pass took separately. The
 * segment that holds its apex then wins, since its lean and apex speed were measured there; next
 * the one that the order along the road predicts, then a match by start, and last the nearest start.
 * @param {import('./course').Course} course
 * @param {object[]} segments Anything that carries the fields of `encodeCourse`.
 * @param {(segment: object) => boolean} [isPredicted]
 * @returns {object|null} An element of `segments`.
 */
export function findMatchingSegment(course, segments, isPredicted = () => false) {
  const matches = findNearbySegments(course, segments)
    .map(segment => describeMatch(course, segment))
    .filter(match => match !== null)
    .sort(
      (a, b) =>
        b.holdsApex - a.holdsApex ||
        isPredicted(b.segment) - isPredicted(a.segment) ||
        b.isSameStart - a.isSameStart ||
        a.startDistanceM - b.startDistanceM,
    );
  return matches[0]?.segment ?? null;
}

/** Two courses that touch have centres at most half their lengths apart. */
export function findNearbySegments(course, segments) {
  const centre = getCentre(course.positions);
  return segments.filter(segment => {
    const maxDistanceM = (course.lengthM + segment.lengthM) / 2 + MAX_START_DISTANCE_M;
    return (
      segment.direction === course.direction &&
      Math.abs(segment.centreLat - centre.lat) * METERS_PER_LATITUDE_DEGREE <= maxDistanceM &&
      getDistanceM(centre, { lat: segment.centreLat, lon: segment.centreLon }) <= maxDistanceM
    );
  });
}

/** Whether two courses start within 25 m and 30° of each other. */
export function hasSameStart(course, reference) {
  return (
    getDistanceM(course.positions[0], reference.positions[0]) <= MAX_START_DISTANCE_M &&
    Math.abs(wrapDegrees(course.heading - reference.heading)) <= MAX_START_HEADING_DIFFERENCE_DEG
  );
}

function describeMatch(course, segment) {
  const reference = decodeCourse(segment);
  const startDistanceM = getDistanceM(course.positions[0], reference.positions[0]);
  const isSameStart = hasSameStart(course, reference);
  const { coverage, offsetM } = alignCourses(course, reference);
  if (!isSameStart && coverage < MIN_COVERAGE) {
    return null;
  }
  const apexM = (offsetM ?? 0) + course.apexDistanceM;
  const holdsApex = apexM >= 0 && apexM <= reference.lengthM;
  return { segment, holdsApex, isSameStart, startDistanceM };
}
