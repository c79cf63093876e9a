import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { PendingRideScreen } from '../components/PendingRideScreen';
import { Screen } from '../components/Screen';
import { Stat, StatRow } from '../components/Stat';
import { useRideOverview } from '../data/rideAnalysis';
import { useFormatter } from '../data/settings';
import { LeanTimeTable } from './Tire/LeanTimeTable';
import { TireSection } from './Tire/TireSection';

export function TireScreen({ route }) {
  const { t } = useTranslation();
  const { formatAngle } = useFormatter();
  const overview = useRideOverview(route.params.rideId);
  const header = { title: t('review.tire.title'), subtitle: t('review.tire.subtitle') };

  if (!overview.data) {
    return <PendingRideScreen {...header} queries={[overview]} />;
  }

  const { leanBands, ride } = overview.data;
  return (
    <Screen {...header}>
      <TireSection
        leanBands={leanBands}
        leftDeg={ride.maxLeanLeftDeg}
        rightDeg={ride.maxLeanRightDeg}
      />
      <StatRow style={styles.edges}>
        <Stat label={t('review.tire.leftEdge')} value={formatAngle(ride.maxLeanLeftDeg)} />
        <Stat
          isRightAligned
          label={t('review.tire.rightEdge')}
          value={formatAngle(ride.maxLeanRightDeg)}
        />
      </StatRow>
      <LeanTimeTable leanBands={leanBands} />
      <AppText variant="label" tone="secondaryText" style={styles.footnote}>
        {t('review.tire.footnote')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The figures sit on either side of the rim's spoke.
  edges: { paddingHorizontal: 4, marginTop: -26 },
  footnote: { paddingHorizontal: 4 },
});
