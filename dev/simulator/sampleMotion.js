import { RADIANS_PER_DEGREE } from '../../src/geo/geodesy';
import { getMountRotation } from './computePhoneMotion';
import { GRAVITY_MPS2, STEP_S } from './constants';
import { createRandom } from './createRandom';
import { createVibration } from './createVibration';
import { invertRotation, rotateVector, Z_AXIS } from './quaternion';
import { filterEvents, findActiveEvent } from './scheduleEvents';
import { clamp, getEnvelope, interpolate } from './signals';

const CHANNEL_NAMES = ['ax', 'ay', 'az', 'gx', 'gy', 'gz'];
const SAG_RAMP_S = 0.5;

/** The true times of the samples that the phone delivers, in seconds. */
function getSampleTimes(durationS, events, { seed, sampleRateHz }) {
  const random = createRandom(seed, 'sample times');
  const [minRateHz, maxRateHz] = Array.isArray(sampleRateHz)
    ? sampleRateHz
    : [sampleRateHz, sampleRateHz];
  const gaps = filterEvents(events, 'sensor_gap');
  const timesS = new Float64Array(Math.ceil(durationS * maxRateHz) + 1);
  let sampleCount = 0;
  for (let timeS = 0; timeS <= durationS; timeS += 1 / random.drawUniform(minRateHz, maxRateHz)) {
    if (!findActiveEvent(gaps, timeS)) {
      timesS[sampleCount++] = timeS;
    }
  }
  return timesS.subarray(0, sampleCount);
}

/** The bias, gain and vibration RMS of each channel. */
function drawChannelErrors(scenario) {
  const random = createRandom(scenario.seed, 'sensor errors');
  return CHANNEL_NAMES.map((_, channel) => {
    const isGyroscope = channel >= 3;
    const maxBias = isGyroscope
      ? scenario.gyroscopeBiasDps * RADIANS_PER_DEGREE
      : scenario.accelerometerBiasMps2;
    return {
      bias: maxBias * random.drawSign() * random.drawUniform(0.5, 1),
      gain: 1 + scenario.scaleError * random.drawSign() * random.drawUniform(0.5, 1),
      vibrationRms: isGyroscope ? scenario.vibrationRadps : scenario.vibrationMps2,
    };
  });
}

function applyAccelerometerFaults(axes, timesS, events, mount) {
  const up = rotateVector(invertRotation(getMountRotation(mount)), Z_AXIS);
  const upComponents = [up.x, up.y, up.z];
  const faultModels = {
    accelerometer_sag: (event, axisIndex, index) =>
      axes[axisIndex][index] -
      upComponents[axisIndex] *
        (GRAVITY_MPS2 - event.verticalMps2) *
        getEnvelope(timesS[index], event, SAG_RAMP_S),
    accelerometer_clip: (event, axisIndex, index) =>
      clamp(axes[axisIndex][index], -event.limitMps2, event.limitMps2),
    accelerometer_stuck: (_, axisIndex, index) => axes[axisIndex][Math.max(0, index - 1)],
  };
  for (const event of events.filter(({ type }) => faultModels[type])) {
    timesS.forEach((timeS, index) => {
      if (timeS >= event.startS && timeS < event.endS) {
        axes.forEach((axis, axisIndex) => {
          axis[index] = faultModels[event.type](event, axisIndex, index);
        });
      }
    });
  }
}

/** Samples the perfect sensor signals as a phone does, with every error of the scenario. */
export function sampleMotion({ path, phone, events, durationS }, scenario) {
  const random = createRandom(scenario.seed, 'sample delivery');
  const timesS = getSampleTimes(durationS, events, scenario);
  const errors = drawChannelErrors(scenario);
  const getVibration = createVibration(scenario.seed);
  const channels = CHANNEL_NAMES.map(() => new Float32Array(timesS.length));
  timesS.forEach((timeS, index) => {
    const step = timeS / STEP_S;
    const vibration = getVibration(timeS, interpolate(path.speedMps, step));
    const isRepeated = index > 0 && random.drawBoolean(scenario.repeatedSampleShare);
    for (let channel = 0; channel < channels.length; channel++) {
      const { bias, gain, vibrationRms } = errors[channel];
      const input = interpolate(phone.channels[channel], step) + vibrationRms * vibration[channel];
      channels[channel][index] = isRepeated ? channels[channel][index - 1] : gain * input + bias;
    }
  });
  applyAccelerometerFaults(channels.slice(0, 3), timesS, events, scenario.mount);

  const { timestampJitterMs } = scenario;
  return {
    timestampMs: timesS.map(timeS =>
      Math.max(0, Math.round(1000 * timeS + random.drawUniform(-1, 1) * timestampJitterMs)),
    ),
    ...Object.fromEntries(CHANNEL_NAMES.map((name, channel) => [name, channels[channel]])),
  };
}
