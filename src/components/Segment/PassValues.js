import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/settings';
import { AppText } from '../AppText';

/** A lean angle over an apex speed, at the end of a row. Null shows as a dash. */
export function PassValues({ leanDeg, apexSpeed, isMuted = false }) {
  const { t } = useTranslation();
  const { formatAngle, formatSpeed } = useFormatter();
  return (
    <View style={styles.values}>
      <AppText variant="smallValue" tone={isMuted ? 'secondaryText' : 'text'}>
        {leanDeg === null ? t('common.noValue') : formatAngle(leanDeg)}
      </AppText>
      <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={1.3}>
        {apexSpeed === null ? t('common.noValue') : formatSpeed(apexSpeed).text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-end' },
});
