import { storeSimulatedRide } from '../dev/storeSimulatedRide';

/** About 85 s: a stop, then a right and a left bend between straights. */
export const TWO_BEND_SECTIONS = [
  { type: 'stop', durationS: 5 },
  { type: 'straight', speedMps: 25, durationS: 25 },
  { type: 'bend', direction: 'right', speedMps: 15, leanDeg: 30, durationS: 6 },
  { type: 'straight', speedMps: 25, durationS: 20 },
  { type: 'bend', direction: 'left', speedMps: 15, leanDeg: 20, durationS: 6 },
  { type: 'straight', speedMps: 25, durationS: 20 },
];

/** Stores a short simulated ride with its real analysis. `scenario` adds to the simulator's options. */
export function storeTestRide(rideStore, { scenario, ...fields } = {}) {
  return storeSimulatedRide(rideStore, {
    id: 'ride-1',
    name: 'Lake loop',
    startedAt: new Date(2026, 5, 13, 9, 0).getTime(),
    scenario: { sections: TWO_BEND_SECTIONS, sampleRateHz: 50, ...scenario },
    ...fields,
  });
}
