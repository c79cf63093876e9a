import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { addAlpha, mapColors } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { AppText } from '../AppText';

const DOT_RADIUS = 6;
export const CURSOR_SIZE = 32;

/** The size of a marker's graphic. The marker's position is at its centre. */
export function getMarkerSize({ labelBox }) {
  const { x = 0, y = 0, width = 0, height = 0 } = labelBox ?? {};
  const dotExtent = DOT_RADIUS + 2;
  return {
    width: 2 * Math.ceil(Math.max(dotExtent, -x, x + width)),
    height: 2 * Math.ceil(Math.max(dotExtent, -y, y + height)),
  };
}

/** A marker's dot, with its label and the line to it. Both map renderers draw it. */
export function MarkerGraphic({ marker }) {
  const { color = mapColors.marker, label, labelBox } = marker;
  const size = getMarkerSize(marker);
  const centerX = size.width / 2;
  const centerY = size.height / 2;

  // A native marker measures its first child, and Fabric would flatten a view that only has a size.
  return (
    <View collapsable={false} style={size}>
      <Svg {...size}>
        {labelBox && (
          <Line
            x1={centerX}
            y1={centerY}
            x2={centerX + labelBox.x + labelBox.width / 2}
            y2={centerY + labelBox.y + labelBox.height / 2}
            stroke={color}
            strokeWidth={1.5}
          />
        )}
        <Circle
          cx={centerX}
          cy={centerY}
          r={DOT_RADIUS}
          fill={color}
          stroke={mapColors.background}
          strokeWidth={2.5}
        />
      </Svg>
      {labelBox && (
        <View
          style={[
            styles.label,
            {
              left: centerX + labelBox.x,
              top: centerY + labelBox.y,
              width: labelBox.width,
              height: labelBox.height,
              backgroundColor: color,
            },
          ]}
        >
          <AppText
            variant="strongLabel"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.labelText}
          >
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The moving marker, `CURSOR_SIZE` points square. */
export function CursorGraphic() {
  const center = CURSOR_SIZE / 2;
  return (
    <Svg width={CURSOR_SIZE} height={CURSOR_SIZE}>
      <Circle cx={center} cy={center} r={center} fill={addAlpha(mapColors.marker, 0.2)} />
      <Circle
        cx={center}
        cy={center}
        r={7.5}
        fill={mapColors.cursor}
        stroke={mapColors.marker}
        strokeWidth={3}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelText: { color: mapColors.markerText },
});
