import { i18n } from './i18n';

/** The entries of an event's `unreliable` that have a message; 'position' accompanies 'speed'. */
const FLAGGED_SIGNALS = ['speed', 'lean'];

export const listFlaggedSignals = event =>
  FLAGGED_SIGNALS.filter(signal => event.unreliable.includes(signal));

export const getDurationS = ({ startT, endT }) => (endT - startT) / 1000;

/** `text`, with the mark of an estimate if `isEstimate`. */
export function markEstimate(text, isEstimate) {
  return isEstimate ? i18n.t('review.estimate', { value: text }) : text;
}

/** "km 12.4": where a corner, segment or braking zone begins. */
export function formatLocation({ startDistanceM }, { convertDistance, distanceUnit }) {
  return i18n.t('review.location', {
    unit: distanceUnit,
    distance: convertDistance(startDistanceM).toFixed(1),
  });
}
