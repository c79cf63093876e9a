import { resetPhone } from '../../test/native/mockNativeModules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { createTestServices } from '../../test/createTestServices';
import { animateToRegion } from '../../test/native/fakeMaps';
import { createNativeDriver, createSvgDriver } from '../../test/native/mapDrivers';
import { renderComponent } from '../../test/renderApp';
import { AppProviders } from '../App';
import { NativeMapRenderer } from './NativeMapRenderer';

// At this zoom a point spans 0.0001° of longitude and, on the equator, of latitude: 11.12 m.
const VIEWPORT = {
  center: { lat: 0, lon: 10 },
  zoom: Math.log2(3600000 / 256),
  width: 400,
  height: 300,
};
const NORTH_EAST = { lat: 0.005, lon: 10.01 };
const DEFAULT_PROPS = {
  viewport: VIEWPORT,
  lines: [],
  markers: [],
  circles: [],
  tileUrlTemplate: 'https://tiles.example.com/{z}/{x}/{y}',
  isInteractive: false,
};
const LINES = [
  { points: [VIEWPORT.center, NORTH_EAST], color: '#4A505E', width: 3 },
  { points: [NORTH_EAST, { lat: -0.005, lon: 10 }], color: '#FFD23F', width: 4 },
];

const expectPoint = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
const expectPosition = (lat, lon) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone('ios');
  animateToRegion.mockClear();
});

describe.each([
  ['SVG', createSvgDriver()],
  ['native', createNativeDriver(VIEWPORT)],
])('the contract of the %s renderer', (_, driver) => {
  async function renderMap(props) {
    await renderComponent(<driver.Renderer {...DEFAULT_PROPS} {...props} />);
    driver.finishLoading();
  }

  test('draws lines in order, each in its colour and width', async () => {
    await renderMap({ lines: LINES });

    expect(driver.listLines()).toEqual([
      { points: [expectPoint(200, 150), expectPoint(300, 100)], color: '#4A505E', width: 3 },
      { points: [expectPoint(300, 100), expectPoint(200, 200)], color: '#FFD23F', width: 4 },
    ]);
  });

  test('centres a marker on its position and shows its label', async () => {
    const labelBox = { x: 11, y: -13, width: 70, height: 26 };

    await renderMap({ markers: [{ id: 'left', ...NORTH_EAST, label: '38° left', labelBox }] });

    expect(driver.listMarkerPoints()).toEqual([expectPoint(300, 100)]);
    expect(screen.getByText('38° left')).toBeOnTheScreen();
  });

  test('draws a circle to scale', async () => {
    await renderMap({ circles: [{ id: 'home', ...NORTH_EAST, radiusM: 556, color: '#7C98FF' }] });

    expect(driver.listCircles('#7C98FF')).toEqual([
      { ...expectPoint(300, 100), radius: expect.closeTo(50, 0) },
    ]);
  });

  test.each([
    ['moves the cursor', NORTH_EAST, expectPoint(300, 100)],
    ['hides the cursor', null, null],
  ])('%s with its shared value', async (__, position, expectedPoint) => {
    const cursor = makeMutable(VIEWPORT.center);
    await renderMap({ cursor });
    await advanceTime(200);

    cursor.value = position;
    await advanceTime(200);

    expect(driver.getCursorPoint()).toEqual(expectedPoint);
  });

  test('requests tiles from the template', async () => {
    await renderMap({});

    expect(driver.listTileUrls()[0]).toMatch(/^https:\/\/tiles\.example\.com\//);
  });

  test('requests no tile without a template', async () => {
    await renderMap({ tileUrlTemplate: null });

    expect(driver.listTileUrls()).toEqual([]);
  });

  test('reports the position of a press', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    driver.press({ x: 300, y: 100 });

    expect(onPress).toHaveBeenCalledWith(expectPosition(0.005, 10.01));
  });

  test('reports the viewport after a drag', async () => {
    const onViewportChange = jest.fn();
    await renderMap({ isInteractive: true, onViewportChange });

    driver.drag(-100, 50);

    expect(onViewportChange).toHaveBeenLastCalledWith({
      ...VIEWPORT,
      center: expectPosition(0.005, 10.01),
      zoom: expect.closeTo(VIEWPORT.zoom, 6),
    });
  });
});

describe('the native renderer', () => {
  const services = createTestServices();
  const driver = createNativeDriver(VIEWPORT);
  const buildMap = props => <NativeMapRenderer {...DEFAULT_PROPS} {...props} />;
  const renderMap = props => renderComponent(buildMap(props), services);
  const updateMap = props =>
    screen.rerender(<AppProviders services={services}>{buildMap(props)}</AppProviders>);
  const getMapProps = () => screen.getByTestId('native-map').props;

  test('starts on the region that the viewport shows', async () => {
    await renderMap({});

    expect(getMapProps().initialRegion).toEqual({
      latitude: expect.closeTo(0, 6),
      longitude: 10,
      latitudeDelta: expect.closeTo(0.03, 6),
      longitudeDelta: expect.closeTo(0.04, 6),
    });
  });

  test('follows a viewport from the zoom buttons', async () => {
    await renderMap({});
    driver.finishLoading();

    updateMap({ viewport: { ...VIEWPORT, center: NORTH_EAST, zoom: VIEWPORT.zoom + 1 } });

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({
      longitude: 10.01,
      longitudeDelta: expect.closeTo(0.02, 6),
    });
  });

  test('does not send back a viewport that a gesture produced', async () => {
    const onViewportChange = jest.fn();
    await renderMap({ isInteractive: true, onViewportChange });
    driver.finishLoading();
    driver.drag(-100, 50);
    animateToRegion.mockClear();

    updateMap({ viewport: { ...onViewportChange.mock.lastCall[0] } });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('keeps the zoom of a region that crosses the 180th meridian', async () => {
    const onViewportChange = jest.fn();
    await renderMap({ isInteractive: true, onViewportChange });
    driver.finishLoading();

    fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', {
      latitude: 0,
      longitude: 180,
      latitudeDelta: 0.03,
      longitudeDelta: 0.04 - 360,
    });

    expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(VIEWPORT.zoom);
  });

  test('hides the base map and keeps the tiles under the track', async () => {
    resetPhone('android');

    await renderMap({ lines: LINES });

    expect(getMapProps().mapType).toBe('none');
    expect(screen.getByTestId('native-map').children[0].props).toMatchObject({
      shouldReplaceMapContent: true,
      zIndex: -1,
    });
  });

  test('falls back to SVG when the map is not ready in time', async () => {
    await renderMap({ lines: LINES });

    await advanceTime(5000);

    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(createSvgDriver().listLines()).toHaveLength(2);
  });

  test('keeps a map that became ready', async () => {
    await renderMap({});
    driver.finishLoading();

    await advanceTime(5000);

    expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  });
});
