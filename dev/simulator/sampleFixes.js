import { DEGREES_PER_RADIAN, offsetPosition } from '../../src/geo/geodesy';
import { STEP_S } from './constants';
import { createRandom } from './createRandom';
import { filterEvents, findActiveEvent } from './scheduleEvents';
import { clamp, interpolate } from './signals';

const FIELD_NAMES = ['timestampMs', 'lat', 'lon', 'speedMps', 'headingDeg', 'hAccM'];
const FIRST_FIX_S = 0.4;
const FIX_INTERVAL_S = 1;
const POSITION_ERROR_CORRELATION = Math.exp(-FIX_INTERVAL_S / 40);
const MIN_HEADING_SPEED_MPS = 0.7;
const DEGRADED_ERROR_M = 40;

/** Creates a Gauss-Markov process: GNSS position errors persist for tens of seconds. */
function createPositionError(random, rmsM) {
  let errorM = rmsM * random.drawNormal();
  const innovationM = rmsM * Math.sqrt(1 - POSITION_ERROR_CORRELATION ** 2);
  return () => {
    errorM = POSITION_ERROR_CORRELATION * errorM + innovationM * random.drawNormal();
    return errorM;
  };
}

/** A position from cell towers, as a phone reports it without satellites. */
function drawDegradedFix(position, random) {
  return {
    ...offsetPosition(position, {
      eastM: DEGRADED_ERROR_M * random.drawNormal(),
      northM: DEGRADED_ERROR_M * random.drawNormal(),
    }),
    speedMps: NaN,
    headingDeg: NaN,
    hAccM: random.drawUniform(1.5, 4) * DEGRADED_ERROR_M,
  };
}

/** Samples GNSS at 1 Hz. A fix describes where the antenna was `gnssLagS` before its timestamp. */
export function sampleFixes({ phone, events, durationS }, scenario) {
  const random = createRandom(scenario.seed, 'gnss');
  const getEastErrorM = createPositionError(random, scenario.gnssPositionErrorM);
  const getNorthErrorM = createPositionError(random, scenario.gnssPositionErrorM);
  const tunnels = filterEvents(events, 'tunnel');
  const measureVelocity = (positionsM, step) =>
    (interpolate(positionsM, step + 1) - interpolate(positionsM, step - 1)) / (2 * STEP_S) +
    scenario.gnssSpeedErrorMps * random.drawNormal();

  const fixes = [];
  // Each position is an offset from the previous one: no single tangent plane fits a long ride.
  let position = scenario.origin;
  let previous = { eastM: 0, northM: 0 };
  for (let timeS = FIRST_FIX_S; timeS <= durationS; timeS += FIX_INTERVAL_S) {
    const step = clamp((timeS - scenario.gnssLagS) / STEP_S, 1, phone.eastM.length - 2);
    const eastM = interpolate(phone.eastM, step) + getEastErrorM();
    const northM = interpolate(phone.northM, step) + getNorthErrorM();
    position = offsetPosition(position, {
      eastM: eastM - previous.eastM,
      northM: northM - previous.northM,
    });
    previous = { eastM, northM };

    const eastMps = measureVelocity(phone.eastM, step);
    const northMps = measureVelocity(phone.northM, step);
    const speedMps = Math.hypot(eastMps, northMps);
    const headingDeg = (Math.atan2(eastMps, northMps) * DEGREES_PER_RADIAN + 360) % 360;
    const timestampMs = Math.round(1000 * timeS);
    const tunnel = findActiveEvent(tunnels, timeS);
    if (!tunnel) {
      fixes.push({
        timestampMs,
        ...position,
        speedMps,
        headingDeg: speedMps >= MIN_HEADING_SPEED_MPS ? headingDeg : NaN,
        hAccM: 1 + scenario.gnssPositionErrorM * random.drawUniform(1.5, 2.5),
      });
    } else if (tunnel.isDegraded) {
      fixes.push({ timestampMs, ...drawDegradedFix(position, random) });
    }
  }
  return Object.fromEntries(
    FIELD_NAMES.map(name => [name, Float64Array.from(fixes, fix => fix[name])]),
  );
}
