import { STEP_S } from './constants';
import { createOscillation, createRandom } from './createRandom';
import { differentiate, integrate, interpolate, smoothSignal } from './signals';

// Brakes, throttle and steering take about half a second to build up.
const CONTROL_SMOOTHING_RADIUS = Math.round(0.18 / STEP_S);
const WEAVE_SPEED_MPS = 0.08;
const FULL_WEAVE_SPEED_MPS = 8;
const MIN_STEERING_SPEED_MPS = 0.05;

/** The velocity that follows the plan exactly, plus the rider's weave within the lane. */
function getPlannedVelocity({ road, plan, durationS }, { seed, roughness }) {
  const stepCount = Math.floor(durationS / STEP_S) + 1;
  const [east, north, up] = [0, 1, 2].map(() => new Float64Array(stepCount));
  const getWeave = createOscillation(createRandom(seed, 'weave'), 0.08, 0.4);
  const lastIndex = plan.speedMps.length - 1;
  let index = 0;
  for (let step = 0; step < stepCount; step++) {
    const timeS = step * STEP_S;
    while (index < lastIndex && timeS >= plan.arrivalS[index + 1]) {
      index++;
    }
    const elapsedS = Math.max(0, timeS - plan.departureS[index]);
    const initialMps = plan.speedMps[index];
    const accelerationMps2 =
      (plan.speedMps[Math.min(index + 1, lastIndex)] ** 2 - initialMps ** 2) / 2;
    const speedMps = initialMps + accelerationMps2 * elapsedS;
    const distanceM = index + ((initialMps + speedMps) / 2) * elapsedS;
    const weaveRad =
      (roughness *
        WEAVE_SPEED_MPS *
        getWeave(timeS) *
        Math.min(1, speedMps / FULL_WEAVE_SPEED_MPS)) /
      Math.max(speedMps, FULL_WEAVE_SPEED_MPS);
    const yawRad = interpolate(road.yawRad, distanceM) + weaveRad;
    const slopeRad = interpolate(road.slopeRad, distanceM);
    east[step] = speedMps * Math.cos(slopeRad) * Math.cos(yawRad);
    north[step] = speedMps * Math.cos(slopeRad) * Math.sin(yawRad);
    up[step] = speedMps * Math.sin(slopeRad);
  }
  return [east, north, up];
}

/**
 * Computes the 3-D path of the rear tire's contact point on the time grid. Smoothing the velocity
 * vector keeps its integral, so that passes at different paces stay on the same road.
 */
export function computePath(route, scenario) {
  const [east, north, up] = getPlannedVelocity(route, scenario).map(component =>
    smoothSignal(component, CONTROL_SMOOTHING_RADIUS),
  );
  const [speedMps, yawRad, slopeRad] = [0, 1, 2].map(() => new Float64Array(east.length));
  let yaw = route.road.yawRad[0];
  let slope = route.road.slopeRad[0];
  for (let step = 0; step < east.length; step++) {
    const horizontalMps = Math.sqrt(east[step] ** 2 + north[step] ** 2);
    speedMps[step] = Math.sqrt(horizontalMps ** 2 + up[step] ** 2);
    if (horizontalMps > MIN_STEERING_SPEED_MPS) {
      const yawChangeRad = Math.atan2(north[step], east[step]) - yaw;
      yaw += yawChangeRad - 2 * Math.PI * Math.round(yawChangeRad / (2 * Math.PI));
      slope = Math.atan2(up[step], horizontalMps);
    }
    yawRad[step] = yaw;
    slopeRad[step] = slope;
  }
  return {
    eastM: integrate(east, STEP_S, route.startOffset.eastM),
    northM: integrate(north, STEP_S, route.startOffset.northM),
    upM: integrate(up, STEP_S),
    speedMps,
    accelerationMps2: differentiate(speedMps, STEP_S),
    yawRad,
    yawRateRadps: differentiate(yawRad, STEP_S),
    slopeRad,
  };
}
