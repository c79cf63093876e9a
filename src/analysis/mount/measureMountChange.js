import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { GRAVITY_MPS2 } from '../constants';
import { combineEstimates, getMean, getQuantile } from '../math/statistics';
import { addScaled, dot, getAngleRad, getNorm, projectOnAxes } from '../math/vector';

/** No change of road grade tilts the mean force by more than this. */
const MAX_GRADE_CHANGE_RAD = 24 * RADIANS_PER_DEGREE;
/** A rotation is significant when the squared z-scores of its components add up to this. */
const MIN_CHI_SQUARE = 12;
const MAX_YAW_VARIANCE = (20 * RADIANS_PER_DEGREE) ** 2;
const MIN_FORCE_WEIGHT = 2;
const MIN_LASTING_SHARE = 0.4;
const STEP_WINDOW_BLOCKS = 7;
const AXIS_MODEL_VARIANCE = (2.5 * RADIANS_PER_DEGREE) ** 2;
const STEP_MODEL_VARIANCE = (1.5 * RADIANS_PER_DEGREE) ** 2;

/**
 * Rotation from the mount fit `before` to `after`, in the axes of `before`. The pitch includes any
 * change of road grade.
 *
 * @returns {{roll: object, yaw: object, pitchRad: number}} `{value, variance}` in rad and rad².
 */
export function compareFits(before, after) {
  const up = projectOnAxes(after.axes.up, before.axes);
  const forward = projectOnAxes(after.axes.forward, before.axes);
  const left = projectOnAxes(after.axes.left, before.axes);
  const pitchRad = Math.atan2(-up.x, up.z);
  // An error in the forward axis turns a part of a change of grade into roll.
  const leakVariance = up.x ** 2 * Math.min(before.yawVariance, MAX_YAW_VARIANCE);
  return {
    roll: {
      value: Math.atan2(-up.y, Math.hypot(up.x, up.z)),
      variance: before.upVariance + after.upVariance + leakVariance,
    },
    yaw: {
      value: Math.atan2(forward.y - left.x, forward.x + left.y),
      variance: before.yawVariance + after.yawVariance,
    },
    pitchRad,
  };
}

/** The magnitude of a rotation without its noise, or 0 when it is not significant. */
export function getSignificantAngle(components) {
  let chiSquare = 0;
  let squaredAngle = 0;
  for (const { value, variance } of components) {
    chiSquare += value ** 2 / variance || 0;
    squaredAngle += Math.max(0, value ** 2 - variance);
  }
  return chiSquare > MIN_CHI_SQUARE ? Math.sqrt(squaredAngle) : 0;
}

/**
 * The angle by which the phone turned in its mount before `ridingBlocks[position]`, in rad.
 *
 * A tilt about the pitch axis looks like a change of grade, so it needs evidence that the grade
 * cannot give: a rotated forward axis, or a step in pitch without the vertical acceleration that a
 * change of slope causes.
 */
export function measureMountChange(before, after, ridingBlocks, position) {
  const { roll, yaw, pitchRad } = compareFits(before, after);
  if (Math.min(before.forceWeight, after.forceWeight) < MIN_FORCE_WEIGHT) {
    return 0;
  }
  const tiltRad = getAngleRad(before.axes.up, after.axes.up);
  if (tiltRad > MAX_GRADE_CHANGE_RAD) {
    return tiltRad;
  }
  const axisCue = {
    value: pitchRad + after.elevation.value - before.elevation.value,
    variance: before.elevation.variance + after.elevation.variance + AXIS_MODEL_VARIANCE,
  };
  const stepCue = measurePitchStep(before, after, ridingBlocks, position);
  // A wheelie or a failing accelerometer can fake a cue, but leaves no lasting tilt to match it.
  const cues = [axisCue, stepCue].filter(
    ({ value, variance }) => value ** 2 < 4 * variance || pitchRad / value > MIN_LASTING_SHARE,
  );
  return getSignificantAngle([roll, combineEstimates(cues), yaw]);
}

/** The step in the phone's pitch against the road, whose slope changes at `a_vertical / v`. */
function measurePitchStep(before, after, ridingBlocks, position) {
  const start = Math.max(0, position - STEP_WINDOW_BLOCKS - 1);
  const blocks = ridingBlocks.slice(start, position + STEP_WINDOW_BLOCKS + 1);
  const isContiguous = blocks[blocks.length - 1].index - blocks[0].index === blocks.length - 1;
  if (!isContiguous || blocks.some(block => !block.isForcePlausible)) {
    return { value: 0, variance: Infinity };
  }

  const surroundings = ridingBlocks.slice(Math.max(0, position - 40), position + 40);
  const verticalBiasMps2 = getMean(surroundings.map(getVerticalMps2));
  let slopeRad = 0;
  const pitches = blocks.map((block, index) => {
    const { forward, up } = (start + index < position ? before : after).axes;
    const steadyForce = addScaled(block.force, forward, -block.forwardMps2);
    const slopeChangeRad = (getVerticalMps2(block) - verticalBiasMps2) / block.speedMps;
    slopeRad += slopeChangeRad;
    // The cornering load acts along the bike's up axis, and must not count as tilt.
    const loadMps2 = GRAVITY_MPS2 * (1 / Math.cos(block.leanRad) - 1);
    const tiltRad = dot(addScaled(steadyForce, up, -loadMps2), before.axes.forward) / GRAVITY_MPS2;
    return slopeRad - slopeChangeRad / 2 - tiltRad;
  });
  const sides = [pitches.slice(0, position - start - 1), pitches.slice(position - start + 1)];
  const [levelBefore, levelAfter] = sides.map(side => getQuantile(side, 0.5));
  const squaredSteps = sides.flatMap(side =>
    side.slice(1).map((pitch, index) => (pitch - side[index]) ** 2),
  );
  return {
    value: levelAfter - levelBefore,
    variance: getMean(squaredSteps, Infinity) + STEP_MODEL_VARIANCE,
  };
}

function getVerticalMps2({ force, forwardMps2, speedMps, turnRate }) {
  const squaredVertical = getNorm(force) ** 2 - forwardMps2 ** 2 - (speedMps * turnRate) ** 2;
  return Math.sqrt(Math.max(0, squaredVertical)) - GRAVITY_MPS2;
}
