import polyline from '@mapbox/polyline';
import { buildTrack } from '../analysis/buildTrack';
import { SERIES_FLAGS } from '../analysis/seriesFlags';
import { POLYLINE_PRECISION } from './buildSharedRide';

const MAX_DISPLAY_POINT_COUNT = 2000;
const SECTION_SEPARATOR = { lat: 0, lon: 0, leanDeg: 0 };

/**
 * Decodes a shared ride's `track` into sections of points.
 * @returns {{t: number, lat: number, lon: number, leanDeg: number, speedMps: number}[][]}
 */
export function decodeSharedTrack(track) {
  return track.map(section =>
    polyline.decode(section.polyline, POLYLINE_PRECISION).map(([lat, lon], index) => ({
      t: section.timestampMs[index],
      lat,
      lon,
      leanDeg: section.leanDeg[index],
      speedMps: section.speedMps[index],
    })),
  );
}

/** Decodes a shared ride's `track` for `RideMap`, keeping the road's shape and the lean peaks. */
export function buildSharedDisplayTrack(track) {
  const points = decodeSharedTrack(track).flatMap(section => [...section, SECTION_SEPARATOR]);
  // With these times, the `t` of a simplified point is its index in `points`.
  const series = {
    startT: 0,
    intervalMs: 1,
    length: points.length,
    lat: points.map(point => point.lat),
    lon: points.map(point => point.lon),
    leanDeg: points.map(point => point.leanDeg),
    flags: points.map(point => (point === SECTION_SEPARATOR ? SERIES_FLAGS.GPS_GAP : 0)),
  };
  return buildTrack(series, MAX_DISPLAY_POINT_COUNT).map(section =>
    section.map(({ t }) => points[t]),
  );
}
