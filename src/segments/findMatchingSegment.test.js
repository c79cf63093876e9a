import { buildBend, buildBendCorner, ROAD_ORIGIN } from '../../test/buildCornerRide';
import { offsetPosition } from '../geo/geodesy';
import { encodeCourse, getCornerCourse } from './course';
import { findMatchingSegment } from './findMatchingSegment';

const buildCourse = options => getCornerCourse(buildBendCorner(options));
const buildSegment = options => encodeCourse(buildCourse(options));
const shiftOrigin = (eastM, northM) => offsetPosition(ROAD_ORIGIN, { eastM, northM });

test.each([
  ['starts 24 m to the side', { bend: buildBend({ origin: shiftOrigin(-24, 0) }) }],
  ['starts at a heading 29° apart, across north', { bend: buildBend({ headingDeg: 331 }) }],
  ['starts 50 m later on the same road', { startM: 50 }],
  ['starts 60 m earlier on the same road', { startM: -60 }],
  ['covers only the middle of the bend', { startM: 45, endM: 85 }],
])('matches a corner that %s', (_, cornerOptions) => {
  const segment = buildSegment();

  expect(findMatchingSegment(buildCourse(cornerOptions), [segment])).toBe(segment);
});

test.each([
  ['lies on a parallel road 40 m away', { bend: buildBend({ origin: shiftOrigin(-28, 28) }) }],
  ['leaves the same junction at a right angle', { bend: buildBend({ headingDeg: 270 }) }],
  ['starts at the same point and bends the other way', { bend: buildBend({ direction: 'left' }) }],
  ['begins where the segment ends', { startM: 125, endM: 250 }],
])('does not match a corner that %s', (_, cornerOptions) => {
  expect(findMatchingSegment(buildCourse(cornerOptions), [buildSegment()])).toBeNull();
});

test('does not match the same bend ridden in the opposite direction', () => {
  const bend = buildBend();
  const origin = bend.getPosition(bend.lengthM);
  const reversedBend = buildBend({ origin, headingDeg: 300, direction: 'left' });

  expect(findMatchingSegment(buildCourse({ bend: reversedBend }), [buildSegment()])).toBeNull();
});

test.each([
  ['above', 30, 0],
  ['behind', 0, 30],
])('does not match a hairpin stacked 30 m %s another', (_, eastM, northM) => {
  const buildHairpin = origin => ({ bend: buildBend({ origin, radiusM: 8, turnDeg: 180 }) });
  const course = buildCourse(buildHairpin(shiftOrigin(eastM, northM)));

  expect(findMatchingSegment(course, [buildSegment(buildHairpin(ROAD_ORIGIN))])).toBeNull();
});

test('chooses the segment whose start is nearest', () => {
  const farSegment = buildSegment({ startM: 20 });
  const nearSegment = buildSegment({ startM: 5 });

  expect(findMatchingSegment(buildCourse(), [farSegment, nearSegment])).toBe(nearSegment);
});

test('chooses the segment that holds the apex of a corner that spans two', () => {
  const entrySegment = buildSegment({ endM: 30 });
  const apexSegment = buildSegment({ startM: 45 });

  expect(findMatchingSegment(buildCourse(), [entrySegment, apexSegment])).toBe(apexSegment);
});

test('matches a corner that crosses the antimeridian', () => {
  const bend = buildBend({ origin: { lat: -16.8, lon: 179.9996 } });
  const segment = buildSegment({ bend });

  expect(findMatchingSegment(buildCourse({ bend, startM: 50 }), [segment])).toBe(segment);
});
