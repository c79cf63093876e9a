import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { RoadIllustration } from './RoadIllustration';

/** A drawing, one sentence and, as `children`, the buttons for what to do next. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <RoadIllustration icon={icon} />}
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle" style={styles.centered}>
          {title}
        </AppText>
        <AppText tone="secondaryText" style={styles.centered}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16, gap: 22 },
  text: { gap: 6, maxWidth: 320 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: 8 },
});
