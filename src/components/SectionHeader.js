import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionHeader({ title }) {
  return (
    <AppText role="heading" variant="overline" tone="secondaryText" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 16, paddingBottom: 2, paddingHorizontal: 4 },
});
