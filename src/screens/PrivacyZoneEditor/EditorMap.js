import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RideMap } from '../../components/RideMap';
import { useRecentRoutes, ZONE_COLOR } from '../../components/zoneMap';
import { useListZonesQuery } from '../../data/privacy';
import { mapColors } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';

/** The zone being edited among the others. Without a `frame` it shows the latest ride. */
export function EditorMap({ zoneId, center, radiusM, frame, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { data: zones } = useListZonesQuery();
  const { routes, tracks } = useRecentRoutes();

  const defaultFrame = useMemo(() => routes[0]?.track.flat(), [routes]);
  const markers = useMemo(() => (center ? [{ id: 'center', ...center }] : []), [center]);
  const circles = useMemo(() => {
    const otherCircles = (zones ?? [])
      .filter(({ id }) => id !== zoneId)
      .map(zone => ({ ...zone, color: mapColors.mutedTrack }));
    return [...otherCircles, ...markers.map(marker => ({ ...marker, radiusM, color: ZONE_COLOR }))];
  }, [markers, radiusM, zoneId, zones]);

  return (
    <RideMap
      isInteractive
      tracks={tracks}
      trackWidth={3}
      markers={markers}
      circles={circles}
      fitPositions={frame ?? defaultFrame}
      onPress={onPress}
      accessibilityLabel={t('sharing.editor.mapLabel')}
      style={styles.map}
    />
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  map: { flex: 1, marginTop: 4, marginHorizontal: spacing.cardGap, borderRadius: radii.hero },
}));
