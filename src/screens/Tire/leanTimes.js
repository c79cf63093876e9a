import { CORNER_LEAN_DEG } from '../../analysis/thresholds';
import { LEAN_COLOR_BAND_DEG, leanBandColors } from '../../theme/colors';

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/**
 * Joins a ride's `leanBands` into rows one colour band wide. Rows past the last colour appear only
 * when they hold time.
 * @returns {{startDeg: number, endDeg: number|null, leftS: number, rightS: number}[]} `endDeg` is
 *   null for the open-ended last band.
 */
export function groupLeanBands({ bandWidthDeg, leftS, rightS }) {
  const bandsPerRow = LEAN_COLOR_BAND_DEG / bandWidthDeg;
  const rowCount = leftS.length / bandsPerRow;
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const sumRow = timesS =>
      sumValues(timesS.slice(index * bandsPerRow, (index + 1) * bandsPerRow));
    return {
      startDeg: index * LEAN_COLOR_BAND_DEG,
      endDeg: index === rowCount - 1 ? null : (index + 1) * LEAN_COLOR_BAND_DEG,
      leftS: sumRow(leftS),
      rightS: sumRow(rightS),
    };
  });
  return rows.filter((row, index) => index < leanBandColors.length || row.leftS + row.rightS > 0);
}

/** @returns {{leftPct: number, rightPct: number}|null} Shares of the time at cornering lean; null without any. */
export function measureBalance({ bandWidthDeg, leftS, rightS }) {
  const [leanedLeftS, leanedRightS] = [leftS, rightS].map(timesS =>
    sumValues(timesS.slice(CORNER_LEAN_DEG / bandWidthDeg)),
  );
  if (leanedLeftS + leanedRightS === 0) {
    return null;
  }
  const leftPct = Math.round((100 * leanedLeftS) / (leanedLeftS + leanedRightS));
  return { leftPct, rightPct: 100 - leftPct };
}

/** A bar's length from 0 to 1. The square root keeps seconds of lean visible beside hours upright. */
export function getBarFraction(timeS, maxTimeS) {
  return timeS === 0 ? 0 : Math.sqrt(timeS / maxTimeS);
}
