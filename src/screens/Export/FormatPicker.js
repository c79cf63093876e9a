import Activity from 'lucide-react-native/icons/activity';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';

const FORMAT_ICONS = { gpx: Route, corners: Table, samples: Activity };

export function FormatPicker({ format, onChange }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" accessibilityLabel={t('backup.export.format')}>
      <ListGroup>
        {Object.entries(FORMAT_ICONS).map(([name, icon]) => (
          <RadioRow
            key={name}
            isSelected={name === format}
            icon={icon}
            title={t(`backup.export.formats.${name}.title`)}
            subtitle={t(`backup.export.formats.${name}.hint`)}
            onPress={() => onChange(name)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
