import { View } from 'react-native';
import { addAlpha } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { AppText } from './AppText';

/** A rider's initial in a circle. */
export function Avatar({ handle, size = 40 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="heading"
        tone="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.55 }}
      >
        {handle.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  circle: {
    borderRadius: radii.pill,
    backgroundColor: addAlpha(colors.accentText, 0.14),
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
