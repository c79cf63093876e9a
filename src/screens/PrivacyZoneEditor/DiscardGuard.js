import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';

/** While `hasChanges`, asks before any navigation closes the screen. */
export function DiscardGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t('sharing.editor.discardTitle')}
      message={t('sharing.editor.discardMessage')}
      confirmLabel={t('sharing.editor.discard')}
      cancelLabel={t('sharing.editor.keepEditing')}
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
