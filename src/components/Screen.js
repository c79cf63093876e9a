import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { ScreenHeader } from './ScreenHeader';

// On Android, MainActivity resizes the root view for the keyboard.
const KEYBOARD_BEHAVIOR = Platform.OS === 'ios' ? 'padding' : undefined;

/**
 * The frame of every screen: safe areas, header (when there is a `title`), scrolling body and fixed
 * `footer`. With `isScrollable={false}` the body is unpadded and fills the space, for lists and maps.
 */
export function Screen({
  title,
  subtitle,
  actions,
  isTab = false,
  isScrollable = true,
  footer,
  children,
}) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const safeAreaPadding = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.screen}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <View style={[styles.body, safeAreaPadding]}>
        {title !== undefined && (
          <ScreenHeader title={title} subtitle={subtitle} isTab={isTab} actions={actions} />
        )}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: 4,
    paddingBottom: spacing.gutter,
    gap: spacing.cardGap,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 8,
    paddingBottom: 12,
    gap: spacing.cardGap,
  },
}));
