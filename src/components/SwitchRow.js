import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { ListRow } from './ListRow';

/** A ListRow that is one large switch, so that a gloved finger can hit it anywhere. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
