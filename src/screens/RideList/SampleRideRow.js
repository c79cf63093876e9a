import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain-snow';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SAMPLE_RIDE_ID } from '../../storage/sampleRide';

export function SampleRideRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Mountain}
        title={t('rides.openSample')}
        onPress={() => navigation.navigate('RideSummary', { rideId: SAMPLE_RIDE_ID })}
      />
    </ListGroup>
  );
}
