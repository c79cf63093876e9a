import { createTaskQueue } from './createTaskQueue';

const SETTINGS_KEY = 'settings/v1';

/**
 * @typedef {object} Settings
 * @property {'metric'|'imperial'|null} units Null follows the phone's region.
 * @property {number} trimM Radius removed around a shared ride's start and end.
 * @property {boolean} firmMountDefault
 * @property {boolean} safetyAcknowledged
 * @property {boolean} onboardingCompleted
 * @property {number|null} lastBackupAt Epoch ms.
 * @property {number|null} backupReminderDismissedAt Epoch ms.
 */
export const DEFAULT_SETTINGS = {
  units: null,
  trimM: 300,
  firmMountDefault: false,
  safetyAcknowledged: false,
  onboardingCompleted: false,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};

export const TRIM_RANGE_M = { min: 100, max: 2000 };

const enqueueUpdate = createTaskQueue();

/** @returns {Promise<Settings>} */
export async function readSettings(keyValueStore) {
  const storedJson = await keyValueStore.getItem(SETTINGS_KEY);
  return { ...DEFAULT_SETTINGS, ...JSON.parse(storedJson) };
}

/**
 * Merges `changes` into the stored settings. Updates run one at a time, so none overwrites another.
 * @returns {Promise<Settings>}
 */
export function updateSettings(keyValueStore, changes) {
  return enqueueUpdate(async () => {
    const settings = { ...(await readSettings(keyValueStore)), ...changes };
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
    return settings;
  });
}
