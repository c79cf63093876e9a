import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { fonts } from '../theme/typography';
import { AppText } from './AppText';

/** A labelled input with its hint or error below. Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  trailing,
  hint,
  error,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="strongLabel">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {Icon && <Icon size={20} color={colors.secondaryText} />}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="label"
          tone={error ? 'danger' : 'secondaryText'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
