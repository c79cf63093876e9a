import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFormatter } from '../../data/settings';
import { darkColors } from '../../theme/colors';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LineChart } from '../LineChart';
import { findFlaggedSpans, listSampleTs } from './eventSeries';

const GAP_COLOR = darkColors.secondaryText;
const CHART_HEIGHT = 68;

/**
 * A card of charts over the time of `series`, under one cursor.
 * @param {object[]} props.charts LineChart props, plus `gapMask`: the series flags to shade as estimated.
 * @param {object[]} props.moments As EventMap takes them; each draws a guide.
 * @param {{startT: number, endT: number, color: string, label: string}} [props.highlight] A shaded span.
 * @param {string} [props.referenceLabel] Names the dashed lines.
 */
export function EventCharts({ series, charts, moments, highlight, referenceLabel, hint, cursor }) {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatter();
  const sampleTs = listSampleTs(series);
  const spanS = (sampleTs[sampleTs.length - 1] - sampleTs[0]) / 1000;
  const guides = moments.map(({ timestampMs, color }) => ({ x: timestampMs, color }));
  const gapsByChart = charts.map(({ gapMask }) =>
    findFlaggedSpans(series, gapMask).map(span => ({ ...span, color: GAP_COLOR })),
  );
  const hasGaps = gapsByChart.flat().length > 0;
  const toBand = ({ startT, endT, color }) => ({ startX: startT, endX: endT, color });

  return (
    <Card style={styles.card}>
      {charts.map(({ gapMask, ...chart }, index) => (
        <LineChart
          key={chart.title}
          {...chart}
          xValues={sampleTs}
          guides={guides}
          bands={gapsByChart[index].concat(highlight ?? []).map(toBand)}
          xLabels={
            index === charts.length - 1
              ? [0, spanS / 2, spanS].map(timeS => formatSeconds(timeS).text)
              : undefined
          }
          height={CHART_HEIGHT}
          cursorIndex={cursor.index}
          onCursorChange={cursor.setIndex}
        />
      ))}
      <View style={styles.legend}>
        {highlight && <LegendEntry label={highlight.label} color={highlight.color} />}
        {hasGaps && <LegendEntry label={t('review.gaps.legend')} color={GAP_COLOR} />}
        {Boolean(referenceLabel) && (
          <LegendEntry isDashed label={referenceLabel} color={darkColors.text} />
        )}
        {!highlight && !hasGaps && !referenceLabel && (
          <AppText variant="label" tone="secondaryText">
            {hint ?? t('review.charts.hint')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

function LegendEntry({ label, color, isDashed = false }) {
  return (
    <View style={styles.legendEntry}>
      <Svg width={16} height={12}>
        {isDashed ? (
          <Line x2={16} y1={6} y2={6} stroke={color} strokeWidth={1.5} strokeDasharray={[4, 2]} />
        ) : (
          <Rect width={16} height={12} rx={3} fill={color} opacity={0.4} />
        )}
      </Svg>
      <AppText variant="label" tone="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
