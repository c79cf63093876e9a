import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** A review screen with nothing to show. `reason` is `{icon, title, message}`; by default, the event is gone. */
export function UnavailableEventScreen({ reason, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen {...screenProps}>
      <EmptyState
        icon={SearchX}
        title={t('review.goneTitle')}
        message={t('review.goneMessage')}
        {...reason}
      >
        <Button label={t('review.leave')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
