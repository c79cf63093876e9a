import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { useUsedBytes } from '../../data/rides';
import { useFormatter } from '../../data/settings';
import { addAlpha } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';

const APPEARANCES = {
  empty: { icon: ArchiveRestore, tone: 'accentText' },
  never: { icon: ShieldAlert, tone: 'warning' },
  behind: { icon: ShieldAlert, tone: 'warning' },
  current: { icon: ShieldCheck, tone: 'success' },
};

function getBackupState({ rideCount, newRideCount, lastBackupAt }) {
  if (rideCount === 0) {
    return 'empty';
  }
  if (lastBackupAt === null) {
    return 'never';
  }
  return newRideCount > 0 ? 'behind' : 'current';
}

/** `status` comes from `useBackupStatus`. */
export function BackupStatusCard({ status }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes, formatDate } = useFormatter();
  const usedBytes = useUsedBytes();
  const state = getBackupState(status);
  const { icon: Icon, tone } = APPEARANCES[state];
  const size = usedBytes === undefined ? { value: t('common.noValue') } : formatBytes(usedBytes);
  const message =
    state === 'empty' || state === 'never'
      ? t(`backup.status.${state}Message`)
      : t('backup.status.lastBackup', { date: formatDate(status.lastBackupAt, 'full') });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={[styles.badge, { backgroundColor: addAlpha(colors[tone], 0.12) }]}>
          <Icon size={28} color={colors[tone]} />
        </View>
        <View style={styles.cell}>
          <AppText role="heading" variant="heading">
            {t(`backup.status.${state}Title`, { count: status.newRideCount })}
          </AppText>
          <AppText variant="label" tone="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      {state !== 'empty' && (
        <View style={styles.totals}>
          <Stat label={t('backup.status.rides')} value={status.rideCount} style={styles.cell} />
          <Stat label={t('backup.status.size')} {...size} style={styles.cell} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  card: { gap: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  badge: {
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: { flex: 1, gap: 2 },
  totals: { flexDirection: 'row', paddingTop: 14, borderTopWidth: 1, borderColor: colors.divider },
}));
