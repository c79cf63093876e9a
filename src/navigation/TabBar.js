import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { darkColors } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';

/** The tab bar, dark in both appearances. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon: Icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? darkColors.text : darkColors.secondaryText;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon size={21} color={color} />
            </View>
            <AppText variant="caption" maxFontSizeMultiplier={1.3} style={{ color }}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, isDark }) => ({
  bar: { flexDirection: 'row', backgroundColor: isDark ? darkColors.card : darkColors.background },
  tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 8, gap: 3 },
  icon: { paddingHorizontal: 17, paddingVertical: 4, borderRadius: radii.pill, overflow: 'hidden' },
  selectedIcon: { backgroundColor: colors.accent },
}));
