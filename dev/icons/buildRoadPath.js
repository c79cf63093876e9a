// The road is drawn on Android's adaptive icon canvas: 108 units square, y down. A launcher shows
// at most the central 72, so the road starts and ends outside them.
const START = { x: 12, y: 99.5, headingDeg: -36 };
const SECTIONS = [
  { length: 56, turnDeg: 22 },
  { length: 32, turnDeg: -166 },
  { length: 20, turnDeg: 0 },
  { length: 23, turnDeg: 170 },
  { length: 62, turnDeg: -12 },
];
// Each change of curvature is spread over this length, as on a real road.
const TRANSITION_LENGTH = 9;
const START_WIDTH = 20;
const END_WIDTH = 4.2;

const TOTAL_LENGTH = SECTIONS.reduce((sum, section) => sum + section.length, 0);
const STEP_LENGTH = 0.05;
const OUTLINE_SPACING = 0.8;

// The centre line, in units of the road's local width.
const DASH_WIDTH_RATIO = 0.12;
const DASH_LENGTH_RATIO = 0.6;
const DASH_GAP_RATIO = 0.5;

/** The heading in radians at every STEP_LENGTH, before smoothing. */
function listHeadings() {
  let headingDeg = START.headingDeg;
  return SECTIONS.flatMap(({ length, turnDeg }) => {
    const stepCount = Math.round(length / STEP_LENGTH);
    return Array.from({ length: stepCount }, () => {
      headingDeg += turnDeg / stepCount;
      return (headingDeg * Math.PI) / 180;
    });
  });
}

/** Integrates the moving average of the headings into one point every STEP_LENGTH. */
function traceCenterline() {
  const windowRadius = Math.round(TRANSITION_LENGTH / STEP_LENGTH / 2);
  let { x, y } = START;
  return listHeadings().map((_, index, headings) => {
    const samples = headings.slice(Math.max(0, index - windowRadius), index + windowRadius);
    const heading = samples.reduce((sum, sample) => sum + sample) / samples.length;
    x += Math.cos(heading) * STEP_LENGTH;
    y += Math.sin(heading) * STEP_LENGTH;
    return { x, y, heading };
  });
}

/** The width shrinks geometrically, which reads as distance. */
function getWidth(distance) {
  return START_WIDTH * (END_WIDTH / START_WIDTH) ** (distance / TOTAL_LENGTH);
}

/** Returns the closed outline of a strip along the centre line, as path data. */
function buildStrip(centerline, startDistance, endDistance, widthRatio) {
  const segmentCount = Math.ceil((endDistance - startDistance) / OUTLINE_SPACING);
  const buildEdge = side =>
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const distance = startDistance + ((endDistance - startDistance) * index) / segmentCount;
      const pointIndex = Math.min(Math.round(distance / STEP_LENGTH), centerline.length - 1);
      const { x, y, heading } = centerline[pointIndex];
      const offset = (side * widthRatio * getWidth(distance)) / 2;
      const edgeX = x - Math.sin(heading) * offset;
      const edgeY = y + Math.cos(heading) * offset;
      return `${edgeX.toFixed(2)},${edgeY.toFixed(2)}`;
    });
  return `M${[...buildEdge(1), ...buildEdge(-1).reverse()].join('L')}Z`;
}

/**
 * Returns SVG path data for the hairpin road. Under the even-odd fill rule the dashes are holes,
 * so one path serves the coloured, monochrome and notification icons.
 */
export function buildRoadPath({ hasDashes }) {
  const centerline = traceCenterline();
  const outlines = [buildStrip(centerline, 0, TOTAL_LENGTH, 1)];
  let distance = 1;
  while (hasDashes && distance < TOTAL_LENGTH - END_WIDTH) {
    const width = getWidth(distance);
    const endDistance = distance + width * DASH_LENGTH_RATIO;
    outlines.push(buildStrip(centerline, distance, endDistance, DASH_WIDTH_RATIO));
    distance = endDistance + width * DASH_GAP_RATIO;
  }
  return outlines.join('');
}
