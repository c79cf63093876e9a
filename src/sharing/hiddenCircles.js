import { offsetPosition } from '../geo/geodesy';

/**
 * A hidden circle is this much larger than the rider's own and its centre is offset by up to this
 * much, so it always contains the rider's circle and its cut points do not reveal that centre.
 */
export const MAX_OFFSET_M = 150;

// Covers polyline rounding (0.8 m at precision 5) and the error of the tangent-plane projection.
const ROUNDING_MARGIN_M = 5;

/** @typedef {{eastM: number, northM: number}} Offset */
/** @typedef {{lat: number, lon: number, radiusM: number}} Circle */

/**
 * Maps two independent uniform numbers in [0, 1) to an offset uniform over the disc of radius
 * MAX_OFFSET_M.
 * @returns {Offset}
 */
export function createOffset(areaFraction, angleFraction) {
  const distanceM = MAX_OFFSET_M * Math.sqrt(areaFraction);
  const angleRad = 2 * Math.PI * angleFraction;
  return { eastM: distanceM * Math.sin(angleRad), northM: distanceM * Math.cos(angleRad) };
}

/**
 * Returns the circles to remove from a ride: one for each zone, and one around each of the
 * recorded and the cropped ends. Throws on a non-finite input, which would otherwise hide nothing.
 * @param {object} analyzedRide `Analysis.ride`. Its ends are null only when it has no fix at all.
 * @param {{trimM: number, endpointOffset: Offset, zones: (Circle & {offset: Offset})[]}} privacy
 * @returns {Circle[]}
 */
export function getHiddenCircles(analyzedRide, { trimM, endpointOffset, zones }) {
  const { recordedStartAt, recordedEndAt, startAt, endAt } = analyzedRide;
  const endpoints = [recordedStartAt, recordedEndAt, startAt, endAt].filter(end => end !== null);
  return [
    ...endpoints.map(endpoint => createHiddenCircle(endpoint, trimM, endpointOffset)),
    ...zones.map(zone => createHiddenCircle(zone, zone.radiusM, zone.offset)),
  ];
}

function createHiddenCircle(center, radiusM, offset) {
  if (![center.lat, center.lon, radiusM, offset.eastM, offset.northM].every(Number.isFinite)) {
    throw new RangeError(`center, offset and radiusM must be finite; radiusM is ${radiusM}`);
  }
  return {
    ...offsetPosition(center, offset),
    radiusM: radiusM + MAX_OFFSET_M + ROUNDING_MARGIN_M,
  };
}
