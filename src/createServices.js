import { createApiClient } from './api/createApiClient';
import { createRecorder } from './recording/createRecorder';
import { createRideStore } from './storage/createRideStore';
import { createSegmentStore } from './storage/createSegmentStore';

/** Adds the services that are built on a device's own, except those that `device` already holds. */
export function createServices(device) {
  const services = { ...device };
  services.rideStore ??= createRideStore(services);
  services.segmentStore ??= createSegmentStore(services);
  services.apiClient ??= createApiClient(services);
  services.recorder ??= createRecorder(services);
  return services;
}
