const MEGABYTE = 1000 * 1000;
const MINUTE_MS = 60 * 1000;

/** Half the 2 s that a kill may lose; the rest allows for the write itself. */
export const FLUSH_INTERVAL_MS = 1000;
export const MAX_CONSECUTIVE_FLUSH_FAILURES = 3;
export const LOCK_SCREEN_INTERVAL_MS = 10 * 1000;
export const STORAGE_CHECK_INTERVAL_MS = 30 * 1000;
export const MAX_RESUME_AGE_MS = 30 * MINUTE_MS;
export const MAX_STATIONARY_MS = 120 * MINUTE_MS;

export const MIN_FREE_BYTES_TO_START = 100 * MEGABYTE;
/** A ride ends here, before writes fail, so that its metadata and analysis still fit. */
export const MIN_FREE_BYTES_TO_CONTINUE = 50 * MEGABYTE;
