import { useId, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Pattern, Rect } from 'react-native-svg';
import {
  createProjection,
  getMetersPerPoint,
  panViewport,
  unprojectPoint,
  zoomViewport,
} from '../../geo/viewport';
import { addAlpha, mapColors } from '../../theme/colors';
import { LinePaths } from './LinePaths';
import { listTiles } from './listTiles';
import { CURSOR_SIZE, CursorGraphic, getMarkerSize, MarkerGraphic } from './MarkerGraphic';

const GRID_SPACING = 22;
const MAX_PATH_ZOOM_DIFFERENCE = 1.5;

/**
 * @typedef {object} MapRendererProps What RideMap hands to either renderer.
 * @property {import('../../geo/viewport').Viewport} viewport The view to show; it fills the parent.
 * @property {{points: object[], color: string, width: number}[]} lines In drawing order.
 * @property {object[]} markers Each `{id, lat, lon}`, drawn by MarkerGraphic.
 * @property {{id: string, lat: number, lon: number, radiusM: number, color: string}[]} circles
 * @property {object} [cursor] A shared value that holds a position, or null to hide the cursor.
 * @property {string|null} tileUrlTemplate Null leaves the background plain.
 * @property {boolean} isInteractive Whether gestures pan and zoom.
 * @property {(viewport: object) => void} onViewportChange Called after a gesture moved the view.
 * @property {(position: object) => void} [onPress]
 */

/** @param {MapRendererProps} props */
export function SvgMapRenderer({
  viewport,
  lines,
  markers,
  circles,
  cursor,
  tileUrlTemplate,
  isInteractive,
  onViewportChange,
  onPress,
}) {
  const projectPosition = useMemo(() => createProjection(viewport), [viewport]);
  const gesture = useMapGesture({ viewport, isInteractive, onViewportChange, onPress });
  const size = { width: viewport.width, height: viewport.height };

  const layers = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <DotGrid size={size} />
      {tileUrlTemplate && <Tiles viewport={viewport} urlTemplate={tileUrlTemplate} />}
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {circles.map(circle => {
          const { x, y } = projectPosition(circle);
          const radius = circle.radiusM / getMetersPerPoint({ ...viewport, center: circle });
          return (
            <Circle
              key={circle.id}
              cx={x}
              cy={y}
              r={radius}
              fill={addAlpha(circle.color, 0.18)}
              stroke={circle.color}
              strokeWidth={2}
            />
          );
        })}
        <TransformedLines lines={lines} viewport={viewport} projectPosition={projectPosition} />
      </Svg>
      {markers.map(marker => {
        const { x, y } = projectPosition(marker);
        const { width, height } = getMarkerSize(marker);
        return (
          <View
            key={marker.id}
            style={[styles.overlay, { left: x - width / 2, top: y - height / 2 }]}
          >
            <MarkerGraphic marker={marker} />
          </View>
        );
      })}
      {cursor && <Cursor cursor={cursor} projectPosition={projectPosition} />}
    </View>
  );

  return isInteractive || onPress ? (
    <GestureDetector gesture={gesture}>{layers}</GestureDetector>
  ) : (
    layers
  );
}

function useMapGesture({ viewport, isInteractive, onViewportChange, onPress }) {
  // Several gesture events can arrive between two renders, and each builds on the one before.
  const latestViewport = useRef(viewport);
  useLayoutEffect(() => {
    latestViewport.current = viewport;
  }, [viewport]);

  function changeViewport(nextViewport) {
    latestViewport.current = nextViewport;
    onViewportChange(nextViewport);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(event =>
      changeViewport(panViewport(latestViewport.current, event.changeX, event.changeY)),
    );
  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      changeViewport(zoomViewport(latestViewport.current, scaleChange, { x: focalX, y: focalY })),
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(10)
    .runOnJS(true)
    .onStart(event => onPress?.(unprojectPoint(latestViewport.current, event)));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Projects the lines once for each range of zoom, and follows gestures with a transform. */
function TransformedLines({ lines, viewport, projectPosition }) {
  const [pathViewport, setPathViewport] = useState(viewport);
  if (Math.abs(viewport.zoom - pathViewport.zoom) > MAX_PATH_ZOOM_DIFFERENCE) {
    setPathViewport(viewport);
  }
  const scale = 2 ** (viewport.zoom - pathViewport.zoom);
  const center = projectPosition(pathViewport.center);
  const left = center.x - (scale * pathViewport.width) / 2;
  const top = center.y - (scale * pathViewport.height) / 2;

  return (
    <G transform={`translate(${left} ${top}) scale(${scale})`}>
      <LinePaths lines={lines} viewport={pathViewport} scale={scale} />
    </G>
  );
}

function DotGrid({ size }) {
  const patternId = useId();
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={GRID_SPACING}
          height={GRID_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={GRID_SPACING / 2} cy={GRID_SPACING / 2} r={1} fill={mapColors.grid} />
        </Pattern>
      </Defs>
      <Rect {...size} fill={`url(#${patternId})`} />
    </Svg>
  );
}

function Tiles({ viewport, urlTemplate }) {
  return listTiles(viewport, urlTemplate).map(({ key, url, left, top, size }) => (
    <Image
      key={key}
      aria-hidden
      source={{ uri: url }}
      style={[styles.overlay, { left, top, width: size, height: size }]}
    />
  ));
}

function Cursor({ cursor, projectPosition }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = cursor.value ? projectPosition(cursor.value) : { x: 0, y: 0 };
    return {
      opacity: cursor.value ? 1 : 0,
      transform: [{ translateX: x - CURSOR_SIZE / 2 }, { translateY: y - CURSOR_SIZE / 2 }],
    };
  });

  return (
    <Animated.View testID="map-cursor" style={[styles.overlay, animatedStyle]}>
      <CursorGraphic />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
