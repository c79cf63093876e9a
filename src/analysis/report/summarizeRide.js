import { INTERVAL_S } from '../constants';
import { getTimeAt } from '../events/eventSpans';
import { NO_RIDING_LEAN_MASK, SERIES_FLAGS } from '../seriesFlags';
import { LEAN_BAND_COUNT, LEAN_BAND_WIDTH_DEG } from '../thresholds';

const { GPS_GAP, NOT_RIDING } = SERIES_FLAGS;

/** How far a peak between two fixes can exceed both; more than that is accelerometer noise. */
const MAX_SPEED_BETWEEN_FIXES_MPS = 0.3;

/** Totals, maxima and time per lean band, from riding samples only. */
export function summarizeRide(series, fixes) {
  const { length, leanDeg, speedMps, flags } = series;
  const leftCounts = new Array(LEAN_BAND_COUNT).fill(0);
  const rightCounts = new Array(LEAN_BAND_COUNT).fill(0);
  const left = { leanDeg: 0, index: -1 };
  const right = { leanDeg: 0, index: -1 };
  const excludedFlags = NO_RIDING_LEAN_MASK;
  const bandWidthDeg = LEAN_BAND_WIDTH_DEG;
  const lastBand = LEAN_BAND_COUNT - 1;
  let firstRiding = -1;
  let lastRiding = -1;
  let ridingCount = 0;
  let maxSpeedMps = 0;
  for (let index = 0; index < length; index++) {
    const sampleFlags = flags[index];
    if (!(sampleFlags & NOT_RIDING)) {
      firstRiding = firstRiding < 0 ? index : firstRiding;
      lastRiding = index;
      ridingCount++;
    }
    if (speedMps[index] > maxSpeedMps && !(sampleFlags & GPS_GAP)) {
      maxSpeedMps = speedMps[index];
    }
    if (!(sampleFlags & excludedFlags)) {
      const lean = leanDeg[index];
      const isLeft = lean < 0;
      const magnitudeDeg = isLeft ? -lean : lean;
      const band = (magnitudeDeg / bandWidthDeg) | 0;
      (isLeft ? leftCounts : rightCounts)[band < lastBand ? band : lastBand]++;
      const peak = isLeft ? left : right;
      if (magnitudeDeg > peak.leanDeg) {
        peak.leanDeg = magnitudeDeg;
        peak.index = index;
      }
    }
  }

  const maxFixSpeedMps = fixes.reduce((max, fix) => Math.max(max, fix.speedMps), 0);
  const getTime = index => (index < 0 ? null : getTimeAt(series, index));
  const getPosition = index =>
    index < 0 ? null : { lat: series.lat[index], lon: series.lon[index] };
  const toSeconds = count => Math.round(count * INTERVAL_S * 10) / 10;
  return {
    totals: {
      ridingStartT: getTime(Math.max(0, firstRiding)),
      ridingEndT: getTime(lastRiding < 0 ? length - 1 : lastRiding),
      distanceM: series.distanceM[length - 1],
      movingTimeS: toSeconds(Math.min(ridingCount, length - 1)),
      maxSpeedMps: Math.min(maxSpeedMps, maxFixSpeedMps + MAX_SPEED_BETWEEN_FIXES_MPS),
      maxLeanLeftDeg: left.leanDeg,
      maxLeanRightDeg: right.leanDeg,
      maxLeanLeftAt: getPosition(left.index),
      maxLeanRightAt: getPosition(right.index),
      maxLeanLeftT: getTime(left.index),
      maxLeanRightT: getTime(right.index),
    },
    leanBands: {
      bandWidthDeg,
      leftS: leftCounts.map(toSeconds),
      rightS: rightCounts.map(toSeconds),
    },
  };
}
