import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text } from 'react-native-svg';
import { CORNER_LEAN_DEG } from '../../analysis/thresholds';
import { SvgShape } from '../../components/Bike/SvgShape';
import { buildArcPath, getArcPoint, MAX_ARC_LEAN_DEG } from '../../components/leanArc';
import { useFormatter } from '../../data/settings';
import { darkColors, getLeanColor } from '../../theme/colors';
import { tireColors } from '../../theme/tireColors';
import { fonts } from '../../theme/typography';
import { getBarFraction, measureBalance } from './leanTimes';
import { TIRE_SHAPES, TREAD_INNER_RADIUS, TREAD_OUTER_RADIUS } from './tireShapes';

const VIEW = { left: -164, top: -220, width: 328, height: 300 };
const BAR = { baseRadius: TREAD_OUTER_RADIUS + 5, minLength: 3, maxLength: 68, gapDeg: 0.8 };
const TREAD_GAP_DEG = 0.3;
const LABEL_RADIUS = 95;
const LABEL_ANGLES_DEG = [-40, -20, 0, 20, 40];

const getPoint = (radius, angleDeg) => getArcPoint({ x: 0, y: 0, radius }, angleDeg);

/** A tire's section with the tread that was used in colour, and a bar for the time in each band. */
export function TireSection({ leanBands, leftDeg, rightDeg }) {
  const { t } = useTranslation();
  const { formatAngle } = useFormatter();
  const balance = measureBalance(leanBands);
  const maxTimeS = Math.max(...leanBands.leftS, ...leanBands.rightS);
  const summary = t('review.tire.drawingLabel', {
    left: formatAngle(leftDeg),
    right: formatAngle(rightDeg),
    balance: balance ? t('review.tire.balanceSummary', balance) : t('review.tire.uprightSummary'),
  });
  const sideProps = { bandWidthDeg: leanBands.bandWidthDeg, maxTimeS };

  return (
    <View accessible role="img" accessibilityLabel={summary} style={styles.section}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${VIEW.left} ${VIEW.top} ${VIEW.width} ${VIEW.height}`}
      >
        {TIRE_SHAPES.map(shape => (
          <SvgShape key={shape.path} {...shape} />
        ))}
        <TreadSide {...sideProps} sign={-1} timesS={leanBands.leftS} edgeDeg={leftDeg} />
        <TreadSide {...sideProps} sign={1} timesS={leanBands.rightS} edgeDeg={rightDeg} />
        {LABEL_ANGLES_DEG.map(angleDeg => {
          const { x, y } = getPoint(LABEL_RADIUS, angleDeg);
          return <Caption key={angleDeg} x={x} y={y + 4} text={formatAngle(angleDeg)} />;
        })}
        <Text
          y={-14}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={34}
          fill={darkColors.text}
        >
          {balance ? t('review.tire.balance', balance) : t('review.tire.upright')}
        </Text>
        <Caption
          y={5}
          text={
            balance
              ? t('review.tire.balanceCaption')
              : t('review.tire.uprightCaption', { angle: formatAngle(CORNER_LEAN_DEG) })
          }
        />
      </Svg>
    </View>
  );
}

function TreadSide({ sign, timesS, edgeDeg, bandWidthDeg, maxTimeS }) {
  const markerDeg = sign * Math.min(edgeDeg, MAX_ARC_LEAN_DEG);
  const markerStart = getPoint(TREAD_INNER_RADIUS - 17, markerDeg);
  const markerEnd = getPoint(TREAD_OUTER_RADIUS + 1, markerDeg);

  return (
    <>
      {timesS.map((timeS, index) => (
        <Band
          key={index}
          sign={sign}
          startDeg={index * bandWidthDeg}
          endDeg={(index + 1) * bandWidthDeg}
          edgeDeg={edgeDeg}
          barFraction={getBarFraction(timeS, maxTimeS)}
        />
      ))}
      <Line
        x1={markerStart.x}
        y1={markerStart.y}
        x2={markerEnd.x}
        y2={markerEnd.y}
        stroke={darkColors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}

function Band({ sign, startDeg, endDeg, edgeDeg, barFraction }) {
  const color = getLeanColor(startDeg);
  const tread = {
    innerRadius: TREAD_INNER_RADIUS,
    outerRadius: TREAD_OUTER_RADIUS,
    startDeg: sign * (startDeg + TREAD_GAP_DEG),
  };
  const treadEndDeg = endDeg - TREAD_GAP_DEG;

  return (
    <>
      <Sector {...tread} endDeg={sign * treadEndDeg} color={tireColors.unusedTread} />
      {edgeDeg > startDeg + TREAD_GAP_DEG && (
        <Sector {...tread} endDeg={sign * Math.min(treadEndDeg, edgeDeg)} color={color} />
      )}
      {barFraction > 0 && (
        <Sector
          innerRadius={BAR.baseRadius}
          outerRadius={BAR.baseRadius + Math.max(BAR.minLength, barFraction * BAR.maxLength)}
          startDeg={sign * (startDeg + BAR.gapDeg)}
          endDeg={sign * (endDeg - BAR.gapDeg)}
          color={color}
          opacity={0.85}
        />
      )}
    </>
  );
}

function Sector({ innerRadius, outerRadius, startDeg, endDeg, color, opacity }) {
  const path = buildArcPath(
    { x: 0, y: 0, radius: (innerRadius + outerRadius) / 2 },
    startDeg,
    endDeg,
  );
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={outerRadius - innerRadius}
      opacity={opacity}
    />
  );
}

function Caption({ x = 0, y, text }) {
  return (
    <Text
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily={fonts.medium}
      fontSize={12}
      fill={darkColors.secondaryText}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { aspectRatio: VIEW.width / VIEW.height },
});
