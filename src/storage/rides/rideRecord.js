/** An id is also a directory name, so it holds no separator or dot. */
export const RIDE_ID_PATTERN = /^[\w-]{1,64}$/;

/** The fields of `analysis.ride` that a ride repeats, so that lists need no analysis file. */
const SUMMARY_FIELDS = [
  'failureReason',
  'distanceM',
  'durationS',
  'movingTimeS',
  'maxSpeedMps',
  'maxLeanLeftDeg',
  'maxLeanRightDeg',
  'maxLeanLeftAt',
  'maxLeanRightAt',
  'accuracyScore',
  'cornerCount',
  'brakingZoneCount',
  'wheelieCount',
];

/**
 * @typedef {object} Ride Also has the SUMMARY_FIELDS, which are null before the first analysis.
 * @property {string} id
 * @property {string} name
 * @property {number} startedAt Epoch ms.
 * @property {number|null} endedAt Epoch ms.
 * @property {'recording'|'processing'|'ready'|'failed'} state
 * @property {boolean} firmMount
 * @property {boolean} isSample
 * @property {{startT: number, endT: number}|null} crop In ms since `startedAt`.
 * @property {number[]} excludedApexTs Apex times of the passes that are excluded from the bests.
 * @property {string[]} shareIds
 * @property {string|null} endReason Why recording ended, if the rider did not stop it.
 * @property {boolean} isDamaged A file was unreadable. Cleared by the next analysis.
 * @property {number|null} analysisVersion
 * @property {number|null} analysisRevision Increases with each saved analysis.
 */

const pickSummary = source =>
  Object.fromEntries(SUMMARY_FIELDS.map(field => [field, source[field] ?? null]));

/** @returns {Ride} A ride whose recording has just started. */
export function buildRideRecord({ id, name, startedAt, firmMount }) {
  if (typeof id !== 'string' || !RIDE_ID_PATTERN.test(id)) {
    throw new Error(`Ride id "${id}" does not match ${RIDE_ID_PATTERN}`);
  }
  return {
    id,
    name,
    startedAt,
    endedAt: null,
    state: 'recording',
    firmMount,
    isSample: false,
    crop: null,
    excludedApexTs: [],
    shareIds: [],
    endReason: null,
    isDamaged: false,
    analysisVersion: null,
    analysisRevision: null,
    ...pickSummary({}),
  };
}

/** @returns {Ride} `ride` with the state and summary of `analysis`, at the next revision. */
export function applyAnalysis(ride, analysis) {
  return {
    ...ride,
    ...pickSummary(analysis.ride),
    state: analysis.ride.state,
    endedAt: ride.endedAt ?? ride.startedAt + Math.round(analysis.ride.endT ?? 0),
    isDamaged: false,
    analysisVersion: analysis.analysisVersion,
    analysisRevision: (ride.analysisRevision ?? 0) + 1,
  };
}

export function sortNewestFirst(rides) {
  return [...rides].sort((first, second) => second.startedAt - first.startedAt);
}
