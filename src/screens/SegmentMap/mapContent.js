import {
  buildSegmentTrack,
  getSegmentPosition,
  listLatestRideSegments,
} from '../../components/Segment/segmentTracks';
import { getLocalOffset } from '../../geo/geodesy';

const MAX_POINT_COUNT = 2000;
/** Corners this close together still show their shapes when they fill a phone's screen. */
const CLUSTER_RADIUS_M = 600;

// Cheaper than a great-circle distance, and it runs for every stored segment.
function getPlanarDistanceM(from, to) {
  const { eastM, northM } = getLocalOffset(from, to);
  return Math.hypot(eastM, northM);
}

/** `items`, nearest to `position` first. */
export function sortByDistance(items, position, getPosition = getSegmentPosition) {
  return items
    .map(item => ({ item, distanceM: getPlanarDistanceM(position, getPosition(item)) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

/** The largest group of neighbouring corners on the latest ride among `segments`. */
export function findDensestCluster(segments) {
  const candidates = listLatestRideSegments(segments);
  const listNeighbors = position =>
    candidates.filter(
      segment => getPlanarDistanceM(position, getSegmentPosition(segment)) <= CLUSTER_RADIUS_M,
    );
  return candidates
    .map(segment => listNeighbors(getSegmentPosition(segment)))
    .reduce((largest, cluster) => (cluster.length > largest.length ? cluster : largest), []);
}

/** Keeps the `maxPointCount` points nearest to `focus`, and splits a section where points go. */
function clipSections(sections, focus, maxPointCount) {
  const nearestPoints = sortByDistance(sections.flat(), focus, point => point);
  const keptPoints = new Set(nearestPoints.slice(0, maxPointCount));
  const runs = [];
  for (const section of sections) {
    section.forEach((point, index) => {
      if (keptPoints.has(point) && keptPoints.has(section[index - 1])) {
        runs.at(-1).push(point);
      } else if (keptPoints.has(point)) {
        runs.push([point]);
      }
    });
  }
  return runs.filter(run => run.length > 1);
}

/** The corners over as much of the road around `focus` as fits in 2,000 points in all. */
export function buildMapTracks(segments, roadSections, focus) {
  const cornerTracks = segments.map(buildSegmentTrack);
  const cornerPointCount = cornerTracks.reduce((sum, track) => sum + track.points.length, 0);
  const road = clipSections(roadSections, focus, MAX_POINT_COUNT - cornerPointCount);
  return [...road.map(points => ({ points, isMuted: true })), ...cornerTracks];
}
