import { useIsFocused } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useRides, useUsedBytes } from '../../data/rides';
import { useFormatter } from '../../data/settings';

/** The tab stays mounted, and would list every ride's files again after each change to a ride. */
export function StorageRow() {
  return useIsFocused() ? <MeasuredRow /> : <Row />;
}

function MeasuredRow() {
  return <Row usedBytes={useUsedBytes()} />;
}

function Row({ usedBytes }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const rideCount = useRides().length;
  return (
    <ListRow
      icon={HardDrive}
      title={t('settings.storageUsed')}
      subtitle={t('settings.rideCount', { count: rideCount })}
      value={usedBytes === undefined ? t('common.noValue') : formatBytes(usedBytes).text}
    />
  );
}
