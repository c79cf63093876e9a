import { summarizePasses } from '../segments/passes';
import {
  addRidePasses,
  buildReferenceFields,
  getRequiredCellIds,
  refreshRidePasses,
  removeRidePasses,
} from '../segments/updateCells';

/**
 * Records which state of each ride the cell files reflect.
 * @typedef {object} Manifest
 * @property {number} nextSegmentNumber
 * @property {Object<string, {revision: *, exclusions: string, cellIds: string[]}>} rides
 */

/** Null for a ride whose corners do not count. */
const getRevision = ride =>
  ride.state === 'ready' && !ride.isSample ? ride.analysisRevision : null;

const getExclusions = ride => ride.excludedApexTs.join();

/**
 * Compares the manifest with the rides as they are now.
 * @returns {{deletedRideIds: string[], analyzedRides: object[], editedRides: object[]}|null} Null
 * when they agree. `analyzedRides` are new or re-analysed, `editedRides` differ in exclusions only.
 */
export function findRideChanges(manifest, ridesById) {
  const deletedRideIds = Object.keys(manifest.rides).filter(id => !ridesById.has(id));
  const analyzedRides = [];
  const editedRides = [];
  for (const ride of ridesById.values()) {
    const entry = manifest.rides[ride.id];
    if (entry?.revision !== getRevision(ride)) {
      analyzedRides.push(ride);
    } else if (entry.cellIds.length > 0 && entry.exclusions !== getExclusions(ride)) {
      editedRides.push(ride);
    }
  }
  analyzedRides.sort((a, b) => a.startedAt - b.startedAt);
  const changeCount = deletedRideIds.length + analyzedRides.length + editedRides.length;
  return changeCount === 0 ? null : { deletedRideIds, analyzedRides, editedRides };
}

/**
 * Applies `changes` in memory, reading only the cells that the changed rides touch.
 * @returns {Promise<{manifest: Manifest, changedCells: Map<string, object>}>} What to store.
 */
export async function updateSegmentIndex({ manifest, changes, ridesById, rideStore, readCell }) {
  const { deletedRideIds, analyzedRides, editedRides } = changes;
  const entries = { ...manifest.rides };
  const cells = new Map();
  const changedCellIds = new Set();
  let { nextSegmentNumber } = manifest;

  const readCorners = async rideId => (await rideStore.readEvents(rideId)).corners;
  const loadCells = async cellIds => {
    const missingIds = cellIds.filter(id => !cells.has(id));
    await Promise.all(missingIds.map(async id => cells.set(id, await readCell(id))));
  };
  const changeCells = async (cellIds, changeCell) => {
    await loadCells(cellIds);
    for (const cellId of cellIds) {
      changeCell(cells.get(cellId));
      changedCellIds.add(cellId);
    }
  };

  const staleRideIds = new Set([...deletedRideIds, ...analyzedRides.map(ride => ride.id)]);
  const staleCellIds = new Set([...staleRideIds].flatMap(id => entries[id]?.cellIds ?? []));
  await changeCells([...staleCellIds], cell => removeRidePasses(cell, staleRideIds));
  staleRideIds.forEach(id => delete entries[id]);

  for (const ride of analyzedRides) {
    const revision = getRevision(ride);
    // One unreadable ride must not close the tab. It gets no revision, so the next call retries it.
    const corners = revision === null ? [] : await readCorners(ride.id).catch(() => null);
    await loadCells(getRequiredCellIds(corners ?? []));
    const cellIds = addRidePasses(cells, ride, corners ?? [], () => nextSegmentNumber++);
    cellIds.forEach(cellId => changedCellIds.add(cellId));
    entries[ride.id] = {
      revision: corners === null ? null : revision,
      exclusions: getExclusions(ride),
      cellIds,
    };
  }

  for (const ride of editedRides) {
    const corners = await readCorners(ride.id);
    await changeCells(entries[ride.id].cellIds, cell => refreshRidePasses(cell, ride, corners));
    entries[ride.id] = { ...entries[ride.id], exclusions: getExclusions(ride) };
  }

  const changedCells = new Map([...changedCellIds].map(id => [id, cells.get(id)]));
  changedCells.forEach(cell => summarizeCell(cell, ridesById));
  const staleCells = [...staleCellIds].map(id => cells.get(id));
  await replaceStaleCourses(staleCells, staleRideIds, readCorners);
  return { manifest: { nextSegmentNumber, rides: entries }, changedCells };
}

/** Drops the segments that have no pass left, and recalculates the others' bests. */
function summarizeCell(cell, ridesById) {
  const { passesBySegmentId } = cell;
  const getPassTime = pass => ridesById.get(pass.rideId).startedAt + pass.apexT;
  cell.segments = cell.segments.filter(segment => passesBySegmentId[segment.id].length > 0);
  for (const segment of cell.segments) {
    const passes = passesBySegmentId[segment.id].sort((a, b) => getPassTime(a) - getPassTime(b));
    Object.assign(segment, summarizePasses(passes));
  }
}

/** A segment whose course came from a stale ride takes the course of its oldest pass instead. */
async function replaceStaleCourses(cells, staleRideIds, readCorners) {
  const cornersByRideId = new Map();
  for (const { segments, passesBySegmentId } of cells) {
    for (const segment of segments.filter(each => staleRideIds.has(each.referenceRideId))) {
      const [{ rideId, cornerId }] = passesBySegmentId[segment.id];
      if (!cornersByRideId.has(rideId)) {
        cornersByRideId.set(rideId, await readCorners(rideId));
      }
      Object.assign(segment, buildReferenceFields(rideId, cornersByRideId.get(rideId)[cornerId]));
    }
  }
}
