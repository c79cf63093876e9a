import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { fitViewport } from '../geo/viewport';
import { mapColors } from '../theme/colors';
import { radii } from '../theme/dimensions';
import { buildLines } from './RideMap/buildLines';
import { LinePaths } from './RideMap/LinePaths';

/** A small square drawing of `tracks` (as RideMap takes them), without tiles, for list rows. */
export function TrackThumbnail({ tracks, size = 60, trackWidth = 2 }) {
  const lines = useMemo(() => buildLines(tracks, trackWidth), [tracks, trackWidth]);
  const viewport = useMemo(() => {
    const inset = size * 0.16;
    const padding = { top: inset, right: inset, bottom: inset, left: inset };
    return fitViewport(
      tracks.flatMap(track => track.points),
      { width: size, height: size },
      padding,
    );
  }, [tracks, size]);

  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={size} height={size}>
        <LinePaths lines={lines} viewport={viewport} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { backgroundColor: mapColors.background, borderRadius: radii.field },
});
