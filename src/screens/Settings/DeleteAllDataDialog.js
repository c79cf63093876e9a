import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { DeleteWithSharesDialog } from '../../components/DeleteWithSharesDialog';
import { deleteAllData } from '../../data/deleteAllData';
import { useRides } from '../../data/rides';

export function DeleteAllDataDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rides = useRides();

  async function handleConfirm() {
    await dispatch(deleteAllData());
    onClose();
  }

  return (
    <DeleteWithSharesDialog
      isWholeAccount
      shareIds={rides.flatMap(ride => ride.shareIds)}
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('settings.deleteAllConfirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
