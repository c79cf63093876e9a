// The product's rules. Tuning constants of the estimator are in the files that use them.

export const MAX_RIDE_DURATION_MS = 24 * 60 * 60 * 1000;
export const MIN_RIDE_DURATION_S = 60;
export const MIN_RIDE_DISTANCE_M = 200;

/** Below this speed (9 km/h) the bike is stopped, pushed or paddled. */
export const MIN_RIDING_SPEED_MPS = 2.5;
/** A lean beyond this is a fall or a loose phone: no road tire reaches it. */
export const MAX_RIDING_LEAN_DEG = 65;

export const MAX_FIX_ACCURACY_M = 30;
export const MIN_GPS_GAP_MS = 5000;
/** Shorter motion gaps are interpolated and get no note. */
export const MIN_SENSOR_GAP_MS = 1000;

export const CALIBRATION_DURATION_S = 30;
export const MOUNT_MOVED_ANGLE_DEG = 8;
/** A mount calibration below this confidence gets a `calibration_low` note. */
export const MIN_CALIBRATION_CONFIDENCE = 0.5;

export const CORNER_LEAN_DEG = 10;
export const MIN_CORNER_DURATION_MS = 1500;
export const TURN_IN_RATE_DEG_PER_S = 10;
export const THROTTLE_ON_ACCELERATION_G = 0.05;

export const BRAKING_DECELERATION_G = 0.2;
export const MIN_BRAKING_DURATION_MS = 800;
export const MIN_TRAIL_BRAKING_OVERLAP_MS = 300;

export const WHEELIE_PITCH_DEG = 5;
export const MIN_WHEELIE_DURATION_MS = 1000;

export const LEAN_AGREEMENT_TOLERANCE_DEG = 5;
export const LEAN_BAND_WIDTH_DEG = 5;
export const LEAN_BAND_COUNT = 12;
