/** @typedef {{w: number, x: number, y: number, z: number}} Quaternion Unit length. */

export const X_AXIS = { x: 1, y: 0, z: 0 };
export const Y_AXIS = { x: 0, y: 1, z: 0 };
export const Z_AXIS = { x: 0, y: 0, z: 1 };

/** Right-handed rotation by `angleRad` about the unit vector `axis`. */
export function createRotation(axis, angleRad) {
  const sine = Math.sin(angleRad / 2);
  return { w: Math.cos(angleRad / 2), x: axis.x * sine, y: axis.y * sine, z: axis.z * sine };
}

/** The Hamilton product: rotates by `a`, then by `b` about the rotated axes. */
export function composeRotations(a, b) {
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

/** Rz(yaw) · Ry(pitch) · Rx(roll). */
export function createEulerRotation(yawRad, pitchRad, rollRad) {
  return composeRotations(
    composeRotations(createRotation(Z_AXIS, yawRad), createRotation(Y_AXIS, pitchRad)),
    createRotation(X_AXIS, rollRad),
  );
}

export function invertRotation({ w, x, y, z }) {
  return { w, x: -x, y: -y, z: -z };
}

export function rotateVector({ w, x, y, z }, vector) {
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
}
