export const GRAVITY_MPS2 = 9.80665;

/** Interval of the time grid on which the trajectory and the ground truth are computed. */
export const STEP_S = 0.01;
