import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { storeTestRide } from './storeTestRide';

/** Stores a simulated ride (`rideOptions` as `storeTestRide` takes them) and opens `route` on it. */
export async function renderTestRide(route, { params, ...rideOptions } = {}) {
  const services = createTestServices();
  const ride = await storeTestRide(services.rideStore, rideOptions);
  return renderApp({ services, route, params: { rideId: ride.id, ...params } });
}

/** A scenario of about 75 s without bends or braking. */
export function buildStraightScenario(events = []) {
  return {
    sections: [
      { type: 'stop', durationS: 5 },
      { type: 'straight', speedMps: 20, durationS: 70, events },
    ],
  };
}
