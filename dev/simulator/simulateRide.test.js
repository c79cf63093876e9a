import { getDistanceM } from '../../src/geo/geodesy';
import { IDEAL_CONDITIONS } from './scenario';
import { simulateRide } from './simulateRide';

const G = 9.80665;
const toRadians = degrees => (degrees * Math.PI) / 180;
const STRAIGHT = { type: 'straight', durationS: 10, speedMps: 20 };
const STOP = { type: 'stop', durationS: 10 };
const RIGHT_BEND = { type: 'bend', direction: 'right', leanDeg: 30, durationS: 10, speedMps: 20 };

const simulateIdealRide = (sections, options) =>
  simulateRide({ ...IDEAL_CONDITIONS, sections, ...options });

function getSample({ motion }, timeS) {
  const index = motion.timestampMs.findIndex(timestampMs => timestampMs >= 1000 * timeS);
  return Object.fromEntries(Object.entries(motion).map(([name, values]) => [name, values[index]]));
}

const getRms = values => Math.hypot(...values) / Math.sqrt(values.length);
const getLongestInterval = timestamps =>
  Math.max(...timestamps.slice(1).map((timestamp, index) => timestamp - timestamps[index]));
const getLastFix = ({ fixes }) => ({ lat: fixes.lat.at(-1), lon: fixes.lon.at(-1) });

describe('perfect sensors', () => {
  test('read g along the up axis at rest', () => {
    const { ax, ay, az, gx, gy, gz } = getSample(simulateIdealRide([STOP]), 5);

    expect(az).toBeCloseTo(G, 4);
    expect(Math.hypot(ax, ay, gx, gy, gz)).toBeCloseTo(0, 4);
  });

  test('read g along the y axis of a phone that stands upright', () => {
    const ride = simulateIdealRide([STOP], { mount: { yawDeg: -90, rollDeg: 90 } });

    expect(getSample(ride, 5).ay).toBeCloseTo(G, 4);
  });

  test('read g / cos(lean) along the bike in a balanced turn', () => {
    const { ay, az } = getSample(simulateIdealRide([STRAIGHT, RIGHT_BEND, STRAIGHT]), 15);

    expect(az).toBeCloseTo(G / Math.cos(toRadians(30)), 1);
    // The phone is 1 m up a leaning bike, so its circle is 0.5 m tighter than the tire's.
    expect(Math.abs(ay)).toBeLessThan(0.06);
  });

  test('split the turn rate between the pitch and yaw axes of the leaning bike', () => {
    const turnRateRadps = (G * Math.tan(toRadians(30))) / 20;

    const { gy, gz } = getSample(simulateIdealRide([STRAIGHT, RIGHT_BEND, STRAIGHT]), 15);

    expect(gy).toBeCloseTo(-turnRateRadps * Math.sin(toRadians(30)), 2);
    expect(gz).toBeCloseTo(-turnRateRadps * Math.cos(toRadians(30)), 2);
  });

  test('read a roll rate whose integral is the lean', () => {
    const { motion } = simulateIdealRide([STRAIGHT, RIGHT_BEND, STRAIGHT]);

    const leanRad = motion.gx.slice(0, 1500).reduce((sum, rate) => sum + rate / 100, 0);

    expect(leanRad).toBeCloseTo(toRadians(30), 2);
  });

  test('read a forward force of g·sin(slope) on a climb at constant speed', () => {
    const ride = simulateIdealRide([{ ...STRAIGHT, gradePct: 12 }]);

    expect(getSample(ride, 5).ax).toBeCloseTo(G * Math.sin(Math.atan(0.12)), 2);
  });

  test('read a tilt to the left on the side stand', () => {
    const ride = simulateIdealRide([{ ...STOP, events: [{ type: 'side_stand' }] }]);

    expect(getSample(ride, 0).ay).toBeCloseTo(-G * Math.sin(toRadians(12)), 2);
  });

  test('keep the tilt after the mount slips', () => {
    const ride = simulateIdealRide([STRAIGHT], { events: [{ type: 'mount_slip', startS: 2 }] });

    expect(getSample(ride, 8).ay).toBeCloseTo(G * Math.sin(toRadians(20)), 2);
  });
});

