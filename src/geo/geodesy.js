export const EARTH_RADIUS_M = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** @typedef {{lat: number, lon: number}} Position WGS 84 degrees. */

/** Wraps a longitude, or a difference of two angles, into [-180, 180). */
export function wrapDegrees(angleDeg) {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Great-circle distance between two positions, in metres (haversine). */
export function getDistanceM(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Offset of `position` on the plane tangent at `origin`; accurate within a few kilometres. */
export function getLocalOffset(origin, position) {
  return {
    eastM: wrapDegrees(position.lon - origin.lon) * getMetersPerLongitudeDegree(origin.lat),
    northM: (position.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

/** The inverse of `getLocalOffset`. */
export function offsetPosition(origin, { eastM, northM }) {
  return {
    lat: origin.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / getMetersPerLongitudeDegree(origin.lat)),
  };
}

/** The south-west and north-east corners of the square around a circle. */
export function getCircleBounds(center, radiusM) {
  return [-radiusM, radiusM].map(offsetM =>
    offsetPosition(center, { eastM: offsetM, northM: offsetM }),
  );
}

/** Heading from one position to a nearby one, in [0, 360) degrees clockwise from north. */
export function getHeadingDeg(from, to) {
  const { eastM, northM } = getLocalOffset(from, to);
  return (Math.atan2(eastM, northM) * DEGREES_PER_RADIAN + 360) % 360;
}

export function getMetersPerLongitudeDegree(lat) {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
