import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../data/settings';
import { getLeanColor } from '../../theme/colors';
import { getBarFraction, groupLeanBands } from './leanTimes';

const MAX_FONT_SCALE = 1.3;

/** Time in each lean band, with the left side's bars mirroring the right's. */
export function LeanTimeTable({ leanBands }) {
  const { t } = useTranslation();
  const { formatAngle, formatClock } = useFormatter();
  const rows = groupLeanBands(leanBands);
  const maxTimeS = Math.max(...rows.flatMap(row => [row.leftS, row.rightS]));
  const formatTime = timeS =>
    timeS > 0 && timeS < 1 ? t('review.tire.underOneSecond') : formatClock(Math.round(timeS));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.headings}>
        {[t('common.left'), t('common.right')].map(heading => (
          <AppText key={heading} variant="overline" tone="secondaryText">
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map(({ startDeg, endDeg, leftS, rightS }) => {
        const band =
          endDeg === null
            ? t('review.tire.openBand', { start: formatAngle(startDeg) })
            : t('review.tire.band', { start: startDeg, end: formatAngle(endDeg) });
        const [left, right] = [leftS, rightS].map(formatTime);
        const color = getLeanColor(startDeg);
        return (
          <View
            key={startDeg}
            accessible
            role="img"
            accessibilityLabel={t('review.tire.bandSummary', { band, left, right })}
            style={styles.row}
          >
            <TimeBar isLeft text={left} fraction={getBarFraction(leftS, maxTimeS)} color={color} />
            <AppText
              variant="strongLabel"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.band}
            >
              {band}
            </AppText>
            <TimeBar text={right} fraction={getBarFraction(rightS, maxTimeS)} color={color} />
          </View>
        );
      })}
    </Card>
  );
}

function TimeBar({ isLeft = false, text, fraction, color }) {
  const direction = isLeft && styles.mirrored;
  return (
    <View style={[styles.side, direction]}>
      <View style={[styles.side, direction]}>
        {fraction > 0 && (
          <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: color }]} />
        )}
      </View>
      <AppText
        variant="label"
        tone={fraction > 0 ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.time, !isLeft && styles.rightTime]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  headings: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  band: { width: 72, textAlign: 'center' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { height: 12, minWidth: 3, borderRadius: 4 },
  time: { minWidth: 58, fontVariant: ['tabular-nums'] },
  rightTime: { textAlign: 'right' },
});
