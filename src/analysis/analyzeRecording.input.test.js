import { createRecording } from '../../dev/simulator/createRecording';
import { simulateRide } from '../../dev/simulator/simulateRide';
import {
  analyzeScenario,
  createStop,
  findNonFinitePaths,
  getNoteKinds,
  WARM_UP_SECTIONS,
} from '../../test/analysisScenarios';
import { editRecording, filterRows, selectRows, shiftTimestamps } from '../../test/editRecording';
import { getDistanceM } from '../geo/geodesy';
import { analyzeRecording } from './analyzeRecording';

const SCENARIO = {
  sections: [createStop(5), ...WARM_UP_SECTIONS, ...WARM_UP_SECTIONS, createStop(5)],
};
const HOUR_MS = 3600000;

let clean;

beforeAll(async () => {
  clean = await analyzeScenario(SCENARIO);
});

const analyzeEdited = (edit, options) => analyzeRecording(editRecording(clean, edit), options);

function expectSameCorners({ corners }, offsetMs = 0) {
  const expected = clean.analysis.corners;
  expect(corners.map(corner => corner.direction)).toEqual(['left', 'right', 'left', 'right']);
  corners.forEach((corner, index) => {
    expect(Math.abs(corner.maxLeanDeg - expected[index].maxLeanDeg)).toBeLessThan(1.5);
    expect(Math.abs(corner.startT - offsetMs - expected[index].startT)).toBeLessThan(300);
  });
}

function expectSameTotals({ ride }) {
  const expected = clean.analysis.ride;
  expect(Math.abs(ride.distanceM / expected.distanceM - 1)).toBeLessThan(0.005);
  expect(Math.abs(ride.maxSpeedMps - expected.maxSpeedMps)).toBeLessThan(0.5);
  expect(Math.abs(ride.durationS - expected.durationS)).toBeLessThan(0.5);
  expect(getDistanceM(ride.startAt, expected.startAt)).toBeLessThan(10);
}

describe('faulty fixes', () => {
  test.each([
    [
      'one fix at (0, 0)',
      ({ fixes }) => [fixes.lat, fixes.lon].forEach(values => values.fill(0, 40, 41)),
    ],
    ['one fix 500 m off the road', ({ fixes }) => fixes.lat.set([fixes.lat[40] + 0.0045], 40)],
    ['a first fix from another town', ({ fixes }) => fixes.lat.set([fixes.lat[0] + 0.2])],
    ['a first fix that is 8 s old', ({ fixes }) => fixes.timestampMs.set([-8000])],
    ['a first fix that is an hour old', ({ fixes }) => fixes.timestampMs.set([-HOUR_MS])],
    ['a first fix that is days old', ({ fixes }) => fixes.timestampMs.set([-72 * HOUR_MS])],
    ['one speed outlier', ({ fixes }) => fixes.speedMps.set([80], 40)],
    ['two speed outliers in a row', ({ fixes }) => fixes.speedMps.fill(60, 40, 42)],
    ["Android's 0 for an unknown speed", ({ fixes }) => fixes.speedMps.fill(0, 50, 60)],
    ["iOS's -1 for an unknown speed", ({ fixes }) => fixes.speedMps.fill(-1, 50, 60)],
    ['an unknown accuracy', ({ fixes }) => fixes.hAccM.fill(NaN)],
  ])('keeps the totals with %s', async (_, edit) => {
    const analysis = await analyzeEdited(edit);

    expectSameTotals(analysis);
    expect(analysis.notes).toEqual([]);
    expect(analysis.brakingZones).toHaveLength(clean.analysis.brakingZones.length);
  });

  test('finds the same corners from positions alone', async () => {
    const analysis = await analyzeEdited(({ fixes }) => {
      fixes.speedMps.fill(NaN);
      fixes.headingDeg.fill(NaN);
    });

    expectSameCorners(analysis);
  });

  test.each([-3000, 4000])(
    'finds the same corners with a GNSS clock off by %i ms',
    async stepMs => {
      expectSameCorners(await analyzeEdited(({ fixes }) => shiftTimestamps(fixes, stepMs)));
    },
  );

  test('notes fixes with an accuracy over 30 m as a GPS gap', async () => {
    const analysis = await analyzeEdited(({ fixes }) => fixes.hAccM.fill(31, 50, 58));

    expect(getNoteKinds(analysis)).toEqual(['gps_gap']);
  });

  test('gives no note for 4 s without a fix', async () => {
    const analysis = await analyzeEdited(({ fixes }) => fixes.hAccM.fill(31, 50, 53));

    expect(analysis.notes).toEqual([]);
  });

  test('fails with finite values when there is no fix at all', async () => {
    const analysis = await analyzeEdited(({ fixes }) => ({ fixes: selectRows(fixes, []) }));

    expect(analysis.ride).toMatchObject({ failureReason: 'no_position', startAt: null });
    expect(findNonFinitePaths(analysis)).toEqual([]);
    expect(analysis.track).toEqual([]);
  });

  test('follows a road across the 180th meridian', async () => {
    const origin = { lat: -16.8, lon: 179.995 };

    const { analysis } = await analyzeScenario({ ...SCENARIO, origin, headingDeg: 90 });

    expect(analysis.ride.distanceM).toBeCloseTo(clean.analysis.ride.distanceM, -1.5);
    expect(analysis.ride.endAt.lon).toBeLessThan(0);
    expect(analysis.series.lon.every(lon => Math.abs(lon) > 179.9 && Math.abs(lon) <= 180)).toBe(
      true,
    );
  });
});

