import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { TaskProgress } from './TaskProgress';

/** A running backup, restore or export. `transfer` comes from `useFileTransfer`. */
export function TransferProgress({ transfer }) {
  const { t } = useTranslation();
  return (
    <TaskProgress
      progress={transfer.progress}
      title={t(`backup.progress.${transfer.kind}`)}
      message={t('backup.progress.message')}
    >
      <Button variant="secondary" label={t('common.cancel')} onPress={transfer.cancelTransfer} />
    </TaskProgress>
  );
}
