import { createFormatter, resolveUnits } from './createFormatter';

const NO_BREAK_SPACE = '\u00a0';

test.each([
  ['metric', 'formatSpeed', 25, '90 km/h'],
  ['imperial', 'formatSpeed', 26.8224, '60 mph'],
  ['metric', 'formatDistance', 84200, '84.2 km'],
  ['metric', 'formatDistance', 99990, '100 km'],
  ['imperial', 'formatDistance', 16093.44, '10.0 mi'],
  ['imperial', 'formatLength', 30.48, '100 ft'],
  ['metric', 'formatDuration', 42, '42 s'],
  ['metric', 'formatDuration', 581, '10 min'],
  ['metric', 'formatDuration', 3599, '1 h 00'],
  ['metric', 'formatDuration', 7500, '2 h 05'],
  ['metric', 'formatBytes', 2.5e9, '2.5 GB'],
])('%s %s(%d) reads "%s"', (units, methodName, value, expectedText) => {
  expect(createFormatter(units)[methodName](value).text).toBe(
    expectedText.replaceAll(' ', NO_BREAK_SPACE),
  );
});

test('names the side of a lean, unless it rounds to upright', () => {
  expect([-20, -0.4, 0, 19.6].map(createFormatter('metric').formatSidedLean)).toEqual([
    '20L',
    '0',
    '0',
    '20R',
  ]);
});

test('puts the left lean of a pair first', () => {
  const ride = { maxLeanLeftDeg: 38.2, maxLeanRightDeg: 40.7 };

  expect(createFormatter('metric').formatLeanPair(ride)).toBe('38°/41°');
});

test('shows hours on the clock only from the first hour', () => {
  expect([247, 3847].map(createFormatter('metric').formatClock)).toEqual(['4:07', '1:04:07']);
});

test('takes the units from the region until the rider chooses', () => {
  expect(resolveUnits({ units: null }, { usesMetricSystem: false })).toBe('imperial');
});

test("prefers the rider's units to the region's", () => {
  expect(resolveUnits({ units: 'metric' }, { usesMetricSystem: false })).toBe('metric');
});
