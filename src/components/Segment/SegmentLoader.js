import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useSegment } from '../../data/segments';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';

/** Calls `children` with the segment, or shows its loading, error or deleted state. */
export function SegmentLoader({ segmentId, title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: segment, isError, refetch } = useSegment(segmentId);

  if (isError) {
    return (
      <Screen title={title}>
        <ErrorState message={t('segments.list.errorMessage')} onRetry={refetch} />
      </Screen>
    );
  }
  if (segment === undefined) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  if (segment === null) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={MapPinOff}
          title={t('segments.detail.goneTitle')}
          message={t('segments.detail.goneMessage')}
        >
          <Button label={t('segments.detail.leave')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return children(segment);
}
