import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A row for a ListGroup. With `onPress` it is a button, and ends in a chevron unless `trailing` is given. */
export function ListRow({
  icon: Icon,
  iconColor,
  leading,
  title,
  subtitle,
  value,
  trailing,
  isDestructive = false,
  ...containerProps
}) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Boolean(containerProps.onPress) && trailing === undefined && !isDestructive;
  const defaultIconColor = isDestructive ? colors.danger : colors.accentText;

  return (
    <Container style={styles.row} {...containerProps}>
      {leading}
      {Icon && <Icon size={22} color={iconColor ?? defaultIconColor} />}
      <View style={styles.text}>
        <AppText variant="strongBody" tone={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" tone="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText tone="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
