import { offsetPosition } from './geodesy';
import {
  createProjection,
  fitViewport,
  getMetersPerPoint,
  panViewport,
  unprojectPoint,
  zoomViewport,
} from './viewport';

const SIZE = { width: 400, height: 300 };
const PADDING = { top: 50, right: 20, bottom: 10, left: 20 };
const VIEWPORT = { center: { lat: 46, lon: 10 }, zoom: 14, ...SIZE };

test('projects a distance on the ground at the map scale', () => {
  const position = offsetPosition(VIEWPORT.center, {
    eastM: 100 * getMetersPerPoint(VIEWPORT),
    northM: 0,
  });

  expect(createProjection(VIEWPORT)(position).x).toBeCloseTo(300, 3);
});

test('unprojects a projected position to itself', () => {
  const position = { lat: 46.003, lon: 9.995 };

  const actual = unprojectPoint(VIEWPORT, createProjection(VIEWPORT)(position));

  expect(actual).toEqual({
    lat: expect.closeTo(position.lat, 8),
    lon: expect.closeTo(position.lon, 8),
  });
});

test('fits a tall track between the top and bottom padding', () => {
  const positions = [
    { lat: 46.1, lon: 10 },
    { lat: 46, lon: 10.01 },
  ];

  const points = positions.map(createProjection(fitViewport(positions, SIZE, PADDING)));

  expect(points.map(point => Math.round(point.y))).toEqual([50, 290]);
});

test('fits a track across the 180th meridian the short way round', () => {
  const positions = [
    { lat: -17, lon: 179.99 },
    { lat: -17, lon: -179.99 },
  ];

  const points = positions.map(createProjection(fitViewport(positions, SIZE, PADDING)));

  expect(points.map(point => Math.round(point.x))).toEqual([20, 380]);
});

test('fits a single position at a finite zoom', () => {
  expect(fitViewport([VIEWPORT.center], SIZE, PADDING).zoom).toBeLessThan(20);
});

test('pans the content by the dragged distance', () => {
  const actual = createProjection(panViewport(VIEWPORT, 30, -40))(VIEWPORT.center);

  expect(actual).toEqual({ x: expect.closeTo(230, 4), y: expect.closeTo(110, 4) });
});

test('keeps the position under the focus in place while zooming', () => {
  const focus = { x: 40, y: 250 };

  const actual = createProjection(zoomViewport(VIEWPORT, 4, focus))(
    unprojectPoint(VIEWPORT, focus),
  );

  expect(actual).toEqual({ x: expect.closeTo(40, 4), y: expect.closeTo(250, 4) });
});
