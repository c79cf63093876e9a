import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { GRAVITY_MPS2 } from '../constants';
import { addRow, createMoments, solveRegression, subtractMoments } from '../math/leastSquares';
import { combineEstimates } from '../math/statistics';
import { addScaled, createAxes, cross, dot, getNorm, normalize } from '../math/vector';

/** Moments are stored at every this many blocks, so a fit's range is rounded inwards, if it can be. */
const FIT_STRIDE = 5;

const FORCE_RIDGES = [1e-6, 1, 0.05];
const RATE_RIDGES = [0.5, 0.005, 0.002, 0.002];
const FORWARD_REGRESSOR = 1;
const IMPLAUSIBLE_FORCE_WEIGHT = 0.02;
/** Steering and GNSS course noise grow as the speed falls below this. */
const FULL_WEIGHT_SPEED_MPS = 12;
/** A cue's ideal length is 1. A car's roll is far below this, and so is a cue that nothing excited. */
const MIN_CUE_LENGTH = 0.35;
const MAX_CUE_LENGTH = 2;
const MAX_CUE_VARIANCE = (15 * RADIANS_PER_DEGREE) ** 2;
/** Residuals of consecutive blocks are correlated, so they carry less information than their count. */
const CORRELATION_FACTOR = 2;
/** The least error of one block's tilt: a stuck accelerometer leaves no residual. */
const BLOCK_TILT_VARIANCE = RADIANS_PER_DEGREE ** 2;
const CUE_MODEL_VARIANCE = RADIANS_PER_DEGREE ** 2;
/** The error of a cue from one block. A fit to a few manoeuvres hides it from the residuals. */
const CUE_BLOCK_VARIANCE = (10 * RADIANS_PER_DEGREE) ** 2;

/**
 * @typedef {object} MountFit
 * @property {object} axes Up is the mean force of straight riding, so it includes the mean grade.
 * @property {object} rateBias Device frame, rad/s.
 * @property {number} upVariance rad², about the forward axis.
 * @property {number} forceWeight The equivalent number of blocks with a plausible force.
 * @property {number} yawVariance rad²; Infinity when nothing shows which way is forward.
 * @property {{value: number, variance: number}} elevation Of the true forward axis above
 *   `axes.forward`, in rad. Road grade does not affect the true axis.
 */

/**
 * Regresses the device-frame readings of riding blocks on the motion that GNSS shows:
 *
 *   force·cos φ = g·up + v̇·cos φ·forward + sin φ·imbalance
 *   rate        = bias + φ̇·forward + ψ̇·cos φ·up + ψ̇·sin φ·left
 *
 * The intercept of the first is the force of straight, steady riding. Both give the forward axis.
 *
 * @returns {(start: number, end: number) => MountFit} Fits a range of `ridingBlocks`.
 */
export function createMountFitter(ridingBlocks) {
  const forceMoments = createMoments(FORCE_RIDGES.length + 3);
  const rateMoments = createMoments(RATE_RIDGES.length + 3);
  const snapshots = [];
  const takeSnapshot = () =>
    snapshots.push({ force: forceMoments.slice(), rate: rateMoments.slice() });
  ridingBlocks.forEach((block, position) => {
    if (position % FIT_STRIDE === 0) {
      takeSnapshot();
    }
    addBlock(forceMoments, rateMoments, block);
  });
  takeSnapshot();

  // A range that shows no forward axis takes that of the whole ride.
  const { forward } = fitMount(forceMoments, rateMoments, { x: 0, y: 1, z: 0 }).axes;
  return (start, end) => {
    const lastIndex =
      end < ridingBlocks.length ? Math.floor(end / FIT_STRIDE) : snapshots.length - 1;
    const first = snapshots[Math.max(0, Math.min(lastIndex - 1, Math.ceil(start / FIT_STRIDE)))];
    const last = snapshots[lastIndex];
    return fitMount(
      subtractMoments(last.force, first.force),
      subtractMoments(last.rate, first.rate),
      forward,
    );
  };
}

/** 0..1: how well the phone of a block at this speed shows the chassis's motion. */
export function getSpeedWeight({ speedMps }) {
  return Math.min(1, (speedMps / FULL_WEIGHT_SPEED_MPS) ** 2);
}

