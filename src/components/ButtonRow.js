import { Children } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';

/** Lays its buttons side by side at equal widths. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  cell: { flex: 1 },
}));
