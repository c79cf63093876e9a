// Android cannot read an AsyncStorage value much above 1 MB. A ride takes about 600 bytes, so 64
// shards stay below that up to about 100,000 rides.
const SHARD_COUNT = 64;
const SHARD_KEYS = Array.from({ length: SHARD_COUNT }, (_, index) => `rides/v1/${index}`);

function getShardKey(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65521;
  }
  return SHARD_KEYS[hash % SHARD_COUNT];
}

/** A shard that cannot be parsed counts as empty; its rides are then read from their files. */
function parseShard(json) {
  try {
    const entries = JSON.parse(json) ?? [];
    return new Map(entries.map(entry => [entry.ride.id, entry]));
  } catch (error) {
    console.warn('Discarding a damaged shard of the ride index', error);
    return new Map();
  }
}

/**
 * Loads the index of rides into memory. An entry is `{ride, isStale}`. It is marked stale before
 * the ride's files change, so that a change interrupted between file and index is noticed.
 */
export async function openRideIndex(keyValueStore) {
  const storedJson = await keyValueStore.getMany(SHARD_KEYS);
  const shards = new Map(SHARD_KEYS.map(key => [key, parseShard(storedJson[key])]));
  const changedKeys = new Set();

  function getShardForChange(id) {
    const key = getShardKey(id);
    changedKeys.add(key);
    return shards.get(key);
  }

  return {
    listEntries: () => [...shards.values()].flatMap(shard => [...shard.values()]),
    getRide: id => shards.get(getShardKey(id)).get(id)?.ride ?? null,
    setRide: ride => getShardForChange(ride.id).set(ride.id, { ride, isStale: false }),
    markStale: ride => getShardForChange(ride.id).set(ride.id, { ride, isStale: true }),
    removeRide: id => getShardForChange(id).delete(id),

    /** Writes the shards that changed since the last successful call. */
    async saveChanges() {
      if (changedKeys.size === 0) {
        return;
      }
      const serializeShard = key => [key, JSON.stringify([...shards.get(key).values()])];
      await keyValueStore.setMany(Object.fromEntries([...changedKeys].map(serializeShard)));
      changedKeys.clear();
    },
  };
}
