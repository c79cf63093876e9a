import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_S } from '../constants';
import { clamp } from '../math/statistics';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';
import * as State from './stateLayout';

const { ROLL, PITCH, HEADING, SPEED, SIDESLIP, BIAS_X, BIAS_Y, BIAS_Z } = State;
const { sin, cos } = Math;
const { HEIGHT, REACH, MOUNT_PITCH, SQUAT } = State;

// Bounds of a bike's state. Beyond them the linearisation fails, and the filter would not recover.
const MAX_RIDING_ANGLE_RAD = 1.2;
const MAX_STOPPED_ANGLE_RAD = 0.45;
const MAX_SIDESLIP_MPS = 3;
const MAX_SPEED_ERROR_MPS = 8;

/** Brings `state` back into bounds before the step that starts in `block`. */
export function constrainState(state, { source, isMeasured }) {
  const isStopped = source.hasGnss && source.speedMps < MIN_RIDING_SPEED_MPS;
  const maxAngleRad = isStopped ? MAX_STOPPED_ANGLE_RAD : MAX_RIDING_ANGLE_RAD;
  const maxPitchRad = isMeasured ? maxAngleRad : MAX_STOPPED_ANGLE_RAD;
  state[ROLL] = clamp(state[ROLL], -maxAngleRad, maxAngleRad);
  state[PITCH] = clamp(state[PITCH], -maxPitchRad, maxPitchRad);
  state[SIDESLIP] = clamp(state[SIDESLIP], -MAX_SIDESLIP_MPS, MAX_SIDESLIP_MPS);
  if (source.hasGnss) {
    const marginMps = MAX_SPEED_ERROR_MPS + Math.abs(source.forwardMps2);
    state[SPEED] = clamp(state[SPEED], source.speedMps - marginMps, source.speedMps + marginMps);
  }
}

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

  let roll = state[ROLL];
  let pitch = state[PITCH];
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
