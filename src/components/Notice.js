import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { addAlpha } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const KINDS = {
  info: { tone: 'accentText', icon: Info },
  success: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
  error: { tone: 'danger', icon: CircleAlert },
};

/** A tinted message in the flow of a screen. `children` holds its buttons. */
export function Notice({ kind = 'info', icon, title, message, children }) {
  const styles = useStyles();
  const color = useTheme().colors[KINDS[kind].tone];
  const Icon = icon ?? KINDS[kind].icon;

  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: addAlpha(color, 0.12) }]}
    >
      <View style={styles.row}>
        <Icon size={20} color={color} />
        <View style={styles.text}>
          {Boolean(title) && <AppText variant="strongBody">{title}</AppText>}
          {Boolean(message) && <AppText variant="label">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  notice: { borderRadius: radii.card, padding: spacing.cardPadding, gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
}));
