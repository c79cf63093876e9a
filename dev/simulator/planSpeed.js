import { GRAVITY_MPS2 } from './constants';

const DEFAULT_BRAKING_G = 0.35;
const DEFAULT_ACCELERATION_G = 0.2;
const BRAKE_RELEASE_MARGIN_S = 0.4;
const MIN_GRIP_SHARE = 0.1;

function forEachIndex(values, startM, endM, updateValue) {
  const lastIndex = Math.min(values.length - 1, Math.round(endM));
  for (let index = Math.max(0, Math.round(startM)); index <= lastIndex; index++) {
    values[index] = updateValue(values[index]);
  }
}

/** The rider's limits at every metre: speed in m/s, the others in m/s². */
function getLimits({ sections, curvature }) {
  const [speed, lateral, braking, acceleration] = [0, 1, 2, 3].map(
    () => new Float64Array(curvature.length),
  );
  const movingSections = sections.filter(({ type }) => type !== 'stop');
  movingSections.forEach((section, index) => {
    const neighbors = movingSections.slice(Math.max(0, index - 1), index + 2);
    // The transitions of a bend are ridden at up to the speed of the adjacent sections.
    const speedMps =
      section.type === 'bend'
        ? Math.max(...neighbors.map(neighbor => neighbor.speedMps))
        : section.speedMps;
    const range = [section.startIndex, section.endIndex + 1];
    speed.fill(speedMps, ...range);
    braking.fill((section.brakingG ?? DEFAULT_BRAKING_G) * GRAVITY_MPS2, ...range);
    acceleration.fill((section.accelerationG ?? DEFAULT_ACCELERATION_G) * GRAVITY_MPS2, ...range);
  });
  for (const bend of sections.filter(({ type }) => type === 'bend')) {
    const { startM, speedMps } = bend;
    const endM = startM + bend.lengthM;
    const rampM = bend.transitionM / 2;
    const brakeReleaseM = bend.isTrailBraked
      ? startM + rampM
      : startM - rampM - BRAKE_RELEASE_MARGIN_S * speedMps;
    forEachIndex(speed, brakeReleaseM, endM - rampM, value => Math.min(value, speedMps));
    forEachIndex(lateral, startM - rampM, endM + rampM, value =>
      Math.max(value, speedMps ** 2 / bend.radiusM),
    );
  }
  for (const stop of sections.filter(({ type }) => type === 'stop')) {
    speed[stop.startIndex] = 0;
  }
  return { speed, lateral, braking, acceleration };
}

/** The fastest speed profile within the limits: v² changes by at most 2·a per metre. */
function getSpeedProfile(road) {
  const { speed, lateral, braking, acceleration } = getLimits(road);
  const limitSpeed = (index, fromIndex, limitMps2) => {
    const squaredSpeed = speed[fromIndex] ** 2;
    // Friction ellipse: the grip that cornering uses is not available for a speed change.
    const corneringShare =
      lateral[index] > 0 ? (squaredSpeed * road.curvature[index]) / lateral[index] : 0;
    const gripShare = Math.sqrt(Math.max(MIN_GRIP_SHARE ** 2, 1 - corneringShare ** 2));
    speed[index] = Math.min(speed[index], Math.sqrt(squaredSpeed + 2 * limitMps2 * gripShare));
  };
  for (let index = speed.length - 2; index >= 0; index--) {
    limitSpeed(index, index + 1, braking[index]);
  }
  for (let index = 1; index < speed.length; index++) {
    limitSpeed(index, index - 1, acceleration[index]);
  }
  return speed;
}

/**
 * Plans the speed, arrival time and departure time at every metre of a sampled road, and the
 * time span of each section.
 */
export function planSpeed(road) {
  const speedMps = getSpeedProfile(road);
  const stoppedS = new Float64Array(speedMps.length);
  const stopOffsetsS = road.sections.map(section => {
    const offsetS = stoppedS[section.startIndex];
    stoppedS[section.startIndex] += section.type === 'stop' ? section.durationS : 0;
    return offsetS;
  });
  const arrivalS = new Float64Array(speedMps.length);
  for (let index = 1; index < speedMps.length; index++) {
    arrivalS[index] =
      arrivalS[index - 1] + stoppedS[index - 1] + 2 / (speedMps[index - 1] + speedMps[index]);
  }
  const departureS = arrivalS.map((timeS, index) => timeS + stoppedS[index]);
  const sectionSpans = road.sections.map((section, index) => {
    const startS = arrivalS[section.startIndex] + stopOffsetsS[index];
    const endS = section.type === 'stop' ? startS + section.durationS : arrivalS[section.endIndex];
    return { startS, endS };
  });
  return {
    speedMps,
    arrivalS,
    departureS,
    sectionSpans,
    durationS: departureS[departureS.length - 1],
  };
}
