import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_S } from '../constants';
import { clamp } from '../math/statistics';
import * as State from './stateLayout';

const { ROLL, PITCH, HEADING, SPEED, SIDESLIP, BIAS_X, BIAS_Y, BIAS_Z } = State;
const { sin, cos } = Math;
const { HEIGHT, REACH, MOUNT_PITCH, SQUAT } = State;

/** Keeps the Euler angles away from their singularity when the phone is not on a riding bike. */
const MAX_ANGLE_RAD = 1.35;
/** Random walk of the gyroscope bias, (rad/s)² per s. */
const BIAS_NOISE = 1e-4 ** 2;
/** Share of a rotation that axis misalignment and scale error leak into the other angles. */
const ROTATION_ERROR = 0.008;

/**
 * Integrates bins `start` to `end` into `state`, and writes the samples after `start` to `track`.
 * With roll φ, pitch θ, specific force f and rate ω in the bike frame:
 *
 *   φ̇ = ωx − ψ̇·sin θ    θ̇ = ωz·sin φ − ωy·cos φ    ψ̇ = (ωy·sin φ + ωz·cos φ) / cos θ
 *   v̇ = f − g·(sin θ, sin φ·cos θ, ·) − ω × v
 *
 * The vertical force is not used, as it is the first to fail under vibration.
 */
export function propagateState(state, motion, start, end, track) {
  const { x: forceX, y: forceY } = motion.force;
  const { x: rateX, y: rateY, z: rateZ } = motion.rate;
  const { roll: rolls, pitch: pitches, heading: headings, speed: speeds } = track;
  const biasX = state[BIAS_X];
  const biasY = state[BIAS_Y];
  const biasZ = state[BIAS_Z];
  const stepS = INTERVAL_S;
  const height = state[HEIGHT] / INTERVAL_S;
  const reach = state[REACH] / INTERVAL_S;
  const { forwardMps2 } = motion.blocks[Math.floor((start + end) / 2 / BINS_PER_BLOCK)].source;
  const pitchToTravel = state[MOUNT_PITCH] + state[SQUAT] * forwardMps2;
  const gravityStep = GRAVITY_MPS2 * INTERVAL_S;

  let roll = clamp(state[ROLL], -MAX_ANGLE_RAD, MAX_ANGLE_RAD);
  let pitch = clamp(state[PITCH], -MAX_ANGLE_RAD, MAX_ANGLE_RAD);
  let heading = state[HEADING];
  let speed = state[SPEED];
  let sideslip = state[SIDESLIP];
  for (let bin = start; bin < end; bin++) {
    const angleX = (rateX[bin] - biasX) * stepS;
    const angleY = (rateY[bin] - biasY) * stepS;
    const angleZ = (rateZ[bin] - biasZ) * stepS;
    const middleRoll = roll + 0.5 * angleX;
    const rollSine = sin(middleRoll);
    const rollCosine = cos(middleRoll);
    const pitchChange = angleZ * rollSine - angleY * rollCosine;
    const pitchSine = sin(pitch + 0.5 * pitchChange);
    const pitchCosine = cos(pitch);
    const headingChange = (angleY * rollSine + angleZ * rollCosine) / pitchCosine;

    // The tires do not slip, so the phone's velocity along y and z comes from its lever arm.
    const velocityY = reach * angleZ - height * angleX;
    const velocityZ = -speed * pitchToTravel - reach * angleY;
    const speedChange =
      forceX[bin] * stepS - gravityStep * pitchSine + angleZ * velocityY - angleY * velocityZ;
    sideslip +=
      forceY[bin] * stepS -
      gravityStep * rollSine * pitchCosine -
      angleZ * (speed + 0.5 * speedChange) +
      angleX * velocityZ;

    rolls[bin + 1] = roll += angleX - headingChange * pitchSine;
    pitches[bin + 1] = pitch += pitchChange;
    headings[bin + 1] = heading += headingChange;
    speeds[bin + 1] = speed += speedChange;
  }
  state[ROLL] = roll;
  state[PITCH] = pitch;
  state[HEADING] = heading;
  state[SPEED] = speed;
  state[SIDESLIP] = sideslip;
}

/**
 * Linearises one step of `propagateState` from the state `before` to the state `after`.
 *
 * @returns {{transition: number[], noise: number[]}} In the sparse form of `createKalmanSmoother`.
 */
