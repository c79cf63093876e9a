import { storeSimulatedRide } from './storeSimulatedRide';

const PASS_ROAD = { road: 'mountain', roadSeed: 4, origin: { lat: 46.05, lon: 10.32 } };
const LAKE_ROAD = { road: 'loop', roadSeed: 3, origin: { lat: 45.82, lon: 10.05 }, lengthM: 7000 };
const VALLEY_ROAD = {
  road: 'country',
  roadSeed: 2,
  origin: { lat: 45.61, lon: 10.21 },
  lengthM: 8500,
};

/** Newest first. `pace` differs between the passes of a road, so that its bests are spread. */
const HISTORY = [
  {
    name: 'Over the pass',
    daysAgo: 1,
    hour: 9,
    scenario: {
      ...PASS_ROAD,
      lengthM: 12500,
      pace: 1.05,
      events: [{ type: 'wheelie', startS: 200, pitchDeg: 11 }],
    },
  },
  { name: 'Lake loop after work', daysAgo: 5, hour: 17, scenario: { ...LAKE_ROAD, pace: 1.08 } },
  {
    name: 'Hairpins before breakfast',
    daysAgo: 13,
    hour: 7,
    scenario: { ...PASS_ROAD, lengthM: 6500, pace: 1.1 },
  },
  {
    name: 'Valley road',
    daysAgo: 22,
    hour: 14,
    scenario: {
      ...VALLEY_ROAD,
      pace: 0.95,
      events: [{ type: 'tunnel', startS: 140, durationS: 16 }],
    },
  },
  {
    name: 'Coffee at the lake',
    daysAgo: 34,
    hour: 10,
    firmMount: false,
    scenario: { ...LAKE_ROAD, pace: 0.95, events: [{ type: 'mount_slip', startS: 210 }] },
  },
  {
    name: 'New tires',
    daysAgo: 48,
    hour: 15,
    scenario: { ...PASS_ROAD, lengthM: 6000, pace: 0.85 },
  },
  { name: 'Sunday lake loop', daysAgo: 66, hour: 11, scenario: { ...LAKE_ROAD, pace: 0.88 } },
  {
    name: 'First time up the pass',
    daysAgo: 83,
    hour: 13,
    scenario: { ...PASS_ROAD, lengthM: 6000, pace: 0.92 },
  },
];

function getStartTime(nowMs, { daysAgo, hour }) {
  const date = new Date(nowMs);
  date.setDate(date.getDate() - daysAgo);
  // Any minute will do, as long as the rides do not all start on the hour.
  return date.setHours(hour, (daysAgo * 17) % 60, 0, 0);
}

/**
 * Stores a rider's last three months: simulated rides over three roads, with their real analysis.
 * Rides that are already stored are kept, so a second call adds nothing.
 *
 * @param {{rideStore: object, clock: object}} services
 * @param {{rideCount?: number, onProgress?: (fraction: number) => void}} [options] `rideCount`
 *   keeps the latest rides only; the default is all eight.
 * @returns {Promise<object[]>} The rides, newest first.
 */
export async function seedHistory({ rideStore, clock }, { rideCount, onProgress } = {}) {
  const entries = HISTORY.slice(0, rideCount);
  const rides = [];
  for (const [index, entry] of entries.entries()) {
    const id = `seed-ride-${index + 1}`;
    const ride =
      (await rideStore.getRide(id)) ??
      (await storeSimulatedRide(rideStore, {
        id,
        name: entry.name,
        startedAt: getStartTime(clock.now(), entry),
        firmMount: entry.firmMount,
        scenario: { ...entry.scenario, seed: index + 1 },
      }));
    rides.push(ride);
    onProgress?.(rides.length / entries.length);
  }
  return rides;
}
