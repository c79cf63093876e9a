import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listFlaggedSignals, markEstimate } from '../../i18n/eventText';
import { typography } from '../../theme/typography';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { Stat, StatRow } from '../Stat';

/**
 * An event's figures, its sentence and a notice for each unreliable signal.
 * @param {{label: string, value: string, unit?: string, signals?: string[]}[]} props.stats A stat is
 *   marked as an estimate when one of its `signals` is in `unreliable`.
 */
export function EventSummary({ stats, sentence, unreliable }) {
  const { t } = useTranslation();

  function renderStat({ label, value, unit, signals = [] }) {
    const isEstimate = signals.some(signal => unreliable.includes(signal));
    return (
      <Stat
        key={label}
        label={label}
        unit={unit}
        value={markEstimate(value, isEstimate)}
        tone={isEstimate ? 'warning' : 'text'}
        style={styles.stat}
      />
    );
  }

  return (
    <>
      <View style={styles.summary}>
        <StatRow>
          {groupStats(stats).map(group => (
            <View key={group[0].label} style={styles.statGroup}>
              {group.map(renderStat)}
            </View>
          ))}
        </StatRow>
        <AppText aria-live="polite" style={styles.sentence}>
          {sentence}
        </AppText>
      </View>
      {listFlaggedSignals({ unreliable }).map(signal => (
        <Notice
          key={signal}
          kind="warning"
          title={t(`review.gaps.${signal}.title`)}
          message={t(`review.gaps.${signal}.message`)}
        />
      ))}
    </>
  );
}

/** Four stats wrap as two pairs under large text, instead of leaving one alone on its row. */
function groupStats(stats) {
  return stats.length === 4 ? [stats.slice(0, 2), stats.slice(2)] : stats.map(stat => [stat]);
}

const styles = StyleSheet.create({
  summary: { padding: 4, gap: 4 },
  statGroup: { flexGrow: 1, flexDirection: 'row', gap: 12 },
  stat: { flexGrow: 1 },
  // Reserves two lines, so the charts stay in place while paging.
  sentence: { minHeight: 2 * typography.body.lineHeight },
});
