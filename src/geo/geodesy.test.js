import { getDistanceM, getHeadingDeg, getLocalOffset, offsetPosition } from './geodesy';

test('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceM({ lat: 45, lon: 7 }, { lat: 46, lon: 7 })).toBeCloseTo(111195, -1);
});

test('heads east across the 180th meridian', () => {
  expect(getHeadingDeg({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(90);
});

test('recovers the offset that a position was moved by', () => {
  const origin = { lat: 60, lon: 179.999 };

  const actual = getLocalOffset(origin, offsetPosition(origin, { eastM: 300, northM: -400 }));

  expect(actual).toEqual({ eastM: expect.closeTo(300), northM: expect.closeTo(-400) });
});
