import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { describeServerError, SIGNED_OUT_ERROR } from '../components/ServerError';
import { useRide } from '../data/rides';
import { useIsSignedIn } from '../data/session';
import { ShareForm } from './Share/ShareForm';

export function ShareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const ride = useRide(route.params.rideId);
  const isSignedIn = useIsSignedIn();

  if (!ride || ride.isSample) {
    return (
      <Screen title={t('sharing.share.title')}>
        <ErrorState message={t('sharing.share.notShareable')} />
      </Screen>
    );
  }
  // The summary offers sharing only while signed in, but a session can end on this screen.
  if (!isSignedIn) {
    return (
      <Screen title={t('sharing.share.title')} subtitle={ride.name}>
        <EmptyState {...describeServerError(SIGNED_OUT_ERROR)}>
          <Button
            label={t('sharing.share.signIn')}
            onPress={() => navigation.navigate('Account')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <ShareForm ride={ride} />;
}
