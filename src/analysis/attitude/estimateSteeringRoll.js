import { BINS_PER_BLOCK, GRAVITY_MPS2 } from '../constants';
import { addRow, createMoments, solveRegression } from '../math/leastSquares';
import { clamp } from '../math/statistics';

// What steering adds per unit of path curvature, in m, on each mount. On a road bike's handlebar the
// roll is wheelbase·tan(rake), and the pitch is −wheelbase·sin(lean).
const ROLL_M = { frameDeviation: 0.1, handlebar: 0.65, handlebarDeviation: 0.15 };
const PITCH_M = { frameDeviation: 0.25, handlebar: 1.45, handlebarDeviation: 0.25 };
const HANDLEBAR_PRIOR_ODDS = 0.3;
/** The pitch shows that the phone steers, but not the rake, so precise roll evidence outweighs it. */
const MAX_PITCH_EVIDENCE = 4;

/** Changes over this many blocks are the gyroscope's, whatever the filter's slow corrections are. */
const DIFFERENCE_BLOCKS = 3;
const MAX_ROW_COUNT = 360;
const MIN_ROW_COUNT = 20;
const MIN_FIT_SPEED_MPS = 4;
/** Overlapping differences have correlated residuals. */
const CORRELATION_FACTOR = 3;
// Both regressions have these columns, then two more regressors, then the target.
const [STEERING, ROLL, TARGET] = [0, 1, 4];
const ROLL_RIDGES = [1e-6, 1e-6, 1e-3, 1e-3];
const PITCH_RIDGES = [1e-6, 1e-3, 0.2, 1e-3];

/**
 * The chassis leans with `v·ψ̇`, and the steering turns with `ψ̇/v`. Corners at different speeds tell
 * the two apart. Steering while leaning also lowers the phone's forward axis.
 *
 * @returns {number} c, in m, in `phone roll = chassis roll + c·curvature`; near 0 on the frame.
 */
export function estimateSteeringRoll(track, blocks) {
  const { rollMoments, pitchMoments, rowCount } = accumulateRows(track, blocks);
  if (rowCount < MIN_ROW_COUNT) {
    return 0;
  }
  const rollFit = solveRegression(rollMoments, ROLL_RIDGES);
  const inverseRatio = rollFit[ROLL][TARGET];
  // A car's roll does not follow the kinematic lean.
  if (!(inverseRatio > 0.6 && inverseRatio < 1.4)) {
    return 0;
  }
  const roll = {
    value: -rollFit[STEERING][TARGET] / inverseRatio ** 2,
    variance: (CORRELATION_FACTOR * getSteeringVariance(rollFit, rowCount)) / inverseRatio ** 4,
  };
  const pitchFit = solveRegression(pitchMoments, PITCH_RIDGES);
  const pitch = {
    value: pitchFit[STEERING][TARGET],
    variance: getSteeringVariance(pitchFit, rowCount),
  };

  const evidence =
    getHandlebarEvidence(roll, ROLL_M) +
    clamp(getHandlebarEvidence(pitch, PITCH_M), -MAX_PITCH_EVIDENCE, MAX_PITCH_EVIDENCE);
  const probability = 1 / (1 + Math.exp(-evidence) / HANDLEBAR_PRIOR_ODDS);
  const gain = 1 / (1 + roll.variance / ROLL_M.handlebarDeviation ** 2);
  return probability * clamp(ROLL_M.handlebar + gain * (roll.value - ROLL_M.handlebar), 0, 1);
}

function accumulateRows(track, blocks) {
  const rollMoments = createMoments(TARGET + 1);
  const pitchMoments = createMoments(TARGET + 1);
  const stride = Math.ceil(blocks.length / MAX_ROW_COUNT);
  const isUsable = ({ source, isMeasured }) =>
    isMeasured && source.hasGnss && source.speedMps > MIN_FIT_SPEED_MPS;
  const subtractRows = (later, earlier) => later.map((value, column) => value - earlier[column]);
  let rowCount = 0;
  for (let index = 1; index < blocks.length - DIFFERENCE_BLOCKS - 2; index += stride) {
    if (blocks.slice(index - 1, index + DIFFERENCE_BLOCKS + 2).every(isUsable)) {
      const earlier = buildRows(track, index);
      const later = buildRows(track, index + DIFFERENCE_BLOCKS);
      const { rollNoise, turnNoise, source } = blocks[index];
      const noise = rollNoise + turnNoise * (source.speedMps / GRAVITY_MPS2) ** 2;
      addRow(rollMoments, subtractRows(later.roll, earlier.roll), 1e-4 / (noise + 3e-5));
      addRow(pitchMoments, subtractRows(later.pitch, earlier.pitch), 1);
      rowCount++;
    }
  }
  return { rollMoments, pitchMoments, rowCount };
}

/**
 * One block's rows. The kinematic lean is noisier than the roll, so it is the first target. The
 * pitch also has terms for a yawed mount, the tires' slip angle and the suspension.
 */
function buildRows({ roll, pitch, heading, speed }, blockIndex) {
  const start = blockIndex * BINS_PER_BLOCK;
  const middle = start + BINS_PER_BLOCK / 2;
  const end = start + BINS_PER_BLOCK;
  // Simpson's rule for the block's means.
  const meanRoll = (roll[start] + 4 * roll[middle] + roll[end]) / 6;
  const meanPitch = (pitch[start] + 4 * pitch[middle] + pitch[end]) / 6;
  const speedMps = Math.max(1, speed[middle]);
  const rollSine = Math.sin(meanRoll);
  // g·sin(lean)/v², solved for a roll that already holds the steering's share.
  const curvature = rollSine / (speedMps ** 2 / GRAVITY_MPS2 + ROLL_M.handlebar);
  const rollRate = roll[end] - roll[start];
  const rollAcceleration = roll[end + 3] - roll[end - 3] - roll[start + 3] + roll[start - 3];
  const kinematicLean = Math.atan((speedMps * (heading[start] - heading[end])) / GRAVITY_MPS2);
  return {
    roll: [curvature, meanRoll, rollRate, rollAcceleration, kinematicLean],
    pitch: [-curvature * rollSine, meanRoll, meanRoll ** 2, speed[end] - speed[start], meanPitch],
  };
}

function getSteeringVariance(fit, rowCount) {
  return (-fit[STEERING][STEERING] * fit[TARGET][TARGET]) / rowCount;
}

/** The log-likelihood ratio of a mount on the handlebar against one on the frame. */
function getHandlebarEvidence({ value, variance }, prior) {
  const frameVariance = variance + prior.frameDeviation ** 2;
  const handlebarVariance = variance + prior.handlebarDeviation ** 2;
  return (
    (value ** 2 / frameVariance -
      (value - prior.handlebar) ** 2 / handlebarVariance +
      Math.log(frameVariance / handlebarVariance)) /
    2
  );
}
