import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { deleteRide } from '../data/rides';
import { DeleteWithSharesDialog } from './DeleteWithSharesDialog';

export function DeleteRideDialog({ ride, onDeleted, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function handleConfirm() {
    await dispatch(deleteRide(ride.id));
    onDeleted();
  }

  return (
    <DeleteWithSharesDialog
      shareIds={ride.shareIds}
      title={t('rides.deleteTitle')}
      message={t('rides.deleteMessage', { name: ride.name })}
      confirmLabel={t('rides.deleteConfirm')}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
