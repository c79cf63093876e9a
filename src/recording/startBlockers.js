import { MIN_FREE_BYTES_TO_START } from './limits';

/**
 * @typedef {'location_denied'|'location_approximate'|'motion_denied'|'no_motion_sensors'|'low_storage'} StartBlocker
 */

/**
 * Background location and notifications never block: a ride started in the foreground needs neither.
 * @returns {Promise<StartBlocker[]>}
 */
export async function findPermissionBlockers(permissions) {
  const { location, motion } = await permissions.getStatus();
  return [
    location === 'denied' && 'location_denied',
    location === 'approximate' && 'location_approximate',
    motion === 'denied' && 'motion_denied',
  ].filter(Boolean);
}

/** @returns {Promise<StartBlocker[]>} Every reason why a ride cannot start now. */
export async function findStartBlockers({ permissions, motionSensor, fileSystem }) {
  const [permissionBlockers, { hasAccelerometer, hasGyroscope }, freeBytes] = await Promise.all([
    findPermissionBlockers(permissions),
    motionSensor.checkAvailability(),
    fileSystem.getFreeBytes(),
  ]);
  // Without the hardware, no permission or free space would help.
  if (!hasAccelerometer || !hasGyroscope) {
    return ['no_motion_sensors'];
  }
  return freeBytes < MIN_FREE_BYTES_TO_START
    ? [...permissionBlockers, 'low_storage']
    : permissionBlockers;
}
