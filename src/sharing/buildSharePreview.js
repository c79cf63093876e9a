import { buildTrack } from '../analysis/buildTrack';
import { SERIES_FLAGS } from '../analysis/seriesFlags';
import { buildSharedRide } from './buildSharedRide';
import { buildSharedDisplayTrack } from './sharedTrack';
import { trimRide } from './trimRide';

const MAX_REMOVED_POINT_COUNT = 500;

/**
 * Builds a ride's upload together with what the rider checks before confirming it.
 * @param {() => Promise<void>} [yieldControl] Awaited between the steps.
 * @returns {Promise<{sharedRide: object|null, track: object[][], removedTrack: object[][]}>}
 *   `track` is decoded from `sharedRide` itself, which is null when nothing remains.
 */
export async function buildSharePreview({ ride, series, corners, circles }, yieldControl) {
  const trimmedRide = trimRide({ series, corners, circles });
  await yieldControl?.();
  const sharedRide = buildSharedRide(ride, series, trimmedRide);
  await yieldControl?.();
  const track = buildSharedDisplayTrack(sharedRide?.track ?? []);
  await yieldControl?.();
  return { sharedRide, track, removedTrack: buildRemovedTrack(series, trimmedRide.ranges) };
}

// buildTrack skips gaps. A range's end samples stay, so that the two tracks meet.
function buildRemovedTrack(series, retainedRanges) {
  const flags = series.flags.slice();
  retainedRanges.forEach(({ start, end }) => flags.fill(SERIES_FLAGS.GPS_GAP, start + 1, end - 1));
  return buildTrack({ ...series, flags }, MAX_REMOVED_POINT_COUNT);
}
