import { getLocalOffset, RADIANS_PER_DEGREE } from '../../geo/geodesy';

const ARC_POINT_COUNT = 9;

/**
 * A corner's line as a rider meets it, entering upward, centred in a square of `size` less `inset`.
 * A corner without a path is drawn as a circular arc through its change of heading.
 * @returns {{x: number, y: number}[]} With y pointing down.
 */
export function buildCornerShape(corner, { size, inset }) {
  const points = corner.path ? rotateToEntry(corner) : buildArc(corner);
  const [xRange, yRange] = ['x', 'y'].map(axis => {
    const values = points.map(point => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, extent: max - min };
  });
  const scale = (size - 2 * inset) / (Math.max(xRange.extent, yRange.extent) || 1);
  return points.map(({ x, y }) => ({
    x: size / 2 + (x - xRange.center) * scale,
    y: size / 2 + (y - yRange.center) * scale,
  }));
}

function rotateToEntry({ path, startHeadingDeg }) {
  const positions = path.map(([lat, lon]) => ({ lat, lon }));
  const sine = Math.sin(startHeadingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(startHeadingDeg * RADIANS_PER_DEGREE);
  return positions.map(position => {
    const { eastM, northM } = getLocalOffset(positions[0], position);
    return { x: eastM * cosine - northM * sine, y: -(eastM * sine + northM * cosine) };
  });
}

function buildArc({ direction, headingChangeDeg }) {
  const sign = direction === 'right' ? 1 : -1;
  return Array.from({ length: ARC_POINT_COUNT }, (_, index) => {
    const angleRad = (headingChangeDeg * RADIANS_PER_DEGREE * index) / (ARC_POINT_COUNT - 1);
    return { x: sign * (1 - Math.cos(angleRad)), y: -Math.sin(angleRad) };
  });
}
