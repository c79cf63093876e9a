import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import {
  CURSOR_SIZE,
  getMarkerSize,
  MarkerGraphic,
} from '../../src/components/RideMap/MarkerGraphic';
import { SvgMapRenderer } from '../../src/components/RideMap/SvgMapRenderer';
import {
  createProjection,
  getMetersPerPoint,
  panViewport,
  unprojectPoint,
} from '../../src/geo/viewport';
import { toCoordinate, toPosition, toRegion } from '../../src/platform/NativeMap/regions';
import { NativeMapRenderer } from '../../src/platform/NativeMapRenderer';

// Each driver reads what its renderer draws, in points from the viewport's top left corner, and
// sends it the events of a rider's finger.

const listElements = type => screen.UNSAFE_queryAllByType(type);
const listProps = type => listElements(type).map(element => element.props);

function findAncestor(element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}

function parsePoints(pathData) {
  return pathData.split('L').map(pair => {
    const [x, y] = pair.split(' ').map(Number);
    return { x, y };
  });
}

export function createSvgDriver() {
  return {
    Renderer: SvgMapRenderer,
    finishLoading: () => {},
    listLines: () =>
      listProps(Path).flatMap(({ d, stroke, strokeWidth }) =>
        d
          .split('M')
          .slice(1)
          .map(pathData => ({ points: parsePoints(pathData), color: stroke, width: strokeWidth })),
      ),
    listCircles: color =>
      listProps(Circle)
        .filter(({ stroke }) => stroke === color)
        .map(({ cx, cy, r }) => ({ x: cx, y: cy, radius: r })),
    listMarkerPoints: () =>
      listElements(MarkerGraphic).map(element => {
        const { left, top } = Object.assign(
          {},
          ...findAncestor(element, ({ props }) => Array.isArray(props.style)).props.style,
        );
        const { width, height } = getMarkerSize(element.props.marker);
        return { x: left + width / 2, y: top + height / 2 };
      }),
    getCursorPoint() {
      const { opacity, transform } = getAnimatedStyle(
        screen.getByTestId('map-cursor', { includeHiddenElements: true }),
      );
      const { translateX, translateY } = Object.assign({}, ...transform);
      return opacity === 0
        ? null
        : { x: translateX + CURSOR_SIZE / 2, y: translateY + CURSOR_SIZE / 2 };
    },
    listTileUrls: () => listProps(Image).map(({ source }) => source.uri),
    press: point =>
      act(() =>
        fireGestureHandler(getByGestureTestId('map-tap'), [
          { state: State.BEGAN },
          { state: State.ACTIVE, ...point },
          { state: State.END },
        ]),
      ),
    drag: (translationX, translationY) =>
      act(() =>
        fireGestureHandler(getByGestureTestId('map-pan'), [
          { state: State.BEGAN },
          { state: State.ACTIVE, translationX: 0, translationY: 0 },
          { state: State.ACTIVE, translationX, translationY },
          { state: State.END },
        ]),
      ),
  };
}

export function createNativeDriver(viewport) {
  const projectCoordinate = coordinate => createProjection(viewport)(toPosition(coordinate));
  const sendEvent = (name, event) => fireEvent(screen.getByTestId('native-map'), name, event);

  return {
    Renderer: NativeMapRenderer,
    finishLoading: () => listProps('MapView').forEach(({ onMapReady }) => act(onMapReady)),
    listLines: () =>
      listProps('MapPolyline')
        .sort((first, second) => first.zIndex - second.zIndex)
        .map(({ coordinates, strokeColor, strokeWidth }) => ({
          points: coordinates.map(projectCoordinate),
          color: strokeColor,
          width: strokeWidth,
        })),
    listCircles: color =>
      listProps('MapCircle')
        .filter(({ strokeColor }) => strokeColor === color)
        .map(({ center, radius }) => ({
          ...projectCoordinate(center),
          radius: radius / getMetersPerPoint(viewport),
        })),
    listMarkerPoints: () =>
      listElements(MarkerGraphic).map(element =>
        projectCoordinate(
          findAncestor(element, ({ type }) => type === 'MapMarker').props.coordinate,
        ),
      ),
    getCursorPoint() {
      const marker = screen.queryByTestId('map-cursor');
      return marker && projectCoordinate(marker.props.coordinate);
    },
    listTileUrls: () => listProps('MapUrlTile').map(({ urlTemplate }) => urlTemplate),
    press: point =>
      sendEvent('press', {
        nativeEvent: { coordinate: toCoordinate(unprojectPoint(viewport, point)) },
      }),
    drag: (deltaX, deltaY) =>
      sendEvent('regionChangeComplete', toRegion(panViewport(viewport, deltaX, deltaY))),
  };
}
