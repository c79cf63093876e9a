import { LEAN_COLOR_BAND_DEG } from '../theme/colors';

export const MAX_ARC_LEAN_DEG = 60;
export const ARC_LABEL_ANGLES_DEG = [-60, -40, -20, 0, 20, 40, 60];
const SEGMENT_GAP_DEG = 0.5;

/** The point of `circle` (`{x, y, radius}`) at an angle clockwise from its top. */
export function getArcPoint({ x, y, radius }, angleDeg) {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: x + radius * Math.sin(angleRad), y: y - radius * Math.cos(angleRad) };
}

/** SVG path data along `circle` between two angles less than 180° apart. */
export function buildArcPath(circle, startDeg, endDeg) {
  const start = getArcPoint(circle, startDeg);
  const end = getArcPoint(circle, endDeg);
  return `M${start.x} ${start.y}A${circle.radius} ${circle.radius} 0 0 ${endDeg > startDeg ? 1 : 0} ${end.x} ${end.y}`;
}

/** One segment for each colour band from upright out to `leanDeg` (right positive). */
export function listArcSegments(leanDeg) {
  const sign = Math.sign(leanDeg);
  const limitDeg = Math.min(Math.abs(leanDeg), MAX_ARC_LEAN_DEG);
  const segments = [];
  for (
    let bandStartDeg = 0;
    bandStartDeg + SEGMENT_GAP_DEG < limitDeg;
    bandStartDeg += LEAN_COLOR_BAND_DEG
  ) {
    segments.push({
      startDeg: sign * (bandStartDeg + SEGMENT_GAP_DEG),
      endDeg: sign * Math.min(bandStartDeg + LEAN_COLOR_BAND_DEG - SEGMENT_GAP_DEG, limitDeg),
    });
  }
  return segments;
}

export const FULL_ARC_SEGMENTS = [-MAX_ARC_LEAN_DEG, MAX_ARC_LEAN_DEG].flatMap(listArcSegments);

/** SVG path data for every segment of the gauge along `circle`. */
export function buildFullArcPath(circle) {
  return FULL_ARC_SEGMENTS.map(({ startDeg, endDeg }) =>
    buildArcPath(circle, startDeg, endDeg),
  ).join('');
}