function addBlock(forceMoments, rateMoments, block) {
  const { force, rate, forwardMps2, turnRate, leanRad, leanRate } = block;
  const cosine = Math.cos(leanRad);
  const sine = Math.sin(leanRad);
  const weight = getSpeedWeight(block);
  addRow(
    forceMoments,
    [1, forwardMps2 * cosine, sine, force.x * cosine, force.y * cosine, force.z * cosine],
    block.isForcePlausible ? weight : weight * IMPLAUSIBLE_FORCE_WEIGHT,
  );
  addRow(
    rateMoments,
    [1, leanRate, turnRate * cosine, turnRate * sine, rate.x, rate.y, rate.z],
    weight,
  );
}

function fitMount(forceMoments, rateMoments, defaultForward) {
  const forceFit = fitVector(forceMoments, FORCE_RIDGES);
  const rateFit = fitVector(rateMoments, RATE_RIDGES);
  const gravity = forceFit.getCoefficient(0);
  const up = getNorm(gravity) > 0 ? normalize(gravity) : { x: 0, y: 0, z: 1 };
  const cues = [forceFit, rateFit].map(fit => readForwardCue(fit, up)).filter(Boolean);

  const forwardSum = cues.reduce((sum, cue) => addScaled(sum, cue.direction, 1 / cue.yawVariance), {
    x: 0,
    y: 0,
    z: 0,
  });
  const hints = [forwardSum, defaultForward, { x: 1, y: 0, z: 0 }, { x: 0, y: 1, z: 0 }];
  const axes = createAxes(
    up,
    hints.find(hint => getNorm(cross(up, hint)) > 0.3),
  );
  return {
    axes,
    rateBias: rateFit.getCoefficient(0),
    upVariance:
      forceFit.getVariance(0, axes.left) / GRAVITY_MPS2 ** 2 +
      BLOCK_TILT_VARIANCE / (forceMoments[0] + 1e-3),
    forceWeight: forceMoments[0],
    yawVariance: 1 / getNorm(forwardSum),
    elevation: combineEstimates(cues.map(cue => cue.elevation)),
  };
}

/** The forward axis that one regression gives, with its uncertainty; null when it gives none. */
function readForwardCue(fit, up) {
  const coefficient = fit.getCoefficient(FORWARD_REGRESSOR);
  const length = getNorm(cross(up, coefficient));
  if (!(length > MIN_CUE_LENGTH && length < MAX_CUE_LENGTH)) {
    return null;
  }
  const { forward, left } = createAxes(up, coefficient);
  const getVariance = axis =>
    fit.getVariance(FORWARD_REGRESSOR, axis) / length ** 2 +
    CUE_MODEL_VARIANCE +
    CUE_BLOCK_VARIANCE / fit.weight;
  const yawVariance = getVariance(left);
  if (yawVariance > MAX_CUE_VARIANCE) {
    return null;
  }
  return {
    direction: forward,
    yawVariance,
    elevation: { value: Math.atan2(dot(coefficient, up), length), variance: getVariance(up) },
  };
}

/** Regression of a vector. The first regressor is the constant 1, so `moments[0]` is the weight. */
function fitVector(moments, ridges) {
  const matrix = solveRegression(moments, ridges);
  const first = ridges.length;
  const freedom = Math.max(0.5, moments[0] - ridges.length);
  const readRow = row => ({
    x: matrix[row][first],
    y: matrix[row][first + 1],
    z: matrix[row][first + 2],
  });
  const residuals = { x: readRow(first), y: readRow(first + 1), z: readRow(first + 2) };
  return {
    weight: moments[0],
    getCoefficient: readRow,
    /** Variance of a coefficient along the unit vector `axis`. */
    getVariance(regressor, axis) {
      const residualSum =
        axis.x * dot(residuals.x, axis) +
        axis.y * dot(residuals.y, axis) +
        axis.z * dot(residuals.z, axis);
      const residualVariance = Math.max(0, residualSum) / freedom;
      return -matrix[regressor][regressor] * CORRELATION_FACTOR * residualVariance;
    },
  };
}
