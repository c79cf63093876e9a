import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Line, Path, Text } from 'react-native-svg';
import { SvgShape } from '../../components/Bike/SvgShape';
import { buildArcPath, getArcPoint } from '../../components/leanArc';
import { useFormatter } from '../../data/settings';
import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { sceneColors } from '../../theme/bikeColors';
import { darkColors, mapColors, metricColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { fonts } from '../../theme/typography';
import { SIDE_SHAPES, WHEEL_RADIUS, WHEELBASE } from './sideShapes';

export const PITCH_COLOR = metricColors.lean;

const VIEW = { top: -208, width: 360, height: 234 };
const ARC_RADIUS = 196;
const HORIZONTAL_DEG = 90;

const BACKDROP_SHAPES = [
  {
    path: 'M-200-210H300V0H-200Z',
    fill: [mapColors.background, sceneColors.sky[1]],
    axis: [0, -200, 0, -30],
  },
  {
    path: 'M-200-60-128-104-92-84-52-122-8-82 40-100 110-62 172-108 204-88 236-114 300-70V0H-200Z',
    fill: sceneColors.farRidge,
  },
  { path: 'M-200-40-110-62-50-38 30-54 120-30 210-58 300-34V0H-200Z', fill: sceneColors.nearRidge },
  { path: 'M-200-12H300V30H-200Z', fill: sceneColors.road.slice(0, 2), axis: [0, 30, 0, -12] },
  {
    path: 'M-180 15h44m36 0h44m36 0h44m36 0h44m36 0h44m36 0h44',
    stroke: sceneColors.marking[0],
    width: 1.5,
  },
];

const Shapes = memo(function Shapes({ shapes }) {
  return shapes.map((shape, index) => <SvgShape key={index} isWhole {...shape} />);
});

/** The bike from the side at `pitchDeg`, framed to hold it up to `peakPitchDeg`. */
export function WheelieScene({ pitchDeg, peakPitchDeg }) {
  const { t } = useTranslation();
  const { formatAngle } = useFormatter();
  const angle = formatAngle(pitchDeg);
  // The rider swings back as the front rises.
  const viewLeft = -76 - 0.5 * peakPitchDeg;
  const wheelbaseShadow = WHEELBASE * Math.cos(pitchDeg * RADIANS_PER_DEGREE);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('review.wheelie.drawingLabel', { angle })}
      style={styles.scene}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${viewLeft} ${VIEW.top} ${VIEW.width} ${VIEW.height}`}
      >
        <Shapes shapes={BACKDROP_SHAPES} />
        <Ellipse
          cx={wheelbaseShadow / 2}
          cy={1}
          rx={wheelbaseShadow / 2 + 34}
          ry={4}
          fill={sceneColors.shadow}
          opacity={0.35}
        />
        <PitchAngle pitchDeg={pitchDeg} label={angle} />
        {/* Rotation about the rear axle keeps the tire on its contact patch. */}
        <G transform={`rotate(${-pitchDeg} 0 ${-WHEEL_RADIUS})`}>
          <Shapes shapes={SIDE_SHAPES} />
        </G>
      </Svg>
    </View>
  );
}

/** The wedge between the road and the line that touches both tires. */
function PitchAngle({ pitchDeg, label }) {
  const vertexX = WHEEL_RADIUS * Math.tan((pitchDeg * RADIANS_PER_DEGREE) / 2);
  const circle = { x: vertexX, y: 0, radius: ARC_RADIUS };
  const raisedDeg = HORIZONTAL_DEG - pitchDeg;
  const arcPath = buildArcPath(circle, raisedDeg, HORIZONTAL_DEG);
  const rayEnd = getArcPoint({ ...circle, radius: ARC_RADIUS + 10 }, raisedDeg);
  const labelPoint = getArcPoint(
    { ...circle, radius: ARC_RADIUS + 12 },
    HORIZONTAL_DEG - pitchDeg / 2,
  );

  return (
    <>
      <Path d={`${arcPath}H${vertexX}Z`} fill={PITCH_COLOR} opacity={0.2} />
      <Line
        x1={vertexX}
        x2={vertexX + ARC_RADIUS + 10}
        stroke={PITCH_COLOR}
        strokeDasharray={[3, 3]}
      />
      <Line x1={vertexX} x2={rayEnd.x} y2={rayEnd.y} stroke={PITCH_COLOR} strokeWidth={1.2} />
      <Path d={arcPath} fill="none" stroke={PITCH_COLOR} strokeWidth={3} />
      <Text
        x={labelPoint.x}
        y={labelPoint.y + 6}
        fontFamily={fonts.extraBold}
        fontSize={21}
        fill={darkColors.text}
      >
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    aspectRatio: VIEW.width / VIEW.height,
    marginHorizontal: -spacing.cardGap,
    borderRadius: radii.hero,
    backgroundColor: mapColors.background,
    overflow: 'hidden',
  },
});
