import { buildBendPass, storeCornerRide } from './buildCornerRide';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

const FIRST_RIDE_AT = Date.UTC(2026, 5, 1, 12);
const DAY_MS = 86400000;

/** Services with one ride a day; each entry holds a ride's `name` and `buildBendPass` options. */
export async function createServicesWithPasses(passes) {
  const services = createTestServices();
  for (const [index, { name, ...passOptions }] of passes.entries()) {
    await storeCornerRide(services.rideStore, {
      id: `ride-${index}`,
      name,
      startedAt: FIRST_RIDE_AT + index * DAY_MS,
      ...buildBendPass(passOptions),
    });
  }
  return services;
}

/** Opens `route` on the first segment of `services`. */
export async function renderSegmentScreen(route, services, settings) {
  const { segments } = await services.segmentStore.listSegments();
  return renderApp({ services, route, params: { segmentId: segments[0].id }, settings });
}
