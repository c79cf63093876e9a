import { createProjection } from '../../geo/viewport';

const LABEL_HEIGHT = 26;
const CHARACTER_WIDTH = 7.4;
const LABEL_PADDING = 20;
const MARKER_SIZE = 16;
const LABEL_GAPS = [11, 30, 52];
const MAX_OBSTACLE_POINT_COUNT = 300;
// In order of preference: above, below, beside, then the diagonals.
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];
const COSTS = { occupied: 10000, edge: 2000, marker: 1000, track: 12, gap: 1 };

/**
 * Gives each labelled marker a `labelBox` (`{x, y, width, height}`, relative to the marker) that
 * avoids other labels, `buttonBoxes`, the edges, the markers and, where it can, the track.
 */
export function placeLabels(markers, trackPoints, viewport, buttonBoxes = []) {
  if (!markers.some(marker => marker.label)) {
    return markers;
  }
  const projectPosition = createProjection(viewport);
  const stride = Math.ceil(trackPoints.length / MAX_OBSTACLE_POINT_COUNT);
  const trackBoxes = trackPoints
    .filter((_, index) => index % stride === 0)
    .map(point => buildSquare(projectPosition(point), 6));
  const markerBoxes = markers.map(marker => buildSquare(projectPosition(marker), MARKER_SIZE));
  const occupiedBoxes = [...buttonBoxes];

  function getCost({ box, gap }) {
    const countOverlaps = boxes => boxes.filter(other => isOverlapping(box, other)).length;
    return (
      COSTS.occupied * countOverlaps(occupiedBoxes) +
      COSTS.edge * Number(!isInside(box, viewport)) +
      COSTS.marker * countOverlaps(markerBoxes) +
      COSTS.track * Math.min(countOverlaps(trackBoxes), 5) +
      COSTS.gap * gap
    );
  }

  return markers.map(marker => {
    if (!marker.label) {
      return marker;
    }
    const anchor = projectPosition(marker);
    const candidates = listCandidates(anchor, marker.label);
    const costs = candidates.map(getCost);
    const { box } = candidates[costs.indexOf(Math.min(...costs))];
    occupiedBoxes.push(box);
    return { ...marker, labelBox: { ...box, x: box.x - anchor.x, y: box.y - anchor.y } };
  });
}

function listCandidates(anchor, label) {
  const width = Math.round(label.length * CHARACTER_WIDTH + LABEL_PADDING);
  return LABEL_GAPS.flatMap(gap =>
    DIRECTIONS.map(([directionX, directionY]) => {
      const axisGap = gap / Math.hypot(directionX, directionY);
      const x = anchor.x + directionX * (axisGap + width / 2) - width / 2;
      const y = anchor.y + directionY * (axisGap + LABEL_HEIGHT / 2) - LABEL_HEIGHT / 2;
      return { gap, box: { x, y, width, height: LABEL_HEIGHT } };
    }),
  );
}

function buildSquare({ x, y }, size) {
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isInside(box, { width, height }) {
  const margin = 6;
  return (
    box.x >= margin &&
    box.y >= margin &&
    box.x + box.width <= width - margin &&
    box.y + box.height <= height - margin
  );
}
