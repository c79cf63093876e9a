import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineLeanChart } from '../../components/EventDetail/chartDefinitions';
import { EventCharts } from '../../components/EventDetail/EventCharts';
import { EventMap } from '../../components/EventDetail/EventMap';
import {
  LEAN_GAP_MASK,
  listSampleTs,
  SPEED_GAP_MASK,
} from '../../components/EventDetail/eventSeries';
import { EventSummary } from '../../components/EventDetail/EventSummary';
import { useChartCursor } from '../../components/EventDetail/useChartCursor';
import { CornerRow } from '../../components/EventList/CornerRow';
import { useFormatter } from '../../data/settings';
import { getDurationS } from '../../i18n/eventText';
import { mapColors, metricColors } from '../../theme/colors';

export const BrakingZoneReview = memo(function BrakingZoneReview({ page }) {
  const { ride, events, event: zone, series } = page;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const cursor = useChartCursor(series);
  const focus = useMemo(
    () => ({ startT: zone.startT, endT: zone.endT, color: metricColors.braking }),
    [zone],
  );
  const moments = useMemo(
    () => [
      { timestampMs: zone.startT, label: t('review.braking.brake'), color: metricColors.braking },
      { timestampMs: zone.endT, label: t('review.braking.release'), color: mapColors.marker },
    ],
    [zone, t],
  );
  const corner = events.corners[zone.cornerId];
  const { formatGravity, formatLength, formatSeconds, formatSpeed } = formatter;

  return (
    <>
      <EventMap
        page={page}
        focus={focus}
        moments={moments}
        cursor={cursor}
        accessibilityLabel={t('review.braking.mapLabel')}
      />
      <EventSummary
        stats={[
          {
            label: t('review.braking.peak'),
            ...formatGravity(zone.peakDecelG),
            signals: ['speed', 'lean'],
          },
          { label: t('review.braking.duration'), ...formatSeconds(getDurationS(zone)) },
          { label: t('review.braking.start'), ...formatSpeed(zone.startSpeed), signals: ['speed'] },
          { label: t('review.braking.end'), ...formatSpeed(zone.endSpeed), signals: ['speed'] },
        ]}
        sentence={t(`review.braking.sentences.${classifyZone(zone)}`, {
          length: formatLength(zone.lengthM).text,
          overlap: formatSeconds(zone.overlapS).text,
        })}
        unreliable={zone.unreliable}
      />
      <EventCharts
        series={series}
        charts={defineCharts({ zone, corner, series }, formatter, t)}
        moments={moments}
        highlight={
          zone.trailBraked
            ? {
                ...getOverlapSpan(zone, corner),
                color: metricColors.braking,
                label: t('review.braking.overlap'),
              }
            : undefined
        }
        cursor={cursor}
      />
      {corner && (
        <CornerRow
          corner={corner}
          onPress={() => navigation.push('CornerDetail', { rideId: ride.id, cornerId: corner.id })}
        />
      )}
    </>
  );
});

function classifyZone({ trailBraked, cornerId }) {
  if (trailBraked) {
    return 'trailBraked';
  }
  return cornerId === null ? 'noCorner' : 'beforeCorner';
}

function getOverlapSpan(zone, corner) {
  return { startT: Math.max(zone.startT, corner.startT), endT: Math.min(zone.endT, corner.endT) };
}

function defineCharts({ zone, corner, series }, formatter, t) {
  const { formatAngle, formatGravity, formatSeconds } = formatter;
  const maxLeanDeg = listSampleTs(series).reduce(
    (maxDeg, sampleT, index) =>
      sampleT >= zone.startT && sampleT <= zone.endT
        ? Math.max(maxDeg, Math.abs(series.leanDeg[index]))
        : maxDeg,
    0,
  );
  return [
    {
      title: t('review.charts.deceleration'),
      lines: [
        {
          values: Array.from(series.accelerationG, accelerationG => Math.max(0, -accelerationG)),
          color: metricColors.braking,
        },
      ],
      yStep: 0.1,
      formatValue: decelerationG => formatGravity(decelerationG).value,
      gapMask: LEAN_GAP_MASK | SPEED_GAP_MASK,
      accessibilityLabel: t('review.braking.decelerationSummary', {
        duration: formatSeconds(getDurationS(zone)).text,
        deceleration: formatGravity(zone.peakDecelG).text,
      }),
    },
    defineLeanChart(
      {
        series,
        direction: corner?.direction ?? 'right',
        summary: t('review.braking.leanSummary', { angle: formatAngle(maxLeanDeg) }),
      },
      formatter,
    ),
  ];
}
