import { getLeanRmsDeg } from '../../dev/bench/accuracy/scoreAnalysis';
import { IDEAL_CONDITIONS } from '../../dev/simulator/scenario';
import { simulateRide } from '../../dev/simulator/simulateRide';
import {
  analyzeScenario,
  createBend,
  createStop,
  createStraight,
  getNoteKinds,
  WARM_UP_SECTIONS,
} from '../../test/analysisScenarios';
import { editRecording } from '../../test/editRecording';
import { analyzeRecording } from './analyzeRecording';

const SECTION = WARM_UP_SECTIONS.length;
const betweenWarmUps = (...sections) => [...WARM_UP_SECTIONS, ...sections, ...WARM_UP_SECTIONS];
const findRow = (motion, timeMs) => motion.timestampMs.findIndex(value => value >= timeMs);
const analyzeEdited = (simulation, edit) =>
  analyzeRecording(editRecording(simulation, edit), { firmMount: true });

describe('a faulty sensor', () => {
  let simulation;
  let straight;

  beforeAll(() => {
    simulation = simulateRide({
      mount: IDEAL_CONDITIONS.mount,
      sections: betweenWarmUps(createStraight(30, { speedMps: 22 })),
    });
    straight = simulation.truth.sections[SECTION];
  });

  test('gives a note and no maximum when the gyroscope sticks for 2 s in a turn-in', async () => {
    const turnInT = simulation.truth.sections[3].startT + 500;

    const analysis = await analyzeEdited(simulation, ({ motion }) => {
      const row = findRow(motion, turnInT);
      [motion.gx, motion.gy, motion.gz].forEach(rates => rates.fill(rates[row], row, row + 200));
    });

    expect(getNoteKinds(analysis)).toEqual(['sensor_gap']);
    expect(analysis.ride.maxLeanRightDeg).toBeLessThan(33);
  });

  test('gives no note for the constant readings of a perfect straight', async () => {
    const { analysis } = await analyzeScenario({
      ...IDEAL_CONDITIONS,
      gnssSpeedErrorMps: 0.3,
      sections: betweenWarmUps(createStraight(60, { speedMps: 22 })),
    });

    expect(analysis.notes).toEqual([]);
  });

  test('ignores one corrupt gyroscope sample', async () => {
    const analysis = await analyzeEdited(simulation, ({ motion }) => {
      motion.gx[findRow(motion, straight.startT + 10000)] = 30;
    });

    expect(getLeanRmsDeg(simulation.truth, analysis.series)).toBeLessThan(0.5);
  });

  test('keeps the GNSS speed when vibration aliases to 0.1 Hz', async () => {
    const analysis = await analyzeEdited(simulation, ({ motion }) => {
      const first = findRow(motion, straight.startT + 5000);
      for (let row = 0; row < 2000; row++) {
        const aliasMps2 = 2.5 * Math.sin((2 * Math.PI * row) / 1000);
        [motion.ax, motion.ay, motion.az].forEach(forces => (forces[first + row] += aliasMps2));
      }
    });

    const speeds = analysis.series.speedMps.slice(straight.startT / 100, straight.endT / 100 - 50);
    expect(Math.max(...speeds) - Math.min(...speeds)).toBeLessThan(2);
  });
});

describe('a moving phone', () => {
  test.each([1, 2, 3])(
    'gives no record when handled at a stop without GNSS, seed %i',
    async seed => {
      const events = [{ type: 'tunnel' }];
      const handling = { type: 'phone_handled', startS: 4, durationS: 30 };

      const { analysis } = await analyzeScenario({
        seed,
        sections: betweenWarmUps(
          createStraight(6, { events }),
          createStop(40, [...events, handling]),
          createStraight(6, { events }),
        ),
      });

      expect(analysis.corners).toHaveLength(4);
      expect(analysis.ride.maxLeanLeftDeg).toBeLessThan(27);
      expect(analysis.ride.maxLeanRightDeg).toBeLessThan(32);
    },
  );

  test('gives two notes when it droops and is pushed back 40 s later', async () => {
    const createSlip = (startS, angleDeg) => ({
      type: 'mount_slip',
      axis: 'pitch',
      startS,
      angleDeg,
    });

    const { analysis } = await analyzeScenario({
      road: 'loop',
      durationS: 240,
      events: [createSlip(100, 20), createSlip(140, -20)],
    });

    expect(getNoteKinds(analysis).filter(kind => kind === 'mount_moved')).toHaveLength(2);
  });

  test('keeps the lean of a corner that follows a slip at once', async () => {
    const events = [{ type: 'mount_slip', axis: 'yaw', startS: 8.3, angleDeg: -25 }];

    const { analysis } = await analyzeScenario({
      roughness: 0,
      sections: betweenWarmUps(createStraight(11, { events }), createBend('left', 35, 3)),
    });

    expect(Math.abs(analysis.ride.maxLeanLeftDeg - 35)).toBeLessThan(1.5);
  });
});

describe('a handlebar mount in 6 m hairpins at 18 km/h', () => {
  const createHairpin = direction => [
    { type: 'bend', direction, radiusM: 6, angleDeg: 180, speedMps: 5 },
    createStraight(8, { speedMps: 9 }),
  ];
  const sections = [
    createStraight(15, { speedMps: 12 }),
    ...[1, 2, 3].flatMap(() => ['left', 'right'].flatMap(createHairpin)),
  ];

  test.each([1, 2, 3])('stays within 1.5° RMS with no wheelie, seed %i', async seed => {
    const { analysis, truth } = await analyzeScenario({
      seed,
      isHandlebarMount: true,
      vibrationMps2: 3.5,
      vibrationRadps: 0.1,
      sections,
    });

    expect(getLeanRmsDeg(truth, analysis.series)).toBeLessThan(1.5);
    expect(analysis.wheelies).toEqual([]);
  });
});

test.each([6, 8, 9])('finds a wheelie at %i s as a descent turns into a climb', async startS => {
  const events = [{ type: 'wheelie', startS, durationS: 4, pitchDeg: 9 }];

  const { analysis } = await analyzeScenario({
    sections: [
      ...WARM_UP_SECTIONS,
      createStraight(10, { speedMps: 14, gradePct: -10, events }),
      createStraight(15, { speedMps: 14, gradePct: 12 }),
    ],
  });

  expect(analysis.wheelies).toHaveLength(1);
  expect(Math.abs(analysis.wheelies[0].peakPitchDeg - 9)).toBeLessThan(2);
});

test('reports no wheelie over short, steep crests', async () => {
  const crests = [1, 2, 3, 4].flatMap(() =>
    [15, -15].map(gradePct => createStraight(6, { gradePct })),
  );

  const { analysis } = await analyzeScenario({ sections: betweenWarmUps(...crests) });

  expect(analysis.wheelies).toEqual([]);
});

test('flags the lean of corners under a low calibration', async () => {
  const { analysis } = await analyzeScenario({
    sections: [1, 2, 3, 4].flatMap(() => [createBend('left', 30, 9), createBend('right', 30, 9)]),
  });

  expect(getNoteKinds(analysis)).toEqual(['calibration_low']);
  expect(analysis.corners.map(corner => corner.unreliable)).toEqual(new Array(8).fill(['lean']));
});
