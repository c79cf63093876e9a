import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function LoadingState({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.accentText}
        accessibilityLabel={message ?? t('common.loading')}
      />
      {Boolean(message) && <AppText tone="secondaryText">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32, gap: 16 },
});
