import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RideMap } from '../../components/RideMap';
import { buildPointMarkers, buildProfileTrack } from '../../components/Segment/passDisplay';
import { overlayPasses } from '../../segments/overlayPasses';
import { radii } from '../../theme/dimensions';
import { DifferencesCard } from './DifferencesCard';
import { OverlayCharts } from './OverlayCharts';

/** `passes` is `{first, second}`, and `profiles` holds their PassProfiles in that order. */
export function PassOverlay({ passes, profiles }) {
  const { t } = useTranslation();
  const cursor = useSharedValue(null);
  const [cursorIndex, setCursorIndex] = useState(null);
  const [first, second] = profiles;
  const overlay = useMemo(() => overlayPasses(first, second), [first, second]);
  const tracks = useMemo(
    () => [{ ...buildProfileTrack(second), isMuted: true }, buildProfileTrack(first)],
    [first, second],
  );
  const markers = useMemo(
    () => [
      ...buildPointMarkers(first, () => t('segments.comparison.first')),
      ...buildPointMarkers(second, () => t('segments.comparison.second')),
    ],
    [first, second, t],
  );
  const unreliableSides = Object.keys(passes).filter(
    side => !passes[side].isLeanReliable || !passes[side].isSpeedReliable,
  );

  function handleCursorChange(index) {
    setCursorIndex(index);
    cursor.set({ lat: overlay.first.lat[index], lon: overlay.first.lon[index] });
  }

  return (
    <>
      {unreliableSides.map(side => (
        <Notice
          key={side}
          kind="warning"
          message={t('segments.comparison.unreliable', {
            letter: t(`segments.comparison.${side}`),
          })}
        />
      ))}
      <DifferencesCard overlay={overlay} />
      <RideMap
        tracks={tracks}
        markers={markers}
        cursor={cursor}
        trackWidth={6}
        accessibilityLabel={t('segments.comparison.mapLabel')}
        style={styles.map}
      />
      <OverlayCharts
        overlay={overlay}
        passes={passes}
        cursorIndex={cursorIndex}
        onCursorChange={handleCursorChange}
      />
      <AppText variant="label" tone="secondaryText" style={styles.footnote}>
        {t('segments.comparison.precision')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radii.hero },
  footnote: { paddingHorizontal: 4 },
});
