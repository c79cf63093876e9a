import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { RideMap } from '../components/RideMap';
import { Screen } from '../components/Screen';
import { SegmentRow } from '../components/Segment/SegmentRow';
import {
  buildSegmentTrack,
  getSegmentPosition,
  MAX_DRAWN_SEGMENT_COUNT,
} from '../components/Segment/segmentTracks';
import { useRideOverview } from '../data/rideAnalysis';
import { useSegmentSearch } from '../data/useSegmentSearch';
import { createProjection } from '../geo/viewport';
import { getKindName } from '../i18n/describeSegment';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { buildMapTracks, findDensestCluster, sortByDistance } from './SegmentMap/mapContent';

const MAP_PADDING = { top: 48, right: 76, bottom: 72, left: 40 };

/** The corners of the list's current search, `route.params`, on a map that pans and zooms. */
export function SegmentMapScreen({ route }) {
  const { t } = useTranslation();
  const { segments, isError, refetch } = useSegmentSearch(route.params);
  if (isError || !segments) {
    return (
      <Screen title={t('segments.map.title')}>
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  return <SegmentMap segments={segments} />;
}

function SegmentMap({ segments }) {
  const { t } = useTranslation();
  // Framed once: a new list would reset the view that the rider chose.
  const [fitPositions] = useState(() =>
    findDensestCluster(segments).flatMap(segment => buildSegmentTrack(segment).points),
  );
  const [focus, setFocus] = useState(fitPositions[0]);
  const [selectedId, setSelectedId] = useState(null);
  const drawnSegments = useMemo(
    () => sortByDistance(segments, focus).slice(0, MAX_DRAWN_SEGMENT_COUNT),
    [segments, focus],
  );
  const selectedSegment = segments.find(({ id }) => id === selectedId);
  const { data: overview } = useRideOverview((selectedSegment ?? drawnSegments[0])?.latestRideId);
  const tracks = useMemo(
    () => buildMapTracks(drawnSegments, overview?.track ?? [], focus),
    [drawnSegments, overview, focus],
  );
  const markers = useMemo(
    () =>
      selectedSegment && [
        {
          id: selectedSegment.id,
          ...getSegmentPosition(selectedSegment),
          label: getKindName(selectedSegment),
        },
      ],
    [selectedSegment],
  );
  const isLimited = drawnSegments.length < segments.length;
  const cornerCount = t('segments.cornerCount', { count: segments.length });
  const counts = { shownCount: drawnSegments.length, totalCount: segments.length };

  function handlePress(position, viewport) {
    const [nearest] = sortByDistance(segments, position);
    setSelectedId(nearest && isWithinTouchTarget(nearest, position, viewport) ? nearest.id : null);
    setFocus(position);
  }

  return (
    <Screen
      isScrollable={false}
      title={t('segments.map.title')}
      subtitle={isLimited ? t('segments.map.limited', counts) : cornerCount}
      footer={
        <View style={styles.selection}>
          {selectedSegment ? (
            <SegmentRow segment={selectedSegment} />
          ) : (
            <AppText tone="secondaryText" style={styles.hint}>
              {t(isLimited ? 'segments.map.limitedHint' : 'segments.map.hint')}
            </AppText>
          )}
        </View>
      }
    >
      <RideMap
        isInteractive
        hasLegend
        trackWidth={5}
        tracks={tracks}
        markers={markers}
        fitPositions={fitPositions}
        padding={MAP_PADDING}
        accessibilityLabel={t('segments.list.mapLabel', { cornerCount })}
        onPress={handlePress}
        style={styles.map}
      />
    </Screen>
  );
}

function isWithinTouchTarget(segment, position, viewport) {
  const projectPosition = createProjection(viewport);
  const marker = projectPosition(getSegmentPosition(segment));
  const touch = projectPosition(position);
  return Math.hypot(marker.x - touch.x, marker.y - touch.y) <= TOUCH_TARGET_SIZE;
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: spacing.cardGap, borderRadius: radii.hero },
  selection: { minHeight: 82, justifyContent: 'center' },
  hint: { textAlign: 'center' },
});
