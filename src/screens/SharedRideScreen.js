import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ServerErrorNotice, ServerErrorState } from '../components/ServerError';
import { SignInPrompt } from '../components/SignInPrompt';
import { useServerError } from '../components/useServerError';
import { useAccount } from '../data/session';
import { useFormatter } from '../data/settings';
import { useGetSharedRideQuery } from '../data/sharedRides';
import { SharedRideContent } from './SharedRide/SharedRideContent';

export function SharedRideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const account = useAccount();
  const query = useGetSharedRideQuery(route.params.sharedRideId, { skip: !account });
  const error = useServerError([query]);
  const sharedRide = query.currentData;
  const title = t('social.sharedRide.title');

  if (!account) {
    return (
      <Screen title={title}>
        <SignInPrompt />
      </Screen>
    );
  }
  // The cache keeps the last response after a withdrawal, so this comes before the data.
  if (query.error?.code === 'not_found') {
    return (
      <Screen title={title}>
        <EmptyState
          icon={EyeOff}
          title={t('social.sharedRide.goneTitle')}
          message={t('social.sharedRide.gone')}
        >
          <Button
            label={t('social.sharedRide.backToFriends')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Friends' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!sharedRide) {
    return (
      <Screen title={title}>
        {error ? <ServerErrorState error={error} onRetry={query.refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const { owner, summary } = sharedRide;
  const subtitle = t(
    owner.id === account.id ? 'social.sharedRide.ownSubtitle' : 'social.sharedRide.subtitle',
    { owner: owner.handle, date: formatDate(summary.startedAt, 'full') },
  );
  return (
    <Screen isScrollable={false} title={summary.name} subtitle={subtitle}>
      <SharedRideContent
        sharedRide={sharedRide}
        notice={error && <ServerErrorNotice error={error} onRetry={query.refetch} />}
      />
    </Screen>
  );
}
