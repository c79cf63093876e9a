import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const DOT_TONES = { good: 'success', weak: 'warning', searching: 'danger' };

/** A coloured dot and its meaning. `quality` is 'good', 'weak' or 'searching'. */
export function GpsIndicator({ quality }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: colors[DOT_TONES[quality]] }]} />
      <AppText variant="strongBody" maxFontSizeMultiplier={1.4}>
        {t(`recording.gps.${quality}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
}));
