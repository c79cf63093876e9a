import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { deleteAllData } from '../../data/deleteAllData';

export function DeleteAllDataDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function handleConfirm() {
    await dispatch(deleteAllData());
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('settings.deleteAllConfirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
