import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../data/settings';
import { addAlpha, getLeanColor } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';

const DIRECTION_ICONS = { left: CornerUpLeft, right: CornerUpRight };

export function SharedCornerRow({ corner, number, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAngle, formatSpeed } = useFormatter();
  const Icon = DIRECTION_ICONS[corner.direction];
  const color = getLeanColor(Math.round(corner.maxLeanDeg));

  return (
    <Card
      accessibilityHint={t('social.sharedRide.cornerHint')}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.icon, { backgroundColor: addAlpha(color, 0.16) }]}>
        <Icon size={22} strokeWidth={2.4} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="strongBody">
          {t(`common.numberedCorner.${corner.direction}`, { number })}
        </AppText>
        <AppText variant="label" tone="secondaryText">
          {t('social.sharedRide.speeds', {
            entry: formatSpeed(corner.entrySpeed).value,
            apex: formatSpeed(corner.apexSpeed).value,
            exit: formatSpeed(corner.exitSpeed).text,
          })}
        </AppText>
      </View>
      <AppText variant="smallValue">{formatAngle(corner.maxLeanDeg)}</AppText>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    paddingRight: 14,
    marginBottom: spacing.cardGap,
  },
  selectedRow: { borderColor: colors.accentText },
  icon: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 1 },
}));
