import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { RideMap } from '../RideMap';
import { buildEventTracks, buildMomentMarkers } from './eventSeries';

const PADDING = { top: 26, right: 36, bottom: 40, left: 36 };

/**
 * The road around one event. Memoise `focus` (`{startT, endT, color}`) and `moments`.
 * @param {{timestampMs: number, label: string, color: string}[]} props.moments
 */
export function EventMap({ page: { ride, series }, focus, moments, cursor, accessibilityLabel }) {
  const tracks = useMemo(() => buildEventTracks(series, focus), [series, focus]);
  const markers = useMemo(() => buildMomentMarkers(series, moments), [series, moments]);
  return (
    <RideMap
      tracks={tracks}
      markers={markers}
      cursor={cursor.position}
      trackWidth={6}
      padding={PADDING}
      hasTiles={!ride.isSample}
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.85, marginHorizontal: -spacing.cardGap, borderRadius: radii.hero },
});
