import Disc from 'lucide-react-native/icons/disc-2';
import { useTranslation } from 'react-i18next';
import { BRAKING_DECELERATION_G, MIN_BRAKING_DURATION_MS } from '../analysis/thresholds';
import { EventListFrame } from '../components/EventList/EventListFrame';
import { useFormatter } from '../data/settings';
import { getDurationS } from '../i18n/eventText';
import { BrakingZoneRow } from './BrakingZoneList/BrakingZoneRow';

const BRAKING_ZONE_LIST = {
  listName: 'brakingZones',
  textKey: 'brakingList',
  emptyIcon: Disc,
  sorts: {
    peak: { getValue: zone => zone.peakDecelG, signals: ['speed', 'lean'] },
    startSpeed: { getValue: zone => zone.startSpeed, signals: ['speed'] },
    duration: { getValue: getDurationS },
  },
};

function countTrailBraked(zones) {
  return { trailCount: zones.filter(zone => zone.trailBraked).length, zoneCount: zones.length };
}

export function BrakingZoneListScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const { formatGravity, formatSeconds } = useFormatter();

  return (
    <EventListFrame
      listType={BRAKING_ZONE_LIST}
      emptyMessage={t('review.brakingList.emptyMessage', {
        deceleration: formatGravity(BRAKING_DECELERATION_G).text,
        duration: formatSeconds(MIN_BRAKING_DURATION_MS / 1000).text,
      })}
      countEvents={countTrailBraked}
      renderRow={zone => (
        <BrakingZoneRow
          zone={zone}
          onPress={() =>
            navigation.navigate('BrakingZoneDetail', { rideId, brakingZoneId: zone.id })
          }
        />
      )}
    />
  );
}