export function linearizeStep(before, after, motion, start, end, isCalibrating) {
  const durationS = (end - start) * INTERVAL_S;
  const roll = (before[ROLL] + after[ROLL]) / 2;
  const rollSine = Math.sin(roll);
  const rollCosine = Math.cos(roll);
  const speed = (before[SPEED] + after[SPEED]) / 2;
  const rollChange = after[ROLL] - before[ROLL];
  const pitchChange = after[PITCH] - before[PITCH];
  const turn = after[HEADING] - before[HEADING];
  const turnSine = Math.sin(turn);
  const turnCosine = Math.cos(turn);
  const fallMps = GRAVITY_MPS2 * durationS;

  // A turn exchanges the roll and pitch errors; a tilt error integrates gravity into velocity.
  // prettier-ignore
  const transition = [
    ROLL, ROLL, turnCosine - 1,
    ROLL, PITCH, -turnSine,
    ROLL, BIAS_X, -durationS,
    PITCH, ROLL, turnSine,
    PITCH, PITCH, turnCosine - 1,
    PITCH, BIAS_Y, rollCosine * durationS,
    PITCH, BIAS_Z, -rollSine * durationS,
    HEADING, BIAS_Y, -rollSine * durationS,
    HEADING, BIAS_Z, -rollCosine * durationS,
    SPEED, ROLL, -fallMps * turn / 2,
    SPEED, PITCH, -fallMps,
  ];
  if (isCalibrating) {
    const { forwardMps2 } = motion.blocks[Math.floor((start + end) / 2 / BINS_PER_BLOCK)].source;
    const forwardGain = speed * (turn * rollSine - pitchChange * rollCosine);
    // prettier-ignore
    transition.push(
      SPEED, MOUNT_PITCH, forwardGain,
      SPEED, SQUAT, forwardGain * forwardMps2,
      SIDESLIP, MOUNT_PITCH, -speed * rollChange,
      SIDESLIP, SQUAT, -speed * rollChange * forwardMps2,
    );
  }
  // prettier-ignore
  transition.push(
    SIDESLIP, ROLL, -fallMps * rollCosine,
    SIDESLIP, PITCH, fallMps * rollCosine * turn,
    SIDESLIP, SPEED, -turn * rollCosine,
    SIDESLIP, BIAS_Z, speed * durationS,
  );

  const first = motion.blocks[Math.floor(start / BINS_PER_BLOCK)];
  const last = motion.blocks[Math.floor((end - 1) / BINS_PER_BLOCK)];
  const leakVariance = ROTATION_ERROR ** 2 * (rollChange * rollChange + turn * turn);
  const rollVariance = Math.max(first.rollNoise, last.rollNoise) * durationS + leakVariance;
  const turnVariance = Math.max(first.turnNoise, last.turnNoise) * durationS;
  const forwardVariance = Math.max(first.forwardNoise, last.forwardNoise) * durationS;
  const lateralVariance = Math.max(first.lateralNoise, last.lateralNoise) * durationS;
  const pitchVariance = turnVariance + leakVariance;
  const lateralFallMps = fallMps * rollCosine;
  // prettier-ignore
  const noise = [
    ROLL, ROLL, rollVariance,
    PITCH, PITCH, pitchVariance,
    HEADING, HEADING, turnVariance + leakVariance,
    SPEED, SPEED, forwardVariance + fallMps * fallMps * pitchVariance / 3,
    SPEED, PITCH, -fallMps * pitchVariance / 2,
    SIDESLIP, SIDESLIP,
      lateralVariance + speed * speed * turnVariance + lateralFallMps ** 2 * rollVariance / 3,
    SIDESLIP, ROLL, -lateralFallMps * rollVariance / 2,
    SIDESLIP, HEADING, -speed * rollCosine * turnVariance,
    BIAS_X, BIAS_X, BIAS_NOISE * durationS,
    BIAS_Y, BIAS_Y, BIAS_NOISE * durationS,
    BIAS_Z, BIAS_Z, BIAS_NOISE * durationS,
  ];
  if (speed < 2) {
    // The course is unobserved at a stop, where the bike can be turned by any angle.
    noise.push(HEADING, HEADING, 0.1 * durationS);
  }
  return { transition, noise };
}
