import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TransferErrorNotice } from '../components/TransferErrorNotice';
import { TransferProgress } from '../components/TransferProgress';
import { backUpData, restoreData, useBackupStatus, useFileTransfer } from '../data/fileTransfers';
import { useFormatter } from '../data/settings';
import { BackupFacts } from './Backup/BackupFacts';
import { BackupStatusCard } from './Backup/BackupStatusCard';
import { RestoreReport } from './Backup/RestoreReport';

export function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const status = useBackupStatus();
  const transfer = useFileTransfer();
  const { kind, result } = transfer;
  const hasRides = status.rideCount > 0;

  if (transfer.isRunning) {
    return (
      <Screen title={t('backup.title')}>
        <TransferProgress transfer={transfer} />
      </Screen>
    );
  }

  if (kind === 'restore' && result) {
    const showRides = () => navigation.popTo('Tabs', { screen: 'Rides' });
    return (
      <Screen
        title={t('backup.title')}
        footer={<Button label={t('backup.restored.showRides')} onPress={showRides} />}
      >
        <RestoreReport counts={result} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        variant={hasRides ? 'primary' : 'secondary'}
        icon={Download}
        label={t('backup.backUp')}
        onPress={() => transfer.startTransfer('backup', backUpData)}
      />
      <Button
        variant={hasRides ? 'secondary' : 'primary'}
        icon={ArchiveRestore}
        label={t('backup.restore')}
        onPress={() => transfer.startTransfer('restore', restoreData)}
      />
    </>
  );

  return (
    <Screen title={t('backup.title')} footer={footer}>
      {transfer.error && <TransferErrorNotice transfer={transfer} />}
      {result && (
        <Notice
          kind="success"
          title={t('backup.saved.title')}
          message={t('backup.saved.message', {
            count: result.rideCount,
            size: formatBytes(result.sizeBytes).text,
          })}
        />
      )}
      <BackupStatusCard status={status} />
      <BackupFacts />
    </Screen>
  );
}
