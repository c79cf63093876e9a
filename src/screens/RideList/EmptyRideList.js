import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SAMPLE_RIDE_ID } from '../../storage/sampleRide';

export function EmptyRideList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('rides.emptyTitle')} message={t('rides.emptyMessage')}>
      <Button
        icon={CircleDot}
        label={t('rides.recordRide')}
        onPress={() => navigation.navigate('MountCheck')}
      />
      <Button
        variant="secondary"
        label={t('rides.openSample')}
        onPress={() => navigation.navigate('RideSummary', { rideId: SAMPLE_RIDE_ID })}
      />
      <Button
        isCompact
        variant="plain"
        label={t('rides.restore')}
        onPress={() => navigation.navigate('Backup')}
      />
    </EmptyState>
  );
}
