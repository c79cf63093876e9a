/** Rounds the range of `values` outward to multiples of `step`. */
export function getRoundedRange(values, step) {
  const finiteValues = values.filter(Number.isFinite);
  const lowest = finiteValues.reduce((min, value) => Math.min(min, value), finiteValues[0] ?? 0);
  const highest = finiteValues.reduce((max, value) => Math.max(max, value), lowest);
  const min = Math.floor(lowest / step) * step;
  return { min, max: Math.max(min + step, Math.ceil(highest / step) * step) };
}

/** The index of the entry of ascending `xValues` that is nearest to `x`. */
export function findNearestIndex(xValues, x) {
  const nextIndex = xValues.findIndex(value => value >= x);
  if (nextIndex === -1) {
    return xValues.length - 1;
  }
  return nextIndex > 0 && x - xValues[nextIndex - 1] < xValues[nextIndex] - x
    ? nextIndex - 1
    : nextIndex;
}

/** SVG path data through the points; a value that is not finite breaks the line. */
export function buildLinePath(xValues, values, { toPlotX, toPlotY }) {
  return values
    .map((value, index) => {
      if (!Number.isFinite(value)) {
        return '';
      }
      const command = Number.isFinite(values[index - 1]) ? 'L' : 'M';
      return `${command}${toPlotX(xValues[index]).toFixed(1)} ${toPlotY(value).toFixed(1)}`;
    })
    .join('');
}
