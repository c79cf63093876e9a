import { buildTrack } from '../analysis/buildTrack';
import { setFlags } from '../analysis/math/ranges';
import { SERIES_FLAGS } from '../analysis/seriesFlags';
import { buildSharedRide } from './buildSharedRide';
import { buildSharedDisplayTrack } from './sharedTrack';
import { trimRide } from './trimRide';

const MAX_REMOVED_POINT_COUNT = 500;

/**
 * Builds a ride's upload together with what the rider checks before confirming it.
 * @returns {{sharedRide: object|null, track: object[][], removedTrack: object[][]}} `track` is
 *   decoded from `sharedRide` itself, which is null when nothing remains.
 */
export function buildSharePreview({ ride, series, corners, circles }) {
  const trimmedRide = trimRide({ series, corners, circles });
  const sharedRide = buildSharedRide(ride, series, trimmedRide);

  // buildTrack skips gaps. A range's end samples stay, so that the two tracks meet.
  const flags = series.flags.slice();
  trimmedRide.ranges.forEach(({ start, end }) =>
    setFlags(flags, { start: start + 1, end: end - 1 }, SERIES_FLAGS.GPS_GAP),
  );
  return {
    sharedRide,
    track: buildSharedDisplayTrack(sharedRide?.track ?? []),
    removedTrack: buildTrack({ ...series, flags }, MAX_REMOVED_POINT_COUNT),
  };
}
