import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useIsSessionExpired } from '../data/session';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces content that needs an account. */
export function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useIsSessionExpired();

  return (
    <EmptyState
      icon={Users}
      title={t(isExpired ? 'social.prompt.expiredTitle' : 'social.prompt.title')}
      message={t(isExpired ? 'social.prompt.expired' : 'social.prompt.message')}
    >
      <Button label={t('social.signIn')} onPress={() => navigation.navigate('Account')} />
      {!isExpired && (
        <Button
          variant="secondary"
          label={t('social.signUp')}
          onPress={() => navigation.navigate('Account', { mode: 'signUp' })}
        />
      )}
    </EmptyState>
  );
}
