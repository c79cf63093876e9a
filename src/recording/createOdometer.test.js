import { offsetPosition } from '../geo/geodesy';
import { createOdometer } from './createOdometer';

const NULL_ISLAND = { lat: 0, lon: 0 };

const buildFix = (northM, changes) => ({
  ...offsetPosition({ lat: 46.5, lon: 10.4 }, { eastM: 0, northM }),
  speedMps: 20,
  hAccM: 4,
  ...changes,
});

/** Returns an odometer that has received `fixes`, one a second from time 0. */
function measureFixes(fixes) {
  const odometer = createOdometer();
  fixes.forEach((fix, index) => odometer.addFix({ ...fix, timestampMs: index * 1000 }));
  return odometer;
}

describe('createOdometer', () => {
  it('sums the steps between fixes', () => {
    expect(measureFixes([0, 20, 40].map(northM => buildFix(northM))).getDistanceM()).toBeCloseTo(
      40,
    );
  });

  it('counts displacement when Android reports an unknown speed as 0', () => {
    const fixes = [0, 20, 40].map(northM => buildFix(northM, { speedMps: 0 }));

    expect(measureFixes(fixes).getDistanceM()).toBeCloseTo(40);
  });

  it('ignores the drift of a parked phone', () => {
    const odometer = measureFixes([0, 3, -2, 4].map(northM => buildFix(northM, { speedMps: 0.4 })));

    expect([odometer.getDistanceM(), odometer.getLastMovingT()]).toEqual([0, 0]);
  });

  it('ignores an inaccurate fix', () => {
    const fixes = [buildFix(0), buildFix(-80, { hAccM: 90 }), buildFix(40)];

    expect(measureFixes(fixes).getDistanceM()).toBeCloseTo(40);
  });

  it('ignores one fix at (0, 0)', () => {
    const fixes = [buildFix(0), buildFix(20, NULL_ISLAND), buildFix(40)];

    expect(measureFixes(fixes).getDistanceM()).toBeCloseTo(40);
  });

  it('starts counting again after a first fix at (0, 0)', () => {
    const fixes = [20, 40, 60, 80, 100, 120].map(northM => buildFix(northM));

    expect(measureFixes([buildFix(0, NULL_ISLAND), ...fixes]).getDistanceM()).toBeCloseTo(40);
  });

  it('counts slow riding as movement once it has covered 200 m', () => {
    const fixes = Array.from({ length: 80 }, (_, index) => buildFix(3 * index, { speedMps: 3 }));

    expect(measureFixes(fixes).getLastMovingT()).toBe(67000);
  });
});
