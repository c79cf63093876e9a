import { RADIANS_PER_DEGREE } from '../../src/geo/geodesy';
import { RAKE_RAD } from './computeChassis';
import { GRAVITY_MPS2, STEP_S } from './constants';
import { createOscillation, createRandom } from './createRandom';
import {
  composeRotations,
  createEulerRotation,
  createRotation,
  invertRotation,
  rotateVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from './quaternion';
import { filterEvents, findActiveEvent } from './scheduleEvents';
import { getEnvelope, getSmoothStep } from './signals';

// Bike frame: x forward, y left, z up, from the rear tire's contact point.
const PHONE_OFFSET_M = { x: 1, y: 0, z: 1 };
const STEERING_AXIS = { x: -Math.sin(RAKE_RAD), y: 0, z: Math.cos(RAKE_RAD) };
const SLIP_AXES = { roll: X_AXIS, pitch: Y_AXIS, yaw: Z_AXIS };
const HANDLING_RAMP_S = 1.2;
const HANDLING_ANGLE_RMS_RAD = 0.8;
const HANDLING_OFFSET_RMS_M = 0.15;

/** The rotation that takes device-frame vectors to the bike frame, before any slip. */
export function getMountRotation({ yawDeg = 0, pitchDeg = 0, rollDeg = 0 }) {
  return createEulerRotation(
    ...[yawDeg, pitchDeg, rollDeg].map(angleDeg => angleDeg * RADIANS_PER_DEGREE),
  );
}

/** Creates the function from time to the phone's rotation and offset in the bike frame. */
function createMountModel(events, { seed, mount }) {
  const initialRotation = getMountRotation(mount);
  const slips = filterEvents(events, 'mount_slip');
  const handlings = filterEvents(events, 'phone_handled');
  const random = createRandom(seed, 'handling');
  const handOscillations = Array.from({ length: 6 }, () => createOscillation(random, 0.05, 0.5));

  return timeS => {
    let rotation = initialRotation;
    for (const { startS, endS, axis, angleDeg } of slips) {
      const angleRad =
        angleDeg * RADIANS_PER_DEGREE * getSmoothStep((timeS - startS) / (endS - startS));
      rotation = composeRotations(createRotation(SLIP_AXES[axis], angleRad), rotation);
    }
    const handling = findActiveEvent(handlings, timeS);
    if (!handling) {
      return { rotation, offsetM: PHONE_OFFSET_M };
    }
    const envelope = getEnvelope(timeS, handling, HANDLING_RAMP_S);
    const hand = handOscillations.map(getValue => envelope * getValue(timeS));
    const handAnglesRad = hand.slice(0, 3).map(value => value * HANDLING_ANGLE_RMS_RAD);
    return {
      rotation: composeRotations(createEulerRotation(...handAnglesRad), rotation),
      offsetM: {
        x: PHONE_OFFSET_M.x + HANDLING_OFFSET_RMS_M * hand[3],
        y: PHONE_OFFSET_M.y + HANDLING_OFFSET_RMS_M * hand[4],
        z: PHONE_OFFSET_M.z + HANDLING_OFFSET_RMS_M * hand[5],
      },
    };
  };
}

/** Creates the function from a grid step to the phone's pose in the east, north, up frame. */
function createPoseModel({ path, chassis, events }, scenario) {
  const getMount = createMountModel(events, scenario);
  return step => {
    const chassisAttitude = composeRotations(
      createEulerRotation(path.yawRad[step], -path.slopeRad[step], chassis.leanRad[step]),
      createRotation(Y_AXIS, -chassis.pitchRad[step]),
    );
    const steeringRad = scenario.isHandlebarMount ? chassis.steeringRad[step] : 0;
    const mount = getMount(step * STEP_S);
    const offsetM = rotateVector(chassisAttitude, mount.offsetM);
    return {
      attitude: composeRotations(
        composeRotations(chassisAttitude, createRotation(STEERING_AXIS, steeringRad)),
        mount.rotation,
      ),
      x: path.eastM[step] + offsetM.x,
      y: path.northM[step] + offsetM.y,
      z: path.upM[step] + offsetM.z + chassis.heaveM[step],
    };
  };
}

/**
 * Computes what perfect sensors would read, by differentiating the phone's pose numerically:
 * specific force Rᵀ(p'' + g) and rotation rate 2·q⁻¹·q', both in the device frame.
 *
 * @returns {{channels: Float32Array[], eastM: Float64Array, northM: Float64Array}} The channels
 *   are ax, ay, az, gx, gy, gz on the time grid; the position is that of the GNSS antenna.
 */
export function computePhoneMotion(ride, scenario) {
  const getPose = createPoseModel(ride, scenario);
  const stepCount = ride.path.speedMps.length;
  const channels = Array.from({ length: 6 }, () => new Float32Array(stepCount));
  const [ax, ay, az, gx, gy, gz] = channels;
  const eastM = new Float64Array(stepCount);
  const northM = new Float64Array(stepCount);
  let previous = getPose(0);
  let current = getPose(1);
  eastM[0] = previous.x;
  northM[0] = previous.y;
  for (let step = 1; step < stepCount - 1; step++) {
    const next = getPose(step + 1);
    const force = rotateVector(invertRotation(current.attitude), {
      x: (next.x - 2 * current.x + previous.x) / STEP_S ** 2,
      y: (next.y - 2 * current.y + previous.y) / STEP_S ** 2,
      z: (next.z - 2 * current.z + previous.z) / STEP_S ** 2 + GRAVITY_MPS2,
    });
    // Over two steps, the vector part of the rotation is rate × STEP_S.
    const rotation = composeRotations(invertRotation(previous.attitude), next.attitude);
    ax[step] = force.x;
    ay[step] = force.y;
    az[step] = force.z;
    gx[step] = rotation.x / STEP_S;
    gy[step] = rotation.y / STEP_S;
    gz[step] = rotation.z / STEP_S;
    eastM[step] = current.x;
    northM[step] = current.y;
    previous = current;
    current = next;
  }
  eastM[stepCount - 1] = current.x;
  northM[stepCount - 1] = current.y;
  for (const channel of channels) {
    channel[0] = channel[1];
    channel[stepCount - 1] = channel[stepCount - 2];
  }
  return { channels, eastM, northM };
}
