import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RideTrackMap } from '../../components/RideTrackMap';
import { Stat, StatRow } from '../../components/Stat';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useRideOverview } from '../../data/rideAnalysis';
import { useFormatter } from '../../data/settings';
import { darkColors } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { ThemeProvider } from '../../theme/ThemeProvider';

// In a narrower card, a time such as 10:00 would push the lean onto a second row.
const MIN_LARGE_STATS_WIDTH = 365;

export const HeroRide = memo(function HeroRide({ ride }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatDuration, formatLeanPair } = useFormatter();
  const overview = useRideOverview(ride.id);
  const [size, handleLayout] = useLayoutSize();
  const isNarrow = size?.width < MIN_LARGE_STATS_WIDTH;
  const date = formatDate(ride.startedAt, 'long');

  return (
    <ThemeProvider isAlwaysDark>
      <View onLayout={handleLayout} style={styles.hero}>
        <RideTrackMap
          ride={ride}
          track={overview.data?.track}
          trackWidth={3.5}
          style={styles.map}
        />
        <View style={styles.details}>
          <View>
            <AppText variant="label" tone="secondaryText">
              {date}
            </AppText>
            <AppText variant="subtitle" numberOfLines={2}>
              {ride.name}
            </AppText>
          </View>
          <StatRow>
            <Stat
              isSmall={isNarrow}
              label={t('common.stats.distance')}
              {...formatDistance(ride.distanceM)}
            />
            <Stat
              isSmall={isNarrow}
              label={t('common.stats.time')}
              {...formatDuration(ride.durationS)}
            />
            <Stat
              isSmall={isNarrow}
              label={t('common.stats.leanPair')}
              value={formatLeanPair(ride)}
            />
          </StatRow>
        </View>
      </View>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  hero: { borderRadius: radii.hero, overflow: 'hidden', backgroundColor: darkColors.card },
  map: { aspectRatio: 1.5, pointerEvents: 'none' },
  details: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 22, gap: 10 },
});
