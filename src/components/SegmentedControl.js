import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is a list of `{value, label}`; `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="strongLabel"
                tone={isSelected ? 'background' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  group: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.control },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 4,
  },
  pill: {
    flex: 1,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.text },
}));
