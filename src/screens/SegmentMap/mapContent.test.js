import { buildBend, buildBendCorner, ROAD_ORIGIN } from '../../../test/buildCornerRide';
import { MAX_DRAWN_SEGMENT_COUNT } from '../../components/Segment/segmentTracks';
import { offsetPosition } from '../../geo/geodesy';
import { encodeCourse, getCornerCourse } from '../../segments/course';
import { buildMapTracks, findDensestCluster } from './mapContent';

const getPosition = (northM, eastM = 0) => offsetPosition(ROAD_ORIGIN, { eastM, northM });
const buildRoad = (length, eastM) => Array.from({ length }, (_, i) => getPosition(20 * i, eastM));

function buildSegment(northM) {
  const corner = buildBendCorner({ bend: buildBend({ origin: getPosition(northM) }) });
  return { ...encodeCourse(getCornerCourse(corner)), latestRideId: 'ride', bestLeanDeg: 30 };
}

const FULL_SEGMENT_LIST = Array.from({ length: MAX_DRAWN_SEGMENT_COUNT }, () => buildSegment(0));

test('draws 2,000 points for the most corners and the longest road', () => {
  const tracks = buildMapTracks(FULL_SEGMENT_LIST, [buildRoad(2000)], ROAD_ORIGIN);

  expect(tracks.flatMap(track => track.points)).toHaveLength(2000);
});

test('does not join the parts of a road that leaves the focus and returns', () => {
  const road = [...buildRoad(1000), ...buildRoad(1000, 100).reverse()];

  const tracks = buildMapTracks(FULL_SEGMENT_LIST, [road], ROAD_ORIGIN);

  expect(tracks.filter(track => track.isMuted)).toHaveLength(2);
});

test('opens on the neighbouring corners of a long ride', () => {
  const segments = [0, 20000, 20200, 20400, 50000].map(buildSegment);

  expect(findDensestCluster(segments)).toEqual(segments.slice(1, 4));
});
