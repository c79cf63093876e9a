import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { RideMap } from '../../components/RideMap';
import { SectionHeader } from '../../components/SectionHeader';
import { buildPointMarkers, buildProfileTrack } from '../../components/Segment/passDisplay';
import { buildSegmentTrack } from '../../components/Segment/segmentTracks';
import { usePassProfiles } from '../../data/segments';
import { useFormatter } from '../../data/settings';
import { CONSISTENCY_PASS_COUNT } from '../../segments/measureConsistency';
import { radii, spacing } from '../../theme/dimensions';
import { BestCard } from './BestCard';
import { ConsistencyCard } from './ConsistencyCard';

/** What stands above a segment's history: its map, bests and consistency. */
export function SegmentOverview({ segment, bests, onOpenPass }) {
  const { t } = useTranslation();
  const { formatAngle, formatSpeed, speedUnit } = useFormatter();
  const recentPasses = segment.passes
    .filter(pass => !pass.isExcluded)
    .slice(-CONSISTENCY_PASS_COUNT);
  const profiles = usePassProfiles(segment, recentPasses);
  const latestProfile = profiles.data?.at(-1);
  const tracks = useMemo(
    () => [latestProfile ? buildProfileTrack(latestProfile) : buildSegmentTrack(segment)],
    [latestProfile, segment],
  );
  const markers = useMemo(
    () =>
      latestProfile && buildPointMarkers(latestProfile, key => t(`segments.detail.markers.${key}`)),
    [latestProfile, t],
  );
  const passCount = t('segments.passCount', { count: segment.passCount });

  return (
    <View style={styles.overview}>
      <RideMap
        tracks={tracks}
        markers={markers}
        trackWidth={6}
        accessibilityLabel={t('segments.detail.mapLabel')}
        style={styles.map}
      />
      <View style={styles.bests}>
        <BestCard
          label={t('segments.detail.bestLean')}
          pass={bests.bestLeanPass}
          formatValue={pass => formatAngle(pass.maxLeanDeg)}
          onOpenPass={onOpenPass}
        />
        <BestCard
          label={t('segments.detail.bestApex')}
          unit={speedUnit}
          pass={bests.bestApexPass}
          formatValue={pass => formatSpeed(pass.apexSpeed).value}
          onOpenPass={onOpenPass}
        />
      </View>
      {recentPasses.length > 1 && <ConsistencyCard passes={recentPasses} profiles={profiles} />}
      {segment.passCount === 1 && <Notice message={t('segments.detail.singlePass')} />}
      <SectionHeader title={t('segments.detail.history', { passCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
  map: { height: 210, borderRadius: radii.hero },
  bests: { flexDirection: 'row', gap: spacing.cardGap },
});
