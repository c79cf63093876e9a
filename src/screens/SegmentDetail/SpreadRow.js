import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStyleHook } from '../../theme/createStyleHook';

const DOT_SIZE = 10;
const LATEST_DOT_SIZE = 16;

/**
 * One dot a pass around the passes' mean, with their standard deviation.
 * @param {number} props.minHalfRange The strip spans at least this each way, so that a small spread
 *   looks small.
 */
export function SpreadRow({ name, spread, color, minHalfRange, formatValue }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const deviations = spread.values.map(value => value - spread.mean);
  const halfRange = Math.max(minHalfRange, ...deviations.map(Math.abs));
  const value = formatValue(spread.standardDeviation);
  const label = t('segments.consistency.rowLabel', { name, value, count: deviations.length });

  return (
    <View accessible role="img" accessibilityLabel={label} style={styles.row}>
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.strip}>
        <View style={styles.axis} />
        <View style={styles.meanTick} />
        {deviations.map((deviation, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === deviations.length - 1 && styles.latestDot,
              { left: `${50 + (50 * deviation) / halfRange}%`, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <AppText variant="strongLabel" maxFontSizeMultiplier={1.3} style={styles.value}>
        {t('segments.consistency.spread', { value })}
      </AppText>
    </View>
  );
}

const buildDotStyle = size => ({ width: size, height: size, marginLeft: -size / 2 });

const useStyles = createStyleHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 30 },
  name: { width: 90 },
  strip: { flex: 1, height: 20, justifyContent: 'center' },
  axis: { height: 2, backgroundColor: colors.divider },
  meanTick: {
    position: 'absolute',
    left: '50%',
    width: 1,
    height: 20,
    backgroundColor: colors.controlOutline,
  },
  dot: { ...buildDotStyle(DOT_SIZE), position: 'absolute', borderRadius: radii.pill, opacity: 0.6 },
  latestDot: {
    ...buildDotStyle(LATEST_DOT_SIZE),
    opacity: 1,
    borderWidth: 2,
    borderColor: colors.card,
  },
  value: { width: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
