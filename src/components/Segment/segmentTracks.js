import { decodeCourse } from '../../segments/course';
import { getLeanColor } from '../../theme/colors';

/** At nine points a corner, this leaves almost half of a map's 2,000 points for the road. */
export const MAX_DRAWN_SEGMENT_COUNT = 120;

export const getSegmentPosition = segment => ({ lat: segment.centreLat, lon: segment.centreLon });

/** A segment's shape as a RideMap track, in the colour of its best lean. */
export function buildSegmentTrack(segment) {
  return { points: decodeCourse(segment).positions, color: getLeanColor(segment.bestLeanDeg ?? 0) };
}

/** The leading segments of a search result, which the same, latest ride went through. */
export function listLatestRideSegments(segments) {
  return segments
    .slice(0, MAX_DRAWN_SEGMENT_COUNT)
    .filter(segment => segment.latestRideId === segments[0].latestRideId);
}
