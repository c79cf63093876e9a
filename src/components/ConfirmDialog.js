import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/**
 * Asks before an action. `onConfirm` may be asynchronous: the dialog waits for it, and stays open
 * with `errorMessage` if it rejects. The caller closes the dialog by unmounting it.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('idle');

  async function handleConfirm() {
    setStatus('pending');
    try {
      await onConfirm();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      {children}
      {status === 'failed' && (
        <Notice kind="error" message={errorMessage ?? t('common.actionFailed')} />
      )}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={status === 'pending'}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
