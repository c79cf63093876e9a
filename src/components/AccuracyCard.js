import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../data/settings';
import { darkColors, metricColors } from '../theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';
import { LineChart } from './LineChart';
import { ProgressRing } from './ProgressRing';
import { Touchable } from './Touchable';

const LEVELS = [
  { name: 'high', minScore: 80, color: darkColors.success },
  { name: 'medium', minScore: 55, color: darkColors.warning },
  { name: 'low', minScore: 0, color: darkColors.danger },
];

/** The accuracy score over a chart of the three lean estimates. `onPress` opens the detail. */
export function AccuracyCard({ score, accuracy, chartHeight = 72, onPress }) {
  const { t } = useTranslation();
  const { formatSidedLean } = useFormatter();
  const level = LEVELS.find(({ minScore }) => score >= minScore);
  const Header = onPress ? Touchable : View;

  return (
    <Card style={styles.card}>
      <Header onPress={onPress} style={styles.header}>
        <ProgressRing progress={score / 100} size={56} strokeWidth={5} color={level.color}>
          <AppText variant="heading" allowFontScaling={false}>
            {Math.round(score)}
          </AppText>
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="strongBody">{t(`summary.accuracy.${level.name}.title`)}</AppText>
          <AppText variant="label" tone="secondaryText">
            {t(
              accuracy.agreementPct === null
                ? 'summary.accuracy.noCorners'
                : `summary.accuracy.${level.name}.message`,
            )}
          </AppText>
        </View>
        {onPress && <ChevronRight size={18} color={darkColors.secondaryText} />}
      </Header>
      {accuracy.timestampMs.length > 1 && (
        <LineChart
          title={t('summary.accuracy.chartTitle')}
          accessibilityLabel={t('summary.accuracy.chartLabel')}
          height={chartHeight}
          xValues={accuracy.timestampMs}
          yStep={10}
          formatValue={formatSidedLean}
          lines={[
            {
              values: accuracy.gyroLeanDeg,
              color: metricColors.lean,
              label: t('summary.accuracy.gyro.title'),
            },
            {
              values: accuracy.kinematicLeanDeg,
              color: darkColors.text,
              isDashed: true,
              label: t('summary.accuracy.kinematic.title'),
            },
            {
              values: accuracy.courseLeanDeg,
              color: darkColors.controlOutline,
              isDashed: true,
              label: t('summary.accuracy.course.title'),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 1 },
});
