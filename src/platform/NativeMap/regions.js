import { TILE_SIZE, unprojectPoint } from '../../geo/viewport';

/** @returns {{latitude: number, longitude: number}} A position as react-native-maps takes it. */
export function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function toPosition({ latitude, longitude }) {
  return { lat: latitude, lon: longitude };
}

/** The region, as a centre and spans in degrees, that a viewport shows. */
export function toRegion(viewport) {
  const northLat = unprojectPoint(viewport, { x: 0, y: 0 }).lat;
  const southLat = unprojectPoint(viewport, { x: 0, y: viewport.height }).lat;
  return {
    latitude: (northLat + southLat) / 2,
    longitude: viewport.center.lon,
    latitudeDelta: northLat - southLat,
    longitudeDelta: (360 * viewport.width) / (TILE_SIZE * 2 ** viewport.zoom),
  };
}

export function toViewport(region, { width, height }) {
  // Android reports a negative span for a region that crosses the 180th meridian.
  const spanDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = Math.log2((360 * width) / (TILE_SIZE * spanDeg));
  return { center: toPosition(region), zoom, width, height };
}
