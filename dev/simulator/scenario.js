/**
 * @typedef {object} Section One piece of a scripted road.
 * @property {'straight'|'bend'|'stop'} type
 * @property {number} [speedMps=20] The speed that the rider aims for.
 * @property {number} [durationS] Required for a stop. Otherwise the length, as time at `speedMps`.
 * @property {number} [lengthM] Instead of `durationS`.
 * @property {'left'|'right'} [direction] Required for a bend.
 * @property {number} [radiusM] A bend needs this or `leanDeg`.
 * @property {number} [leanDeg] The bend's true steady lean, as a magnitude.
 * @property {number} [angleDeg] The bend's heading change, instead of `durationS`.
 * @property {number} [transitionM] Length of the bend's entry and exit clothoids; default 1.2 s.
 * @property {boolean} [isTrailBraked=false] Braking continues into the bend.
 * @property {number} [gradePct=0] Uphill positive.
 * @property {number} [brakingG=0.35] Deceleration within this section, for whatever follows.
 * @property {number} [accelerationG=0.2] Acceleration within this section.
 * @property {RideEvent[]} [events] Timed from the start of the section.
 */

/**
 * @typedef {object} RideEvent `{ type, startS, durationS, ...options }`. By default it spans the
 * whole section or ride that lists it.
 *
 * | type                | Effect, and options with their defaults                               |
 * | ------------------- | --------------------------------------------------------------------- |
 * | tunnel              | No fixes; with `isDegraded: true`, fixes with an accuracy over 60 m    |
 * | sensor_gap          | No motion samples                                                     |
 * | wheelie             | At the first chance from `startS`; `durationS: 2.5`, `pitchDeg: 14`   |
 * | side_stand          | For a stop; `leanDeg: -12`                                            |
 * | phone_handled       | For a stop; the phone is taken out, waved about and put back          |
 * | mount_slip          | Permanent; `angleDeg: 20`, `axis: 'roll'` ('pitch', 'yaw'), 0.4 s     |
 * | accelerometer_sag   | The vertical reading drops to `verticalMps2: 2.5`                     |
 * | accelerometer_clip  | Each axis saturates at `limitMps2: 8`                                 |
 * | accelerometer_stuck | Each axis repeats its last value                                      |
 */

/** Every scenario option, with its default. */
export const DEFAULT_SCENARIO = {
  /** Varies the rider's choices and all noise. */
  seed: 1,
  /** Where the road starts. */
  origin: { lat: 46.52, lon: 10.44 },
  /** RideEvent[], timed from the start of the ride. */
  events: [],

  /** Section[]: a scripted road. The ride starts at speed unless the first section is a stop. */
  sections: null,
  /** Initial heading of a scripted road, clockwise from north. */
  headingDeg: 0,

  /**
   * The generated road, used without `sections`: 'mountain', 'loop' (laps of about 7 km),
   * 'country', or the vertices `{ eastM, northM, radiusM }[]` of a polygon to round.
   */
  road: 'mountain',
  /** Fixes the geometry of the generated road. */
  roadSeed: 1,
  /** The ride covers as much of the road as fits in this time, and ends at a standstill. */
  durationS: 300,
  /** Instead of `durationS`: ride this much of the road, however long it takes. */
  lengthM: null,
  /** Ride from the far end to `origin`. Give `lengthM`, so that the far end is a fixed point. */
  isReversed: false,
  /** Scales speed, lean and braking: 0.7 is gentle, 1 is legal and leans to 37°, 1.4 is a race. */
  pace: 1,
  /** The steepest grade; null for that of the road type (mountain 9, country 4, loop 3). */
  maxGradePct: null,
  /** Standstill before setting off; 0 starts at speed. */
  initialStopS: 8,
  /** `{ distanceM, durationS, events }[]` in order; each is made on the next long straight. */
  stops: [],

  /** True lean over atan(v·ω/g). Tire width raises it, and hanging off lowers it: 0.95 to 1.2. */
  leanRatio: 1.1,
  /** Scales bumps, weaving within the lane and shifts of body position. */
  roughness: 1,
  /** Rz(yaw)·Ry(pitch)·Rx(roll) from the device to the bike frame. Default: portrait, tilted. */
  mount: { yawDeg: -90, pitchDeg: 0, rollDeg: 40 },
  /** The phone turns with the steering. */
  isHandlebarMount: false,

  /** A rate, or `[min, max]` for uneven intervals. */
  sampleRateHz: 100,
  /** The largest error of a motion timestamp. Over half the interval, it reorders timestamps. */
  timestampJitterMs: 2,
  /** Share of the motion samples that repeat the previous values. */
  repeatedSampleShare: 0,
  /** Engine vibration, RMS per axis while moving. */
  vibrationMps2: 2,
  vibrationRadps: 0.06,
  /** Each axis gets an error of 50-100% of these limits, with either sign. */
  gyroscopeBiasDps: 0.5,
  accelerometerBiasMps2: 0.05,
  scaleError: 0.005,

  gnssLagS: 0.5,
  /** RMS per horizontal axis. */
  gnssPositionErrorM: 1.5,
  gnssSpeedErrorMps: 0.12,
};

/** Spread into a scenario for perfect sensors, aligned with the bike, on a perfect road. */
export const IDEAL_CONDITIONS = {
  leanRatio: 1,
  roughness: 0,
  mount: { yawDeg: 0, pitchDeg: 0, rollDeg: 0 },
  timestampJitterMs: 0,
  vibrationMps2: 0,
  vibrationRadps: 0,
  gyroscopeBiasDps: 0,
  accelerometerBiasMps2: 0,
  scaleError: 0,
  gnssLagS: 0,
  gnssPositionErrorM: 0,
  gnssSpeedErrorMps: 0,
};

/** Fills in the defaults. A misspelt option is refused, as it would silently test nothing. */
export function resolveScenario(options) {
  const unknownNames = Object.keys(options).filter(name => !(name in DEFAULT_SCENARIO));
  if (unknownNames.length > 0) {
    throw new Error(`Unknown scenario options: ${unknownNames.join(', ')}`);
  }
  const definedEntries = Object.entries(options).filter(([, value]) => value !== undefined);
  return { ...DEFAULT_SCENARIO, ...Object.fromEntries(definedEntries) };
}
