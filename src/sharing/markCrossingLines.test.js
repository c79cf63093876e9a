import fc from 'fast-check';
import { getDistanceM, offsetPosition } from '../geo/geodesy';
import { markCrossingLines } from './markCrossingLines';

// Covers the difference between the tangent plane and the sphere at these distances.
const TOLERANCE_M = 1;

const stepM = fc.integer({ min: -40, max: 40 });
const scenario = fc.record({
  lat: fc.integer({ min: -78, max: 78 }),
  lon: fc.constantFrom(0, 10, 179.999, -180),
  radiusM: fc.integer({ min: 20, max: 300 }),
  steps: fc.array(fc.record({ eastM: stepM, northM: stepM }), { minLength: 100, maxLength: 200 }),
});

/** Tests `predicate(isMarked, clearanceM)` on each line of random walks from the edge of a circle. */
function findCounterexample(predicate) {
  const property = fc.property(scenario, ({ steps, ...circle }) => {
    const points = [offsetPosition(circle, { eastM: circle.radiusM, northM: 0 })];
    steps.forEach(step => points.push(offsetPosition(points.at(-1), step)));
    const path = { lat: points.map(({ lat }) => lat), lon: points.map(({ lon }) => lon) };

    const mask = markCrossingLines(path, [circle]);

    return steps.every(({ eastM, northM }, index) => {
      const distancesM = Array.from({ length: 11 }, (_, tenth) => {
        const offset = { eastM: (eastM * tenth) / 10, northM: (northM * tenth) / 10 };
        return getDistanceM(circle, offsetPosition(points[index], offset));
      });
      return predicate(mask[index] === 1, Math.min(...distancesM) - circle.radiusM);
    });
  });
  return fc.check(property, { seed: 6, numRuns: 50 }).counterexample;
}

it('marks every line that enters the circle', () => {
  expect(
    findCounterexample((isMarked, clearanceM) => isMarked || clearanceM > -TOLERANCE_M),
  ).toBeNull();
});

it('marks no line that stays outside the circle', () => {
  expect(
    findCounterexample((isMarked, clearanceM) => !isMarked || clearanceM < TOLERANCE_M),
  ).toBeNull();
});
