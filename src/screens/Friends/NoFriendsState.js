import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../data/session';

export function NoFriendsState({ onFindFriend }) {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <EmptyState
      icon={UserPlus}
      title={t('social.friends.emptyTitle')}
      message={t('social.friends.empty', { handle: account?.handle })}
    >
      <Button label={t('social.friends.find')} onPress={onFindFriend} />
    </EmptyState>
  );
}
