import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { SvgBike } from '../../components/Bike/SvgBike';
import { buildArcPath, FULL_ARC_SEGMENTS, listArcSegments } from '../../components/leanArc';
import { getLeanColor, mapColors } from '../../theme/colors';
import { radii } from '../../theme/dimensions';

const WIDTH = 112;
const HEIGHT = 88;
const CIRCLE = { x: WIDTH / 2, y: 66, radius: 52 };
const BIKE = { x: WIDTH / 2, y: 81, scale: 0.3 };
const ARC_WIDTH = 5;

/** A small lean gauge, for a list whose items carry no track. Both angles are magnitudes. */
export const LeanThumbnail = memo(function LeanThumbnail({ leftDeg, rightDeg }) {
  const renderSegments = (segments, getColor) =>
    segments.map(({ startDeg, endDeg }) => (
      <Path
        key={startDeg}
        d={buildArcPath(CIRCLE, startDeg, endDeg)}
        fill="none"
        stroke={getColor(startDeg)}
        strokeWidth={ARC_WIDTH}
      />
    ));

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} rx={radii.field} fill={mapColors.background} />
      {renderSegments(FULL_ARC_SEGMENTS, () => mapColors.grid)}
      {renderSegments([-leftDeg, rightDeg].flatMap(listArcSegments), getLeanColor)}
      <SvgBike {...BIKE} leanDeg={leftDeg > rightDeg ? -leftDeg : rightDeg} />
    </Svg>
  );
});
