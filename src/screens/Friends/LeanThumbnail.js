import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { SvgBike } from '../../components/Bike/SvgBike';
import { buildFullArcPath } from '../../components/leanArc';
import { LitLeanArcs } from '../../components/LitLeanArcs';
import { mapColors } from '../../theme/colors';
import { radii } from '../../theme/dimensions';

const WIDTH = 112;
const HEIGHT = 88;
const CIRCLE = { x: WIDTH / 2, y: 66, radius: 52 };
const BIKE = { x: WIDTH / 2, y: 81, scale: 0.3 };
const ARC_WIDTH = 5;

/** A small lean gauge, for a list whose items carry no track. Both angles are magnitudes. */
export const LeanThumbnail = memo(function LeanThumbnail({ leftDeg, rightDeg }) {
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} rx={radii.field} fill={mapColors.background} />
      <Path
        d={buildFullArcPath(CIRCLE)}
        fill="none"
        stroke={mapColors.grid}
        strokeWidth={ARC_WIDTH}
      />
      <LitLeanArcs circle={CIRCLE} leftDeg={leftDeg} rightDeg={rightDeg} width={ARC_WIDTH} />
      <SvgBike {...BIKE} leanDeg={leftDeg > rightDeg ? -leftDeg : rightDeg} />
    </Svg>
  );
});
