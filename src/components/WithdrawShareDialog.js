import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { withdrawShares } from '../data/sharedRides';
import { ServerConfirmDialog } from './ServerConfirmDialog';

/** Asks before withdrawing the rider's own `shares`. `title` and `message` replace the defaults. */
export function WithdrawShareDialog({ shares, ...dialogProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <ServerConfirmDialog
      title={t('sharing.withdraw.title')}
      message={t('sharing.withdraw.message')}
      confirmLabel={t('sharing.withdraw.confirm')}
      onConfirm={() => dispatch(withdrawShares(shares.map(({ id }) => id)))}
      {...dialogProps}
    />
  );
}
