import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_S } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { addRow, createMoments, solveRegression } from '../math/leastSquares';
import { clamp } from '../math/statistics';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';

// Columns of the regression, and the prior mean and standard deviation of each coefficient.
const [OFFSET, IMBALANCE, STEERING, ROLL_LEVER, YAW_LEVER, ROLL_LAG] = [0, 1, 2, 3, 4, 5];
const LATERAL_FORCE = 6;
const PRIOR_MEANS = [0, -0.1, 0, -0.6, 0.7, 0];
const PRIOR_DEVIATIONS = [0.1, 0.5, 0.4, 0.5, 0.7, 1.5];
const MAX_FIT_BLOCK_COUNT = 600;
/** A car's imbalance is 1: all of its centripetal force is lateral. */
const MAX_TWO_WHEELER_IMBALANCE = 0.4;

// How far a balanced bike departs from the model: in wind, with body position, and briefly.
const WIND_DEVIATION_MPS2 = 0.05;
const WIND_RADIUS_BLOCKS = 5;
const BODY_DEVIATION = 0.03;
const BODY_RADIUS_BLOCKS = 2;
const TRANSIENT_VARIANCE = 0.1 ** 2;
/** A residual beyond this many standard deviations means that the bike is not balanced. */
const MAX_RESIDUAL_Z_SCORE = 10;

/**
 * A two-wheeler balances, so its lateral force is small and predictable: a share of the centripetal
 * acceleration (tire width, body position), a steering term, the phone's lever arm, and a delay between
 * leaning and turning. This fits
 * that model and shrinks `motion.force.y` towards it, in place, by as much as vibration warrants.
 */
export function applyBalanceModel(motion) {
  const rows = motion.blocks.map((_, index) => buildRow(motion, index));
  const coefficients = fitModel(motion.blocks, rows);
  if (coefficients[IMBALANCE] < MAX_TWO_WHEELER_IMBALANCE) {
    shrinkLateralForce(motion, rows, coefficients);
  }
}

/** One block's regressors and its lateral force, or null when the bike is not ridden. */
function buildRow({ blocks, rate, length }, index) {
  const { source, isMeasured, force, rate: meanRate } = blocks[index];
  const start = index * BINS_PER_BLOCK;
  const end = start + BINS_PER_BLOCK;
  if (!isMeasured || source.speedMps < MIN_RIDING_SPEED_MPS || start === 0 || end >= length) {
    return null;
  }
  const turnRate = meanRate.z * getLoadFactor(meanRate);
  return [
    1,
    source.speedMps * turnRate,
    (-GRAVITY_MPS2 * turnRate) / source.speedMps,
    (rate.x[end] + rate.x[end - 1] - rate.x[start] - rate.x[start - 1]) / 2,
    (rate.z[end] + rate.z[end - 1] - rate.z[start] - rate.z[start - 1]) / 2,
    meanRate.x,
    force.y,
  ];
}

/** 1/cos(lean), from ωy = ψ̇·sin(lean) and ωz = ψ̇·cos(lean). */
function getLoadFactor(rate) {
  const tangent = clamp(-rate.y / (Math.abs(rate.z) + 0.01), 0, 1.7);
  return Math.sqrt(1 + tangent * tangent);
}

function getResidual(row, coefficients) {
  let residual = row[LATERAL_FORCE];
  for (let column = 0; column < LATERAL_FORCE; column++) {
    residual -= coefficients[column] * row[column];
  }
  return residual;
}

function fitModel(blocks, rows) {
  const moments = createMoments(LATERAL_FORCE + 1);
  const stride = Math.ceil(rows.length / MAX_FIT_BLOCK_COUNT);
  for (let index = 0; index < rows.length; index += stride) {
    const row = rows[index];
    const { source, lateralNoise } = blocks[index];
    if (row && source.hasGnss && source.isForcePlausible) {
      const variance = lateralNoise + TRANSIENT_VARIANCE + (BODY_DEVIATION * row[IMBALANCE]) ** 2;
      addRow(
        moments,
        [...row.slice(0, LATERAL_FORCE), getResidual(row, PRIOR_MEANS)],
        1 / variance,
      );
    }
  }
  const matrix = solveRegression(
    moments,
    PRIOR_DEVIATIONS.map(deviation => deviation ** -2),
  );
  return PRIOR_MEANS.map((mean, column) => mean + matrix[column][LATERAL_FORCE]);
}

function shrinkLateralForce(motion, rows, coefficients) {
  const { blocks } = motion;
  const weights = blocks.map((block, index) =>
    rows[index] && block.source.isForcePlausible
      ? 1 / (block.lateralNoise + TRANSIENT_VARIANCE)
      : 0,
  );
  const residuals = rows.map(row => (row ? getResidual(row, coefficients) : 0));
  const turns = rows.map(row => (row ? row[IMBALANCE] : 0));
  const bodyShares = fitLocally(residuals, turns, weights, BODY_DEVIATION, BODY_RADIUS_BLOCKS);
  const winds = fitLocally(
    residuals.map((residual, index) => residual - bodyShares[index] * turns[index]),
    turns.map(() => 1),
    weights,
    WIND_DEVIATION_MPS2,
    WIND_RADIUS_BLOCKS,
  );

  blocks.forEach((block, index) => {
    const residual = residuals[index] - bodyShares[index] * turns[index] - winds[index];
    if (rows[index] && residual * residual * weights[index] < MAX_RESIDUAL_Z_SCORE ** 2) {
      const measuredShare = TRANSIENT_VARIANCE * weights[index];
      const speedMps = block.source.speedMps;
      const yawGain =
        getLoadFactor(block.rate) *
        ((coefficients[IMBALANCE] + bodyShares[index]) * speedMps -
          (coefficients[STEERING] * GRAVITY_MPS2) / speedMps);
      const offset = coefficients[OFFSET] + winds[index];
      blendBins(motion, index, { offset, yawGain, coefficients, measuredShare });
      const modelVariance = TRANSIENT_VARIANCE + (BODY_DEVIATION * turns[index]) ** 2;
      block.lateralNoise = Math.min(block.lateralNoise, modelVariance);
    }
  });
}

/** Per block, the ridge estimate of c in `values ≈ c·regressors` over the blocks around it. */
function fitLocally(values, regressors, weights, priorDeviation, radius) {
  const average = getProduct => computeMovingAverage(weights.map(getProduct), radius);
  const products = average((weight, index) => weight * regressors[index] * values[index]);
  const squares = average((weight, index) => weight * regressors[index] * regressors[index]);
  const ridge = priorDeviation ** -2 / (2 * radius + 1);
  return products.map((product, index) => product / (squares[index] + ridge));
}

function blendBins({ force, rate }, blockIndex, { offset, yawGain, coefficients, measuredShare }) {
  const { x: rateX, z: rateZ } = rate;
  const forceY = force.y;
  const rollGain = coefficients[ROLL_LAG];
  const rollLever = coefficients[ROLL_LEVER] / (2 * INTERVAL_S);
  const yawLever = coefficients[YAW_LEVER] / (2 * INTERVAL_S);
  const start = blockIndex * BINS_PER_BLOCK;
  const end = start + BINS_PER_BLOCK;
  for (let bin = start; bin < end; bin++) {
    const modelled =
      offset +
      yawGain * rateZ[bin] +
      rollGain * rateX[bin] +
      rollLever * (rateX[bin + 1] - rateX[bin - 1]) +
      yawLever * (rateZ[bin + 1] - rateZ[bin - 1]);
    forceY[bin] = modelled + measuredShare * (forceY[bin] - modelled);
  }
}
