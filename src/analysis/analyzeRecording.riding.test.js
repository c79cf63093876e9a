import { getLeanRmsDeg } from '../../dev/bench/accuracy/scoreAnalysis';
import { IDEAL_CONDITIONS } from '../../dev/simulator/scenario';
import {
  analyzeScenario,
  createBend,
  createStop,
  createStraight,
  findNonFinitePaths,
  getLeans,
  getMaxDeviation,
  getNoteKinds,
  WARM_UP_SECTIONS,
} from '../../test/analysisScenarios';

const SECTION = WARM_UP_SECTIONS.length;
const afterWarmUp = (...sections) => [...WARM_UP_SECTIONS, ...sections, createStraight(10)];

describe('lean', () => {
  test('holds 35° for 20 s, and then in the opposite bend', async () => {
    const { analysis, truth } = await analyzeScenario({
      roughness: 0,
      sections: afterWarmUp(createBend('right', 35, 26), createBend('left', 35, 26)),
    });

    const [right, left] = truth.sections
      .slice(SECTION)
      .map(({ startT, endT }) => getLeans(analysis, startT + 3000, endT - 3000));
    expect(getMaxDeviation(right, 35)).toBeLessThan(1.5);
    expect(getMaxDeviation(left, -35)).toBeLessThan(1.5);
  });

  test('is 0° on the straights after a start on the side stand', async () => {
    const { analysis, truth } = await analyzeScenario({
      roughness: 0,
      sections: [createStop(35, [{ type: 'side_stand', durationS: 33 }]), ...WARM_UP_SECTIONS],
    });

    const { startT, endT } = truth.sections[SECTION];
    expect(getMaxDeviation(getLeans(analysis, startT + 3000, endT), 0)).toBeLessThan(1);
    expect(analysis.corners.map(corner => corner.direction)).toEqual(['left', 'right']);
  });

  test('is within 0.2° RMS with perfect sensors', async () => {
    const { analysis, truth } = await analyzeScenario({ ...IDEAL_CONDITIONS, durationS: 120 });

    expect(getLeanRmsDeg(truth, analysis.series)).toBeLessThan(0.2);
    expect(analysis.notes).toEqual([]);
  });

  test.each([20, 200])('is within 1° RMS at %i Hz', async sampleRateHz => {
    // Aliased vibration has the same density at every rate when its RMS grows with √rate.
    const share = Math.sqrt(sampleRateHz / 100);
    const vibration = { vibrationMps2: 2 * share, vibrationRadps: 0.06 * share };

    const { analysis, truth } = await analyzeScenario({
      sampleRateHz,
      ...vibration,
      durationS: 120,
    });

    expect(getLeanRmsDeg(truth, analysis.series)).toBeLessThan(1);
  });

  test.each(['accelerometer_sag', 'accelerometer_clip', 'accelerometer_stuck'])(
    'stays within 3° RMS and lowers the score with %s',
    async type => {
      const healthy = await analyzeScenario({ durationS: 120 });

      const { analysis, truth } = await analyzeScenario({
        durationS: 120,
        events: [{ type, startS: 50, durationS: 40, limitMps2: 6 }],
      });

      expect(getLeanRmsDeg(truth, analysis.series)).toBeLessThan(3);
      expect(analysis.ride.accuracyScore).toBeLessThan(healthy.analysis.ride.accuracyScore - 10);
      expect(getNoteKinds(analysis)).not.toContain('mount_moved');
    },
  );
});

