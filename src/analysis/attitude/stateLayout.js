import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { GRAVITY_MPS2 } from '../constants';

// Indexes into the filter's state. The bike frame is x forward, y left, z up.

/** rad, right positive. */
export const ROLL = 0;
/** rad, nose up positive. */
export const PITCH = 1;
/** rad, counter-clockwise from north, unwrapped. */
export const HEADING = 2;
/** The phone's velocity along x, m/s. */
export const SPEED = 3;
/** The phone's velocity along y, m/s. */
export const SIDESLIP = 4;
/** Gyroscope bias, rad/s. */
export const BIAS_X = 5;
export const BIAS_Y = 6;
export const BIAS_Z = 7;

// The remaining states are constants of the bike, the mount and the receiver. They are estimated on
// an excerpt of the ride, and held fixed for the whole.

/** The phone's height above the roll axis, m. */
export const HEIGHT = 8;
/** The phone's distance ahead of the point that does not slip sideways, m. */
export const REACH = 9;
/** Elevation of the x axis above the direction of travel, rad. */
export const MOUNT_PITCH = 10;
/** Suspension pitch per unit of forward acceleration, rad per m/s². */
export const SQUAT = 11;
/** Lag of the GNSS speed and course that the ride's offset leaves, s. */
export const SPEED_LAG = 12;
export const COURSE_LAG = 13;
/** Lever arms of the GNSS velocity, m. They also absorb the receiver's smoothing. */
export const SPEED_LEVER = 14;
export const COURSE_ROLL_LEVER = 15;
export const COURSE_YAW_LEVER = 16;

export const OUTPUT_STATE_COUNT = 4;
export const MOTION_STATE_COUNT = 8;

/** Mean and standard deviation of each state before any measurement, in index order. */
export const STATE_PRIORS = [
  [0, 0.5],
  [0, 0.2],
  [0, 10],
  [0, 5],
  [0, 0.5],
  [0, 0.015],
  [0, 0.015],
  [0, 0.015],
  [0.9, 0.3],
  [0.5, 0.6],
  [0, 5 * RADIANS_PER_DEGREE],
  [(3 * RADIANS_PER_DEGREE) / GRAVITY_MPS2, (1.5 * RADIANS_PER_DEGREE) / GRAVITY_MPS2],
  [0, 0.2],
  [0, 0.15],
  [0.3, 0.5],
  [-0.6, 1],
  [0, 1],
];
