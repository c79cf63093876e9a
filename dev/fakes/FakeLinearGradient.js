import { View } from 'react-native';

/** Stands in for a horizontal react-native-linear-gradient, with a CSS gradient. */
export function FakeLinearGradient({ colors, style }) {
  return (
    <View style={[style, { backgroundImage: `linear-gradient(90deg, ${colors.join(', ')})` }]} />
  );
}
