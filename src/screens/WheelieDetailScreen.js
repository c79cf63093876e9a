import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { EventDetailFrame } from '../components/EventDetail/EventDetailFrame';
import { getContextSpan } from '../components/EventDetail/eventSeries';
import { UnavailableEventScreen } from '../components/EventDetail/UnavailableEventScreen';
import { useRide } from '../data/rides';
import { useFormatter } from '../data/settings';
import { WheelieReview } from './WheelieDetail/WheelieReview';

const WHEELIE_TYPE = {
  listName: 'wheelies',
  paramName: 'wheelieId',
  textKey: 'wheelie',
  getSpan: getContextSpan,
};

export function WheelieDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatClock } = useFormatter();
  const ride = useRide(route.params.rideId);
  const getSubtitle = wheelie =>
    t('review.wheelie.time', {
      time: formatClock((wheelie.startT - (ride.crop?.startT ?? 0)) / 1000),
    });

  if (ride && !ride.firmMount) {
    const reason = {
      icon: Smartphone,
      title: t('review.wheelie.looseMountTitle'),
      message: t('review.wheelie.looseMountMessage'),
    };
    return <UnavailableEventScreen title={t('review.wheelie.name')} reason={reason} />;
  }
  return (
    <EventDetailFrame eventType={WHEELIE_TYPE} getSubtitle={getSubtitle}>
      {page => <WheelieReview page={page} />}
    </EventDetailFrame>
  );
}
