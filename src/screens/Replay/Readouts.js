import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../data/settings';
import { darkColors } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import { typography } from '../../theme/typography';

// A TextInput's text is a native prop, so the UI thread can change it without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export function Readouts({ frame }) {
  const { t } = useTranslation();
  const { convertSpeed, speedUnit } = useFormatter();
  const speedFactor = convertSpeed(1);
  const leanText = useDerivedValue(() => `${Math.round(Math.abs(frame.value.leanDeg))}°`);
  const speedText = useDerivedValue(() => String(Math.round(frame.value.speedMps * speedFactor)));

  return (
    <View style={styles.readouts}>
      <Readout label={t('replay.lean')} text={leanText} textAlign="left" />
      <Readout label={t('replay.speed', { unit: speedUnit })} text={speedText} textAlign="right" />
    </View>
  );
}

function Readout({ label, text, textAlign }) {
  const animatedProps = useAnimatedProps(() => ({ text: text.value, defaultValue: text.value }));
  return (
    <View>
      <AppText
        variant="label"
        tone="secondaryText"
        maxFontSizeMultiplier={1.3}
        style={{ textAlign }}
      >
        {label}
      </AppText>
      <AnimatedTextInput
        readOnly
        accessibilityLabel={label}
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[styles.value, { textAlign }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter + 4,
    pointerEvents: 'none',
  },
  value: { ...typography.value, width: 100, padding: 0, color: darkColors.text },
});
