import MapIcon from 'lucide-react-native/icons/map';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RideMap } from '../../components/RideMap';
import { buildSegmentTrack, listLatestRideSegments } from '../../components/Segment/segmentTracks';
import { Touchable } from '../../components/Touchable';
import { useRideOverview } from '../../data/rideAnalysis';
import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';
import { darkColors } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { ThemeProvider } from '../../theme/ThemeProvider';

const MAP_PADDING = { top: 24, right: 36, bottom: 36, left: 36 };

/** The corners among `segments` that were ridden last, on their road. It opens the whole map. */
export function LatestRoadCard({ segments, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { latestRideId, latestRideName, latestRideStartedAt } = segments[0];
  const roadSections = useRideOverview(latestRideId).data?.track;
  const cornerTracks = useMemo(
    () => listLatestRideSegments(segments).map(buildSegmentTrack),
    [segments],
  );
  const tracks = useMemo(
    () => [...(roadSections ?? []).map(points => ({ points, isMuted: true })), ...cornerTracks],
    [roadSections, cornerTracks],
  );
  const fitPositions = useMemo(() => cornerTracks.flatMap(track => track.points), [cornerTracks]);
  const cornerCount = t('segments.cornerCount', { count: cornerTracks.length });

  return (
    <ThemeProvider isAlwaysDark>
      <View style={styles.card}>
        <RideMap
          tracks={tracks}
          fitPositions={fitPositions}
          padding={MAP_PADDING}
          accessibilityLabel={t('segments.list.mapLabel', { cornerCount })}
          onPress={onPress}
          style={styles.map}
        />
        <Touchable
          accessibilityHint={t('segments.list.openMap')}
          onPress={onPress}
          style={styles.caption}
        >
          <View style={styles.text}>
            <AppText variant="label" tone="secondaryText">
              {t('segments.list.lastRidden', { date: formatDate(latestRideStartedAt, 'full') })}
            </AppText>
            <AppText variant="heading" numberOfLines={1}>
              {getRideName(latestRideName)}
            </AppText>
          </View>
          <MapIcon size={22} color={darkColors.accentText} />
        </Touchable>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden', backgroundColor: darkColors.card },
  map: { height: 176 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 26,
    paddingTop: 12,
    paddingBottom: 16,
  },
  text: { flex: 1 },
});
