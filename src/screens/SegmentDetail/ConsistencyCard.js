import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { POINT_COLORS } from '../../components/Segment/passDisplay';
import { useFormatter } from '../../data/settings';
import { measureConsistency } from '../../segments/measureConsistency';
import { POINT_KEYS } from '../../segments/overlayPasses';
import { metricColors } from '../../theme/colors';
import { SpreadRow } from './SpreadRow';

const MIN_HALF_RANGE = { pointM: 25, leanDeg: 8, speedMps: 4 };

/** `profiles` is the result of `usePassProfiles` for `passes`. */
export function ConsistencyCard({ passes, profiles }) {
  const { t } = useTranslation();
  if (profiles.isError) {
    return (
      <Notice kind="error" message={t('segments.consistency.error')}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={profiles.refetch}
        />
      </Notice>
    );
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('segments.consistency.title')}
      </AppText>
      <AppText variant="label" tone="secondaryText" style={styles.description}>
        {t('segments.consistency.description', { count: passes.length })}
      </AppText>
      {profiles.data ? <SpreadRows passes={passes} profiles={profiles.data} /> : <LoadingState />}
    </Card>
  );
}

function SpreadRows({ passes, profiles }) {
  const { t } = useTranslation();
  const { formatAngle, formatLength, formatSpeed } = useFormatter();
  const spreads = measureConsistency(
    passes.map((pass, index) => ({ ...pass, points: profiles[index].points })),
  );
  const rows = [
    ...POINT_KEYS.map(key => ({
      key,
      name: t(`segments.points.${key}`),
      color: POINT_COLORS[key],
      minHalfRange: MIN_HALF_RANGE.pointM,
      formatValue: lengthM => formatLength(lengthM).text,
    })),
    {
      key: 'maxLeanDeg',
      name: t('segments.consistency.maxLeanDeg'),
      color: metricColors.lean,
      minHalfRange: MIN_HALF_RANGE.leanDeg,
      formatValue: formatAngle,
    },
    {
      key: 'apexSpeed',
      name: t('segments.consistency.apexSpeed'),
      color: metricColors.speed,
      minHalfRange: MIN_HALF_RANGE.speedMps,
      formatValue: speedMps => formatSpeed(speedMps).text,
    },
  ];
  return rows
    .filter(({ key }) => spreads[key] !== null)
    .map(({ key, ...rowProps }) => <SpreadRow key={key} spread={spreads[key]} {...rowProps} />);
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  description: { marginBottom: 6 },
});
