import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RideTrackMap } from '../../components/RideTrackMap';
import { radii } from '../../theme/dimensions';
import { locateCorner } from './locateCorner';

// The sides keep the track clear of the buttons.
const PADDING = { top: 28, right: 68, bottom: 44, left: 40 };

/** A shared ride's track, framed on the corner at `cornerIndex` unless that is null. */
export function SharedRideMap({ sharedRide, cornerIndex, onClearCorner, style }) {
  const { t } = useTranslation();
  const { summary, track, corners } = sharedRide;
  const cornerProps = useMemo(() => {
    const corner = corners[cornerIndex];
    const location = corner && locateCorner(track, corner);
    if (!location) {
      return null;
    }
    const { lat, lon } = location.apex;
    const label = t(`common.numberedCorner.${corner.direction}`, { number: cornerIndex + 1 });
    return {
      ride: { ...summary, maxLeanLeftAt: null, maxLeanRightAt: null },
      fitPositions: location.points,
      overlayMarkers: [{ id: 'corner', lat, lon, label }],
      trackWidth: 6,
    };
  }, [summary, track, corners, cornerIndex, t]);

  return (
    <View style={style}>
      <RideTrackMap
        hasLegend
        isInteractive
        ride={summary}
        track={track}
        padding={PADDING}
        style={styles.map}
        {...cornerProps}
      />
      {cornerProps && (
        <IconButton
          icon={Route}
          label={t('social.sharedRide.wholeRide')}
          onPress={onClearCorner}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: radii.hero },
  clearButton: { position: 'absolute', top: 14, left: 14 },
});
