import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineLeanChart, defineSpeedChart } from '../../components/EventDetail/chartDefinitions';
import { EventCharts } from '../../components/EventDetail/EventCharts';
import { useFormatter } from '../../data/settings';
import { metricColors } from '../../theme/colors';

export const CornerCharts = memo(function CornerCharts({
  corner,
  brakingZone,
  series,
  bestLines,
  moments,
  cursor,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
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
  );
});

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
    defineLeanChart(
      {
        series,
        direction: corner.direction,
        referenceDeg: bestLines?.leanDeg,
        summary: mentionBest(leanSummary),
      },
      formatter,
    ),
    defineSpeedChart(
      { series, referenceMps: bestLines?.speedMps, summary: mentionBest(speedSummary) },
      formatter,
    ),
  ];
}
