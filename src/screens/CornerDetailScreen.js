import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { EventDetailFrame } from '../components/EventDetail/EventDetailFrame';
import { getContextSpan } from '../components/EventDetail/eventSeries';
import { IconButton } from '../components/IconButton';
import { useFormatter } from '../data/settings';
import { getKindName, joinPhrases } from '../i18n/describeSegment';
import { formatLocation, getDurationS } from '../i18n/eventText';
import { CornerReview } from './CornerDetail/CornerReview';

const CORNER_TYPE = {
  listName: 'corners',
  paramName: 'cornerId',
  textKey: 'corner',
  getSpan: getContextSpan,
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
