import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PassLabel } from '../../components/Segment/PassLabel';
import { PassValues } from '../../components/Segment/PassValues';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../data/settings';
import { getRideName } from '../../i18n/describeSegment';
import { spacing } from '../../theme/dimensions';

function listTags(pass, { bestLeanPass, bestApexPass }) {
  return [
    { key: 'bestLean', tone: 'accentText', isShown: pass === bestLeanPass },
    { key: 'bestApex', tone: 'success', isShown: pass === bestApexPass },
    { key: 'excluded', tone: 'secondaryText', isShown: pass.isExcluded },
    { key: 'leanUnreliable', tone: 'warning', isShown: !pass.isLeanReliable },
    { key: 'speedUnreliable', tone: 'warning', isShown: !pass.isSpeedReliable },
  ].filter(tag => tag.isShown);
}

export function PassRow({ pass, bests, onOpen, onOpenOptions }) {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormatter();
  const rideName = getRideName(pass.rideName);
  const date = formatDateAndTime(pass.riddenAt);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('segments.detail.passHint')}
        onPress={() => onOpen(pass)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <PassLabel pass={pass} />
          <View style={styles.tags}>
            {listTags(pass, bests).map(({ key, tone }) => (
              <AppText key={key} variant="strongLabel" tone={tone}>
                {t(`segments.detail.tags.${key}`)}
              </AppText>
            ))}
          </View>
        </View>
        <PassValues
          leanDeg={pass.maxLeanDeg}
          apexSpeed={pass.apexSpeed}
          isMuted={pass.isExcluded}
        />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('segments.detail.passOptions', { rideName, date })}
        onPress={() => onOpenOptions(pass)}
        style={styles.optionsButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, marginBottom: spacing.cardGap },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: spacing.cardPadding,
  },
  text: { flex: 1, gap: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  optionsButton: { backgroundColor: 'transparent' },
});
