import { Path, Text } from 'react-native-svg';
import { darkColors } from '../theme/colors';
import { fonts } from '../theme/typography';
import { ARC_LABEL_ANGLES_DEG, buildFullArcPath, getArcPoint } from './leanArc';

export const ARC_WIDTH = 9;

/** The unlit arc of a lean gauge and its labels, inside an Svg that is drawn at `scale`. */
export function LeanScale({ circle, scale = 1 }) {
  return (
    <>
      <Path
        d={buildFullArcPath(circle)}
        fill="none"
        stroke={darkColors.text}
        strokeOpacity={0.09}
        strokeWidth={ARC_WIDTH}
      />
      {ARC_LABEL_ANGLES_DEG.map(angleDeg => {
        const { x, y } = getArcPoint({ ...circle, radius: circle.radius + 17 }, angleDeg);
        return (
          <Text
            key={angleDeg}
            x={x}
            y={y + 4}
            textAnchor="middle"
            fontFamily={fonts.medium}
            fontSize={11 / scale}
            fill={darkColors.secondaryText}
          >
            {String(Math.abs(angleDeg))}
          </Text>
        );
      })}
    </>
  );
}
