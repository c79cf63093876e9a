import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { useAccount } from '../data/session';
import { SignedInAccount } from './Account/SignedInAccount';
import { SignedOutAccount } from './Account/SignedOutAccount';

/** `route.params.mode` is 'signIn' (the default) or 'signUp'. */
export function AccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [wasAccountDeleted, setWasAccountDeleted] = useState(false);

  function closeScreen() {
    // The rider may have left while the request ran.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (account && wasAccountDeleted) {
    setWasAccountDeleted(false);
  }

  return (
    <Screen title={t('social.account.title')}>
      {account ? (
        <SignedInAccount handle={account.handle} onDeleted={() => setWasAccountDeleted(true)} />
      ) : (
        <SignedOutAccount
          initialMode={route.params?.mode ?? 'signIn'}
          wasAccountDeleted={wasAccountDeleted}
          onComplete={closeScreen}
        />
      )}
    </Screen>
  );
}
