import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** An icon button for a TextField's `trailing`. */
export function FieldButton({ icon: Icon, label, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <Icon size={20} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
