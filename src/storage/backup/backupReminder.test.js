import { isBackupReminderDue } from './backupReminder';

const buildRides = length => Array.from({ length }, (_, index) => ({ startedAt: index + 1 }));

it.each([
  ['nine rides', 9, null, null, false],
  ['ten rides', 10, null, null, true],
  ['nine rides since a backup', 14, 5, null, false],
  ['ten rides since a backup', 15, 5, null, true],
  ['nine rides since a dismissal', 19, null, 10, false],
  ['ten rides since a dismissal', 20, null, 10, true],
])('decides on the reminder after %s', (_, rideCount, lastBackupAt, dismissedAt, isDue) => {
  const settings = { lastBackupAt, backupReminderDismissedAt: dismissedAt };

  expect(isBackupReminderDue(buildRides(rideCount), settings)).toBe(isDue);
});
