import { i18n } from '../../i18n/i18n';
import { darkColors, metricColors } from '../../theme/colors';
import { LEAN_GAP_MASK, SPEED_GAP_MASK } from './eventSeries';

// Without it, a fraction of a degree to the other side would add a whole step to the axis.
const UPRIGHT_TOLERANCE_DEG = 2;

function buildLines(values, color, referenceValues) {
  const lines = [{ values, color }];
  return referenceValues
    ? [...lines, { values: referenceValues, color: darkColors.text, isDashed: true }]
    : lines;
}

function clampSlightCounterLean(leansDeg) {
  const hasCounterLean = leansDeg.some(leanDeg => leanDeg < -UPRIGHT_TOLERANCE_DEG);
  return hasCounterLean ? leansDeg : leansDeg.map(leanDeg => Math.max(0, leanDeg));
}

/** An EventCharts entry with lean towards `direction` upward. `referenceDeg` has that sign already. */
export function defineLeanChart({ series, direction, referenceDeg, summary }, { formatSidedLean }) {
  const sign = direction === 'right' ? 1 : -1;
  return {
    title: i18n.t('review.charts.lean'),
    lines: buildLines(
      clampSlightCounterLean(Array.from(series.leanDeg, leanDeg => sign * leanDeg)),
      metricColors.lean,
      referenceDeg && clampSlightCounterLean(referenceDeg),
    ),
    yStep: 10,
    formatValue: leanDeg => formatSidedLean(sign * leanDeg),
    gapMask: LEAN_GAP_MASK,
    accessibilityLabel: summary,
  };
}

/** An EventCharts entry for speed, in the rider's units. */
export function defineSpeedChart({ series, referenceMps, summary }, { convertSpeed, speedUnit }) {
  return {
    title: i18n.t('review.charts.speed', { unit: speedUnit }),
    lines: buildLines(
      Array.from(series.speedMps, convertSpeed),
      metricColors.speed,
      referenceMps?.map(convertSpeed),
    ),
    yStep: 10,
    includesZero: false,
    gapMask: SPEED_GAP_MASK,
    accessibilityLabel: summary,
  };
}
