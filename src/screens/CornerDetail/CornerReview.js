import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCornerSegment } from '../../data/segments';
import { useFormatter } from '../../data/settings';
import { mapColors, metricColors } from '../../theme/colors';
import { defineLeanChart, defineSpeedChart } from '../EventDetail/chartDefinitions';
import { EventCharts } from '../EventDetail/EventCharts';
import { EventMap } from '../EventDetail/EventMap';
import { EventSummary } from '../EventDetail/EventSummary';
import { useChartCursor } from '../EventDetail/useChartCursor';
import { CornerLinks } from './CornerLinks';
import { describeCorner } from './describeCorner';
import { useBestPassLines } from './useBestPassLines';

export const CornerReview = memo(function CornerReview({ page }) {
  const { ride, events, event: corner, series } = page;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cursor = useChartCursor(series);
  const segment = useCornerSegment(ride.id, ride.isSample ? undefined : corner);
  const bestLines = useBestPassLines(page, segment?.bestPass);
  const focus = useMemo(
    () => ({ startT: Math.min(corner.turnInT, corner.startT), endT: corner.endT }),
    [corner],
  );
  const moments = useMemo(() => listMoments(corner, t), [corner, t]);
  const brakingZone = events.brakingZones[corner.brakingZoneId];
  const { formatAngle, formatSpeed } = formatter;

  return (
    <>
      <EventMap
        page={page}
        focus={focus}
        moments={moments}
        cursor={cursor}
        accessibilityLabel={t('review.corner.mapLabel', {
          points: moments.map(moment => moment.label).join(', '),
        })}
      />
      <EventSummary
        stats={[
          {
            label: t('review.corner.maxLean'),
            value: formatAngle(corner.maxLeanDeg),
            signals: ['lean'],
          },
          {
            label: t('review.corner.entry'),
            ...formatSpeed(corner.entrySpeed),
            signals: ['speed'],
          },
          { label: t('review.corner.apex'), ...formatSpeed(corner.apexSpeed), signals: ['speed'] },
          { label: t('review.corner.exit'), ...formatSpeed(corner.exitSpeed), signals: ['speed'] },
        ]}
        sentence={describeCorner(corner, brakingZone, formatter)}
        unreliable={corner.unreliable}
      />
      <EventCharts
        series={series}
        charts={defineCharts({ corner, series, bestLines }, formatter, t)}
        moments={moments}
        highlight={
          brakingZone && {
            startT: brakingZone.startT,
            endT: brakingZone.endT,
            color: metricColors.braking,
            label: t('review.corner.braking'),
          }
        }
        referenceLabel={bestLines && t('review.corner.best')}
        cursor={cursor}
      />
      <CornerLinks ride={ride} corner={corner} brakingZone={brakingZone} segment={segment} />
    </>
  );
});

function listMoments({ turnInT, apexT, throttleOnT }, t) {
  return [
    { timestampMs: turnInT, label: t('review.corner.turnIn'), color: mapColors.marker },
    { timestampMs: apexT, label: t('review.corner.apex'), color: metricColors.lean },
    { timestampMs: throttleOnT, label: t('review.corner.throttle'), color: metricColors.throttle },
  ].filter(moment => moment.timestampMs !== null);
}

function defineCharts({ corner, series, bestLines }, formatter, t) {
  const { formatAngle, formatSeconds, formatSpeed } = formatter;
  const mentionBest = summary =>
    bestLines ? t('review.corner.bestSummary', { summary }) : summary;
  const leanSummary = t('review.corner.leanSummary', {
    angle: formatAngle(corner.maxLeanDeg),
    duration: formatSeconds((corner.apexT - corner.turnInT) / 1000).text,
  });
  const speedSummary = t('review.corner.speedSummary', {
    entry: formatSpeed(corner.entrySpeed).text,
    apex: formatSpeed(corner.apexSpeed).text,
    exit: formatSpeed(corner.exitSpeed).text,
  });
  return [
    defineLeanChart({
      series,
      direction: corner.direction,
      referenceDeg: bestLines?.leanDeg,
      summary: mentionBest(leanSummary),
    }),
    defineSpeedChart(
      { series, referenceMps: bestLines?.speedMps, summary: mentionBest(speedSummary) },
      formatter,
    ),
  ];
}
