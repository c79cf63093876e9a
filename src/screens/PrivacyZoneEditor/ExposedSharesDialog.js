import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ServerErrorNotice } from '../../components/ServerError';
import { SheetModal } from '../../components/SheetModal';
import { WithdrawShareDialog } from '../../components/WithdrawShareDialog';

/** Offers to withdraw the `shares` that cross a saved zone, or reports the `error` of that check. */
export function ExposedSharesDialog(props) {
  const { t } = useTranslation();
  return (
    <SheetModal label={t('sharing.editor.exposedLabel')} onClose={props.onClose}>
      <ExposureContent {...props} />
    </SheetModal>
  );
}

function ExposureContent({ shares, error, onRetry, onClose }) {
  const { t } = useTranslation();

  if (error) {
    return (
      <ConfirmDialog
        title={t('sharing.editor.uncheckedTitle')}
        message={t('sharing.editor.unchecked')}
        confirmLabel={t('common.retry')}
        cancelLabel={t('sharing.editor.notNow')}
        onConfirm={onRetry}
        onCancel={onClose}
      >
        <ServerErrorNotice error={error} />
      </ConfirmDialog>
    );
  }
  return (
    <WithdrawShareDialog
      shares={shares}
      title={t('sharing.editor.exposedTitle', { count: shares.length })}
      message={t('sharing.editor.exposed', { count: shares.length })}
      cancelLabel={t('sharing.editor.keepSharing')}
      onClose={onClose}
    >
      <ListGroup>
        {shares.map(({ id, summary, recipients }) => (
          <ListRow
            key={id}
            title={summary.name}
            subtitle={recipients.map(({ handle }) => handle).join(', ')}
          />
        ))}
      </ListGroup>
    </WithdrawShareDialog>
  );
}