describe('faulty timestamps', () => {
  test('finds the same corners at an uneven 50-80 Hz', async () => {
    expectSameCorners((await analyzeScenario({ ...SCENARIO, sampleRateHz: [50, 80] })).analysis);
  });

  test.each([
    ['duplicate rows', index => (index % 7 === 0 ? [index, index] : [index])],
    ['rows swapped in pairs', index => [index ^ 1]],
    ['batches of 0.3 s swapped in pairs', index => [index ^ 32]],
  ])('finds the same corners with %s', async (_, getSourceIndexes) => {
    const rowCount = clean.motion.timestampMs.length & ~63;
    const indexes = Array.from({ length: rowCount }, (__, index) => getSourceIndexes(index)).flat();

    const analysis = await analyzeEdited(({ motion }) => ({ motion: selectRows(motion, indexes) }));

    expectSameCorners(analysis);
    expect(analysis.notes).toEqual([]);
  });

  test.each([-HOUR_MS, -5000, 5000, HOUR_MS, 48 * HOUR_MS])(
    'finds the same corners with a wall-clock step of %i ms',
    async stepMs => {
      const analysis = await analyzeEdited(({ motion, fixes }) => {
        shiftTimestamps(motion, stepMs, 55000);
        shiftTimestamps(fixes, stepMs, 55000);
      });

      expectSameCorners(analysis);
      expectSameTotals(analysis);
    },
  );

  test.each([0, 1e15, NaN])('ignores one stray timestamp of %d', async timestampMs => {
    const analysis = await analyzeEdited(({ motion }) => {
      motion.timestampMs.forEach((_, index) => {
        motion.timestampMs[index] = index % 1001 === 1000 ? timestampMs : motion.timestampMs[index];
      });
    });

    expectSameCorners(analysis);
    expectSameTotals(analysis);
  });

  test('reports times on an epoch-sized clock', async () => {
    const epochMs = Date.UTC(2027, 0, 10);

    const analysis = await analyzeEdited(({ motion, fixes }) => {
      shiftTimestamps(motion, epochMs);
      shiftTimestamps(fixes, epochMs);
    });

    expectSameCorners(analysis, epochMs);
  });

  test('refuses a recording of more than 24 hours', async () => {
    const promise = analyzeEdited(({ motion, fixes }) => {
      shiftTimestamps(motion, 25 * HOUR_MS, 3000);
      shiftTimestamps(fixes, 25 * HOUR_MS, 3000);
    });

    await expect(promise).rejects.toThrow('the limit is 24 hours');
  });
});

