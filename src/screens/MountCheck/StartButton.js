import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';

/** Much larger than other buttons, for a gloved hand. */
export function StartButton({ isDisabled, isStarting, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-busy={isStarting}
      disabled={isDisabled || isStarting}
      onPress={onPress}
      style={styles.button}
    >
      {isStarting && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      <AppText variant="title" tone="onAccent">
        {t('recording.mountCheck.start')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  button: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
