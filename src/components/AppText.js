import { Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { typography } from '../theme/typography';

// Display sizes are legible already, and would not fit their row at the system's largest setting.
const MAX_FONT_SCALES = { title: 1.2, value: 1.15, smallValue: 1.3, subtitle: 1.4 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` names a style in `typography`; `tone` names a colour in the theme. */
export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[tone] }, style]}
      {...textProps}
    />
  );
}
