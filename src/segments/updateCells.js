import { encodeCourse, getCornerCourse } from './course';
import { findMatchingSegment, findNearbySegments } from './findMatchingSegment';
import { buildPass } from './passes';
import { isNextAlongRoad, isStackedHairpin, listVisits } from './roadOrder';
import { buildSegmentId, getCellId, getNearbyCellIds, getSegmentCellId } from './segmentCells';

/**
 * The segments that began in one grid cell. The functions here change cells in place.
 * @typedef {object} Cell
 * @property {object[]} segments
 * @property {Object<string, import('./passes').Pass[]>} passesBySegmentId
 */

/** The cells that `addRidePasses` needs for these corners. */
export function getRequiredCellIds(corners) {
  return [...new Set(listVisits(corners).flatMap(visit => getNearbyCellIds(visit.centre)))];
}

/** The fields of a segment that come from its reference pass, which later passes are matched to. */
export function buildReferenceFields(rideId, corner) {
  return {
    ...encodeCourse(getCornerCourse(corner)),
    headingChangeDeg: Math.round(corner.headingChangeDeg),
    referenceRideId: rideId,
    startDistanceM: Math.round(corner.startDistanceM),
  };
}

/**
 * Adds each corner of a ride to the segment it matches, or to a new one.
 * @param {Map<string, Cell>} cells
 * @param {() => number} allocateSegmentNumber Returns a number that no segment has used.
 * @returns {string[]} The ids of the cells that received a pass.
 */
export function addRidePasses(cells, ride, corners, allocateSegmentNumber) {
  const changedCellIds = new Set();
  const lastVisits = new Map();
  let previousVisit = null;
  for (const visit of listVisits(corners)) {
    const { corner, centre } = visit;
    const segment =
      findVisitedSegment(cells, visit, previousVisit, lastVisits) ??
      addSegment(cells, getCellId(centre), allocateSegmentNumber(), ride, corner);
    const cellId = getSegmentCellId(segment.id);
    const passes = cells.get(cellId).passesBySegmentId[segment.id];
    const pass = buildPass(ride, corner);
    if (!isSamePassage(previousVisit, { segment, corner })) {
      passes.push(pass);
    } else if (pass.maxLeanDeg > passes.at(-1).maxLeanDeg) {
      passes[passes.length - 1] = pass;
    }
    changedCellIds.add(cellId);
    previousVisit = { ...visit, segment };
    lastVisits.set(segment, previousVisit);
  }
  return [...changedCellIds];
}

/** `lastVisits` maps each segment that the ride has passed so far to its latest visit. */
function findVisitedSegment(cells, visit, previousVisit, lastVisits) {
  const segments = [].concat(...getNearbyCellIds(visit.centre).map(id => cells.get(id).segments));
  const candidates = findNearbySegments(visit.course, segments).filter(
    segment => !(lastVisits.has(segment) && isStackedHairpin(visit, lastVisits.get(segment))),
  );
  return findMatchingSegment(visit.course, candidates, segment =>
    isNextAlongRoad(segment, visit, previousVisit),
  );
}

/** Removes the passes of the rides in the set `rideIds`. Segments left empty stay in the cell. */
export function removeRidePasses({ segments, passesBySegmentId }, rideIds) {
  for (const { id } of segments) {
    passesBySegmentId[id] = passesBySegmentId[id].filter(pass => !rideIds.has(pass.rideId));
  }
}

/** Applies a ride's current exclusions to its passes, which stay in their segments. */
export function refreshRidePasses({ segments, passesBySegmentId }, ride, corners) {
  for (const { id } of segments) {
    passesBySegmentId[id] = passesBySegmentId[id].map(pass =>
      pass.rideId === ride.id ? buildPass(ride, corners[pass.cornerId]) : pass,
    );
  }
}

function addSegment(cells, cellId, segmentNumber, ride, corner) {
  const segment = {
    id: buildSegmentId(cellId, segmentNumber),
    ...buildReferenceFields(ride.id, corner),
  };
  cells.get(cellId).segments.push(segment);
  cells.get(cellId).passesBySegmentId[segment.id] = [];
  return segment;
}

/**
 * A long corner ridden slowly can be detected in two parts. They count as one pass, the part with
 * the apex, so that the faster part's speed is never compared with other passes' apex speeds.
 */
function isSamePassage(previous, { segment, corner }) {
  if (previous?.segment !== segment) {
    return false;
  }
  const previousEndM = previous.corner.startDistanceM + previous.corner.lengthM;
  return corner.startDistanceM - previousEndM < segment.lengthM;
}
