import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-2';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../data/settings';
import { getDurationS, markEstimate } from '../../i18n/eventText';
import { darkColors, metricColors } from '../../theme/colors';

/** Both rows are always present, so the scroll position holds while paging. */
export const CornerLinks = memo(function CornerLinks({ ride, corner, brakingZone, segment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherPassCount = segment ? segment.passCount - 1 : 0;

  return (
    <ListGroup>
      {brakingZone ? (
        <BrakingRow
          zone={brakingZone}
          onPress={() =>
            navigation.push('BrakingZoneDetail', { rideId: ride.id, brakingZoneId: brakingZone.id })
          }
        />
      ) : (
        <ListRow
          icon={Disc}
          iconColor={darkColors.secondaryText}
          title={t('review.corner.noBraking')}
          subtitle={t('review.corner.noBrakingDetail')}
        />
      )}
      <ListRow
        icon={GitCompare}
        iconColor={segment ? undefined : darkColors.secondaryText}
        title={t('review.corner.sameCorner')}
        subtitle={t(`review.corner.passes.${getMatchState(ride, corner, segment)}`, {
          count: otherPassCount,
        })}
        onPress={
          segment
            ? () => navigation.push('SegmentDetail', { segmentId: segment.segmentId })
            : undefined
        }
      />
    </ListGroup>
  );
});

function getMatchState(ride, corner, segment) {
  if (segment) {
    return segment.passCount > 1 ? 'others' : 'only';
  }
  if (ride.isSample) {
    return 'sample';
  }
  return corner.path === null ? 'noPosition' : 'pending';
}

function BrakingRow({ zone, onPress }) {
  const { t } = useTranslation();
  const { formatGravity, formatSeconds } = useFormatter();
  const title = zone.trailBraked
    ? t('review.trailBrakedFor', { duration: formatSeconds(zone.overlapS).text })
    : t('review.corner.braked', { duration: formatSeconds(getDurationS(zone)).text });
  const deceleration = markEstimate(
    formatGravity(zone.peakDecelG).text,
    zone.unreliable.length > 0,
  );
  return (
    <ListRow
      icon={Disc}
      iconColor={metricColors.braking}
      title={title}
      subtitle={t('review.corner.brakingPeak', { deceleration })}
      onPress={onPress}
    />
  );
}
