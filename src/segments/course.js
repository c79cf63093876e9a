import polyline from '@mapbox/polyline';

import { getHeadingDeg, getLocalOffset, wrapDegrees } from '../geo/geodesy';

const POLYLINE_PRECISION = 6;
/** Covers GNSS error plus a lane. */
const MAX_LATERAL_OFFSET_M = 15;
const MAX_LOCAL_HEADING_DIFFERENCE_DEG = 45;

/**
 * The stretch of road that one corner covers.
 * @typedef {object} Course
 * @property {'left'|'right'} direction
 * @property {number} heading At the start, in degrees clockwise from north.
 * @property {number} lengthM
 * @property {{lat: number, lon: number}[]} positions Evenly spaced by distance.
 * @property {number} [apexDistanceM] From the start. Absent from a stored course.
 */

/** @returns {Course|null} Null when the corner's position is unknown or inside a GNSS gap. */
export function getCornerCourse(corner) {
  if (corner.path === null || corner.unreliable.includes('position')) {
    return null;
  }
  return {
    direction: corner.direction,
    heading: corner.startHeadingDeg,
    lengthM: corner.lengthM,
    positions: corner.path.map(([lat, lon]) => ({ lat, lon })),
    apexDistanceM: estimateApexDistanceM(corner),
  };
}

/** Assumes that speed changes evenly from the entry to the apex. */
function estimateApexDistanceM({ startT, apexT, entrySpeed, apexSpeed, lengthM }) {
  return Math.min(lengthM, ((entrySpeed + apexSpeed) / 2) * ((apexT - startT) / 1000));
}

/** The stored form of a course. Segments and segment names carry these fields. */
export function encodeCourse({ direction, heading, lengthM, positions }) {
  const centre = getCentre(positions);
  const coordinates = positions.map(({ lat, lon }) => [lat, lon]);
  return {
    direction,
    centreLat: Number(centre.lat.toFixed(POLYLINE_PRECISION)),
    centreLon: Number(centre.lon.toFixed(POLYLINE_PRECISION)),
    heading: Math.round(heading),
    lengthM: Math.round(lengthM),
    encodedPath: polyline.encode(coordinates, POLYLINE_PRECISION),
  };
}

/** @returns {Course} */
export function decodeCourse({ direction, heading, lengthM, encodedPath }) {
  const coordinates = polyline.decode(encodedPath, POLYLINE_PRECISION);
  return {
    direction,
    heading,
    lengthM,
    positions: coordinates.map(([lat, lon]) => ({ lat, lon })),
  };
}

/** The point halfway along a course's positions. */
export function getCentre(positions) {
  return positions[Math.floor(positions.length / 2)];
}

/**
 * Lays two courses over each other.
 * @returns {{coverage: number, offsetM: number|null}} `coverage` is the share of the shorter course
 * that follows the longer one in the same direction of travel. `offsetM` is the distance along the
 * road from the start of `reference` to the start of `course`; null when `coverage` is 0.
 */
export function alignCourses(course, reference) {
  const isShorter = course.lengthM <= reference.lengthM;
  const [shorter, longer] = isShorter ? [course, reference] : [reference, course];
  const origin = longer.positions[0];
  const longerChords = buildChords(longer, origin);
  const offsetsM = [];
  for (const chord of buildChords(shorter, origin)) {
    const distanceM = projectMidpoint(chord, longerChords);
    if (distanceM !== null) {
      offsetsM.push(distanceM - (chord.startDistanceM + chord.roadLengthM / 2));
    }
  }
  if (offsetsM.length === 0) {
    return { coverage: 0, offsetM: null };
  }
  const meanOffsetM = offsetsM.reduce((sum, offsetM) => sum + offsetM) / offsetsM.length;
  return {
    coverage: offsetsM.length / (shorter.positions.length - 1),
    offsetM: isShorter ? meanOffsetM : -meanOffsetM,
  };
}

/** The straight lines between a course's positions, in metres east and north of `origin`. */
function buildChords({ positions, lengthM }, origin) {
  const roadLengthM = lengthM / (positions.length - 1);
  return positions.slice(1).map((end, index) => ({
    start: getLocalOffset(origin, positions[index]),
    vector: getLocalOffset(positions[index], end),
    headingDeg: getHeadingDeg(positions[index], end),
    startDistanceM: index * roadLengthM,
    roadLengthM,
  }));
}

/** Distance along `candidates` of the point nearest to the middle of `chord`; null if off course. */
function projectMidpoint(chord, candidates) {
  const eastM = chord.start.eastM + chord.vector.eastM / 2;
  const northM = chord.start.northM + chord.vector.northM / 2;
  let nearestOffsetM = MAX_LATERAL_OFFSET_M;
  let distanceM = null;
  for (const { start, vector, headingDeg, startDistanceM, roadLengthM } of candidates) {
    if (Math.abs(wrapDegrees(headingDeg - chord.headingDeg)) > MAX_LOCAL_HEADING_DIFFERENCE_DEG) {
      continue;
    }
    const deltaEastM = eastM - start.eastM;
    const deltaNorthM = northM - start.northM;
    const dotProduct = deltaEastM * vector.eastM + deltaNorthM * vector.northM;
    const fraction = Math.min(
      1,
      Math.max(0, dotProduct / (vector.eastM ** 2 + vector.northM ** 2)),
    );
    const offsetM = Math.hypot(
      deltaEastM - fraction * vector.eastM,
      deltaNorthM - fraction * vector.northM,
    );
    if (offsetM <= nearestOffsetM) {
      nearestOffsetM = offsetM;
      distanceM = startDistanceM + fraction * roadLengthM;
    }
  }
  return distanceM;
}
