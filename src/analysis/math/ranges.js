/** @typedef {{start: number, end: number}} Range Indexes; `end` is exclusive. */

/** @returns {Range[]} The maximal runs of indexes below `length` that satisfy `isIncluded`. */
export function findRanges(length, isIncluded) {
  const ranges = [];
  for (let index = 0; index < length; index++) {
    if (isIncluded(index)) {
      const start = index;
      while (index < length && isIncluded(index)) {
        index++;
      }
      ranges.push({ start, end: index });
    }
  }
  return ranges;
}

/** @returns {Range[]} The maximal runs in which `values` is below `limit`. */
export function findRangesBelow(values, limit) {
  const { length } = values;
  const ranges = [];
  for (let index = 0; index < length; index++) {
    if (values[index] < limit) {
      const start = index;
      while (values[index] < limit) {
        index++;
      }
      ranges.push({ start, end: index });
    }
  }
  return ranges;
}

/** @returns {Range[]} The maximal runs of `flags` without any bit of `mask`. */
export function findUnflaggedRanges(flags, mask) {
  const { length } = flags;
  const ranges = [];
  for (let index = 0; index < length; index++) {
    const start = index;
    while (index < length && !(flags[index] & mask)) {
      index++;
    }
    if (index > start) {
      ranges.push({ start, end: index });
    }
  }
  return ranges;
}

/** The union of `ranges`, sorted and without overlaps. */
export function uniteRanges(ranges) {
  return mergeRanges(
    [...ranges].sort((first, second) => first.start - second.start),
    (previous, next) => next.start <= previous.end,
  );
}

/** Joins each pair of consecutive ranges for which `shouldMerge(previous, next)` holds. */
export function mergeRanges(ranges, shouldMerge) {
  const merged = [];
  for (const range of ranges) {
    const previous = merged[merged.length - 1];
    if (previous && shouldMerge(previous, range)) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Sets the bits of `mask` over `range`, widened by `margin` and clamped to the array. */
export function setFlags(flags, range, mask, margin = 0) {
  const end = Math.min(flags.length, range.end + margin);
  for (let index = Math.max(0, range.start - margin); index < end; index++) {
    flags[index] |= mask;
  }
}

/** Counts the indexes of `range` that have any bit of `mask`. */
export function countFlags(flags, range, mask) {
  const { start, end } = range;
  let count = 0;
  for (let index = start; index < end; index++) {
    if (flags[index] & mask) {
      count++;
    }
  }
  return count;
}

/** Index of the greatest `getValue(index)` in a non-empty `range`; the first of equals. */
export function findMaxIndex(range, getValue) {
  let maxIndex = range.start;
  let maxValue = -Infinity;
  for (let index = range.start; index < range.end; index++) {
    const value = getValue(index);
    if (value > maxValue) {
      maxValue = value;
      maxIndex = index;
    }
  }
  return maxIndex;
}
