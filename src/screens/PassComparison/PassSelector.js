import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PassLabel } from '../../components/Segment/PassLabel';
import { useTheme } from '../../theme/ThemeProvider';

/** Shows the pass on one side of the comparison, and opens the picker for it. */
export function PassSelector({ letter, pass, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card accessibilityHint={t('segments.comparison.change')} onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="overline" tone="accentText">
          {t('segments.comparison.passName', { letter })}
        </AppText>
        <ChevronDown size={18} color={colors.secondaryText} />
      </View>
      <PassLabel pass={pass} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
