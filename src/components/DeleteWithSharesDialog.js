import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useIsSignedIn } from '../data/session';
import { useListOwnSharesQuery, withdrawShares } from '../data/sharedRides';
import { useIsOnline } from '../data/useIsOnline';
import { ConfirmDialog } from './ConfirmDialog';
import { ListGroup } from './ListGroup';
import { Notice } from './Notice';
import { ServerErrorNotice } from './ServerError';
import { SwitchRow } from './SwitchRow';

/**
 * Asks before deleting data from the phone, and offers to withdraw its shares first. Nothing is
 * deleted when the withdrawal fails.
 * @param {string[]} props.shareIds The shares that the phone knows of.
 * @param {boolean} [props.isWholeAccount] Offers every share of the account instead.
 */
export function DeleteWithSharesDialog({
  shareIds,
  isWholeAccount = false,
  confirmLabel,
  onConfirm,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const [shouldWithdraw, setShouldWithdraw] = useState(true);
  const [error, setError] = useState(null);
  const canHaveShares = shareIds.length > 0 || (isWholeAccount && isSignedIn);
  const canReachServer = isSignedIn && isOnline;
  const { data: ownShares } = useListOwnSharesQuery(undefined, {
    skip: !canHaveShares || !canReachServer,
  });

  const hasShares =
    canHaveShares && (ownShares?.some(({ id }) => isWholeAccount || shareIds.includes(id)) ?? true);
  const willWithdraw = hasShares && canReachServer && shouldWithdraw;
  const textKey = isWholeAccount ? 'sharing.deleteAll' : 'sharing.deleteRide';

  function handleConfirm() {
    setError(null);
    return willWithdraw
      ? dispatch(withdrawShares(isWholeAccount ? null : shareIds)).then(onConfirm, setError)
      : onConfirm();
  }

  return (
    <ConfirmDialog
      isDestructive
      confirmLabel={error && willWithdraw ? t('common.retry') : confirmLabel}
      onConfirm={handleConfirm}
      {...dialogProps}
    >
      {hasShares && canReachServer && (
        <ListGroup>
          <SwitchRow
            title={t(`${textKey}.withdraw`)}
            subtitle={shouldWithdraw ? t(`${textKey}.withdrawOn`) : t(`${textKey}.withdrawOff`)}
            isOn={shouldWithdraw}
            onChange={setShouldWithdraw}
          />
        </ListGroup>
      )}
      {hasShares && !canReachServer && (
        <Notice
          kind="warning"
          title={t(`${textKey}.remains`)}
          message={isSignedIn ? t('sharing.withdraw.offline') : t('sharing.withdraw.signedOut')}
        />
      )}
      {error && willWithdraw && <ServerErrorNotice error={error} />}
    </ConfirmDialog>
  );
}
