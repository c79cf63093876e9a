import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/settings';
import { useServices } from '../../data/ServicesContext';
import { darkColors, LEAN_COLOR_BAND_DEG, leanBandColors } from '../../theme/colors';
import { AppText } from '../AppText';

export function LeanLegend() {
  const { t } = useTranslation();
  const { LinearGradient } = useServices().components;
  const { formatAngle } = useFormatter();

  return (
    <View accessible role="img" accessibilityLabel={t('common.map.legend')} style={styles.legend}>
      <LinearGradient
        colors={leanBandColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.bar}
      />
      <View style={styles.labels}>
        {[0, leanBandColors.length * LEAN_COLOR_BAND_DEG].map(angleDeg => (
          <AppText key={angleDeg} variant="caption" allowFontScaling={false} style={styles.label}>
            {formatAngle(angleDeg)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { width: 104, gap: 3, pointerEvents: 'none' },
  bar: { height: 5, borderRadius: 3 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { color: darkColors.secondaryText },
});
