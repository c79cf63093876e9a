import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useTranslation } from 'react-i18next';
import { CORNER_LEAN_DEG, MIN_CORNER_DURATION_MS } from '../analysis/thresholds';
import { CornerRow } from '../components/EventList/CornerRow';
import { EventListFrame } from '../components/EventList/EventListFrame';
import { useFormatter } from '../data/settings';
import { getDurationS } from '../i18n/eventText';

const CORNER_LIST = {
  listName: 'corners',
  textKey: 'cornerList',
  emptyIcon: CornerUpRight,
  sorts: {
    lean: { getValue: corner => corner.maxLeanDeg, signals: ['lean'] },
    apexSpeed: { getValue: corner => corner.apexSpeed, signals: ['speed'] },
    duration: { getValue: getDurationS },
  },
};

function countDirections(corners) {
  const leftCount = corners.filter(corner => corner.direction === 'left').length;
  return { leftCount, rightCount: corners.length - leftCount };
}

export function CornerListScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const { formatAngle, formatSeconds } = useFormatter();

  return (
    <EventListFrame
      listType={CORNER_LIST}
      emptyMessage={t('review.cornerList.emptyMessage', {
        angle: formatAngle(CORNER_LEAN_DEG),
        duration: formatSeconds(MIN_CORNER_DURATION_MS / 1000).text,
      })}
      countEvents={countDirections}
      renderRow={(corner, { brakingZones }) => (
        <CornerRow
          corner={corner}
          isTrailBraked={brakingZones[corner.brakingZoneId]?.trailBraked}
          onPress={() => navigation.navigate('CornerDetail', { rideId, cornerId: corner.id })}
        />
      )}
    />
  );
}
