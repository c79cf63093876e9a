import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ServerConfirmDialog } from '../../components/ServerConfirmDialog';
import { ServerErrorNotice } from '../../components/ServerError';
import { useDeleteFriendshipMutation } from '../../data/friendships';
import { useRequestActions } from './useRequestActions';

const ACTIONS = ['add', 'cancel', 'accept', 'decline'];

/**
 * Another rider, with the actions that `friendship` (undefined for none) allows.
 * It has state, so give it a `key` in a list that recycles its rows.
 */
export function RiderCard({ user, friendship }) {
  const { t } = useTranslation();
  const { runAction, pendingAction, failure } = useRequestActions(user, friendship);
  const { handle } = user;
  const relation = friendship?.relation ?? 'none';

  const getButtonProps = action => ({
    isCompact: true,
    label: t(`social.friends.${action}`),
    accessibilityLabel: t(`social.friends.${action}Label`, { handle }),
    isLoading: pendingAction === action,
    disabled: pendingAction !== null,
    onPress: () => runAction(action),
  });
  const [addProps, cancelProps, acceptProps, declineProps] = ACTIONS.map(getButtonProps);
  const trailingByRelation = {
    none: <Button {...addProps} />,
    outgoing: <Button variant="secondary" {...cancelProps} />,
    friend: <RemoveFriendButton friendship={friendship} />,
  };

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar handle={handle} size={44} />}
        title={handle}
        subtitle={friendship && t(`social.friends.relations.${relation}`)}
        trailing={trailingByRelation[relation]}
      />
      {relation === 'incoming' && (
        <View style={styles.section}>
          <ButtonRow>
            <Button variant="secondary" {...declineProps} />
            <Button {...acceptProps} />
          </ButtonRow>
        </View>
      )}
      {failure && (
        <View style={styles.section}>
          <ServerErrorNotice error={failure.error} onRetry={() => runAction(failure.action)} />
        </View>
      )}
    </Card>
  );
}

function RemoveFriendButton({ friendship }) {
  const { t } = useTranslation();
  const [deleteFriendship] = useDeleteFriendshipMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { handle } = friendship.user;

  return (
    <>
      <IconButton
        icon={UserMinus}
        label={t('social.friends.removeLabel', { handle })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ServerConfirmDialog
          title={t('social.friends.removeTitle', { handle })}
          message={t('social.friends.removeMessage')}
          confirmLabel={t('social.friends.remove')}
          onConfirm={() => deleteFriendship(friendship.id).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 12 },
  section: { paddingBottom: 12 },
});
