import { measureConsistency } from './measureConsistency';

const buildPass = overrides => ({
  maxLeanDeg: 30,
  apexSpeed: 20,
  isLeanReliable: true,
  isSpeedReliable: true,
  points: { brakingM: null, turnInM: 0, throttleOnM: 50 },
  ...overrides,
});

test('gives the mean and sample standard deviation', () => {
  const passes = [28, 30, 32].map(maxLeanDeg => buildPass({ maxLeanDeg }));

  expect(measureConsistency(passes).maxLeanDeg).toMatchObject({ mean: 30, standardDeviation: 2 });
});

test('leaves out an unreliable value', () => {
  const passes = [buildPass(), buildPass(), buildPass({ apexSpeed: 60, isSpeedReliable: false })];

  expect(measureConsistency(passes).apexSpeed.values).toEqual([20, 20]);
});

test('gives no spread for a point that only one pass has', () => {
  const brakingPass = buildPass({ points: { brakingM: -40, turnInM: 0, throttleOnM: 50 } });

  expect(measureConsistency([buildPass(), brakingPass]).brakingM).toBeNull();
});
