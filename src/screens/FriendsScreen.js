import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { Screen } from '../components/Screen';
import { SignInPrompt } from '../components/SignInPrompt';
import { Touchable } from '../components/Touchable';
import { useAccount } from '../data/session';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { FriendsContent } from './Friends/FriendsContent';

export function FriendsScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();

  if (!account) {
    return (
      <Screen isTab title={t('common.tabs.friends')}>
        <SignInPrompt />
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.friends')}
      actions={
        <Touchable
          accessibilityLabel={t('social.friends.account')}
          onPress={() => navigation.navigate('Account')}
        >
          <Avatar handle={account.handle} size={TOUCH_TARGET_SIZE} />
        </Touchable>
      }
    >
      <FriendsContent />
    </Screen>
  );
}
