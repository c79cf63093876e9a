import Activity from 'lucide-react-native/icons/activity';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../theme/ThemeProvider';

const FORMAT_ICONS = { gpx: Route, corners: Table, samples: Activity };

export function FormatPicker({ format, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" accessibilityLabel={t('backup.export.format')}>
      <ListGroup>
        {Object.entries(FORMAT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === format}
            icon={icon}
            title={t(`backup.export.formats.${name}.title`)}
            subtitle={t(`backup.export.formats.${name}.hint`)}
            trailing={
              name === format ? (
                <CircleCheck size={24} color={colors.accentText} />
              ) : (
                <Circle size={24} color={colors.controlOutline} />
              )
            }
            onPress={() => onChange(name)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
