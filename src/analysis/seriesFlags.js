/** Bits of `series.flags`, one byte per sample. */
export const SERIES_FLAGS = {
  /** No usable fix: position and speed are dead-reckoned. */
  GPS_GAP: 1,
  /** No motion samples: lean is derived from the GNSS course. */
  SENSOR_GAP: 2,
  /** The lean must not become a maximum, a corner or a best. */
  LEAN_UNRELIABLE: 4,
  /** Stopped, or at walking pace. */
  NOT_RIDING: 8,
  /** Inside a braking zone. */
  BRAKING: 16,
};

/** A sample's lean is a riding value when none of these bits is set. */
export const NO_RIDING_LEAN_MASK =
  SERIES_FLAGS.SENSOR_GAP | SERIES_FLAGS.LEAN_UNRELIABLE | SERIES_FLAGS.NOT_RIDING;
