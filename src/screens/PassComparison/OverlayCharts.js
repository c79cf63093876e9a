import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { POINT_COLORS } from '../../components/Segment/passDisplay';
import { useFormatter } from '../../data/settings';
import { POINT_KEYS } from '../../segments/overlayPasses';
import { metricColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

/** Lean and speed of both passes over distance along the road, under one cursor. */
export function OverlayCharts({ overlay, passes, cursorIndex, onCursorChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { convertSpeed, formatAngle, formatLength, formatSpeed, speedUnit } = useFormatter();
  const { distanceM, first, second } = overlay;
  const formatAxisDistance = roadM => formatLength(roadM - distanceM[0]).text;
  const getPassName = side =>
    t('segments.comparison.passName', { letter: t(`segments.comparison.${side}`) });
  const sharedProps = {
    xValues: distanceM,
    guides: POINT_KEYS.filter(key => first.points[key] !== null).map(key => ({
      x: first.points[key],
      color: POINT_COLORS[key],
    })),
    height: 84,
    cursorIndex,
    onCursorChange,
  };
  const secondLine = { color: colors.text, isDashed: true };
  const readout =
    cursorIndex === null
      ? t('segments.comparison.cursorHint')
      : t('segments.comparison.cursorReadout', {
          distance: formatAxisDistance(distanceM[cursorIndex]),
          firstLean: formatAngle(first.leanDeg[cursorIndex]),
          firstSpeed: formatSpeed(first.speedMps[cursorIndex]).text,
          secondLean: formatAngle(second.leanDeg[cursorIndex]),
          secondSpeed: formatSpeed(second.speedMps[cursorIndex]).text,
        });

  return (
    <Card style={styles.card}>
      <LineChart
        {...sharedProps}
        title={t('segments.comparison.leanChart')}
        yStep={10}
        lines={[
          { values: first.leanDeg, color: metricColors.lean },
          { values: second.leanDeg, ...secondLine },
        ]}
        accessibilityLabel={t('segments.comparison.leanSummary', {
          first: formatAngle(passes.first.maxLeanDeg),
          second: formatAngle(passes.second.maxLeanDeg),
        })}
      />
      <LineChart
        {...sharedProps}
        title={t('segments.comparison.speedChart', { unit: speedUnit })}
        yStep={10}
        includesZero={false}
        lines={[
          {
            values: first.speedMps.map(convertSpeed),
            color: metricColors.speed,
            label: getPassName('first'),
          },
          {
            values: second.speedMps.map(convertSpeed),
            ...secondLine,
            label: getPassName('second'),
          },
        ]}
        xLabels={[distanceM[0], (distanceM[0] + distanceM.at(-1)) / 2, distanceM.at(-1)].map(
          formatAxisDistance,
        )}
        accessibilityLabel={t('segments.comparison.speedSummary', {
          first: formatSpeed(passes.first.apexSpeed).text,
          second: formatSpeed(passes.second.apexSpeed).text,
        })}
      />
      <AppText variant="label" tone={cursorIndex === null ? 'secondaryText' : 'text'}>
        {readout}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
