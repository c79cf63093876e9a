import { Children } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.dividedRow}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
