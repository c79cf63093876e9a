import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { buildTrack } from '../../analysis/buildTrack';
import { RideMap } from '../../components/RideMap';
import { useRideSeries } from '../../data/rideAnalysis';
import { radii, spacing } from '../../theme/dimensions';

const MAX_CORNER_POINT_COUNT = 200;
const PADDING = { top: 18, right: 28, bottom: 22, left: 28 };

/** The moving marker on the whole ride's `track`, or on `cornerSpan` in full detail. */
export const ReplayMap = memo(function ReplayMap({ ride, track, cornerSpan, frame }) {
  const { t } = useTranslation();
  const cornerSeries = useRideSeries(ride.id, cornerSpan).data;
  const cursor = useDerivedValue(() => frame.value.position);
  const tracks = useMemo(() => {
    const cornerTrack = cornerSeries ? buildTrack(cornerSeries, MAX_CORNER_POINT_COUNT) : [];
    return (cornerSpan ? cornerTrack : track).map(points => ({ points }));
  }, [cornerSpan, cornerSeries, track]);

  return (
    <RideMap
      tracks={tracks}
      cursor={cursor}
      trackWidth={cornerSpan ? 6 : 3}
      padding={PADDING}
      hasTiles={!ride.isSample}
      accessibilityLabel={t('replay.mapLabel')}
      style={styles.map}
    />
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: spacing.cardGap, marginTop: 6, borderRadius: radii.sheet },
});
