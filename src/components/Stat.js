import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A heavy numeral under a small label. Spread a formatter's quantity into it for `value` and `unit`. */
export function Stat({ label, value, unit, isSmall = false, isRightAligned = false, tone, style }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[isRightAligned && styles.rightAligned, style]}>
      <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={1.3}>
        {unit ? label + t('common.unitSuffix', { unit }) : label}
      </AppText>
      <AppText variant={isSmall ? 'smallValue' : 'value'} tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

/** Spreads Stats across the width, wrapping when they do not fit. */
export function StatRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  rightAligned: { alignItems: 'flex-end' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 8,
  },
});
