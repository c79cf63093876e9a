import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/settings';
import { getMetersPerPoint } from '../../geo/viewport';
import { darkColors } from '../../theme/colors';
import { AppText } from '../AppText';

const MAX_WIDTH = 72;

export function ScaleBar({ viewport }) {
  const { convertDistance, convertLength, distanceUnit, lengthUnit } = useFormatter();
  const maxLengthM = MAX_WIDTH * getMetersPerPoint(viewport);
  const isLong = convertDistance(maxLengthM) >= 1;
  const maxValue = isLong ? convertDistance(maxLengthM) : convertLength(maxLengthM);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * [5, 2, 1].find(digit => digit * magnitude <= maxValue);

  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, { width: (MAX_WIDTH * value) / maxValue }]} />
      <AppText variant="caption" allowFontScaling={false} style={styles.label}>
        {value} {isLong ? distanceUnit : lengthUnit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { marginLeft: 'auto', alignItems: 'flex-end', gap: 3, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: darkColors.secondaryText },
  label: { color: darkColors.secondaryText },
});
