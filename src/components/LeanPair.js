import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../data/settings';
import { fonts } from '../theme/typography';
import { AppText } from './AppText';

/** A ride's maximum lean to each side, stacked, for the end of a list row. */
export function LeanPair({ leftDeg, rightDeg }) {
  const { t } = useTranslation();
  const { formatAngle } = useFormatter();
  const sides = [
    { name: t('common.leftShort'), leanDeg: leftDeg },
    { name: t('common.rightShort'), leanDeg: rightDeg },
  ];
  return (
    <View>
      {sides.map(({ name, leanDeg }) => (
        <View key={name} style={styles.side}>
          <AppText variant="caption" tone="secondaryText" maxFontSizeMultiplier={1.3}>
            {name}
          </AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.angle}>
            {formatAngle(leanDeg)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 5 },
  angle: { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] },
});
