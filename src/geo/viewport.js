import { DEGREES_PER_RADIAN, EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapDegrees } from './geodesy';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 18.5;
const MAX_LATITUDE_DEG = 85;

/**
 * @typedef {object} Viewport A Web Mercator view.
 * @property {import('./geodesy').Position} center
 * @property {number} zoom The world is `TILE_SIZE * 2 ** zoom` points wide.
 * @property {number} width In points.
 * @property {number} height In points.
 */

/** Position on the world square: x from 0 (west) to 1, y from 0 (north) to 1. */
export function toWorldPoint({ lat, lon }) {
  const latRad = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat)) * RADIANS_PER_DEGREE;
  return { x: (lon + 180) / 360, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

function fromWorldPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * DEGREES_PER_RADIAN,
    lon: wrapDegrees(x * 360 - 180),
  };
}

/**
 * Returns a worklet that maps a position to points from the viewport's top left corner.
 * Longitudes are taken relative to the centre, so a track may cross the 180th meridian.
 */
export function createProjection({ center, zoom, width, height }) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const centerY = toWorldPoint(center).y;
  const centerLon = center.lon;
  return function projectPosition(position) {
    'worklet';
    const turns = (position.lon - centerLon) / 360;
    const y = 0.5 - Math.asinh(Math.tan((position.lat * Math.PI) / 180)) / (2 * Math.PI);
    return {
      x: width / 2 + (turns - Math.round(turns)) * worldSize,
      y: height / 2 + (y - centerY) * worldSize,
    };
  };
}

/** The position under a point of the viewport. */
export function unprojectPoint({ center, zoom, width, height }, { x, y }) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const worldCenter = toWorldPoint(center);
  return fromWorldPoint({
    x: worldCenter.x + (x - width / 2) / worldSize,
    y: worldCenter.y + (y - height / 2) / worldSize,
  });
}

/** Ground distance that one point covers at the viewport's centre. */
export function getMetersPerPoint({ center, zoom }) {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (TILE_SIZE * 2 ** zoom);
}

/** Moves the map's content by a distance in points. */
export function panViewport(viewport, deltaX, deltaY) {
  const centerPoint = { x: viewport.width / 2 - deltaX, y: viewport.height / 2 - deltaY };
  return { ...viewport, center: unprojectPoint(viewport, centerPoint) };
}

/** Scales the map by `scale`, keeping the position under `focus` (default: the centre) in place. */
export function zoomViewport(
  viewport,
  scale,
  focus = { x: viewport.width / 2, y: viewport.height / 2 },
) {
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, viewport.zoom + Math.log2(scale)));
  const centeredOnFocus = { ...viewport, zoom, center: unprojectPoint(viewport, focus) };
  return panViewport(centeredOnFocus, focus.x - viewport.width / 2, focus.y - viewport.height / 2);
}

/**
 * The closest viewport that shows all `positions` inside `padding` (`{top, right, bottom, left}`).
 * Without positions it shows the world.
 */
export function fitViewport(positions, { width, height }, padding) {
  if (positions.length === 0) {
    return { center: { lat: 30, lon: 0 }, zoom: MIN_ZOOM, width, height };
  }
  const referenceLon = positions[0].lon;
  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of positions) {
    const unwrappedLon = referenceLon + wrapDegrees(lon - referenceLon);
    west = Math.min(west, unwrappedLon);
    east = Math.max(east, unwrappedLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const topLeft = toWorldPoint({ lat: north, lon: west });
  const bottomRight = toWorldPoint({ lat: south, lon: east });
  const worldSize = Math.min(
    Math.max(1, width - padding.left - padding.right) / (bottomRight.x - topLeft.x),
    Math.max(1, height - padding.top - padding.bottom) / (bottomRight.y - topLeft.y),
  );
  const centered = {
    center: fromWorldPoint({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE)),
    width,
    height,
  };
  return panViewport(
    centered,
    (padding.left - padding.right) / 2,
    (padding.top - padding.bottom) / 2,
  );
}
