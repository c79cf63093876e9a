import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { DRAWING_SIZE, EventRow } from '../../components/EventList/EventRow';
import { useFormatter } from '../../data/settings';
import { joinPhrases } from '../../i18n/describeSegment';
import { formatLocation, getDurationS, markEstimate } from '../../i18n/eventText';
import { metricColors } from '../../theme/colors';

const INSET = 12;

export function BrakingZoneRow({ zone, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatGravity, formatSeconds, formatSpeed } = formatter;
  const name = t('review.brakingList.zone', { number: zone.id + 1 });
  const speeds = t('review.brakingList.speeds', {
    start: formatSpeed(zone.startSpeed).value,
    end: formatSpeed(zone.endSpeed).text,
  });

  return (
    <EventRow
      event={zone}
      drawing={<SpeedDropDrawing zone={zone} />}
      title={joinPhrases(name, formatLocation(zone, formatter))}
      subtitle={markEstimate(speeds, zone.unreliable.includes('speed'))}
      isTrailBraked={zone.trailBraked}
      value={markEstimate(formatGravity(zone.peakDecelG).text, zone.unreliable.length > 0)}
      secondaryValue={formatSeconds(getDurationS(zone)).text}
      accessibilityHint={t('review.brakingList.rowHint')}
      onPress={onPress}
    />
  );
}

/** A slope from the start speed down to the end speed, with the trail-braked part in a stronger fill. */
function SpeedDropDrawing({ zone }) {
  const extent = DRAWING_SIZE - 2 * INSET;
  const bottomY = INSET + extent;
  const dropY = extent * (1 - zone.endSpeed / zone.startSpeed);
  const buildSlope = startFraction =>
    `M${INSET + startFraction * extent} ${INSET + startFraction * dropY}L${INSET + extent} ${INSET + dropY}`;
  const buildArea = startFraction =>
    `${buildSlope(startFraction)}V${bottomY}H${INSET + startFraction * extent}Z`;

  return (
    <>
      <Path d={buildArea(0)} fill={metricColors.braking} opacity={0.16} />
      {zone.trailBraked && (
        <Path
          d={buildArea(1 - zone.overlapS / getDurationS(zone))}
          fill={metricColors.braking}
          opacity={0.45}
        />
      )}
      <Path
        d={buildSlope(0)}
        stroke={metricColors.braking}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </>
  );
}