describe('the bike', () => {
  test('takes a wider line for the same lean when its tires are wide', () => {
    const { truth, fixes } = simulateIdealRide([STRAIGHT, RIGHT_BEND, STRAIGHT], {
      leanRatio: 1.2,
    });

    expect(truth.leanDeg[1500]).toBeCloseTo(30, 1);
    expect(toRadians(fixes.headingDeg[15] - fixes.headingDeg[14])).toBeCloseTo(
      (G * Math.tan(toRadians(25))) / 20,
      2,
    );
  });

  test('brakes at the stated deceleration', () => {
    const { truth } = simulateIdealRide([{ ...STRAIGHT, brakingG: 0.6 }, STOP]);

    expect(Math.min(...truth.accelerationG)).toBeCloseTo(-0.6, 2);
  });

  test('delays a wheelie until the bend is over', () => {
    const { truth } = simulateIdealRide([RIGHT_BEND, STRAIGHT], {
      events: [{ type: 'wheelie', startS: 3, pitchDeg: 15 }],
    });

    expect(truth.events[0].startT).toBeGreaterThan(10000);
    expect(Math.max(...truth.pitchDeg)).toBeCloseTo(15, 0);
  });
});

describe('sensor errors', () => {
  test('vibration has the stated RMS', () => {
    const { motion } = simulateIdealRide([STRAIGHT], { vibrationMps2: 3, vibrationRadps: 0.1 });

    expect(getRms(motion.ay) / 3).toBeCloseTo(1, 1);
    expect(getRms(motion.gx) / 0.1).toBeCloseTo(1, 1);
  });

  test('a lagging fix is behind by speed × lag', () => {
    const [prompt, late] = [0, 0.8].map(gnssLagS => simulateIdealRide([STRAIGHT], { gnssLagS }));

    expect(getDistanceM(getLastFix(prompt), getLastFix(late))).toBeCloseTo(16, 1);
  });

  test('a tunnel has no fixes', () => {
    const tunnel = { ...STRAIGHT, events: [{ type: 'tunnel' }] };

    const { fixes } = simulateIdealRide([STRAIGHT, tunnel, STRAIGHT]);

    expect(getLongestInterval(fixes.timestampMs)).toBe(11000);
  });

  test('a sensor gap has no samples', () => {
    const events = [{ type: 'sensor_gap', startS: 2.005, durationS: 3 }];

    const { motion } = simulateIdealRide([STRAIGHT], { events });

    expect(getLongestInterval(motion.timestampMs)).toBe(3010);
  });

  test.each([
    ['sagging', { type: 'accelerometer_sag', verticalMps2: 2 }, 2],
    ['clipped', { type: 'accelerometer_clip', limitMps2: 6 }, 6],
  ])('a %s accelerometer reads less than g', (_, event, expectedMps2) => {
    const ride = simulateIdealRide([STRAIGHT], { events: [event] });

    expect(getSample(ride, 5).az).toBeCloseTo(expectedMps2, 2);
  });
});

describe('generated roads', () => {
  const ROAD = { ...IDEAL_CONDITIONS, roadSeed: 5, lengthM: 2500 };

  test('the same options give the same samples', () => {
    expect(simulateRide({ durationS: 30 }).motion).toEqual(simulateRide({ durationS: 30 }).motion);
  });

  test('a ride lasts the stated time and ends at a standstill', () => {
    const { truth } = simulateRide({ durationS: 90 });

    expect(truth.length).toBe(9001);
    expect(truth.speedMps.at(-1)).toBeCloseTo(0, 3);
  });

  test('passes at different paces end at the same position', () => {
    const gentle = simulateRide({ ...ROAD, seed: 1, pace: 0.7 });
    const fast = simulateRide({ ...ROAD, seed: 2, pace: 1.3 });

    expect(getDistanceM(getLastFix(gentle), getLastFix(fast))).toBeLessThan(1);
  });

  test('a reversed ride ends at the origin', () => {
    const origin = { lat: -33.9, lon: 18.4 };

    const ride = simulateRide({ ...ROAD, origin, isReversed: true });

    expect(getDistanceM(origin, getLastFix(ride))).toBeLessThan(5);
  });
});

test('refuses an unknown option', () => {
  expect(() => simulateRide({ duration: 60 })).toThrow('Unknown scenario options: duration');
});

test('refuses a bend without a radius or a lean', () => {
  const sections = [{ type: 'bend', direction: 'left', durationS: 5 }];

  expect(() => simulateRide({ sections })).toThrow('sections[0] is not a valid Section');
});
