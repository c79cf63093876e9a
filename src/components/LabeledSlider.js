import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

/** A slider under its name and current value. Other props go to the Slider. */
export function LabeledSlider({ label, valueText, ...sliderProps }) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="strongBody" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="strongBody" tone="accentText" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={sliderProps.minimumValue}
        aria-valuemax={sliderProps.maximumValue}
        aria-valuenow={sliderProps.value}
        aria-valuetext={valueText}
        // The native slider is not a View, so it does not translate the aria props.
        accessibilityValue={{ text: valueText }}
        minimumTrackTintColor={colors.accentText}
        maximumTrackTintColor={colors.controlOutline}
        thumbTintColor={colors.accentText}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: TOUCH_TARGET_SIZE },
});
