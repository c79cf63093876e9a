import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RideMap } from '../../components/RideMap';
import { Stat, StatRow } from '../../components/Stat';
import { useListZonesQuery } from '../../data/privacy';
import { useFormatter, useSettings } from '../../data/settings';
import { createStyleHook } from '../../theme/createStyleHook';

/** The upload as friends will see it, with the removed sections in grey. */
export function SharePreview({ ride, preview: { sharedRide, track, removedTrack } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAngle, formatDistance, formatLength } = useFormatter();
  const { trimM } = useSettings();
  const { data: zones = [] } = useListZonesQuery();
  const tracks = useMemo(
    () => [
      ...removedTrack.map(points => ({ points, isMuted: true })),
      ...track.map(points => ({ points })),
    ],
    [removedTrack, track],
  );

  const summary = sharedRide?.summary;
  const trim = formatLength(trimM).text;

  return (
    <>
      <RideMap
        hasLegend={Boolean(summary)}
        tracks={tracks}
        accessibilityLabel={
          summary
            ? t('sharing.share.mapLabel', { distance: formatDistance(summary.distanceM).text })
            : t('sharing.share.hiddenMapLabel')
        }
        style={styles.map}
      />
      {summary && (
        <StatRow style={styles.stats}>
          <Stat isSmall label={t('sharing.share.shared')} {...formatDistance(summary.distanceM)} />
          <Stat
            isSmall
            tone="secondaryText"
            label={t('sharing.share.hidden')}
            {...formatDistance(Math.max(0, ride.distanceM - summary.distanceM))}
          />
          <Stat
            isSmall
            label={t('sharing.share.maxLean')}
            value={[summary.maxLeanLeftDeg, summary.maxLeanRightDeg].map(formatAngle).join(' / ')}
          />
        </StatRow>
      )}
      <ListGroup>
        <ListRow
          icon={EyeOff}
          title={t('sharing.share.greyTitle')}
          subtitle={t('sharing.share.grey', { trim, count: zones.length })}
          accessibilityHint={t('sharing.share.zonesHint')}
          onPress={() => navigation.navigate('PrivacyZones')}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  map: { height: 270, marginHorizontal: -spacing.cardGap, borderRadius: radii.hero },
  stats: { paddingHorizontal: spacing.cardGap, paddingVertical: 6 },
}));
