import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { MIN_RIDE_DISTANCE_M, MIN_RIDE_DURATION_S } from '../../analysis/thresholds';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFormatter } from '../../data/settings';

const ICONS = {
  too_short: Timer,
  too_little_distance: Ruler,
  no_position: MapPinOff,
  no_motion: Rotate3d,
};

/** Says why a ride has no analysis, and offers to delete it. */
export function FailedRide({ failureReason, onDelete, onKeep }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const limits = {
    duration: formatter.formatDuration(MIN_RIDE_DURATION_S).text,
    distance: formatter.formatLength(MIN_RIDE_DISTANCE_M).text,
  };

  return (
    <EmptyState
      icon={ICONS[failureReason]}
      title={t(`recording.processing.failure.${failureReason}.title`)}
      message={t(`recording.processing.failure.${failureReason}.message`, limits)}
    >
      <Button variant="danger" label={t('recording.processing.delete')} onPress={onDelete} />
      <Button variant="secondary" label={t('recording.processing.keep')} onPress={onKeep} />
    </EmptyState>
  );
}
