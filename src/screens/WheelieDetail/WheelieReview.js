import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPositionAt, listUnreliable } from '../../analysis/events/eventSpans';
import { AppText } from '../../components/AppText';
import { defineSpeedChart } from '../../components/EventDetail/chartDefinitions';
import { EventCharts } from '../../components/EventDetail/EventCharts';
import { EventMap } from '../../components/EventDetail/EventMap';
import { getValueAt, LEAN_GAP_MASK } from '../../components/EventDetail/eventSeries';
import { EventSummary } from '../../components/EventDetail/EventSummary';
import { useChartCursor } from '../../components/EventDetail/useChartCursor';
import { useFormatter } from '../../data/settings';
import { getDurationS, markEstimate } from '../../i18n/eventText';
import { mapColors, metricColors } from '../../theme/colors';
import { PITCH_COLOR, WheelieScene } from './WheelieScene';

export const WheelieReview = memo(function WheelieReview({ page }) {
  const { event: wheelie, series } = page;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cursor = useChartCursor(series);
  const focus = useMemo(
    () => ({ startT: wheelie.startT, endT: wheelie.endT, color: PITCH_COLOR }),
    [wheelie],
  );
  const moments = useMemo(
    () => [
      {
        timestampMs: wheelie.startT,
        label: t('review.wheelie.lift'),
        color: metricColors.throttle,
      },
      { timestampMs: wheelie.endT, label: t('review.wheelie.landing'), color: mapColors.marker },
    ],
    [wheelie, t],
  );
  const { formatAngle, formatLength, formatSeconds, formatSpeed } = formatter;
  const unreliable = listUnreliable(series, {
    start: Math.floor(getPositionAt(series, wheelie.startT)),
    end: Math.ceil(getPositionAt(series, wheelie.endT)),
  });
  const formatSpeedAt = timestampMs =>
    markEstimate(
      formatSpeed(getValueAt(series, 'speedMps', timestampMs)).text,
      unreliable.includes('speed'),
    );
  const speeds = { start: formatSpeedAt(wheelie.startT), end: formatSpeedAt(wheelie.endT) };
  const pitchesDeg = Array.from(series.pitchDeg, pitchDeg => Math.max(0, pitchDeg));
  const pitchChart = {
    title: t('review.charts.pitch'),
    lines: [{ values: pitchesDeg, color: PITCH_COLOR }],
    yStep: 5,
    gapMask: LEAN_GAP_MASK,
    accessibilityLabel: t('review.wheelie.pitchSummary', {
      angle: formatAngle(wheelie.peakPitchDeg),
      duration: formatSeconds((wheelie.peakT - wheelie.startT) / 1000).text,
    }),
  };

  return (
    <>
      <WheelieScene
        pitchDeg={pitchesDeg[cursor.index] ?? wheelie.peakPitchDeg}
        peakPitchDeg={wheelie.peakPitchDeg}
      />
      <EventSummary
        stats={[
          {
            label: t('review.wheelie.peakPitch'),
            value: formatAngle(wheelie.peakPitchDeg),
            signals: ['lean'],
          },
          { label: t('review.stats.duration'), ...formatSeconds(getDurationS(wheelie)) },
          {
            label: t('review.stats.distance'),
            ...formatLength(wheelie.distanceM),
            signals: ['speed'],
          },
        ]}
        sentence={t('review.wheelie.sentence', speeds)}
        unreliable={unreliable}
      />
      <EventCharts
        series={series}
        charts={[
          pitchChart,
          defineSpeedChart(
            { series, summary: t('review.wheelie.speedSummary', speeds) },
            formatter,
          ),
        ]}
        moments={moments}
        hint={t('review.wheelie.hint')}
        cursor={cursor}
      />
      <EventMap
        page={page}
        focus={focus}
        moments={moments}
        cursor={cursor}
        accessibilityLabel={t('review.wheelie.mapLabel')}
      />
      <AppText variant="label" tone="secondaryText" style={styles.footnote}>
        {t('review.wheelie.footnote')}
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4 },
});
