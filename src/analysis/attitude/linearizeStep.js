import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_S } from '../constants';
import * as State from './stateLayout';

const { ROLL, PITCH, HEADING, SPEED, SIDESLIP, BIAS_X, BIAS_Y, BIAS_Z, MOUNT_PITCH, SQUAT } = State;

/** Random walk of the gyroscope bias, (rad/s)² per s. */
const BIAS_NOISE = 1e-4 ** 2;
/** Share of a rotation that axis misalignment and scale error leak into the angles. */
const ROTATION_ERROR = 0.008;
/** A vibration that aliases to 0 Hz stays there for a while, so it drifts more than white noise. */
const RATE_NOISE_MARGIN = 2;
/** The course is unobserved at a stop, where the bike can be turned by any angle. */
const MAX_STOPPED_SPEED_MPS = 2;
const STOPPED_HEADING_NOISE = 0.1;

/** The linearised dynamics, in the form that `createKalmanSmoother` takes. */
export const PROCESS_MODEL = {
  dynamicCount: SIDESLIP + 1,
  transformRows,
  transformAdjoint,
  addNoise,
};

/**
 * Linearises one step of `propagateState` over the bins `start` to `end`, from the state `before`
 * to the state `after`.
 *
 * @returns {object} The step that the functions of `PROCESS_MODEL` take.
 */
export function linearizeStep(before, after, { blocks }, start, end) {
  const first = blocks[Math.floor(start / BINS_PER_BLOCK)];
  const last = blocks[Math.floor((end - 1) / BINS_PER_BLOCK)];
  const durationS = (end - start) * INTERVAL_S;
  const roll = (before[ROLL] + after[ROLL]) / 2;
  const turn = after[HEADING] - before[HEADING];
  return {
    first,
    last,
    durationS,
    turn,
    turnSine: Math.sin(turn),
    turnCosine: Math.cos(turn),
    rollSine: Math.sin(roll),
    rollCosine: Math.cos(roll),
    rollChange: after[ROLL] - before[ROLL],
    pitchChange: after[PITCH] - before[PITCH],
    speed: (before[SPEED] + after[SPEED]) / 2,
    /** The velocity that a tilt error of one radian adds in the step. */
    fallMps: GRAVITY_MPS2 * durationS,
  };
}

/**
 * Multiplies the first `rowCount` of `rows`, each an error state, by the transition matrix F in
 * place. A turn exchanges the roll and pitch errors, and a tilt error integrates gravity.
 */
function transformRows(step, rows, rowCount) {
  const { durationS, turn, turnSine, turnCosine, rollSine, rollCosine, speed, fallMps } = step;
  const leanedSineS = rollSine * durationS;
  const leanedCosineS = rollCosine * durationS;
  const distanceM = speed * durationS;
  const halfTurn = turn / 2;
  const isCalibrating = rows.length > SQUAT;
  for (let index = 0; index < rowCount; index++) {
    const error = rows[index];
    const roll = error[ROLL];
    const pitch = error[PITCH];
    const biasY = error[BIAS_Y];
    const biasZ = error[BIAS_Z];
    error[ROLL] = turnCosine * roll - turnSine * pitch - durationS * error[BIAS_X];
    error[PITCH] =
      turnSine * roll + turnCosine * pitch + leanedCosineS * biasY - leanedSineS * biasZ;
    error[HEADING] -= leanedSineS * biasY + leanedCosineS * biasZ;
    error[SIDESLIP] +=
      distanceM * biasZ - rollCosine * (fallMps * (roll - turn * pitch) + turn * error[SPEED]);
    error[SPEED] -= fallMps * (pitch + halfTurn * roll);
    if (isCalibrating) {
      const verticalMps =
        speed * (error[MOUNT_PITCH] + step.last.source.forwardMps2 * error[SQUAT]);
      error[SPEED] += verticalMps * (turn * rollSine - step.pitchChange * rollCosine);
      error[SIDESLIP] -= verticalMps * step.rollChange;
    }
  }
}

/** Multiplies `adjoint` by Fᵀ in place. Only the motion states are smoothed. */
function transformAdjoint(step, adjoint) {
  const { durationS, turn, turnSine, turnCosine, rollSine, rollCosine, fallMps } = step;
  const roll = adjoint[ROLL];
  const pitch = adjoint[PITCH];
  const heading = adjoint[HEADING];
  const speed = adjoint[SPEED];
  const sideslip = adjoint[SIDESLIP];
  const levelSideslip = rollCosine * sideslip;
  adjoint[ROLL] =
    turnCosine * roll + turnSine * pitch - fallMps * (levelSideslip + (turn / 2) * speed);
  adjoint[PITCH] = turnCosine * pitch - turnSine * roll + fallMps * (turn * levelSideslip - speed);
  adjoint[SPEED] -= turn * levelSideslip;
  adjoint[BIAS_X] -= durationS * roll;
  adjoint[BIAS_Y] += durationS * (rollCosine * pitch - rollSine * heading);
  adjoint[BIAS_Z] += durationS * (step.speed * sideslip - rollSine * pitch - rollCosine * heading);
}

/** Adds the process noise Q. Gyroscope noise also reaches the velocities within the step. */
function addNoise(step, covariance) {
  const { first, last, durationS, turn, rollChange, rollCosine, speed, fallMps } = step;
  const leak = ROTATION_ERROR ** 2 * (rollChange * rollChange + turn * turn);
  const roll = RATE_NOISE_MARGIN * Math.max(first.rollNoise, last.rollNoise) * durationS + leak;
  const yaw = RATE_NOISE_MARGIN * Math.max(first.turnNoise, last.turnNoise) * durationS;
  const pitch = yaw + leak;
  const forward = Math.max(first.forwardNoise, last.forwardNoise) * durationS;
  const lateral = Math.max(first.lateralNoise, last.lateralNoise) * durationS;
  const stopped = speed < MAX_STOPPED_SPEED_MPS ? STOPPED_HEADING_NOISE * durationS : 0;
  const lateralFallMps = fallMps * rollCosine;

  covariance[ROLL][ROLL] += roll;
  covariance[PITCH][PITCH] += pitch;
  covariance[HEADING][HEADING] += pitch + stopped;
  covariance[SPEED][SPEED] += forward + (fallMps * fallMps * pitch) / 3;
  covariance[SIDESLIP][SIDESLIP] +=
    lateral + speed * speed * yaw + (lateralFallMps * lateralFallMps * roll) / 3;
  covariance[PITCH][SPEED] = covariance[SPEED][PITCH] -= (fallMps * pitch) / 2;
  covariance[ROLL][SIDESLIP] = covariance[SIDESLIP][ROLL] -= (lateralFallMps * roll) / 2;
  covariance[HEADING][SIDESLIP] = covariance[SIDESLIP][HEADING] -= speed * rollCosine * yaw;
  for (let bias = BIAS_X; bias <= BIAS_Z; bias++) {
    covariance[bias][bias] += BIAS_NOISE * durationS;
  }
}
