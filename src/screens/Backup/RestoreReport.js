import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const COUNT_NAMES = ['addedRideCount', 'skippedRideCount', 'addedZoneCount', 'addedNameCount'];

/** `counts` is the result of `restoreBackup`. */
export function RestoreReport({ counts }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Check}
      title={t('backup.restored.title')}
      message={t('backup.restored.message')}
    >
      <ListGroup>
        {COUNT_NAMES.map(name => (
          <ListRow
            key={name}
            accessible
            title={t(`backup.restored.${name}`)}
            value={String(counts[name])}
          />
        ))}
      </ListGroup>
    </EmptyState>
  );
}
