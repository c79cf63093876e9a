import { BINS_PER_BLOCK, GRAVITY_MPS2 } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { addRow, createMoments, solveRegression } from '../math/leastSquares';
import { clamp } from '../math/statistics';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';

/** wheelbase·tan(rake) of road bikes: the roll of a steered phone per unit of path curvature. */
const HANDLEBAR_ROLL_M = 0.65;
const HANDLEBAR_ROLL_DEVIATION_M = 0.15;
const FRAME_ROLL_DEVIATION_M = 0.1;
const HANDLEBAR_PRIOR_ODDS = 0.3;
/** Cotangent of a 25° rake: steering yaws the phone by this much per unit of roll that it adds. */
const STEERING_YAW_PER_ROLL = 2.1;
const MIN_STEERING_ROLL_M = 0.05;

/** Changes over this many blocks are the gyroscope's, whatever the filter's slow corrections are. */
const DIFFERENCE_BLOCKS = 3;
const MAX_ROW_COUNT = 450;
const MIN_ROW_COUNT = 20;
const MIN_FIT_SPEED_MPS = 4;
/** Overlapping differences have correlated residuals. */
const CORRELATION_FACTOR = 3;
const [ROLL, CURVATURE, ROLL_RATE, ROLL_ACCELERATION, KINEMATIC_LEAN] = [0, 1, 2, 3, 4];
const RIDGES = [1e-6, 1e-6, 1e-3, 1e-3];

/**
 * Converts the phone's motion in `track` to the chassis's, in place. It removes the speed that the
 * phone's height adds, and the roll that steering about a raked axis adds on a handlebar mount.
 */
export function referToChassis(track, motion, heightM) {
  const { roll, pitch, speed } = track;
  const { rate, length } = motion;
  const pitchRates = rate.y;
  // The mean of the two bins beside a sample is the rate at that sample.
  for (let index = 1; index < length; index++) {
    const speedMps = speed[index] - (heightM * (pitchRates[index - 1] + pitchRates[index])) / 2;
    speed[index] = speedMps > 0 ? speedMps : 0;
  }
  speed[0] = speed[1];

  const steeringRollM = estimateSteeringRoll(track, motion.blocks);
  if (steeringRollM > MIN_STEERING_ROLL_M) {
    const yawRates = computeMovingAverage(rate.z, 2);
    const minSpeedMps = MIN_RIDING_SPEED_MPS;
    for (let index = 0; index < length; index++) {
      if (speed[index] > minSpeedMps) {
        const steeringRoll = (steeringRollM * yawRates[index]) / speed[index];
        roll[index] += steeringRoll * (1 + STEERING_YAW_PER_ROLL * pitch[index]);
      }
    }
  }
}

/**
 * The chassis leans with `v·ψ̇`, and the steering turns with `ψ̇/v`. Corners at different speeds tell
 * the two apart. This fits `roll = ratio·kinematic + c·curvature` and returns c, in m. The
 * kinematic lean is the noisier term, so it is the regression's target.
 */
function estimateSteeringRoll(track, blocks) {
  const moments = createMoments(KINEMATIC_LEAN + 1);
  const stride = Math.ceil(blocks.length / MAX_ROW_COUNT);
  const isUsable = ({ source, isMeasured }) =>
    isMeasured && source.hasGnss && source.speedMps > MIN_FIT_SPEED_MPS;
  let rowCount = 0;
  for (let index = 1; index < blocks.length - DIFFERENCE_BLOCKS - 2; index += stride) {
    if (blocks.slice(index - 1, index + DIFFERENCE_BLOCKS + 2).every(isUsable)) {
      const first = buildRow(track, index);
      const row = buildRow(track, index + DIFFERENCE_BLOCKS).map(
        (value, column) => value - first[column],
      );
      const { rollNoise, turnNoise, source } = blocks[index];
      const noise = rollNoise + turnNoise * (source.speedMps / GRAVITY_MPS2) ** 2;
      addRow(moments, row, 1e-4 / (noise + 3e-5));
      rowCount++;
    }
  }
  if (rowCount < MIN_ROW_COUNT) {
    return 0;
  }
  const matrix = solveRegression(moments, RIDGES);
  const inverseRatio = matrix[ROLL][KINEMATIC_LEAN];
  const residualVariance = matrix[KINEMATIC_LEAN][KINEMATIC_LEAN] / rowCount;
  const variance = -matrix[CURVATURE][CURVATURE] * residualVariance * CORRELATION_FACTOR;
  const estimateM = -matrix[CURVATURE][KINEMATIC_LEAN] / inverseRatio ** 2;
  // A car's roll does not follow the kinematic lean.
  const isTwoWheeler = inverseRatio > 0.6 && inverseRatio < 1.4;
  return isTwoWheeler ? inferSteeringRoll(estimateM, variance / inverseRatio ** 4) : 0;
}

function buildRow({ roll, heading, speed }, blockIndex) {
  const start = blockIndex * BINS_PER_BLOCK;
  const middle = start + BINS_PER_BLOCK / 2;
  const end = start + BINS_PER_BLOCK;
  // Simpson's rule for the block's mean.
  const meanRoll = (roll[start] + 4 * roll[middle] + roll[end]) / 6;
  const speedMps = Math.max(1, speed[middle]);
  const row = [];
  row[ROLL] = meanRoll;
  row[CURVATURE] = (GRAVITY_MPS2 * Math.sin(meanRoll)) / speedMps ** 2;
  row[ROLL_RATE] = roll[end] - roll[start];
  row[ROLL_ACCELERATION] = roll[end + 3] - roll[end - 3] - roll[start + 3] + roll[start - 3];
  row[KINEMATIC_LEAN] = Math.atan((speedMps * (heading[start] - heading[end])) / GRAVITY_MPS2);
  return row;
}

/** Posterior mean over two mounts: on the frame (0) and on the handlebar. */
function inferSteeringRoll(estimateM, variance) {
  const frameVariance = variance + FRAME_ROLL_DEVIATION_M ** 2;
  const handlebarVariance = variance + HANDLEBAR_ROLL_DEVIATION_M ** 2;
  const logLikelihoodRatio =
    (estimateM ** 2 / frameVariance -
      (estimateM - HANDLEBAR_ROLL_M) ** 2 / handlebarVariance +
      Math.log(frameVariance / handlebarVariance)) /
    2;
  const probability = 1 / (1 + Math.exp(-logLikelihoodRatio) / HANDLEBAR_PRIOR_ODDS);
  const gain = HANDLEBAR_ROLL_DEVIATION_M ** 2 / handlebarVariance;
  return probability * clamp(HANDLEBAR_ROLL_M + gain * (estimateM - HANDLEBAR_ROLL_M), 0, 1);
}
