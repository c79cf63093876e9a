import { Pressable } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/dimensions';

const pressedStyle = { opacity: PRESSED_OPACITY };
const disabledStyle = { opacity: DISABLED_OPACITY };

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({ style, disabled = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}
