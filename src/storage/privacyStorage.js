import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { getDistanceM } from '../geo/geodesy';
import { createOffset, getHiddenCircles, MAX_OFFSET_M } from '../sharing/hiddenCircles';
import { createRangeSchema } from './createRangeSchema';
import { createTaskQueue } from './createTaskQueue';
import { readSettings } from './settingsStorage';

const PRIVACY_KEY = 'privacy/v1';

export const ZONE_RADIUS_RANGE_M = { min: 100, max: 1000 };
export const MAX_ZONE_NAME_LENGTH = 40;

const offsetSchema = v.pipe(
  v.object({ eastM: v.number(), northM: v.number() }),
  v.check(
    ({ eastM, northM }) => Math.hypot(eastM, northM) <= MAX_OFFSET_M,
    `offset must be at most ${MAX_OFFSET_M} m long`,
  ),
);

const zoneSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_ZONE_NAME_LENGTH)),
  lat: createRangeSchema(-90, 90),
  lon: createRangeSchema(-180, 180),
  radiusM: v.pipe(createRangeSchema(ZONE_RADIUS_RANGE_M.min, ZONE_RADIUS_RANGE_M.max), v.integer()),
  offset: offsetSchema,
});

/** The stored document, which is also its form in a backup. */
export const privacySchema = v.object({
  endpointOffset: v.nullable(offsetSchema),
  zones: v.array(zoneSchema),
  // Only the offset of the last deleted zone is kept, and nothing of its position.
  deletedZoneOffset: v.optional(offsetSchema),
});

/** @typedef {v.InferOutput<typeof privacySchema>} Privacy */

const enqueueUpdate = createTaskQueue();

/**
 * Reads every zone and secret offset. Rejects when the stored value is unreadable or invalid:
 * treating it as empty would share rides without the zones.
 * @returns {Promise<Privacy>}
 */
export async function readPrivacy(keyValueStore) {
  const storedJson = await keyValueStore.getItem(PRIVACY_KEY);
  if (storedJson === null) {
    return { endpointOffset: null, zones: [] };
  }
  return v.parse(privacySchema, JSON.parse(storedJson));
}

/**
 * Returns the circles to remove from a ride. The offset for starts and ends is created on first
 * use and stored before any circle depends on it.
 * @param {object} analyzedRide `Analysis.ride`.
 * @returns {Promise<import('../sharing/hiddenCircles').Circle[]>}
 */
export async function readHiddenCircles(keyValueStore, analyzedRide) {
  const { trimM } = await readSettings(keyValueStore);
  const privacy = await updatePrivacy(keyValueStore, stored =>
    stored.endpointOffset ? stored : { ...stored, endpointOffset: createSecretOffset() },
  );
  return getHiddenCircles(analyzedRide, { ...privacy, trimM });
}

/**
 * Adds a zone, or replaces the one with that `id`. Different offsets around one position average
 * out to it. So an edited zone keeps its offset, and a new zone takes that of a zone around the
 * same position, or else that of the zone deleted last, which the rider may be drawing again.
 * @param {{id?: string, name: string, lat: number, lon: number, radiusM: number}} zone
 */
export async function savePrivacyZone(keyValueStore, { id = createUuid(), ...fields }) {
  await updatePrivacy(keyValueStore, privacy => {
    const { zones, deletedZoneOffset } = privacy;
    if (zones.some(zone => zone.id === id)) {
      const editZone = zone => (zone.id === id ? { ...zone, ...fields } : zone);
      return { ...privacy, zones: zones.map(editZone) };
    }
    const overlappingOffset = findOverlappingZone(zones, fields)?.offset;
    const offset = overlappingOffset ?? deletedZoneOffset ?? createSecretOffset();
    return {
      ...privacy,
      zones: [...zones, { ...fields, id, offset }],
      deletedZoneOffset: overlappingOffset && deletedZoneOffset,
    };
  });
}

export async function deletePrivacyZone(keyValueStore, zoneId) {
  await updatePrivacy(keyValueStore, privacy => ({
    ...privacy,
    zones: privacy.zones.filter(zone => zone.id !== zoneId),
    deletedZoneOffset: privacy.zones.find(zone => zone.id === zoneId)?.offset,
  }));
}

/**
 * Merges a backup's document into the stored one; no zone is moved, resized or removed. Earlier
 * shares were cut with the backup's offsets, so they replace this phone's for starts and ends, and
 * for a zone that the rider drew again before restoring.
 * @param {Privacy} backupPrivacy
 * @returns {Promise<{addedZoneCount: number}>}
 */
export async function mergePrivacy(keyValueStore, backupPrivacy) {
  let addedZones;
  await updatePrivacy(keyValueStore, privacy => {
    const { endpointOffset, zones } = privacy;
    addedZones = backupPrivacy.zones.filter(({ id }) => !zones.some(zone => zone.id === id));
    const adoptOffset = zone => ({
      ...zone,
      offset: (findOverlappingZone(addedZones, zone) ?? zone).offset,
    });
    return {
      ...privacy,
      endpointOffset: backupPrivacy.endpointOffset ?? endpointOffset,
      zones: [...zones.map(adoptOffset), ...addedZones],
    };
  });
  return { addedZoneCount: addedZones.length };
}

/** The first of `zones` that contains the centre of `circle`, or whose centre `circle` contains. */
function findOverlappingZone(zones, circle) {
  return zones.find(zone => getDistanceM(zone, circle) <= Math.max(zone.radiusM, circle.radiusM));
}

/** Applies `transform` to the stored document. Updates run one at a time, so none is lost. */
function updatePrivacy(keyValueStore, transform) {
  return enqueueUpdate(async () => {
    const storedPrivacy = await readPrivacy(keyValueStore);
    const changedPrivacy = transform(storedPrivacy);
    if (changedPrivacy !== storedPrivacy) {
      const json = JSON.stringify(v.parse(privacySchema, changedPrivacy));
      await keyValueStore.setItem(PRIVACY_KEY, json);
    }
    return changedPrivacy;
  });
}

function createSecretOffset() {
  return createOffset(createSecureFraction(), createSecureFraction());
}

// The first eight hex digits of a version 4 UUID are 32 bits from the system's secure generator.
function createSecureFraction() {
  return Number.parseInt(createUuid().slice(0, 8), 16) / 2 ** 32;
}
