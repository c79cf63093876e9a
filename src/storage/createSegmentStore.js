import { decodeCourse, getCentre, getCornerCourse } from '../segments/course';
import { findMatchingSegment } from '../segments/findMatchingSegment';
import { findBestPasses } from '../segments/passes';
import { getNearbyCellIds, getSegmentCellId } from '../segments/segmentCells';
import { createSegmentFiles } from './createSegmentFiles';
import { createTaskQueue } from './createTaskQueue';
import { readSegmentNames, replaceSegmentNames } from './segmentNameStorage';
import { findRideChanges, updateSegmentIndex } from './updateSegmentIndex';

/**
 * A corner matched across rides. It also has the fields of `buildReferenceFields` and
 * `summarizePasses`.
 * @typedef {object} Segment
 * @property {string} id Stable until the index is rebuilt.
 * @property {string|null} name The rider's own; null when the default name applies.
 * @property {string} referenceRideName
 * @property {string} latestRideName
 * @property {number} latestRideStartedAt Epoch ms.
 */

const EMPTY_MANIFEST = { nextSegmentNumber: 1, rides: {} };

/**
 * The index of corners matched across rides. It is derived from `rideStore`: every method first
 * brings it up to date with the rides, and rebuilds it if its files are missing or damaged.
 */
export function createSegmentStore({ fileSystem, keyValueStore, rideStore }) {
  const files = createSegmentFiles(fileSystem);
  const enqueueTask = createTaskQueue();
  const segmentsByCellId = new Map();
  let manifest = null;
  let storedCellIds = new Set();

  function setManifest(newManifest) {
    manifest = newManifest;
    storedCellIds = new Set(Object.values(manifest?.rides ?? {}).flatMap(entry => entry.cellIds));
  }

  async function removeIndex() {
    setManifest(null);
    segmentsByCellId.clear();
    await files.removeAll();
  }

  async function readSegments(cellIds) {
    const existingIds = cellIds.filter(id => storedCellIds.has(id));
    const uncachedIds = existingIds.filter(id => !segmentsByCellId.has(id));
    const cells = await Promise.all(uncachedIds.map(files.readSegments));
    uncachedIds.forEach((id, index) => segmentsByCellId.set(id, cells[index]));
    return existingIds.flatMap(id => segmentsByCellId.get(id));
  }

  const readPasses = async cellId => (storedCellIds.has(cellId) ? files.readPasses(cellId) : {});

  const readCell = async cellId => ({
    segments: await readSegments([cellId]),
    passesBySegmentId: await readPasses(cellId),
  });

  async function findSegmentById(segmentId) {
    const segments = await readSegments([getSegmentCellId(segmentId)]);
    return segments.find(({ id }) => id === segmentId) ?? null;
  }

  async function findSegmentByCourse(course) {
    const cellIds = getNearbyCellIds(getCentre(course.positions));
    return findMatchingSegment(course, await readSegments(cellIds));
  }

  /** Pairs stored names with their segments, which are null where no ride has the corner now. */
  async function matchNames(segmentNames) {
    const matches = [];
    for (const segmentName of segmentNames) {
      matches.push({ segmentName, segment: await findSegmentByCourse(decodeCourse(segmentName)) });
    }
    return matches;
  }

  /** A name holds positions from one ride. When that ride goes, it moves to another or goes too. */
  async function moveOrphanedNames(ridesById) {
    const allNames = await readSegmentNames(keyValueStore);
    const orphanedNames = allNames.filter(({ referenceRideId }) => !ridesById.has(referenceRideId));
    const movedNames = (await matchNames(orphanedNames))
      .filter(({ segment }) => segment !== null)
      .map(({ segmentName, segment }) => ({ ...segmentName, ...segment }));
    await replaceSegmentNames(keyValueStore, orphanedNames, movedNames);
  }

  async function synchronizeIndex(ridesById) {
    if (manifest === null) {
      setManifest(await files.readManifest());
    }
    const isRebuild = manifest === null;
    if (isRebuild) {
      await removeIndex();
      setManifest(EMPTY_MANIFEST);
    }
    const changes = findRideChanges(manifest, ridesById);
    if (changes !== null) {
      const update = await updateSegmentIndex({
        manifest,
        changes,
        ridesById,
        rideStore,
        readCell,
      });
      await files.writeCells(update.changedCells);
      update.changedCells.forEach((cell, id) => segmentsByCellId.set(id, cell.segments));
      setManifest(update.manifest);
    }
    if (isRebuild || changes?.deletedRideIds.length > 0) {
      await moveOrphanedNames(ridesById);
    }
    if (changes !== null) {
      await files.writeManifest(manifest);
    }
  }

  /** Runs `operation` on an up-to-date index. After a failure it rebuilds the index and retries. */
  function runSynchronized(operation) {
    const attemptOperation = async ridesById => {
      try {
        await synchronizeIndex(ridesById);
        return await operation(ridesById);
      } catch (error) {
        await removeIndex();
        throw error;
      }
    };
    const readRides = async () =>
      new Map((await rideStore.listRides()).map(ride => [ride.id, ride]));
    return enqueueTask(async () =>
      attemptOperation(await readRides()).catch(async () => attemptOperation(await readRides())),
    );
  }

  async function describeSegments(segments, ridesById) {
    const matches = await matchNames(await readSegmentNames(keyValueStore));
    const names = new Map(matches.map(match => [match.segment?.id, match.segmentName.name]));
    return segments.map(segment => ({
      ...segment,
      name: names.get(segment.id) ?? null,
      referenceRideName: ridesById.get(segment.referenceRideId).name,
      latestRideName: ridesById.get(segment.latestRideId).name,
      latestRideStartedAt: ridesById.get(segment.latestRideId).startedAt,
    }));
  }

  return {
    /** Call it after deleting a ride, to erase the ride's positions now and not at the next read. */
    synchronize: () => runSynchronized(() => undefined),

    /** @returns {Promise<{segments: Segment[], totalCount: number}>} The count ignores the filter. */
    listSegments: ({ minPassCount = 1 } = {}) =>
      runSynchronized(async ridesById => {
        const allSegments = await readSegments([...storedCellIds]);
        const segments = allSegments.filter(({ passCount }) => passCount >= minPassCount);
        return {
          segments: await describeSegments(segments, ridesById),
          totalCount: allSegments.length,
        };
      }),

    /**
     * @returns {Promise<Segment|null>} With `passes`, oldest first, each with `rideName` and
     * `riddenAt` (epoch ms).
     */
    getSegment: segmentId =>
      runSynchronized(async ridesById => {
        const storedSegment = await findSegmentById(segmentId);
        if (storedSegment === null) {
          return null;
        }
        const [segment] = await describeSegments([storedSegment], ridesById);
        const passes = (await readPasses(getSegmentCellId(segmentId)))[segmentId].map(pass => {
          const { name, startedAt } = ridesById.get(pass.rideId);
          return { ...pass, rideName: name, riddenAt: startedAt + pass.apexT };
        });
        return { ...segment, passes };
      }),

    /**
     * @returns {Promise<{segmentId: string, passCount: number, bestPass: object|null}|null>} The
     * best pass is the one with the best lean. Null for a corner that counts towards no segment.
     */
    findCornerSegment: (rideId, corner) =>
      runSynchronized(async () => {
        const course = getCornerCourse(corner);
        const rideCellIds = manifest.rides[rideId]?.cellIds ?? [];
        if (course === null || rideCellIds.length === 0) {
          return null;
        }
        const cellIds = getNearbyCellIds(getCentre(course.positions));
        const passes = Object.assign({}, ...(await Promise.all(cellIds.map(readPasses))));
        const isCornerPass = pass => pass.rideId === rideId && pass.cornerId === corner.id;
        // The lesser part of a corner detected in two has no pass of its own.
        const segmentId =
          Object.keys(passes).find(id => passes[id].some(isCornerPass)) ??
          (await findSegmentByCourse(course))?.id;
        if (segmentId === undefined) {
          return null;
        }
        const { bestLeanPass } = findBestPasses(passes[segmentId]);
        return {
          segmentId,
          passCount: passes[segmentId].length,
          bestPass: bestLeanPass && {
            rideId: bestLeanPass.rideId,
            cornerId: bestLeanPass.cornerId,
          },
        };
      }),

    /** A null `name` restores the default name. `renamedAt` is epoch ms. */
    async renameSegment(segmentId, name, renamedAt) {
      const { segment, matches } = await runSynchronized(async () => ({
        segment: await findSegmentById(segmentId),
        matches: await matchNames(await readSegmentNames(keyValueStore)),
      }));
      if (segment === null) {
        throw new Error(`No segment has segmentId ${segmentId}`);
      }
      const oldNames = matches
        .filter(match => match.segment?.id === segmentId)
        .map(match => match.segmentName);
      // A clock that was set back must not let an old name outrank the new one.
      const latestAt = Math.max(renamedAt, ...oldNames.map(oldName => oldName.renamedAt));
      const newNames = name === null ? [] : [{ ...segment, name, renamedAt: latestAt }];
      await replaceSegmentNames(keyValueStore, oldNames, newNames);
    },

    /** Removes the index and every name. */
    clear: () =>
      enqueueTask(async () => {
        await removeIndex();
        await replaceSegmentNames(keyValueStore, await readSegmentNames(keyValueStore), []);
      }),
  };
}
