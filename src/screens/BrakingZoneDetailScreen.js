import { useTranslation } from 'react-i18next';
import { EventDetailFrame } from '../components/EventDetail/EventDetailFrame';
import { getContextSpan } from '../components/EventDetail/eventSeries';
import { useFormatter } from '../data/settings';
import { joinPhrases } from '../i18n/describeSegment';
import { formatLocation } from '../i18n/eventText';
import { BrakingZoneReview } from './BrakingZoneDetail/BrakingZoneReview';

const BRAKING_ZONE_TYPE = {
  listName: 'brakingZones',
  paramName: 'brakingZoneId',
  textKey: 'braking',
  getSpan: getContextSpan,
};

export function BrakingZoneDetailScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function getSubtitle(zone) {
    const trailBraking = zone.trailBraked
      ? t('review.trailBrakedFor', { duration: formatter.formatSeconds(zone.overlapS).text })
      : t('review.braking.notTrailBraked');
    return joinPhrases(trailBraking, formatLocation(zone, formatter));
  }

  return (
    <EventDetailFrame eventType={BRAKING_ZONE_TYPE} getSubtitle={getSubtitle}>
      {page => <BrakingZoneReview page={page} />}
    </EventDetailFrame>
  );
}
