import { simulateRide } from '../simulator/simulateRide';

const ROUTE_DURATION_S = 1200;
// Each ride over a route takes the next pace, so that its corners can be compared.
const PACES = [0.9, 1, 0.8, 0.95];

/** The roads that the preview's bike can ride, as simulator options. */
export const ROUTES = {
  mountain: { label: 'Mountain pass', scenario: { road: 'mountain', roadSeed: 11 } },
  country: {
    label: 'Country road',
    scenario: { road: 'country', roadSeed: 12, origin: { lat: 45.2, lon: 9.6 } },
  },
  loop: {
    label: 'Loop with a wheelie',
    scenario: {
      road: 'loop',
      roadSeed: 13,
      origin: { lat: 46.1, lon: 11.3 },
      events: [{ type: 'wheelie', startS: 60 }],
    },
  },
};

/** Simulates one ride over a route at an even 100 Hz. The mount slips at each of `slipTimesS`. */
export function simulateRoute({ routeId, rideCount, slipTimesS }) {
  const { events = [], ...scenario } = ROUTES[routeId].scenario;
  return simulateRide({
    ...scenario,
    durationS: ROUTE_DURATION_S,
    seed: rideCount + 1,
    pace: PACES[rideCount % PACES.length],
    timestampJitterMs: 0,
    events: [...events, ...slipTimesS.map(startS => ({ type: 'mount_slip', startS }))],
  });
}
