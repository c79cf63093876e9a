import { STEP_S } from './constants';

const EVENT_DEFAULTS = {
  tunnel: { isDegraded: false },
  sensor_gap: {},
  wheelie: { durationS: 2.5, pitchDeg: 14 },
  side_stand: { leanDeg: -12 },
  phone_handled: {},
  mount_slip: { durationS: 0.4, angleDeg: 20, axis: 'roll' },
  accelerometer_sag: { verticalMps2: 2.5 },
  accelerometer_clip: { limitMps2: 8 },
  accelerometer_stuck: {},
};

const WHEELIE_MIN_SPEED_MPS = 6;
const WHEELIE_MAX_LATERAL_MPS2 = 0.8;
const WHEELIE_MIN_ACCELERATION_MPS2 = -0.3;

function locateEvent(event, span) {
  if (!EVENT_DEFAULTS[event.type]) {
    throw new Error(
      `event.type must be one of ${Object.keys(EVENT_DEFAULTS).join(', ')}; got "${event.type}"`,
    );
  }
  const { durationS, ...properties } = { ...EVENT_DEFAULTS[event.type], ...event };
  const startS = span.startS + (event.startS ?? 0);
  return { ...properties, startS, endS: durationS === undefined ? span.endS : startS + durationS };
}

/** Delays a wheelie until the bike is upright, moving and off the brakes for all of it. */
function delayWheelie(wheelie, path) {
  const durationS = wheelie.endS - wheelie.startS;
  let startStep = Math.round(wheelie.startS / STEP_S);
  for (let step = startStep; step < path.speedMps.length; step++) {
    const isPossible =
      path.speedMps[step] >= WHEELIE_MIN_SPEED_MPS &&
      Math.abs(path.speedMps[step] * path.yawRateRadps[step]) <= WHEELIE_MAX_LATERAL_MPS2 &&
      path.accelerationMps2[step] >= WHEELIE_MIN_ACCELERATION_MPS2;
    if (!isPossible) {
      startStep = step + 1;
    } else if ((step - startStep) * STEP_S >= durationS) {
      return { ...wheelie, startS: startStep * STEP_S, endS: startStep * STEP_S + durationS };
    }
  }
  throw new Error(`No straight for a wheelie of ${durationS} s after startS=${wheelie.startS}`);
}

/** Gives the events of a scenario and of its sections their defaults and absolute times. */
export function scheduleEvents(scenario, { road, plan, durationS }, path) {
  return [
    ...scenario.events.map(event => locateEvent(event, { startS: 0, endS: durationS })),
    ...road.sections.flatMap(({ events = [] }, index) =>
      events.map(event => locateEvent(event, plan.sectionSpans[index])),
    ),
  ]
    .map(event => (event.type === 'wheelie' ? delayWheelie(event, path) : event))
    .sort((first, second) => first.startS - second.startS);
}

export function filterEvents(events, type) {
  return events.filter(event => event.type === type);
}

export function findActiveEvent(events, timeS) {
  return events.find(({ startS, endS }) => timeS >= startS && timeS < endS);
}
