import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/createStyleHook';
import { AppText } from './AppText';
import { SheetModal } from './SheetModal';

/** A modal panel at the bottom of the screen, shown for as long as it is mounted. */
export function Sheet({ title, message, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <SheetModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable
          role="button"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.text}>
              <AppText role="heading" variant="subtitle">
                {title}
              </AppText>
              {Boolean(message) && <AppText tone="secondaryText">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderColor: colors.divider,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  content: { padding: spacing.gutter, paddingTop: spacing.section, gap: 12 },
  text: { gap: 6, paddingHorizontal: 4, paddingBottom: 4 },
}));
