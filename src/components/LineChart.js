import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { AppText } from './AppText';
import { Plot } from './LineChart/Plot';
import { findNearestIndex, getRoundedRange } from './LineChart/scales';
import { useLayoutSize } from './useLayoutSize';

const AXIS_WIDTH = 30;

/**
 * Lines over a shared x axis, for dark surfaces. The first line is filled and carries the cursor.
 * @param {object} props
 * @param {string} props.title With the unit: "Lean, °".
 * @param {number[]} props.xValues Ascending.
 * @param {{values: number[], color: string, isDashed?: boolean, label?: string}[]} props.lines
 *   Plain arrays as long as `xValues`. A labelled line appears in the legend.
 * @param {number} props.yStep The y range is rounded outward to multiples of it.
 * @param {{x: number, color: string}[]} [props.guides] Dotted verticals.
 * @param {{startX: number, endX: number, color: string}[]} [props.bands] Shaded spans.
 * @param {string[]} [props.xLabels] Spread evenly under the plot.
 * @param {number|null} [props.cursorIndex] An index into `xValues`.
 * @param {string} props.accessibilityLabel A spoken summary.
 */
export function LineChart({
  title,
  xValues,
  lines,
  yStep,
  includesZero = true,
  formatValue = value => String(Math.round(value)),
  guides = [],
  bands = [],
  xLabels,
  height = 96,
  cursorIndex = null,
  onCursorChange,
  accessibilityLabel,
}) {
  const [size, handleLayout] = useLayoutSize();
  const yRange = getRoundedRange(
    lines.flatMap(line => line.values).concat(includesZero ? 0 : []),
    yStep,
  );
  const cursorValue = lines[0].values[cursorIndex];

  function handleTouch(event) {
    const xSpan = xValues[xValues.length - 1] - xValues[0];
    onCursorChange?.(findNearestIndex(xValues, xValues[0] + (event.x / size.width) * xSpan));
  }

  // The offsets leave vertical drags to the scroll view around the chart.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(handleTouch),
  );

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.chart}>
      <View style={styles.header}>
        <AppText variant="overline" style={{ color: lines[0].color }}>
          {title}
        </AppText>
        <AppText variant="strongLabel" style={styles.readout}>
          {Number.isFinite(cursorValue) ? formatValue(cursorValue) : ' '}
        </AppText>
      </View>
      <View style={[styles.body, { height }]}>
        <View style={styles.yAxis}>
          <AxisLabel text={formatValue(yRange.max)} />
          <AxisLabel text={formatValue(yRange.min)} />
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} onLayout={handleLayout} style={styles.plot}>
            {size && xValues.length > 1 && (
              <Plot
                size={size}
                xValues={xValues}
                lines={lines}
                yRange={yRange}
                guides={guides}
                bands={bands}
                cursorIndex={cursorIndex}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      {xLabels && (
        <View style={styles.xAxis}>
          {xLabels.map((text, index) => (
            <AxisLabel key={index} text={text} />
          ))}
        </View>
      )}
      <Legend lines={lines.filter(line => line.label)} />
    </View>
  );
}

function AxisLabel({ text }) {
  return (
    <AppText variant="caption" tone="secondaryText" allowFontScaling={false} numberOfLines={1}>
      {text}
    </AppText>
  );
}

function Legend({ lines }) {
  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {lines.map(({ label, color, isDashed }, index) => (
        <View key={index} style={styles.legendEntry}>
          <Svg width={16} height={4}>
            <Line
              x2={16}
              y1={2}
              y2={2}
              stroke={color}
              strokeWidth={2.5}
              strokeDasharray={isDashed ? [4, 2] : undefined}
            />
          </Svg>
          <AppText variant="label" tone="secondaryText" style={styles.legendText}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  readout: { fontVariant: ['tabular-nums'] },
  body: { flexDirection: 'row' },
  yAxis: { width: AXIS_WIDTH, justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden' },
  xAxis: { marginLeft: AXIS_WIDTH, flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, paddingTop: 4 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
});
