import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useFormatter } from '../data/settings';
import { CornerReview } from './CornerDetail/CornerReview';
import { EventDetailFrame } from './EventDetail/EventDetailFrame';
import { formatLocation, getDurationS } from './EventDetail/eventText';
import { getCornerSpan } from './Replay/cornerNavigation';
import { getKindName, joinPhrases } from './SegmentList/describeSegment';

// The series reader clamps a span to the ride.
const UNBOUNDED_RIDE = { startT: -Infinity, endT: Infinity };

const CORNER_TYPE = {
  listName: 'corners',
  paramName: 'cornerId',
  textKey: 'corner',
  getSpan: corner => getCornerSpan(corner, UNBOUNDED_RIDE),
};

export function CornerDetailScreen({ navigation, route }) {
  const { rideId, cornerId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getSubtitle = corner =>
    [
      getKindName(corner),
      formatter.formatSeconds(getDurationS(corner)).text,
      formatLocation(corner, formatter),
    ].reduce(joinPhrases);

  return (
    <EventDetailFrame
      eventType={CORNER_TYPE}
      getSubtitle={getSubtitle}
      actions={
        <IconButton
          icon={Play}
          label={t('review.replay')}
          onPress={() => navigation.navigate('Replay', { rideId, cornerId })}
        />
      }
    >
      {page => <CornerReview page={page} />}
    </EventDetailFrame>
  );
}
