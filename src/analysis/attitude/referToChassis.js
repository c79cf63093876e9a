import { computeMovingAverage } from '../math/filters';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';
import { estimateSteeringRoll } from './estimateSteeringRoll';

/** Cotangent of a 25° rake: steering yaws the phone by this much per unit of roll that it adds. */
const STEERING_YAW_PER_ROLL = 2.1;
const MIN_STEERING_ROLL_M = 0.05;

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
