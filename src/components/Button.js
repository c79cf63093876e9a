import { ActivityIndicator } from 'react-native';
import { addAlpha } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TEXT_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  plain: 'accentText',
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TEXT_TONES[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {Icon && !isLoading && <Icon size={18} strokeWidth={2.4} color={colors[tone]} />}
      <AppText variant="strongBody" tone={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  button: {
    minHeight: 54,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  primary: {
    backgroundColor: colors.accent,
    boxShadow: `0 4px 14px ${addAlpha(colors.accent, 0.35)}`,
  },
  secondary: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.dangerFill },
  plain: {},
  label: { fontSize: 16, textAlign: 'center', flexShrink: 1 },
}));
