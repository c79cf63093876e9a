import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';

export function StepIndicator({ stepIndex, stepCount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('recording.onboarding.step', { number: stepIndex + 1, count: stepCount });

  return (
    <View accessible role="img" accessibilityLabel={label} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 6, paddingTop: 12 },
  bar: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.control },
  reachedBar: { backgroundColor: colors.accentText },
}));
