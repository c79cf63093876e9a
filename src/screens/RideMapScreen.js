import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotedTrackMap } from '../components/NotedTrackMap';
import { PendingRideScreen } from '../components/PendingRideScreen';
import { Screen } from '../components/Screen';
import { useRideOverview } from '../data/rideAnalysis';
import { useRide } from '../data/rides';
import { radii, spacing } from '../theme/dimensions';

export function RideMapScreen({ route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const ride = useRide(rideId);
  const overview = useRideOverview(rideId);
  const header = { title: t('summary.mapTitle'), subtitle: ride?.name };

  if (!overview.data) {
    return <PendingRideScreen {...header} queries={[overview]} />;
  }
  return (
    <Screen {...header} isScrollable={false}>
      <NotedTrackMap
        hasLegend
        isInteractive
        ride={ride}
        overview={overview.data}
        style={styles.map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, margin: spacing.cardGap, borderRadius: radii.hero },
});
