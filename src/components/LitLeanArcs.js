import { Path } from 'react-native-svg';
import { getLeanColor } from '../theme/colors';
import { buildArcPath, listArcSegments } from './leanArc';

/** The lit arcs of a lean gauge, inside an Svg. `leftDeg` and `rightDeg` are magnitudes. */
export function LitLeanArcs({ circle, leftDeg, rightDeg, width }) {
  return [-leftDeg, rightDeg]
    .flatMap(listArcSegments)
    .map(({ startDeg, endDeg }) => (
      <Path
        key={startDeg}
        d={buildArcPath(circle, startDeg, endDeg)}
        fill="none"
        stroke={getLeanColor(startDeg)}
        strokeWidth={width}
      />
    ));
}
