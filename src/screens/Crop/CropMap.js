import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RideMap } from '../../components/RideMap';
import { radii } from '../../theme/dimensions';
import { getPositionAt, splitTrack } from './cropSelection';

const PADDING = { top: 24, right: 32, bottom: 32, left: 32 };

export function CropMap({ track, series, selection }) {
  const { t } = useTranslation();
  // The map may lag behind a slider, so that redrawing a long track never stalls the drag.
  const drawnSelection = useDeferredValue(selection);
  const fitPositions = useMemo(() => track.flat(), [track]);
  const tracks = useMemo(
    () => splitTrack(track, series, drawnSelection),
    [track, series, drawnSelection],
  );
  const markers = useMemo(
    () =>
      ['start', 'end'].map(id => ({
        id,
        label: t(`backup.crop.${id}`),
        ...getPositionAt(series, drawnSelection[`${id}T`]),
      })),
    [series, drawnSelection, t],
  );

  return (
    <RideMap
      tracks={tracks}
      markers={markers}
      fitPositions={fitPositions}
      padding={PADDING}
      accessibilityLabel={t('backup.crop.map')}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 140, borderRadius: radii.hero },
});
