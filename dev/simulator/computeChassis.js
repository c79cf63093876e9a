import { RADIANS_PER_DEGREE } from '../../src/geo/geodesy';
import { GRAVITY_MPS2, STEP_S } from './constants';
import { createOscillation, createRandom } from './createRandom';
import { filterEvents } from './scheduleEvents';
import { getEnvelope, getSmoothStep, smoothSignal } from './signals';

export const RAKE_RAD = 25 * RADIANS_PER_DEGREE;

const WHEELBASE_M = 1.45;
const PENDULUM_LENGTH_M = 0.7;
const BODY_POSITION_RATIO_RMS = 0.015;
const SUSPENSION_PITCH_RAD_PER_G = 5 * RADIANS_PER_DEGREE;
const SUSPENSION_SMOOTHING_RADIUS = Math.round(0.08 / STEP_S);
const BUMP_PITCH_RMS_RAD = 0.15 * RADIANS_PER_DEGREE;
const BUMP_HEAVE_RMS_M = 0.003;
const FULL_BUMP_SPEED_MPS = 10;
const MIN_CURVATURE_SPEED_MPS = 2;
const WHEELIE_RAMP_S = 0.8;
const SIDE_STAND_RAMP_S = 1.5;

/**
 * Solves the inverted pendulum (l/g)·φ'' = φ − φ_steady. Its bounded solution is a first-order
 * filter run in both directions: the bike starts to lean before its path starts to curve.
 */
function getBalancedLean({ speedMps, yawRateRadps }) {
  const leanRad = speedMps.map((speed, step) =>
    Math.atan((-speed * yawRateRadps[step]) / GRAVITY_MPS2),
  );
  const gain = 1 - Math.exp(-STEP_S / Math.sqrt(PENDULUM_LENGTH_M / GRAVITY_MPS2));
  for (let step = 1; step < leanRad.length; step++) {
    leanRad[step] = leanRad[step - 1] + gain * (leanRad[step] - leanRad[step - 1]);
  }
  for (let step = leanRad.length - 2; step >= 0; step--) {
    leanRad[step] = leanRad[step + 1] + gain * (leanRad[step] - leanRad[step + 1]);
  }
  return leanRad;
}

function addPulse(anglesRad, span, rampS, peakDeg) {
  const lastStep = Math.min(anglesRad.length - 1, span.endS / STEP_S);
  for (let step = Math.max(0, Math.ceil(span.startS / STEP_S)); step <= lastStep; step++) {
    anglesRad[step] += peakDeg * RADIANS_PER_DEGREE * getEnvelope(step * STEP_S, span, rampS);
  }
}

/**
 * Computes how the chassis sits on its path: lean (right positive), pitch against the road (nose
 * up positive), heave, and the steering angle (left positive).
 */
export function computeChassis(path, events, { seed, leanRatio, roughness }) {
  const random = createRandom(seed, 'chassis');
  const getBodyPosition = createOscillation(random, 0.01, 0.06);
  const getBumpPitch = createOscillation(random, 0.8, 2.5);
  const getBumpHeave = createOscillation(random, 1, 3);
  const bumpScales = path.speedMps.map(
    speed => roughness * getSmoothStep(speed / FULL_BUMP_SPEED_MPS),
  );

  const leanRad = getBalancedLean(path).map(
    (lean, step) =>
      lean * (leanRatio + roughness * BODY_POSITION_RATIO_RMS * getBodyPosition(step * STEP_S)),
  );
  for (const { startS, endS, leanDeg } of filterEvents(events, 'side_stand')) {
    // A ride that starts on the stand is already leaning at its first sample.
    const span = { startS: startS === 0 ? -SIDE_STAND_RAMP_S : startS, endS };
    addPulse(leanRad, span, SIDE_STAND_RAMP_S, leanDeg);
  }

  const pitchRad = smoothSignal(path.accelerationMps2, SUSPENSION_SMOOTHING_RADIUS).map(
    (acceleration, step) =>
      (SUSPENSION_PITCH_RAD_PER_G * acceleration) / GRAVITY_MPS2 +
      bumpScales[step] * BUMP_PITCH_RMS_RAD * getBumpPitch(step * STEP_S),
  );
  for (const wheelie of filterEvents(events, 'wheelie')) {
    addPulse(pitchRad, wheelie, WHEELIE_RAMP_S, wheelie.pitchDeg);
  }

  return {
    leanRad,
    pitchRad,
    heaveM: bumpScales.map((scale, step) => scale * BUMP_HEAVE_RMS_M * getBumpHeave(step * STEP_S)),
    steeringRad: path.yawRateRadps.map((yawRate, step) => {
      const curvature = yawRate / Math.max(path.speedMps[step], MIN_CURVATURE_SPEED_MPS);
      return Math.atan((WHEELBASE_M * curvature * Math.cos(leanRad[step])) / Math.cos(RAKE_RAD));
    }),
  };
}
