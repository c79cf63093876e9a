/** @typedef {{x: number, y: number, z: number}} Vector */
/** @typedef {{forward: Vector, left: Vector, up: Vector}} Axes Bike axes in the device frame. */

export function dot(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function cross(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function scale(vector, factor) {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** `base + factor·vector`. */
export function addScaled(base, vector, factor) {
  return {
    x: base.x + vector.x * factor,
    y: base.y + vector.y * factor,
    z: base.z + vector.z * factor,
  };
}

export function getNorm({ x, y, z }) {
  return Math.sqrt(x * x + y * y + z * z);
}

export function normalize(vector) {
  return scale(vector, 1 / getNorm(vector));
}

export function getAngleRad(first, second) {
  return Math.atan2(getNorm(cross(first, second)), dot(first, second));
}

/** Right-handed axes with the given `up`, and `forward` as near to `forwardHint` as that allows. */
export function createAxes(up, forwardHint) {
  const left = normalize(cross(up, forwardHint));
  return { forward: cross(left, up), left, up };
}

/** Coordinates of a device-frame vector along `axes`. */
export function projectOnAxes({ x, y, z }, { forward, left, up }) {
  return {
    x: x * forward.x + y * forward.y + z * forward.z,
    y: x * left.x + y * left.y + z * left.z,
    z: x * up.x + y * up.y + z * up.z,
  };
}

/** The unit quaternion, with `w` ≥ 0, that rotates device-frame vectors into the bike frame. */
export function convertAxesToQuaternion({ forward, left, up }) {
  // Each row is the quaternion times four of one component; the longest is the best conditioned.
  const rows = [
    [1 + forward.x + left.y + up.z, up.y - left.z, forward.z - up.x, left.x - forward.y],
    [up.y - left.z, 1 + forward.x - left.y - up.z, forward.y + left.x, forward.z + up.x],
    [forward.z - up.x, forward.y + left.x, 1 - forward.x + left.y - up.z, left.z + up.y],
    [left.x - forward.y, forward.z + up.x, left.z + up.y, 1 - forward.x - left.y + up.z],
  ];
  const row = rows.reduce((best, next) =>
    Math.hypot(...next) > Math.hypot(...best) ? next : best,
  );
  const norm = Math.hypot(...row) * (row[0] < 0 ? -1 : 1);
  const [w, x, y, z] = row.map(value => value / norm);
  return { w, x, y, z };
}
