import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/settings';
import { metricColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { buildSpeedProfile } from './cropSelection';

const BAR_COUNT = 56;
const HEIGHT = 32;
const MIN_BAR_HEIGHT = 3;

/** Speed over the whole ride, so that stops can be seen; bars outside the selection are grey. */
export function SpeedProfile({ series, bounds, selection }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClock } = useFormatter();
  const fractions = useMemo(() => buildSpeedProfile(series, BAR_COUNT), [series]);

  function getBarStyle(fraction, index) {
    const barT = bounds.startT + ((index + 0.5) / BAR_COUNT) * (bounds.endT - bounds.startT);
    const isKept = barT >= selection.startT && barT <= selection.endT;
    return {
      height: Math.max(MIN_BAR_HEIGHT, fraction * HEIGHT),
      backgroundColor: isKept ? metricColors.speed : colors.controlOutline,
    };
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('backup.crop.profile', {
        start: formatClock(selection.startT / 1000),
        end: formatClock(selection.endT / 1000),
      })}
      style={styles.profile}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={[styles.bar, getBarStyle(fraction, index)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: 2 },
});
