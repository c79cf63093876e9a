import { getDistanceM, offsetPosition } from '../src/geo/geodesy';

const INTERVAL_MS = 100;

/**
 * Builds the parts of an analysis that trimming reads, for an upright ride at constant speed along
 * straight lines.
 * @param {{lat: number, lon: number}} origin
 * @param {[number, number][]} waypoints [eastM, northM] from `origin`.
 * @returns {{series: object, ride: object}} As in `Analysis`.
 */
export function buildRouteRide(origin, waypoints, speedMps = 20) {
  const stepM = (speedMps * INTERVAL_MS) / 1000;
  const offsets = waypoints.slice(1).flatMap(([toEastM, toNorthM], legIndex) => {
    const [fromEastM, fromNorthM] = waypoints[legIndex];
    const stepCount = Math.round(Math.hypot(toEastM - fromEastM, toNorthM - fromNorthM) / stepM);
    return Array.from({ length: stepCount }, (_, step) => [
      fromEastM + ((toEastM - fromEastM) * step) / stepCount,
      fromNorthM + ((toNorthM - fromNorthM) * step) / stepCount,
    ]);
  });
  const positions = [...offsets, waypoints.at(-1)].map(([eastM, northM]) =>
    offsetPosition(origin, { eastM, northM }),
  );
  const { length } = positions;
  let distanceM = 0;
  const series = {
    startT: 0,
    intervalMs: INTERVAL_MS,
    length,
    lat: Float64Array.from(positions, ({ lat }) => lat),
    lon: Float64Array.from(positions, ({ lon }) => lon),
    leanDeg: new Float32Array(length),
    speedMps: new Float32Array(length).fill(speedMps),
    accelerationG: new Float32Array(length),
    pitchDeg: new Float32Array(length),
    distanceM: Float32Array.from(positions, (position, index) => {
      distanceM += getDistanceM(positions[index - 1] ?? position, position);
      return distanceM;
    }),
    flags: new Uint8Array(length),
  };
  const [startAt, endAt] = [positions[0], positions.at(-1)];
  return { series, ride: { startAt, endAt, recordedStartAt: startAt, recordedEndAt: endAt } };
}
