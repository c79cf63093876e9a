import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { FieldButton } from './FieldButton';
import { TextField } from './TextField';

/** A TextField for a search, with a button that clears it. Other props go to the TextField. */
export function SearchField({ label, placeholder = label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon={Search}
      label={label}
      placeholder={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <FieldButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
      {...fieldProps}
    />
  );
}
