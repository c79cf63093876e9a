import { useTranslation } from 'react-i18next';
import { Path, Polyline } from 'react-native-svg';
import { useFormatter } from '../../data/settings';
import { DEGREES_PER_RADIAN } from '../../geo/geodesy';
import { getKindName, joinPhrases } from '../../i18n/describeSegment';
import { formatLocation, getDurationS, markEstimate } from '../../i18n/eventText';
import { getLeanColor, mapColors } from '../../theme/colors';
import { buildCornerShape } from './buildCornerShape';
import { DRAWING_SIZE, EventRow } from './EventRow';

const ARROWHEAD_PATH = 'M-2-4.5 5 0-2 4.5Z';

export function CornerRow({ corner, isTrailBraked = false, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatAngle, formatSeconds, formatSpeed } = formatter;

  return (
    <EventRow
      event={corner}
      drawing={<CornerDrawing corner={corner} />}
      title={joinPhrases(corner.id + 1, getKindName(corner))}
      subtitle={joinPhrases(
        formatLocation(corner, formatter),
        formatSeconds(getDurationS(corner)).text,
      )}
      isTrailBraked={isTrailBraked}
      value={markEstimate(formatAngle(corner.maxLeanDeg), corner.unreliable.includes('lean'))}
      secondaryValue={markEstimate(
        formatSpeed(corner.apexSpeed).text,
        corner.unreliable.includes('speed'),
      )}
      accessibilityHint={t('review.cornerList.rowHint')}
      onPress={onPress}
    />
  );
}

function CornerDrawing({ corner }) {
  const points = buildCornerShape(corner, { size: DRAWING_SIZE, inset: 13 });
  const [previous, last] = points.slice(-2);
  const exitAngleDeg = Math.atan2(last.y - previous.y, last.x - previous.x) * DEGREES_PER_RADIAN;
  const color = getLeanColor(Math.round(corner.maxLeanDeg));
  const lineProps = {
    points: points.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };

  return (
    <>
      <Polyline {...lineProps} stroke={mapColors.casing} strokeWidth={11} />
      <Polyline
        {...lineProps}
        stroke={color}
        strokeWidth={3.5}
        strokeDasharray={corner.path ? undefined : [1, 6]}
      />
      <Path
        d={ARROWHEAD_PATH}
        fill={color}
        transform={`translate(${last.x} ${last.y}) rotate(${exitAngleDeg})`}
      />
    </>
  );
}