describe('mount', () => {
  test('gives no record, corner or wheelie for a phone taken out at a fuel stop', async () => {
    const handling = [{ type: 'phone_handled', startS: 4, durationS: 25 }];

    const { analysis } = await analyzeScenario({
      sections: afterWarmUp(createStop(35, handling), createStraight(20)),
    });

    expect(analysis.ride.maxLeanLeftDeg).toBeLessThan(27);
    expect(analysis.ride.maxLeanRightDeg).toBeLessThan(32);
    expect(analysis.corners).toHaveLength(2);
    expect(analysis.wheelies).toEqual([]);
  });

  test.each([1, 2, 3, 4])('recovers the lean at once after handling %i', async seed => {
    const events = [{ type: 'phone_handled', startS: 2, durationS: 30 }];

    const { analysis, truth } = await analyzeScenario({
      seed,
      sections: [createStraight(10), createStop(34, events), ...WARM_UP_SECTIONS],
    });

    expect(getLeanRmsDeg(truth, analysis.series)).toBeLessThan(1);
  });

  test.each(['roll', 'pitch', 'yaw'])('notes a 20° slip in %s and recalibrates', async axis => {
    const { analysis, truth } = await analyzeScenario({
      durationS: 200,
      events: [{ type: 'mount_slip', startS: 100, axis }],
    });

    expect(analysis.notes).toMatchObject([{ kind: 'mount_moved' }]);
    expect(analysis.notes[0].startT).toBeLessThan(100000);
    expect(analysis.notes[0].endT).toBeGreaterThan(100400);
    expect(analysis.notes[0].affects).toContain('lean');
    expect(analysis.calibration.recalibratedCount).toBe(1);
    expect(getLeanRmsDeg(truth, analysis.series)).toBeLessThan(1);
  });

  test('takes no maximum from a slip in the middle of a corner', async () => {
    const events = [{ type: 'mount_slip', startS: 4, angleDeg: 20 }];

    const { analysis } = await analyzeScenario({
      sections: afterWarmUp(createBend('right', 25, 10, { events }), ...WARM_UP_SECTIONS),
    });

    expect(analysis.ride.maxLeanRightDeg).toBeLessThan(32);
  });

  test('gives no note for a slip of 5°', async () => {
    const events = [{ type: 'mount_slip', startS: 100, angleDeg: 5 }];

    const { analysis } = await analyzeScenario({ durationS: 200, events });

    expect(analysis.notes).toEqual([]);
  });

  test('finds the rotation of a phone mounted upside down and askew', async () => {
    const mount = { yawDeg: 130, pitchDeg: -50, rollDeg: 170 };

    const { analysis, truth } = await analyzeScenario({ mount, road: 'loop', durationS: 200 });

    const { rotation } = analysis.calibration;
    const cosine = [...'wxyz'].reduce(
      (sum, key) => sum + rotation[key] * truth.mountRotation[key],
      0,
    );
    expect((2 * Math.acos(Math.abs(cosine)) * 180) / Math.PI).toBeLessThan(3);
  });

  test('reports no wheelie and no movement for a handlebar mount through hairpins', async () => {
    const createHairpin = direction => [
      { type: 'bend', direction, radiusM: 11, angleDeg: 180, speedMps: 7, gradePct: 8 },
      createStraight(10, { speedMps: 16, gradePct: 8 }),
    ];

    const { analysis } = await analyzeScenario({
      isHandlebarMount: true,
      sections: afterWarmUp(...['left', 'right', 'left', 'right'].flatMap(createHairpin)),
    });

    expect(analysis.wheelies).toEqual([]);
    expect(analysis.notes).toEqual([]);
    expect(analysis.corners).toHaveLength(6);
  });
});

