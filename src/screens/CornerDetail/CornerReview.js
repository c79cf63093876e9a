import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EventMap } from '../../components/EventDetail/EventMap';
import { useChartCursor } from '../../components/EventDetail/useChartCursor';
import { useCornerSegment } from '../../data/segments';
import { mapColors, metricColors } from '../../theme/colors';
import { CornerCharts } from './CornerCharts';
import { CornerLinks } from './CornerLinks';
import { CornerSummary } from './CornerSummary';
import { useBestPassLines } from './useBestPassLines';

/** Its parts are memoised, because it renders at each step of loading the segment and its best pass. */
export const CornerReview = memo(function CornerReview({ page }) {
  const { ride, events, event: corner, series } = page;
  const { t } = useTranslation();
  const cursor = useChartCursor(series);
  const segment = useCornerSegment(ride.id, ride.isSample ? undefined : corner);
  const bestLines = useBestPassLines(page, segment?.bestPass);
  const focus = useMemo(
    () => ({ startT: Math.min(corner.turnInT, corner.startT), endT: corner.endT }),
    [corner],
  );
  const moments = useMemo(() => listMoments(corner, t), [corner, t]);
  const brakingZone = events.brakingZones[corner.brakingZoneId];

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
      <CornerSummary corner={corner} brakingZone={brakingZone} />
      <CornerCharts
        corner={corner}
        brakingZone={brakingZone}
        series={series}
        bestLines={bestLines}
        moments={moments}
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
