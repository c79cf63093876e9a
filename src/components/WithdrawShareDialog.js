import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { withdrawShares } from '../data/sharedRides';
import { ConfirmDialog } from './ConfirmDialog';
import { ServerErrorNotice } from './ServerError';

/** Asks before withdrawing the rider's own `shares`. `title` and `message` replace the defaults. */
export function WithdrawShareDialog({ shares, onClose, children, ...dialogProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  function handleConfirm() {
    setError(null);
    return dispatch(withdrawShares(shares.map(({ id }) => id))).then(onClose, setError);
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('sharing.withdraw.title')}
      message={t('sharing.withdraw.message')}
      confirmLabel={error ? t('common.retry') : t('sharing.withdraw.confirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
      {...dialogProps}
    >
      {children}
      {error && <ServerErrorNotice error={error} />}
    </ConfirmDialog>
  );
}
