import { Children, cloneElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';

/** Lays its buttons side by side at equal sizes. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && cloneElement(child, { style: [styles.button, child.props.style] }),
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  button: { flex: 1 },
}));
