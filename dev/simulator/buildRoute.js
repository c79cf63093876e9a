import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../src/geo/geodesy';
import { GRAVITY_MPS2 } from './constants';
import { createOscillation, createRandom } from './createRandom';
import { generateRoad } from './generateRoad';
import { planSpeed } from './planSpeed';
import { sampleRoad } from './sampleRoad';

const SCRIPTED_TRANSITION_S = 1.2;
const DEFAULT_SPEED_MPS = 20;
const KINEMATIC_LEAN_RANGE_DEG = [25, 34];
const MAX_KINEMATIC_LEAN_DEG = 50;
const MAX_BEND_SPEED_SHARE = 0.92;
const ROLL_OFF_G = 0.05;
const MIN_BRAKING_S = 1.5;
const MAX_MEAN_SPEED_MPS = 28;
const RUN_OUT = { type: 'straight', lengthM: 70 };
const RUN_OUT_DURATION_S = 9;
const FINAL_STOP = { type: 'stop', lengthM: 0, durationS: 3 };
const STOP_BRAKING_G = 0.45;
const MIN_STOP_STRAIGHT_M = 90;

/** Derives the length, radius and transition of a scripted section from what it states. */
function completeSection(section, index, leanRatio) {
  const { type, speedMps = DEFAULT_SPEED_MPS, durationS } = section;
  let completed = { ...section, speedMps, lengthM: section.lengthM ?? speedMps * durationS };
  if (type === 'stop') {
    completed = { ...section, lengthM: durationS > 0 ? 0 : NaN };
  } else if (type === 'bend') {
    const kinematicLeanRad = (section.leanDeg / leanRatio) * RADIANS_PER_DEGREE;
    const radiusM = section.radiusM ?? speedMps ** 2 / (GRAVITY_MPS2 * Math.tan(kinematicLeanRad));
    const lengthM = section.angleDeg
      ? radiusM * section.angleDeg * RADIANS_PER_DEGREE
      : completed.lengthM;
    const transitionM = Math.min(lengthM, section.transitionM ?? SCRIPTED_TRANSITION_S * speedMps);
    completed = { ...completed, radiusM, lengthM, transitionM };
  }
  const hasShape =
    type === 'bend'
      ? completed.radiusM > 0 && ['left', 'right'].includes(section.direction)
      : ['straight', 'stop'].includes(type);
  if (!hasShape || !(completed.lengthM >= 0)) {
    throw new Error(`sections[${index}] is not a valid Section: ${JSON.stringify(section)}`);
  }
  return completed;
}

/** Keeps the first `lengthM` of a road and ends it with a straight. */
function cutSections(sections, lengthM) {
  const keptSections = [];
  let remainingM = lengthM;
  for (const section of sections) {
    if (remainingM <= 0) {
      break;
    }
    const keptM = Math.min(section.lengthM, remainingM);
    keptSections.push({
      ...section,
      lengthM: keptM,
      transitionM: Math.min(section.transitionM ?? 0, keptM),
    });
    remainingM -= keptM;
  }
  return [...keptSections, RUN_OUT];
}

function reverseRoad({ sections, headingDeg }) {
  const { yawRad, slopeRad } = sampleRoad(sections, headingDeg);
  const startOffset = { eastM: 0, northM: 0 };
  for (let index = 1; index < yawRad.length; index++) {
    const meanYawRad = (yawRad[index - 1] + yawRad[index]) / 2;
    startOffset.eastM += Math.cos(meanYawRad) * Math.cos(slopeRad[index]);
    startOffset.northM += Math.sin(meanYawRad) * Math.cos(slopeRad[index]);
  }
  return {
    startOffset,
    headingDeg: 270 - yawRad[yawRad.length - 1] * DEGREES_PER_RADIAN,
    sections: [...sections].reverse().map(section => ({
      ...section,
      direction: { left: 'right', right: 'left' }[section.direction],
      gradePct: -(section.gradePct ?? 0),
    })),
  };
}

