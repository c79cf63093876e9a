import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RideMap } from '../../components/RideMap';
import { useRideOverview } from '../../data/rideAnalysis';
import { radii } from '../../theme/dimensions';

const PADDING = { top: 20, right: 32, bottom: 32, left: 32 };

/** The ride with the parts that the file omits in grey. `preview` comes from `useSharePreview`. */
export function ExportMap({ rideId, preview, isTrimmed }) {
  const { t } = useTranslation();
  const completeTrack = useRideOverview(rideId).data?.track;
  const fitPositions = useMemo(() => completeTrack?.flat(), [completeTrack]);
  const tracks = useMemo(() => {
    const keptTrack = isTrimmed ? preview?.track : completeTrack;
    const removedTrack = isTrimmed ? (preview?.removedTrack ?? completeTrack) : null;
    return [
      ...(removedTrack ?? []).map(points => ({ points, isMuted: true })),
      ...(keptTrack ?? []).map(points => ({ points })),
    ];
  }, [completeTrack, isTrimmed, preview]);

  return (
    <RideMap
      tracks={tracks}
      fitPositions={fitPositions}
      padding={PADDING}
      accessibilityLabel={t(`backup.export.${isTrimmed ? 'trimmedMap' : 'completeMap'}`)}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 140, borderRadius: radii.hero },
});
