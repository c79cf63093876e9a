import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { ServerErrorNotice } from './ServerError';

/** Asks before a destructive server call. If `onConfirm` rejects, it shows why and offers Retry. */
export function ServerConfirmDialog({
  confirmLabel,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  function handleConfirm() {
    setError(null);
    return onConfirm().then(onClose, setError);
  }

  return (
    <ConfirmDialog
      isDestructive
      confirmLabel={error ? t('common.retry') : confirmLabel}
      onConfirm={handleConfirm}
      onCancel={onClose}
      {...dialogProps}
    >
      {children}
      {error && <ServerErrorNotice error={error} />}
    </ConfirmDialog>
  );
}
