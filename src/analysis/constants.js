export const GRAVITY_MPS2 = 9.80665;

// Sample i of every series is at startT + i·INTERVAL_MS. Bin i is the span from sample i to i + 1.
export const INTERVAL_MS = 100;
export const INTERVAL_S = INTERVAL_MS / 1000;

// Calibration and health checks work on blocks: the means of one second of bins.
export const BINS_PER_BLOCK = 10;
export const BLOCK_MS = BINS_PER_BLOCK * INTERVAL_MS;