/** Chooses how this pass takes each section: speed, braking and throttle. */
function addRidingStyle(sections, speedLimitMps, { seed, pace }) {
  const random = createRandom(seed, 'rider');
  // Varies over tens of sections, so that the rider does not brake for the variation itself.
  const getCruiseVariation = createOscillation(random, 0.01, 0.04);
  const getCruiseSpeed = index => speedLimitMps * pace * (0.95 + 0.02 * getCruiseVariation(index));
  const plans = sections.map((section, index) => {
    const leanDeg = Math.min(
      MAX_KINEMATIC_LEAN_DEG,
      pace * random.drawUniform(...KINEMATIC_LEAN_RANGE_DEG),
    );
    const lateralMps2 = GRAVITY_MPS2 * Math.tan(leanDeg * RADIANS_PER_DEGREE);
    const bendSpeedMps = Math.min(
      MAX_BEND_SPEED_SHARE * getCruiseSpeed(index),
      Math.sqrt(lateralMps2 * section.radiusM),
    );
    return {
      ...section,
      speedMps: section.type === 'bend' ? bendSpeedMps : getCruiseSpeed(index),
      brakingG: pace * random.drawUniform(0.28, 0.5),
      accelerationG: pace * random.drawUniform(0.12, 0.28),
      isTrailBraked: random.drawBoolean(0.45),
    };
  });
  // For a small change of speed the rider rolls off the throttle instead of braking hard.
  return plans.map((plan, index) => {
    const bend = plan.type === 'bend' ? plan : plans[index + 1];
    const speedDropMps = getCruiseSpeed(index) - (bend?.speedMps ?? 0);
    const gentleBrakingG = Math.max(ROLL_OFF_G, speedDropMps / MIN_BRAKING_S / GRAVITY_MPS2);
    return { ...plan, brakingG: Math.min(plan.brakingG, gentleBrakingG) };
  });
}

/** Puts each stop in the middle of the first long straight after its `distanceM`. */
function insertStops(sections, stops) {
  const pendingStops = [...stops];
  let distanceM = 0;
  return sections.flatMap(section => {
    distanceM += section.lengthM;
    const isSuitable = section.type === 'straight' && section.lengthM >= MIN_STOP_STRAIGHT_M;
    if (!isSuitable || pendingStops.length === 0 || distanceM < pendingStops[0].distanceM) {
      return [section];
    }
    const half = { ...section, lengthM: section.lengthM / 2 };
    return [
      { ...half, brakingG: STOP_BRAKING_G },
      { ...pendingStops.shift(), type: 'stop', lengthM: 0 },
      half,
    ];
  });
}

function planRoute({ sections, headingDeg, startOffset = { eastM: 0, northM: 0 } }) {
  const road = sampleRoad(sections, headingDeg);
  return { road, plan: planSpeed(road), startOffset };
}

function buildGeneratedRoute(scenario) {
  const { durationS, initialStopS, isReversed, stops } = scenario;
  const maxLengthM = scenario.lengthM ?? durationS * MAX_MEAN_SPEED_MPS * scenario.pace;
  const { sections, headingDeg, speedLimitMps } = generateRoad({
    ...scenario,
    lengthM: maxLengthM,
  });
  const planPass = geometry =>
    planRoute({
      ...geometry,
      sections: [
        ...(initialStopS > 0 ? [{ type: 'stop', lengthM: 0, durationS: initialStopS }] : []),
        ...insertStops(addRidingStyle(geometry.sections, speedLimitMps, scenario), stops),
        FINAL_STOP,
      ],
    });
  const findLengthM = () => {
    const { arrivalS } = planPass({ sections, headingDeg }).plan;
    const endS = durationS - RUN_OUT_DURATION_S - FINAL_STOP.durationS;
    return arrivalS.filter(timeS => timeS < endS).length;
  };
  const geometry = {
    sections: cutSections(sections, scenario.lengthM ?? findLengthM()),
    headingDeg,
  };
  const route = planPass(isReversed ? reverseRoad(geometry) : geometry);
  return { ...route, durationS: scenario.lengthM ? route.plan.durationS : durationS };
}

/** Builds the sampled road of a scenario, and the speed plan of this pass over it. */
export function buildRoute(scenario) {
  if (!scenario.sections) {
    return buildGeneratedRoute(scenario);
  }
  const route = planRoute({
    sections: scenario.sections.map((section, index) =>
      completeSection(section, index, scenario.leanRatio),
    ),
    headingDeg: scenario.headingDeg,
  });
  return { ...route, durationS: route.plan.durationS };
}
