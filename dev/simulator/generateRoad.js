import { DEGREES_PER_RADIAN } from '../../src/geo/geodesy';
import { createRandom } from './createRandom';
import { clamp } from './signals';

// Each clothoid transition is this share of the length of its bend.
const TRANSITION_SHARE = 0.45;
const MIN_BEND_LENGTH_M = 42;
const GUIDE_STEP_M = 10;
const MEANDER_LENGTH_M = 6000;

/*
 * A road is a polygon with rounded vertices. A vertex is drawn as `alongM` on a guide line and
 * `acrossM` to its left. It always advances along a guide that does not cross itself, and so
 * neither does the road.
 */

function addSweepers(vertices, random, { count, spacingM, offsetM, radiusM }) {
  let side = vertices[vertices.length - 1].acrossM > 0 ? -1 : 1;
  for (let index = 0; index < count; index++) {
    const advanceM = random.drawUniform(...spacingM);
    vertices.push({
      alongM: vertices[vertices.length - 1].alongM + advanceM,
      acrossM: side * random.drawUniform(...offsetM),
      radiusM: random.drawUniform(...radiusM),
    });
    side = -side;
  }
}

/** Adds stacked hairpins whose legs all bow the same way, like the contour lines of a slope. */
function addHairpins(vertices, random) {
  const count = random.drawInteger(3, 5);
  const bowM = random.drawSign() * random.drawUniform(30, 45);
  let side = random.drawSign();
  let alongM = vertices[vertices.length - 1].alongM + 190;
  vertices.push({ alongM: alongM - 45, acrossM: -side * 40, radiusM: 45 });
  for (let index = 0; index < count; index++) {
    const advanceM = random.drawUniform(100, 120);
    vertices.push({
      alongM,
      acrossM: side * random.drawUniform(240, 380),
      radiusM: random.drawUniform(15, 24),
    });
    const isLast = index === count - 1;
    vertices.push({
      alongM: alongM + (isLast ? 70 : advanceM / 2 + bowM),
      acrossM: isLast ? -side * 30 : random.drawUniform(-30, 30),
      radiusM: isLast ? 50 : random.drawUniform(110, 190),
    });
    alongM += advanceM;
    side = -side;
  }
}

function addMountainStretch(vertices, random) {
  addSweepers(vertices, random, {
    count: random.drawInteger(2, 3),
    spacingM: [200, 340],
    offsetM: [50, 150],
    radiusM: [80, 170],
  });
  addHairpins(vertices, random);
  addSweepers(vertices, random, {
    count: random.drawInteger(3, 5),
    spacingM: [130, 200],
    offsetM: [30, 85],
    radiusM: [38, 80],
  });
}

function addCountryStretch(vertices, random) {
  addSweepers(vertices, random, {
    count: random.drawInteger(2, 4),
    spacingM: [380, 700],
    offsetM: [40, 170],
    radiusM: [150, 320],
  });
  addSweepers(vertices, random, {
    count: random.drawInteger(2, 3),
    spacingM: [220, 320],
    offsetM: [40, 110],
    radiusM: [55, 130],
  });
}

/** Lays the vertices along a sine-generated curve, the shape of a river's meanders. */
function drawOpenPolygon(random, lengthM, { addStretch, meanderRad, meanderLengthM }) {
  const guide = { eastM: 0, northM: 0, alongM: 0 };
  const baseYawRad = random.drawUniform(0, 2 * Math.PI);
  const phaseRad = random.drawUniform(0, 2 * Math.PI);
  const getGuideYaw = alongM =>
    baseYawRad + meanderRad * Math.sin((2 * Math.PI * alongM) / meanderLengthM + phaseRad);

  const vertices = [{ alongM: 0, acrossM: 0, radiusM: 0 }];
  vertices.push({ alongM: 320, acrossM: 25, radiusM: 140 });
  // The surplus keeps the first `lengthM` of the road the same whatever length is requested.
  while (vertices[vertices.length - 1].alongM < lengthM + 2000) {
    addStretch(vertices, random);
  }
  return vertices.map(({ alongM, acrossM, radiusM }) => {
    while (guide.alongM < alongM) {
      const stepM = Math.min(GUIDE_STEP_M, alongM - guide.alongM);
      guide.eastM += stepM * Math.cos(getGuideYaw(guide.alongM));
      guide.northM += stepM * Math.sin(getGuideYaw(guide.alongM));
      guide.alongM += stepM;
    }
    return {
      eastM: guide.eastM - acrossM * Math.sin(getGuideYaw(alongM)),
      northM: guide.northM + acrossM * Math.cos(getGuideYaw(alongM)),
      radiusM,
    };
  });
}

