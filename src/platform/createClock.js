/* global performance */

export function createClock() {
  return {
    /** Epoch ms. It jumps when the phone corrects its clock. */
    now: () => Date.now(),
    /** Ms from an arbitrary origin. It never jumps. */
    getMonotonicMs: () => performance.now(),
  };
}