describe('missing motion', () => {
  const removeMotion =
    (startT, durationMs) =>
    ({ motion }) => ({
      motion: filterRows(motion, timeMs => timeMs < startT || timeMs > startT + durationMs),
    });

  test.each([
    [200, []],
    [600, []],
    [1500, ['sensor_gap']],
    [3000, ['sensor_gap']],
  ])('adds no corner for a gap of %i ms at turn-in, and notes %j', async (durationMs, kinds) => {
    const analysis = await analyzeEdited(
      removeMotion(clean.analysis.corners[1].turnInT, durationMs),
    );

    expect(analysis.corners).toHaveLength(4);
    expect(analysis.ride.maxLeanRightDeg).toBeLessThan(32);
    expect(getNoteKinds(analysis)).toEqual(kinds);
  });

  test('flags the lean of a corner that a gap touches', async () => {
    const analysis = await analyzeEdited(
      removeMotion(clean.analysis.corners[1].startT + 500, 1200),
    );

    expect(analysis.corners.map(corner => corner.unreliable)).toEqual([[], ['lean'], [], []]);
  });

  test('notes ten minutes without samples, and keeps the corners on both sides', async () => {
    const analysis = await analyzeEdited(({ motion, fixes }) => {
      shiftTimestamps(motion, 600000, 55000);
      shiftTimestamps(fixes, 600000, 55000);
      fixes.lat.forEach((lat, index) => {
        fixes.lat[index] = fixes.timestampMs[index] > 55000 ? lat + 0.09 : lat;
      });
    });

    expect(getNoteKinds(analysis).sort()).toEqual(['gps_gap', 'sensor_gap']);
    expect(analysis.corners).toHaveLength(4);
    expect(analysis.brakingZones).toHaveLength(clean.analysis.brakingZones.length);
    expect(analysis.ride.maxSpeedMps).toBeCloseTo(clean.analysis.ride.maxSpeedMps, 0);
    // 0.09° of latitude is 10.0 km.
    expect(analysis.ride.distanceM - clean.analysis.ride.distanceM).toBeCloseTo(10000, -2.5);
  });

  test('notes a stuck gyroscope as a sensor gap', async () => {
    const analysis = await analyzeEdited(({ motion }) => {
      [motion.gx, motion.gy, motion.gz].forEach(values => values.fill(values[3000], 3000, 5500));
    });

    expect(getNoteKinds(analysis)).toEqual(['sensor_gap']);
  });

  test('ignores corrupt readings', async () => {
    const analysis = await analyzeEdited(({ motion }) => {
      motion.gx[3000] = NaN;
      motion.ay[4000] = Infinity;
      motion.gz[5000] = 1e6;
    });

    expectSameCorners(analysis);
    expect(findNonFinitePaths(analysis)).toEqual([]);
  });

  test('notes an interruption that the recorder stored', async () => {
    const gaps = [{ startT: 50000, endT: 50500 }];

    const analysis = await analyzeRecording({ ...clean.recording, gaps });

    expect(getNoteKinds(analysis)).toEqual(['sensor_gap']);
  });

  test('fails with finite values when there are no motion samples', async () => {
    const analysis = await analyzeEdited(({ motion }) => ({ motion: selectRows(motion, []) }));

    expect(analysis.ride.failureReason).toBe('no_motion');
    expect(findNonFinitePaths(analysis)).toEqual([]);
  });

  test('fails an empty recording', async () => {
    const recording = createRecording(selectRows(clean.motion, []), selectRows(clean.fixes, []));

    const analysis = await analyzeRecording(recording);

    expect(analysis.ride.state).toBe('failed');
    expect(findNonFinitePaths(analysis)).toEqual([]);
  });
});

describe('options', () => {
  test('analyses only the cropped span, and keeps the recorded end points', async () => {
    const crop = { startT: 55000, endT: 125000 };

    const { ride, corners } = await analyzeRecording(clean.recording, { crop });

    expect(ride.durationS).toBeCloseTo(70, 0);
    expect(corners.map(corner => corner.direction)).toEqual(['left', 'right']);
    expect(ride.recordedStartAt).toEqual(clean.analysis.ride.startAt);
    expect(getDistanceM(ride.startAt, ride.recordedStartAt)).toBeGreaterThan(500);
  });

  test('reports no wheelie without a firm mount', async () => {
    const events = [{ type: 'wheelie', startS: 55 }];
    const { recording } = simulateRide({ ...SCENARIO, events });

    const firm = await analyzeRecording(recording, { firmMount: true });
    const loose = await analyzeRecording(recording, { firmMount: false });

    expect([firm.wheelies.length, loose.wheelies.length]).toEqual([1, 0]);
  });

  test('reports rising progress up to 1, and yields in between', async () => {
    const fractions = [];
    const yieldControl = jest.fn();

    await analyzeRecording(clean.recording, {
      onProgress: value => fractions.push(value),
      yieldControl,
    });

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
    expect(yieldControl).toHaveBeenCalledTimes(fractions.length - 1);
  });
});
