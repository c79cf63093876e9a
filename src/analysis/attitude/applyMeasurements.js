import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { BINS_PER_BLOCK, INTERVAL_S } from '../constants';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';
import * as State from './stateLayout';

const { ROLL, HEADING, SPEED, SIDESLIP, HEIGHT, REACH, MOUNT_PITCH, SQUAT } = State;
const { SPEED_LAG, COURSE_LAG, SPEED_LEVER, COURSE_ROLL_LEVER, COURSE_YAW_LEVER } = State;

const SIDESLIP_ERROR_MPS = 0.04;
/** Unmodelled tire slip angle per radian of lean. */
const SLIP_ANGLE_ERROR = 0.004;
/** Jitter of a fix's time of validity. */
const FIX_TIME_ERROR_S = 0.04;
const MIN_COURSE_ERROR_RAD = 0.2 * RADIANS_PER_DEGREE;
const DERIVED_VELOCITY_ERROR_MPS = 0.8;
/** How far the speed in a GPS gap may be from the guess between its ends, relative to it. */
const GAP_SPEED_ERROR = 0.8;

/**
 * Applies what is known at the end of a step: the tires do not slide, and `fix`, if there is one,
 * gives speed and course.
 *
 * @param {object} filter `state`, `smoother`, `motion`, `gnssNoise` and `isCalibrating`.
 * @param {number} sample The index at which the step ends.
 * @param {object|null} fix With `delayS`, by which the fix is later than that sample.
 */
export function applyMeasurements(filter, sample, fix) {
  const { rate, blocks, length } = filter.motion;
  const next = Math.min(sample, length - 1);
  const instant = {
    block: blocks[Math.floor(next / BINS_PER_BLOCK)],
    rateX: (rate.x[sample - 1] + rate.x[next]) / 2,
    rateY: (rate.y[sample - 1] + rate.y[next]) / 2,
    rateZ: (rate.z[sample - 1] + rate.z[next]) / 2,
  };
  if (fix) {
    applySpeed(filter, instant, fix);
    if (fix.speedMps > MIN_RIDING_SPEED_MPS && !Number.isNaN(fix.headingDeg)) {
      applyCourse(filter, instant, fix);
    }
  } else if (!instant.block.source.hasGnss) {
    applyGapSpeed(filter, instant.block);
  }
  applySideslip(filter, instant);
}

/** v_y = reach·ωz − height·ωx. This is what makes roll observable in a balanced turn. */
function applySideslip({ state, smoother, isCalibrating }, { block, rateX, rateZ }) {
  const expectedMps = state[REACH] * rateZ - state[HEIGHT] * rateX;
  const leverVariance = (state[HEIGHT] ** 2 * block.rollNoise) / (2 * INTERVAL_S);
  const slipMps = SLIP_ANGLE_ERROR * state[SPEED] * state[ROLL];
  smoother.update(
    isCalibrating ? [SIDESLIP, 1, HEIGHT, rateX, REACH, -rateZ] : [SIDESLIP, 1],
    expectedMps - state[SIDESLIP],
    SIDESLIP_ERROR_MPS ** 2 + leverVariance + slipMps * slipMps,
  );
}

function applySpeed({ state, smoother, gnssNoise, isCalibrating }, { rateY }, fix) {
  const { forwardMps2 } = fix;
  const expectedMps =
    state[SPEED] + forwardMps2 * (fix.delayS - state[SPEED_LAG]) - state[SPEED_LEVER] * rateY;
  const errorMps = Math.max(
    gnssNoise.speedMps,
    fix.isSpeedDerived ? DERIVED_VELOCITY_ERROR_MPS : 0,
  );
  smoother.update(
    isCalibrating ? [SPEED, 1, SPEED_LAG, -forwardMps2, SPEED_LEVER, -rateY] : [SPEED, 1],
    fix.speedMps - expectedMps,
    errorMps * errorMps + (FIX_TIME_ERROR_S * forwardMps2) ** 2,
  );
}

function applyCourse({ state, smoother, gnssNoise, isCalibrating }, instant, fix) {
  const { block, rateX, rateY, rateZ } = instant;
  const rollSine = Math.sin(state[ROLL]);
  const rollCosine = Math.cos(state[ROLL]);
  const turnRate = rateY * rollSine + rateZ * rollCosine;
  const rollTerm = (rateX * rollCosine) / fix.speedMps;
  const yawTerm = turnRate / fix.speedMps;
  const expectedRad =
    state[HEADING] +
    turnRate * (fix.delayS - state[COURSE_LAG]) +
    (state[MOUNT_PITCH] + state[SQUAT] * fix.forwardMps2) * rollSine +
    state[COURSE_ROLL_LEVER] * rollTerm +
    state[COURSE_YAW_LEVER] * yawTerm;
  const differenceRad = -fix.headingDeg * RADIANS_PER_DEGREE - expectedRad;
  const crossTrackMps = Math.max(
    gnssNoise.crossTrackMps,
    fix.isHeadingDerived ? DERIVED_VELOCITY_ERROR_MPS : 0,
  );
  const variance =
    (crossTrackMps / fix.speedMps) ** 2 +
    MIN_COURSE_ERROR_RAD ** 2 +
    (FIX_TIME_ERROR_S * turnRate) ** 2 +
    (rollTerm / 2) ** 2 +
    (block.isMeasured ? 0 : 0.01);
  // prettier-ignore
  const jacobian = isCalibrating
    ? [
        HEADING, 1,
        COURSE_LAG, -turnRate,
        MOUNT_PITCH, rollSine,
        SQUAT, fix.forwardMps2 * rollSine,
        COURSE_ROLL_LEVER, rollTerm,
        COURSE_YAW_LEVER, yawTerm,
      ]
    : [HEADING, 1];
  const innovation = differenceRad - 2 * Math.PI * Math.round(differenceRad / (2 * Math.PI));
  smoother.update(jacobian, innovation, variance);
}

/** Bounds the drift of dead reckoning. Without motion samples the guess is all there is. */
function applyGapSpeed({ state, smoother }, { source, isMeasured }) {
  const errorMps = isMeasured ? 3 + GAP_SPEED_ERROR * source.speedMps : 0.5;
  smoother.update([SPEED, 1], source.speedMps - state[SPEED], errorMps * errorMps);
}
