import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccuracyCard } from '../components/AccuracyCard';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { IconButton } from '../components/IconButton';
import { LeanGauge } from '../components/LeanGauge';
import { NotedTrackMap } from '../components/NotedTrackMap';
import { Notice } from '../components/Notice';
import { PendingRideScreen } from '../components/PendingRideScreen';
import { RideTotals } from '../components/RideTotals';
import { Screen } from '../components/Screen';
import { useRideOverview } from '../data/rideAnalysis';
import { useRide } from '../data/rides';
import { useIsSignedIn } from '../data/session';
import { useFormatter } from '../data/settings';
import { radii, spacing } from '../theme/dimensions';
import { CropOffer } from './RideSummary/CropOffer';
import { EventCards } from './RideSummary/EventCards';
import { FirmMountCard } from './RideSummary/FirmMountCard';
import { RideMenu } from './RideSummary/RideMenu';
import { RideNotes } from './RideSummary/RideNotes';

// The right side keeps the track clear of the button.
const MAP_PADDING = { top: 28, right: 68, bottom: 44, left: 32 };

export function RideSummaryScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormatter();
  const ride = useRide(rideId);
  const overview = useRideOverview(rideId);
  const isSignedIn = useIsSignedIn();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openScreen = name => navigation.navigate(name, { rideId });

  if (!ride) {
    return <Screen title="" />;
  }

  const header = {
    title: ride.name,
    subtitle: ride.isSample ? t('summary.simulated') : formatDateAndTime(ride.startedAt),
    actions: !ride.isSample && (
      <>
        {isSignedIn && (
          <IconButton icon={Share} label={t('summary.share')} onPress={() => openScreen('Share')} />
        )}
        <IconButton icon={Ellipsis} label={t('summary.more')} onPress={() => setIsMenuOpen(true)} />
        {isMenuOpen && <RideMenu ride={ride} onClose={() => setIsMenuOpen(false)} />}
      </>
    ),
  };

  if (!overview.data) {
    return <PendingRideScreen {...header} queries={[overview]} />;
  }

  return (
    <Screen
      {...header}
      footer={
        <ButtonRow>
          <Button icon={Play} label={t('summary.replay')} onPress={() => openScreen('Replay')} />
          <Button
            variant="secondary"
            label={t('summary.tireView')}
            onPress={() => openScreen('Tire')}
          />
        </ButtonRow>
      }
    >
      <NotedTrackMap
        hasLegend
        ride={ride}
        overview={overview.data}
        padding={MAP_PADDING}
        onExpand={() => openScreen('RideMap')}
        style={styles.map}
      />
      <View>
        <RideTotals ride={ride} />
        <MovingTime ride={ride} />
      </View>
      {ride.endReason && (
        <Notice kind="warning" message={t(`recording.endReason.${ride.endReason}`)} />
      )}
      {!ride.isSample && <CropOffer ride={ride} overview={overview.data} />}
      <LeanGauge leftDeg={ride.maxLeanLeftDeg} rightDeg={ride.maxLeanRightDeg} />
      <EventCards ride={ride} />
      <AccuracyCard
        score={ride.accuracyScore}
        accuracy={overview.data.accuracy}
        onPress={() => openScreen('Accuracy')}
      />
      <RideNotes ride={ride} overview={overview.data} />
      {ride.isSample ? (
        <Notice icon={FlaskConical} message={t('summary.sampleNotice')} />
      ) : (
        <FirmMountCard ride={ride} />
      )}
    </Screen>
  );
}

function MovingTime({ ride }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpeed } = useFormatter();
  return (
    <AppText variant="label" tone="secondaryText" style={styles.movingTime}>
      {t('summary.movingTime', {
        duration: formatDuration(ride.movingTimeS).text,
        speed: formatSpeed(ride.distanceM / Math.max(1, ride.movingTimeS)).text,
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.55, marginHorizontal: -spacing.cardGap, borderRadius: radii.hero },
  movingTime: { paddingHorizontal: 4, marginTop: -4, marginBottom: 4 },
});
