import FileArchive from 'lucide-react-native/icons/file-archive';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

const FACT_ICONS = { track: MapPinHouse, file: FileArchive, merge: Merge };

export function BackupFacts() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('backup.contents.title')} />
      <ListGroup>
        {Object.entries(FACT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`backup.contents.${name}Title`)}
            subtitle={t(`backup.contents.${name}Message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
