import { markEstimate } from '../../i18n/eventText';
import { i18n } from '../../i18n/i18n';

/** A shorter delay would print as "0.0 s". */
const MIN_THROTTLE_DELAY_MS = 50;

/** One sentence on how the rider entered and left `corner`. `brakingZone` may be undefined. */
export function describeCorner(corner, brakingZone, formatter) {
  return i18n.t('review.corner.sentence', {
    entry: describeEntry(brakingZone, formatter),
    exit: describeExit(corner, formatter),
  });
}

function describeEntry(brakingZone, { formatSeconds }) {
  if (!brakingZone) {
    return i18n.t('review.corner.entries.rolled');
  }
  return brakingZone.trailBraked
    ? i18n.t('review.corner.entries.trailBraked', {
        duration: formatSeconds(brakingZone.overlapS).text,
      })
    : i18n.t('review.corner.entries.braked');
}

function describeExit({ apexT, throttleOnT, unreliable }, { formatSeconds }) {
  if (throttleOnT === null) {
    return i18n.t('review.corner.exits.none');
  }
  const delayMs = throttleOnT - apexT;
  return delayMs < MIN_THROTTLE_DELAY_MS
    ? i18n.t('review.corner.exits.atApex')
    : i18n.t('review.corner.exits.afterApex', {
        duration: markEstimate(formatSeconds(delayMs / 1000).text, unreliable.length > 0),
      });
}
