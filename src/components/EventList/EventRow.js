import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { listFlaggedSignals } from '../../i18n/eventText';
import { mapColors } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { AppText } from '../AppText';
import { Card } from '../Card';

export const DRAWING_SIZE = 56;

/** A corner or braking zone in a list. `drawing` is SVG content, `DRAWING_SIZE` points square. */
export function EventRow({
  event,
  drawing,
  title,
  subtitle,
  isTrailBraked,
  value,
  secondaryValue,
  ...cardProps
}) {
  const { t } = useTranslation();
  const tags = [
    ...(isTrailBraked ? [{ text: t('review.trailBraked'), tone: 'danger' }] : []),
    ...listFlaggedSignals(event).map(signal => ({
      text: t(`review.gaps.${signal}.tag`),
      tone: 'warning',
    })),
  ];

  return (
    <Card style={styles.row} {...cardProps}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={DRAWING_SIZE} height={DRAWING_SIZE}>
          {drawing}
        </Svg>
      </View>
      <View style={styles.text}>
        <AppText variant="strongBody">{title}</AppText>
        <AppText variant="label" tone="secondaryText">
          {subtitle}
        </AppText>
        <View style={styles.tags}>
          {tags.map(({ text, tone }) => (
            <AppText key={text} variant="strongLabel" tone={tone}>
              {text}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.values}>
        <AppText variant="smallValue">{value}</AppText>
        <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={1.3}>
          {secondaryValue}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 9, paddingRight: 16 },
  drawing: { backgroundColor: mapColors.background, borderRadius: radii.field },
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  values: { alignItems: 'flex-end' },
});
