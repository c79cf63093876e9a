/* The replay's scene, in a space of STAGE.width by STAGE.height that is scaled to the canvas. */

export const STAGE = { width: 390, height: 340 };
export const HORIZON_Y = 160;
export const BIKE_POSITION = { x: STAGE.width / 2, y: 302, scale: 1.05 };
export const ARC_CIRCLE = { x: STAGE.width / 2, y: 222, radius: 186 };

/** The ridges repeat after this width, which one full turn of the heading scrolls. */
export const RIDGE_PERIOD = 1200;
export const FAR_RIDGE_HEIGHTS = [
  30, 52, 38, 74, 48, 58, 26, 44, 80, 56, 64, 34, 22, 50, 70, 42, 60, 28, 46, 20,
];
export const NEAR_RIDGE_HEIGHTS = [10, 26, 14, 6, 30, 18, 8, 22, 34, 12, 20, 6];

const CAMERA_DISTANCE_M = 7;
const ROAD_LENGTH_M = 84;
const ROAD_HALF_WIDTH = 190;
const DASH_PERIOD_M = 9;
const DASH_LENGTH_M = 3.5;
const ROAD_SAMPLE_DISTANCES_M = [
  0,
  2,
  4,
  6,
  9,
  12,
  16,
  20,
  25,
  31,
  38,
  46,
  55,
  65,
  75,
  ROAD_LENGTH_M,
];
const NEAR_BEND_PER_DEG = 3.2;
const FAR_BEND_PER_DEG = 3;

/** A ridge line on the horizon, long enough to cover the stage at any scroll offset. */
export function buildRidgePath(heights) {
  const stepWidth = RIDGE_PERIOD / heights.length;
  const points = [...heights, ...heights, heights[0]].map(
    (height, index) => `${index * stepWidth} ${HORIZON_Y - height}`,
  );
  return `M0 ${HORIZON_Y + 8}L${points.join('L')}V${HORIZON_Y + 8}Z`;
}

/**
 * Perspective projection of a road point `distanceM` ahead of the stage's bottom edge; `side` runs
 * from -1 (left edge) to 1. The road bends with the lean that the rider is about to take.
 */
function projectRoadPoint(distanceM, side, leanAheadDeg) {
  'worklet';
  const size = CAMERA_DISTANCE_M / (CAMERA_DISTANCE_M + distanceM);
  const depth = distanceM / ROAD_LENGTH_M;
  const bend =
    NEAR_BEND_PER_DEG * leanAheadDeg[0] * depth * (2 - depth) +
    FAR_BEND_PER_DEG * leanAheadDeg[1] * depth * depth;
  const x = STAGE.width / 2 + bend * (1 - size) + side * ROAD_HALF_WIDTH * size * 1.3;
  const y = HORIZON_Y - 8 + (STAGE.height - HORIZON_Y + 8) * size;
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildStripPath(distancesM, leftSide, rightSide, leanAheadDeg) {
  'worklet';
  const leftPoints = distancesM.map(distanceM =>
    projectRoadPoint(distanceM, leftSide, leanAheadDeg),
  );
  const rightPoints = distancesM.map(distanceM =>
    projectRoadPoint(distanceM, rightSide, leanAheadDeg),
  );
  return `M${leftPoints.concat(rightPoints.reverse()).join('L')}Z`;
}

export function buildRoadPath({ leanAheadDeg }) {
  'worklet';
  return buildStripPath(ROAD_SAMPLE_DISTANCES_M, -1, 1, leanAheadDeg);
}

/** The road's two edge lines, with dashes inside them that move as the bike covers distance. */
export function buildMarkingsPath({ leanAheadDeg, distanceM }) {
  'worklet';
  let path =
    buildStripPath(ROAD_SAMPLE_DISTANCES_M, -1, -0.975, leanAheadDeg) +
    buildStripPath(ROAD_SAMPLE_DISTANCES_M, 0.975, 1, leanAheadDeg);
  for (
    let dashM = -(distanceM % DASH_PERIOD_M);
    dashM < ROAD_LENGTH_M - DASH_LENGTH_M;
    dashM += DASH_PERIOD_M
  ) {
    const distancesM = [Math.max(0, dashM), Math.max(0, dashM + DASH_LENGTH_M)];
    path +=
      buildStripPath(distancesM, -0.45, -0.41, leanAheadDeg) +
      buildStripPath(distancesM, 0.41, 0.45, leanAheadDeg);
  }
  return path;
}
