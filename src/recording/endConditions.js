import { MAX_RIDE_DURATION_MS } from '../analysis/thresholds';
import { FLUSH_INTERVAL_MS, MAX_RESUME_AGE_MS, MIN_FREE_BYTES_TO_CONTINUE } from './limits';
import { findPermissionBlockers } from './startBlockers';

/** @returns {Promise<'permission_revoked'|null>} */
export async function checkPermissions({ permissions }) {
  return (await findPermissionBlockers(permissions)).length > 0 ? 'permission_revoked' : null;
}

/** @returns {Promise<'storage_full'|null>} */
export async function checkStorage({ fileSystem }) {
  return (await fileSystem.getFreeBytes()) < MIN_FREE_BYTES_TO_CONTINUE ? 'storage_full' : null;
}

/**
 * Decides what becomes of a ride that a killed process left in the state 'recording'.
 * @returns {Promise<{lastSampleT: number, resumeT: number, endReason: string|null}>}
 *   A null `endReason` means that the ride resumes at `resumeT`.
 */
export async function planRecovery(services, ride) {
  const lastSampleT = (await services.rideStore.getLastSampleT(ride.id)) ?? 0;
  // Ride time moves forward even if the wall clock was set back while the process was dead.
  const resumeT = Math.max(services.clock.now() - ride.startedAt, lastSampleT + FLUSH_INTERVAL_MS);
  const endReason =
    (await checkPermissions(services)) ??
    (await checkStorage(services)) ??
    (resumeT - lastSampleT > MAX_RESUME_AGE_MS ? 'interrupted' : null) ??
    (resumeT >= MAX_RIDE_DURATION_MS ? 'duration_limit' : null);
  return { lastSampleT, resumeT, endReason };
}
