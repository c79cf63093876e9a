import * as v from 'valibot';

import { decodeCourse } from '../segments/course';
import { createRangeSchema } from './createRangeSchema';

const KEY_PREFIX = 'segmentName/v1/';
const MAX_ENCODED_PATH_LENGTH = 200;

const MAX_SEGMENT_NAME_LENGTH = 80;

const hasTwoPositions = encodedPath => decodeCourse({ encodedPath }).positions.length >= 2;

/**
 * A name that the rider gave a corner. It carries the corner's course instead of a segment id, so
 * it finds its segment again after a rebuild. `referenceRideId` is the ride the course came from.
 */
export const SEGMENT_NAME_SCHEMA = v.object({
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_SEGMENT_NAME_LENGTH)),
  renamedAt: v.number(),
  referenceRideId: v.string(),
  direction: v.picklist(['left', 'right']),
  centreLat: createRangeSchema(-90, 90),
  centreLon: createRangeSchema(-180, 180),
  heading: v.number(),
  lengthM: v.number(),
  encodedPath: v.pipe(
    v.string(),
    v.maxLength(MAX_ENCODED_PATH_LENGTH),
    v.check(hasTwoPositions, 'encodedPath has fewer than two positions'),
  ),
});

const getKey = ({ centreLat, centreLon, heading }) =>
  `${KEY_PREFIX}${centreLat},${centreLon},${heading}`;

/** @returns {Promise<object[]>} Every stored name, oldest first. */
export async function readSegmentNames(keyValueStore) {
  const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  if (keys.length === 0) {
    return [];
  }
  return Object.values(await keyValueStore.getMany(keys))
    .map(storedJson => JSON.parse(storedJson))
    .sort((a, b) => a.renamedAt - b.renamedAt);
}

/**
 * Adds names, for example a backup's. Where a corner has one already, the later `renamedAt` wins.
 * Rejects, and stores nothing, when an entry does not match `SEGMENT_NAME_SCHEMA`.
 */
export async function mergeSegmentNames(keyValueStore, segmentNames) {
  const newNames = v.parse(v.array(SEGMENT_NAME_SCHEMA), segmentNames);
  if (newNames.length === 0) {
    return;
  }
  const entries = [...(await readSegmentNames(keyValueStore)), ...newNames]
    .sort((a, b) => a.renamedAt - b.renamedAt)
    .map(segmentName => [getKey(segmentName), JSON.stringify(segmentName)]);
  await keyValueStore.setMany(Object.fromEntries(entries));
}

/** Stores `newNames`, then removes those of `oldNames` that they did not overwrite. */
export async function replaceSegmentNames(keyValueStore, oldNames, newNames) {
  await mergeSegmentNames(keyValueStore, newNames);
  const newKeys = new Set(newNames.map(getKey));
  const obsoleteKeys = oldNames.map(getKey).filter(key => !newKeys.has(key));
  if (obsoleteKeys.length > 0) {
    await keyValueStore.removeMany(obsoleteKeys);
  }
}
