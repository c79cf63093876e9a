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
import { darkColors, mapColors } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';

const NO_ZONES = [];

/** The track that is uploaded, with the removed sections in grey. */
export function SharePreview({ ride, preview: { sharedRide, track, removedTrack } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatLeanPair, formatLength } = useFormatter();
  const { trimM } = useSettings();
  const { data: zones = NO_ZONES } = useListZonesQuery();
  const layers = useMemo(
    () => ({
      // One bright colour: the lean scale's upright band is too close to the removed sections' grey.
      tracks: [
        ...removedTrack.map(points => ({ points, isMuted: true })),
        ...track.map(points => ({ points, color: darkColors.accentText })),
      ],
      circles: zones.map(zone => ({ ...zone, color: mapColors.mutedTrack })),
      fitPositions: [...removedTrack, ...track].flat(),
    }),
    [removedTrack, track, zones],
  );

  const summary = sharedRide?.summary;
  const trim = formatLength(trimM).text;

  return (
    <>
      <RideMap
        {...layers}
        accessibilityLabel={
          summary
            ? t('sharing.share.mapLabel', { distance: formatDistance(summary.distanceM).text })
            : t('sharing.share.hiddenMapLabel')
        }
        style={styles.map}
      />
      {summary && (
        <StatRow style={styles.stats}>
          <Stat
            isSmall
            tone="accentText"
            label={t('sharing.share.shared')}
            {...formatDistance(summary.distanceM)}
          />
          <Stat
            isSmall
            tone="secondaryText"
            label={t('sharing.share.hidden')}
            {...formatDistance(Math.max(0, ride.distanceM - summary.distanceM))}
          />
          <Stat isSmall label={t('common.stats.leanPair')} value={formatLeanPair(summary)} />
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
