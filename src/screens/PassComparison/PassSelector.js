import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../data/settings';
import { useTheme } from '../../theme/ThemeProvider';
import { formatPassDate } from '../SegmentDetail/passDisplay';
import { getRideName } from '../SegmentList/describeSegment';

/** Shows the pass on one side of the comparison, and opens the picker for it. */
export function PassSelector({ letter, pass, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const rideName = getRideName(pass.rideName);
  const date = formatPassDate(pass, formatter);

  return (
    <Card accessibilityHint={t('segments.comparison.change')} onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="overline" tone="accentText">
          {t('segments.comparison.passName', { letter })}
        </AppText>
        <ChevronDown size={18} color={colors.secondaryText} />
      </View>
      <AppText variant="strongBody" numberOfLines={1}>
        {rideName}
      </AppText>
      <AppText variant="label" tone="secondaryText">
        {date}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
