import { createStyleHook } from '../theme/createStyleHook';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

export function IconButton({ icon: Icon, label, isPrimary = false, style, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, isPrimary && styles.primary, style]}
      {...touchableProps}
    >
      <Icon size={22} color={isPrimary ? colors.onAccent : colors.text} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.accent },
}));