describe('pitch', () => {
  test('reports no wheelie, movement or braking on 12% grades', async () => {
    const { analysis, truth } = await analyzeScenario({
      sections: afterWarmUp(
        ...[0, 12, 0, -12, 12, -12].map(gradePct => createStraight(20, { gradePct })),
      ),
    });

    const gradesStartT = truth.sections[SECTION + 1].startT;
    expect(analysis.wheelies).toEqual([]);
    expect(analysis.notes).toEqual([]);
    expect(analysis.brakingZones.filter(zone => zone.endT > gradesStartT)).toEqual([]);
  });

  test('reports a wheelie of 15 s as one wheelie, not as two mount movements', async () => {
    const events = [{ type: 'wheelie', startS: 5, durationS: 15, pitchDeg: 30 }];

    const { analysis } = await analyzeScenario({
      sections: afterWarmUp(createStraight(30, { events }), ...WARM_UP_SECTIONS),
    });

    expect(analysis.wheelies).toHaveLength(1);
    expect(analysis.notes).toEqual([]);
  });

  test('measures a wheelie on a grade against the road', async () => {
    const events = [{ type: 'wheelie', startS: 10, durationS: 4, pitchDeg: 20 }];

    const { analysis } = await analyzeScenario({
      sections: afterWarmUp(createStraight(25, { gradePct: 10, events })),
    });

    expect(analysis.wheelies).toHaveLength(1);
    const [{ peakPitchDeg, startT, endT, distanceM }] = analysis.wheelies;
    expect(Math.abs(peakPitchDeg - 20)).toBeLessThan(2);
    expect(distanceM / ((endT - startT) / 1000)).toBeCloseTo(20, -0.5);
  });
});

describe('rides with little to calibrate on', () => {
  test('gives finite values and a note without straight riding', async () => {
    const { analysis } = await analyzeScenario({ sections: [createBend('left', 30, 80)] });

    expect(findNonFinitePaths(analysis)).toEqual([]);
    expect(getNoteKinds(analysis)).toEqual(['calibration_low']);
  });

  test('gives finite values and a note without corners or speed changes', async () => {
    const { analysis } = await analyzeScenario({ sections: [createStraight(80)] });

    expect(findNonFinitePaths(analysis)).toEqual([]);
    expect(getNoteKinds(analysis)).toEqual(['calibration_low']);
    expect(analysis.corners).toEqual([]);
    expect(analysis.accuracy.agreementPct).toBeNull();
  });

  test('fails a ride of 30 s as too short', async () => {
    const { analysis } = await analyzeScenario({ sections: [createStraight(30)] });

    expect(analysis.ride).toMatchObject({ state: 'failed', failureReason: 'too_short' });
  });

  test('fails a ride under 200 m', async () => {
    const { analysis } = await analyzeScenario({
      sections: [createStop(60), { type: 'straight', lengthM: 150 }, createStop(5)],
    });

    expect(analysis.ride).toMatchObject({ state: 'failed', failureReason: 'too_little_distance' });
    expect(findNonFinitePaths(analysis)).toEqual([]);
  });
});

describe('speed', () => {
  test('keeps a 3 s peak as the max speed', async () => {
    const peak = createStraight(3, { speedMps: 40 });
    const ramp = createStraight(8, { speedMps: 40, accelerationG: 0.5, brakingG: 0.6 });

    const { analysis, truth } = await analyzeScenario({
      sections: afterWarmUp({ ...ramp, durationS: 4 }, peak, { ...ramp, durationS: 2 }),
    });

    const trueMaxMps = truth.speedMps.reduce((max, speed) => Math.max(max, speed));
    expect(trueMaxMps).toBeGreaterThan(35);
    expect(Math.abs(analysis.ride.maxSpeedMps - trueMaxMps)).toBeLessThan(0.5);
  });

  test('dead-reckons the distance through a tunnel and flags the corner in it', async () => {
    const events = [{ type: 'tunnel' }];

    const { analysis, truth } = await analyzeScenario({
      sections: afterWarmUp(createBend('left', 25, 15, { events })),
    });

    const tunnel = truth.sections[SECTION];
    expect(analysis.notes).toMatchObject([{ kind: 'gps_gap' }]);
    expect(Math.abs(analysis.notes[0].startT - tunnel.startT)).toBeLessThan(2000);
    expect(Math.abs(analysis.notes[0].endT - tunnel.endT)).toBeLessThan(2000);
    expect(analysis.corners[2]).toMatchObject({ unreliable: ['speed', 'position'], path: null });
    expect(analysis.ride.distanceM / truth.distanceM[truth.length - 1]).toBeCloseTo(1, 1.7);
    expect(analysis.track).toHaveLength(2);
  });
});
