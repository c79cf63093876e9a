import * as v from 'valibot';

/** The schema of a number from `min` to `max`, both included. */
export function createRangeSchema(min, max) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
