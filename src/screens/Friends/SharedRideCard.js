import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../data/settings';
import { createStyleHook } from '../../theme/createStyleHook';
import { LeanThumbnail } from './LeanThumbnail';

/** A share's summary, which opens the ride. `owner` adds a byline, and `children` a footer. */
export function SharedRideCard({ sharedRide, owner, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatDuration, formatLeanPair } = useFormatter();
  const { summary } = sharedRide;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('SharedRide', { sharedRideId: sharedRide.id })}
        style={styles.summary}
      >
        <View style={styles.row}>
          <View style={styles.text}>
            {owner && (
              <View style={styles.byline}>
                <Avatar handle={owner.handle} size={28} />
                <AppText variant="strongLabel" numberOfLines={1} style={styles.handle}>
                  {owner.handle}
                </AppText>
              </View>
            )}
            <AppText variant="heading" numberOfLines={2}>
              {summary.name}
            </AppText>
            <AppText variant="label" tone="secondaryText">
              {t('social.feed.details', {
                date: formatDate(summary.startedAt, 'full'),
                count: summary.cornerCount,
              })}
            </AppText>
          </View>
          <LeanThumbnail leftDeg={summary.maxLeanLeftDeg} rightDeg={summary.maxLeanRightDeg} />
        </View>
        <StatRow>
          <Stat isSmall label={t('common.stats.distance')} {...formatDistance(summary.distanceM)} />
          <Stat isSmall label={t('common.stats.time')} {...formatDuration(summary.durationS)} />
          <Stat isSmall label={t('common.stats.leanPair')} value={formatLeanPair(summary)} />
        </StatRow>
      </Touchable>
      {children && <View style={[styles.row, styles.footer]}>{children}</View>}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  card: { padding: 0 },
  summary: { padding: spacing.cardPadding, gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 6 },
  handle: { flex: 1 },
  footer: {
    marginHorizontal: spacing.cardPadding,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
