import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../data/settings';
import { Stat, StatRow } from './Stat';

/** Distance, time and top speed of a ride or a shared summary. */
export function RideTotals({ ride }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatSpeed } = useFormatter();
  return (
    <StatRow style={styles.row}>
      <Stat label={t('common.stats.distance')} {...formatDistance(ride.distanceM)} />
      <Stat label={t('common.stats.time')} {...formatDuration(ride.durationS)} />
      <Stat label={t('common.stats.topSpeed')} {...formatSpeed(ride.maxSpeedMps)} />
    </StatRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4, paddingVertical: 6 },
});
