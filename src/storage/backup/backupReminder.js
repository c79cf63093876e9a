const REMINDER_RIDE_COUNT = 10;

/** Number of the rider's own rides that started after `epochMs`; all of them if it is null. */
export function countRidesSince(rides, epochMs) {
  return rides.filter(ride => !ride.isSample && ride.startedAt > (epochMs ?? -Infinity)).length;
}

/** True after ten rides without a backup, and again ten rides after each dismissal. */
export function isBackupReminderDue(rides, { lastBackupAt, backupReminderDismissedAt }) {
  return [lastBackupAt, backupReminderDismissedAt].every(
    epochMs => countRidesSince(rides, epochMs) >= REMINDER_RIDE_COUNT,
  );
}
