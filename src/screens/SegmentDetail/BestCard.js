import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';

/** One personal best and the pass that holds it; `pass` is null when none counts. */
export function BestCard({ label, unit, pass, formatValue, onOpenPass }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (pass === null) {
    return (
      <Card style={styles.card}>
        <Stat label={label} value={t('common.noValue')} />
        <AppText variant="label" tone="secondaryText">
          {t('segments.detail.noBest')}
        </AppText>
      </Card>
    );
  }
  const date = formatDate(pass.riddenAt, 'full');
  return (
    <Card onPress={() => onOpenPass(pass)} style={styles.card}>
      <Stat label={label} unit={unit} value={formatValue(pass)} />
      <AppText variant="strongLabel" numberOfLines={1}>
        {getRideName(pass.rideName)}
      </AppText>
      <AppText variant="label" tone="secondaryText">
        {date}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
