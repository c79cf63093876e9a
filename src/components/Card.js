import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { Touchable } from './Touchable';

/** A padded surface; a button when given `onPress`. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.cardPadding,
  },
}));
