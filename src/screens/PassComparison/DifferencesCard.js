import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { POINT_COLORS } from '../../components/Segment/passDisplay';
import { useFormatter } from '../../data/settings';
import { POINT_KEYS } from '../../segments/overlayPasses';
import { radii } from '../../theme/dimensions';

const MIN_NOTABLE_DIFFERENCE_M = 2;

/** Where the first pass braked, turned in and got on the throttle, against the second. */
export function DifferencesCard({ overlay }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();

  function describeDifference(key) {
    const differenceM = overlay.differences[key];
    if (differenceM === null) {
      const sides = ['first', 'second'].filter(side => overlay[side].points[key] === null);
      return t(`segments.comparison.missing.${sides.length > 1 ? 'both' : sides[0]}`);
    }
    if (Math.abs(differenceM) < MIN_NOTABLE_DIFFERENCE_M) {
      return t('segments.comparison.same');
    }
    const length = formatLength(Math.abs(differenceM)).text;
    return t(`segments.comparison.${differenceM > 0 ? 'later' : 'earlier'}`, { length });
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" tone="secondaryText">
        {t('segments.comparison.differences')}
      </AppText>
      {POINT_KEYS.map(key => (
        <View key={key} accessible style={styles.row}>
          <View style={[styles.dot, { backgroundColor: POINT_COLORS[key] }]} />
          <AppText style={styles.name}>{t(`segments.points.${key}`)}</AppText>
          <AppText
            variant={overlay.differences[key] === null ? 'body' : 'heading'}
            tone={overlay.differences[key] === null ? 'secondaryText' : 'text'}
            style={styles.difference}
          >
            {describeDifference(key)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  name: { flexGrow: 1, flexShrink: 1 },
  difference: { flexShrink: 1, textAlign: 'right' },
});
