import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { buildLinePath } from './scales';

// Leaves room for the line's width and the cursor's dot at the ends of the y range.
const INSET = 6;

/** The drawing area of a LineChart. */
export function Plot({ size, xValues, lines, yRange, guides, bands, cursorIndex }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height } = size;
  const xSpan = xValues[xValues.length - 1] - xValues[0] || 1;
  const toPlotX = x => ((x - xValues[0]) / xSpan) * width;
  const toPlotY = y =>
    height - INSET - ((y - yRange.min) / (yRange.max - yRange.min)) * (height - 2 * INSET);
  const paths = lines.map(line => buildLinePath(xValues, line.values, { toPlotX, toPlotY }));
  const baselineY = toPlotY(Math.max(yRange.min, Math.min(0, yRange.max)));
  const [mainLine] = lines;
  const cursorValue = mainLine.values[cursorIndex];

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={mainLine.color} stopOpacity={0.32} />
          <Stop offset="1" stopColor={mainLine.color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {bands.map(({ startX, endX, color }, index) => (
        <Rect
          key={index}
          x={toPlotX(startX)}
          width={toPlotX(endX) - toPlotX(startX)}
          height={height}
          fill={color}
          opacity={0.16}
        />
      ))}
      {[toPlotY(yRange.max), baselineY].map((y, index) => (
        <Line key={index} x2={width} y1={y} y2={y} stroke={colors.divider} />
      ))}
      {guides.map(({ x, color }, index) => (
        <Line
          key={index}
          x1={toPlotX(x)}
          x2={toPlotX(x)}
          y2={height}
          stroke={color}
          strokeDasharray={[2, 4]}
          opacity={0.75}
        />
      ))}
      {mainLine.values.every(Number.isFinite) && (
        <Path d={`${paths[0]}V${baselineY}H0Z`} fill={`url(#${gradientId})`} />
      )}
      {lines
        .map((line, index) => (
          <Path
            key={index}
            d={paths[index]}
            fill="none"
            stroke={line.color}
            strokeWidth={line.isDashed ? 1.5 : 2.5}
            strokeDasharray={line.isDashed ? [4, 4] : undefined}
            strokeLinejoin="round"
          />
        ))
        .reverse()}
      {Number.isFinite(cursorValue) && (
        <>
          <Line
            x1={toPlotX(xValues[cursorIndex])}
            x2={toPlotX(xValues[cursorIndex])}
            y2={height}
            stroke={colors.text}
          />
          <Circle
            cx={toPlotX(xValues[cursorIndex])}
            cy={toPlotY(cursorValue)}
            r={5}
            fill={mainLine.color}
            stroke={colors.text}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