/** Draws a shoreline with bays and headlands, and repeats it for as many laps as needed. */
function drawLoopPolygon(random, lengthM) {
  const vertexCount = 26;
  const phasesRad = [0, 1].map(() => random.drawUniform(0, 2 * Math.PI));
  const lap = Array.from({ length: vertexCount }, (_, index) => {
    const bearingRad = (2 * Math.PI * (index + random.drawUniform(-0.2, 0.2))) / vertexCount;
    const shoreM =
      820 +
      210 * Math.sin(2 * bearingRad + phasesRad[0]) +
      130 * Math.sin(3 * bearingRad + phasesRad[1]) +
      (index % 2 === 0 ? 1 : -1) * random.drawUniform(25, 120);
    return {
      eastM: shoreM * Math.cos(bearingRad),
      northM: shoreM * Math.sin(bearingRad),
      radiusM: random.drawUniform(45, 150),
    };
  });
  const lapCount = Math.ceil(lengthM / 4000) + 1;
  return Array.from({ length: lapCount }, () => lap).flat();
}

const ROAD_TYPES = {
  mountain: {
    speedLimitMps: 22,
    maxGradePct: 9,
    drawPolygon: (random, lengthM) =>
      drawOpenPolygon(random, lengthM, {
        addStretch: addMountainStretch,
        meanderRad: 1.45,
        meanderLengthM: MEANDER_LENGTH_M,
      }),
  },
  loop: { speedLimitMps: 20, maxGradePct: 3, drawPolygon: drawLoopPolygon },
  country: {
    speedLimitMps: 27,
    maxGradePct: 4,
    drawPolygon: (random, lengthM) =>
      drawOpenPolygon(random, lengthM, {
        addStretch: addCountryStretch,
        meanderRad: 1.3,
        meanderLengthM: 2 * MEANDER_LENGTH_M,
      }),
  },
};

function getEdges(polygon) {
  return polygon.slice(1).map((to, index) => {
    const eastM = to.eastM - polygon[index].eastM;
    const northM = to.northM - polygon[index].northM;
    return { lengthM: Math.hypot(eastM, northM), yawRad: Math.atan2(northM, eastM) };
  });
}

/** The rounding of the vertex between two edges. Lengths are per metre of radius. */
function getFillet(vertex, edgeBefore, edgeAfter) {
  const yawChangeRad = edgeAfter.yawRad - edgeBefore.yawRad;
  const turnRad = Math.atan2(Math.sin(yawChangeRad), Math.cos(yawChangeRad));
  const angleRad = Math.abs(turnRad);
  const transition = TRANSITION_SHARE * angleRad;
  // A clothoid of length L shifts the arc inwards by L²/24R.
  const tangent = (1 + transition ** 2 / 24) * Math.tan(angleRad / 2) - transition ** 3 / 240;
  const radiusM = Math.max(vertex.radiusM, MIN_BEND_LENGTH_M / Math.max(angleRad, 0.01));
  return { turnRad, tangent, transition, radiusM, spanM: radiusM * (tangent + transition / 2) };
}

/** Rounds each vertex, with a smaller radius where two roundings would overlap on their edge. */
function convertToSections(polygon, edges) {
  const fillets = edges
    .slice(1)
    .map((edge, index) => getFillet(polygon[index + 1], edges[index], edge));
  const edgeScales = edges.map(
    (edge, index) =>
      edge.lengthM / ((fillets[index - 1]?.spanM ?? 0) + (fillets[index]?.spanM ?? 0)),
  );
  let previousTangentM = 0;
  return fillets.flatMap((fillet, index) => {
    const radiusM = fillet.radiusM * Math.min(1, edgeScales[index], edgeScales[index + 1]);
    const tangentM = radiusM * fillet.tangent;
    const straight = {
      type: 'straight',
      lengthM: edges[index].lengthM - previousTangentM - tangentM,
    };
    previousTangentM = tangentM;
    const bend = {
      type: 'bend',
      direction: fillet.turnRad > 0 ? 'left' : 'right',
      radiusM,
      lengthM: radiusM * Math.abs(fillet.turnRad),
      transitionM: radiusM * fillet.transition,
    };
    return [straight, bend];
  });
}

/**
 * Generates the geometry of a road of at least `lengthM`. One `roadSeed` gives one road, of which
 * `lengthM` only selects how much is returned.
 *
 * @returns {{sections: object[], headingDeg: number, speedLimitMps: number}}
 */
export function generateRoad({ road, roadSeed, lengthM, maxGradePct }) {
  const roadType = Array.isArray(road)
    ? { ...ROAD_TYPES.mountain, drawPolygon: () => road }
    : ROAD_TYPES[road];
  if (!roadType) {
    throw new Error(`road must be one of ${Object.keys(ROAD_TYPES).join(', ')}; got "${road}"`);
  }
  const polygon = roadType.drawPolygon(createRandom(roadSeed, road), lengthM);
  const edges = getEdges(polygon);
  const gradeLimitPct = maxGradePct ?? roadType.maxGradePct;
  const sections = convertToSections(polygon, edges).map((section, index) => ({
    ...section,
    gradePct: gradeLimitPct * clamp(1.2 * Math.sin((2 * Math.PI * index) / 52), -1, 1),
  }));
  return {
    sections,
    headingDeg: 90 - edges[0].yawRad * DEGREES_PER_RADIAN,
    speedLimitMps: roadType.speedLimitMps,
  };
}
