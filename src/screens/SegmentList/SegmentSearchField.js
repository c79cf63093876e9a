import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

export function SegmentSearchField({ query, onChange }) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon={Search}
      label={t('segments.list.search')}
      placeholder={t('segments.list.searchPlaceholder')}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label={t('segments.list.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -12, backgroundColor: 'transparent' },
});
