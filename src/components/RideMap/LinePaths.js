import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import { createProjection } from '../../geo/viewport';

/** Draws `lines` as projected in `viewport`. A parent that scales them passes `scale` to keep the widths. */
export function LinePaths({ lines, viewport, scale = 1 }) {
  const paths = useMemo(() => buildPaths(lines, viewport), [lines, viewport]);
  return paths.map(({ data, color, width }, index) => (
    <Path
      key={index}
      d={data}
      stroke={color}
      strokeWidth={width / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  ));
}

/** Joins consecutive lines of one style into one path, so a long ride needs only a few elements. */
function buildPaths(lines, viewport) {
  const projectPosition = createProjection(viewport);
  const paths = [];
  for (const { points, color, width } of lines) {
    const coordinates = points
      .map(projectPosition)
      .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
    const data = `M${coordinates.join('L')}`;
    const lastPath = paths[paths.length - 1];
    if (lastPath?.color === color && lastPath.width === width) {
      lastPath.data += data;
    } else {
      paths.push({ data, color, width });
    }
  }
  return paths;
}
