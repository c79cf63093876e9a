import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

export function FormHeading({ title, message, isSmall = false }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={isSmall ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText variant={isSmall ? 'label' : 'body'} tone="secondaryText">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
});
