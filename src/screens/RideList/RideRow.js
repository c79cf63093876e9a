import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LeanPair } from '../../components/LeanPair';
import { TrackThumbnail } from '../../components/TrackThumbnail';
import { useRideThumbnail } from '../../data/rideAnalysis';
import { useFormatter } from '../../data/settings';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';

export const RideRow = memo(function RideRow({ ride }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatDuration } = useFormatter();
  const isReady = ride.state === 'ready';
  const date = formatDate(ride.startedAt, 'short');
  const details = isReady
    ? t('rides.rowDetails', {
        date,
        distance: formatDistance(ride.distanceM).text,
        duration: formatDuration(ride.durationS).text,
      })
    : t('rides.rowStatus', { date, status: t(`rides.status.${ride.failureReason ?? ride.state}`) });

  return (
    <Card style={styles.row}>
      {isReady ? <Thumbnail rideId={ride.id} /> : <StatusIcon state={ride.state} />}
      <View style={styles.text}>
        <AppText variant="strongBody" numberOfLines={2}>
          {ride.name}
        </AppText>
        <AppText variant="label" tone="secondaryText">
          {details}
        </AppText>
      </View>
      {isReady && <LeanPair leftDeg={ride.maxLeanLeftDeg} rightDeg={ride.maxLeanRightDeg} />}
    </Card>
  );
});

function Thumbnail({ rideId }) {
  const { data: track } = useRideThumbnail(rideId);
  const tracks = useMemo(() => (track ?? []).map(points => ({ points })), [track]);
  return <TrackThumbnail tracks={tracks} />;
}

function StatusIcon({ state }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = state === 'failed' ? CircleAlert : Hourglass;
  return (
    <View style={styles.statusIcon}>
      <Icon size={24} color={colors.secondaryText} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingRight: 14 },
  text: { flex: 1, gap: 2 },
  statusIcon: {
    width: 60,
    height: 60,
    borderRadius: radii.field,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
