// Counts the analyses of a ride that the process did not survive. The count is only a safeguard,
// so a failure to read or write it never fails an analysis.

const MAX_UNFINISHED_ATTEMPT_COUNT = 3;

const getKey = rideId => `analysisAttempts/v1/${rideId}`;
const logFailure = error => console.warn('Could not access the analysis attempt count', error);

async function readAttemptCount(keyValueStore, rideId) {
  return Number((await keyValueStore.getItem(getKey(rideId)).catch(logFailure)) ?? 0);
}

/** Whether the last three analyses of the ride all ended with the process. */
export async function hasExhaustedAttempts(keyValueStore, rideId) {
  return (await readAttemptCount(keyValueStore, rideId)) >= MAX_UNFINISHED_ATTEMPT_COUNT;
}

/** Runs `attempt`, which stays counted unless it resolves or rejects. */
export async function runCountedAttempt(keyValueStore, rideId, attempt) {
  const attemptCount = (await readAttemptCount(keyValueStore, rideId)) + 1;
  await keyValueStore.setItem(getKey(rideId), String(attemptCount)).catch(logFailure);
  try {
    await attempt();
  } finally {
    await keyValueStore.removeItem(getKey(rideId)).catch(logFailure);
  }
}
