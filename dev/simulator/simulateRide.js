import { DEGREES_PER_RADIAN } from '../../src/geo/geodesy';
import { buildRoute } from './buildRoute';
import { computeChassis } from './computeChassis';
import { computePath } from './computePath';
import { computePhoneMotion, getMountRotation } from './computePhoneMotion';
import { GRAVITY_MPS2, STEP_S } from './constants';
import { createRecording } from './createRecording';
import { sampleFixes } from './sampleFixes';
import { sampleMotion } from './sampleMotion';
import { resolveScenario } from './scenario';
import { scheduleEvents } from './scheduleEvents';
import { integrate } from './signals';

/**
 * @typedef {object} Truth What really happened. Element i of an array is at i × `intervalMs`.
 * @property {number} intervalMs
 * @property {number} length
 * @property {number} durationS
 * @property {Float64Array} leanDeg Roll of the chassis, right positive.
 * @property {Float64Array} pitchDeg Against the road, nose up positive.
 * @property {Float64Array} speedMps
 * @property {Float64Array} accelerationG Forward positive, without gravity.
 * @property {Float64Array} distanceM Cumulative.
 * @property {Float64Array} eastM From the scenario's `origin`.
 * @property {Float64Array} northM
 * @property {{w, x, y, z}} mountRotation From the device to the bike frame, before any slip.
 * @property {{type: string, startT: number, endT: number}[]} sections In riding order, in ms.
 * @property {{type: string, startT: number, endT: number}[]} events With their options, in ms.
 */

function convertSpanToMs({ startS, endS, ...properties }) {
  return { ...properties, startT: 1000 * startS, endT: 1000 * endS };
}

function getTruth({ route, path, chassis, events, durationS }, scenario) {
  return {
    intervalMs: 1000 * STEP_S,
    length: path.speedMps.length,
    durationS,
    leanDeg: chassis.leanRad.map(angleRad => angleRad * DEGREES_PER_RADIAN),
    pitchDeg: chassis.pitchRad.map(angleRad => angleRad * DEGREES_PER_RADIAN),
    speedMps: path.speedMps,
    accelerationG: path.accelerationMps2.map(acceleration => acceleration / GRAVITY_MPS2),
    distanceM: integrate(path.speedMps, STEP_S),
    eastM: path.eastM,
    northM: path.northM,
    mountRotation: getMountRotation(scenario.mount),
    sections: route.road.sections.map(({ type }, index) =>
      convertSpanToMs({ type, ...route.plan.sectionSpans[index] }),
    ),
    events: events.map(convertSpanToMs),
  };
}

/**
 * Simulates a motorcycle ride and what a phone on the bike records of it. The same options always
 * give the same ride. Times start at 0.
 *
 * @example
 * simulateRide({ road: 'loop', roadSeed: 3, seed: 7, pace: 0.9, durationS: 600 });
 * simulateRide({
 *   sections: [
 *     { type: 'stop', durationS: 10, events: [{ type: 'side_stand', durationS: 8 }] },
 *     { type: 'straight', durationS: 30, speedMps: 25, gradePct: 12 },
 *     { type: 'bend', direction: 'left', leanDeg: 35, durationS: 20, speedMps: 15 },
 *     { type: 'straight', durationS: 30, events: [{ type: 'tunnel', startS: 5, durationS: 12 }] },
 *   ],
 * });
 *
 * @param {object} [options] See DEFAULT_SCENARIO in scenario.js.
 * @returns {{recording: object, motion: object, fixes: object, truth: Truth}} `motion` holds the
 *   typed arrays timestampMs, ax, ay, az (m/s²), gx, gy, gz (rad/s), and `fixes` holds timestampMs,
 *   lat, lon, speedMps, headingDeg, hAccM (NaN where unknown). `recording` is a view of both.
 */
export function simulateRide(options = {}) {
  const scenario = resolveScenario(options);
  const route = buildRoute(scenario);
  const path = computePath(route, scenario);
  const events = scheduleEvents(scenario, route, path);
  const chassis = computeChassis(path, events, scenario);
  const phone = computePhoneMotion({ path, chassis, events }, scenario);
  const ride = { route, path, events, chassis, phone, durationS: route.durationS };
  const motion = sampleMotion(ride, scenario);
  const fixes = sampleFixes(ride, scenario);
  return {
    recording: createRecording(motion, fixes),
    motion,
    fixes,
    truth: getTruth(ride, scenario),
  };
}
