import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { findSuggestedEndT } from '../../data/crop';
import { useFormatter } from '../../data/settings';

/** Offers the crop when a ride that has none ends in a long spell without riding. */
export function CropOffer({ ride, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();

  if (ride.crop || findSuggestedEndT(overview.ride) === null) {
    return null;
  }

  const idleS = (overview.ride.endT - overview.ride.ridingEndT) / 1000;
  return (
    <Notice
      icon={Scissors}
      title={t('backup.crop.offerTitle')}
      message={t('backup.crop.offerMessage', { duration: formatDuration(idleS).text })}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('backup.crop.offerAction')}
        onPress={() => navigation.navigate('Crop', { rideId: ride.id })}
      />
    </Notice>
  );
}
