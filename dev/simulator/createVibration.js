import { createRandom } from './createRandom';

// Multiples of the crankshaft frequency, and the share of the variance that each carries.
const ENGINE_ORDERS = [
  { order: 0.5, varianceShare: 0.15 },
  { order: 1, varianceShare: 0.35 },
  { order: 2, varianceShare: 0.35 },
];
const BROADBAND_VARIANCE_SHARE = 0.15;
// Cycle-to-cycle variation of the crankshaft angle, in rad per √s.
const PHASE_DIFFUSION = 3;
const IDLE_FREQUENCY_HZ = 22;
const IDLE_AMPLITUDE_SHARE = 0.35;
const FULL_AMPLITUDE_SPEED_MPS = 6;
const GEAR_RATIOS_HZ_PER_MPS = [8.6, 6.1, 4.8, 4, 3.5, 3.1];
const UPSHIFT_FREQUENCY_HZ = [85, 125];
const DOWNSHIFT_SHARE = 0.62;

/**
 * Creates the engine vibration of a ride. The harmonics lie between 10 and 250 Hz and follow the
 * speed through six gears. They are evaluated at the sample times with no anti-aliasing filter,
 * so they fold to any frequency, 0 Hz included.
 *
 * @returns {(timeS: number, speedMps: number) => Float64Array} Gives six channels with unit RMS
 *   while the bike is moving. Call it in time order; it reuses the array.
 */
export function createVibration(seed) {
  const random = createRandom(seed, 'vibration');
  const upshiftHz = random.drawUniform(...UPSHIFT_FREQUENCY_HZ);
  const values = new Float64Array(6);
  const harmonics = ENGINE_ORDERS.map(({ order, varianceShare }) => {
    const phasesRad = values.map(() => random.drawUniform(0, 2 * Math.PI));
    const amplitude = Math.sqrt(2 * varianceShare);
    return {
      order,
      sineWeights: phasesRad.map(phase => amplitude * Math.cos(phase)),
      cosineWeights: phasesRad.map(phase => amplitude * Math.sin(phase)),
    };
  });
  const broadbandLimit = Math.sqrt(3 * BROADBAND_VARIANCE_SHARE);
  let gearIndex = 0;
  let crankRad = 0;
  let previousTimeS = 0;

  function updateEngineFrequency(speedMps) {
    const frequencyHz = speedMps * GEAR_RATIOS_HZ_PER_MPS[gearIndex];
    if (frequencyHz > upshiftHz && gearIndex < GEAR_RATIOS_HZ_PER_MPS.length - 1) {
      gearIndex++;
    } else if (frequencyHz < DOWNSHIFT_SHARE * upshiftHz && gearIndex > 0) {
      gearIndex--;
    }
    return Math.max(IDLE_FREQUENCY_HZ, frequencyHz);
  }

  return (timeS, speedMps) => {
    const elapsedS = timeS - previousTimeS;
    previousTimeS = timeS;
    crankRad +=
      2 * Math.PI * updateEngineFrequency(speedMps) * elapsedS +
      PHASE_DIFFUSION * Math.sqrt(elapsedS) * random.drawNormal();
    const load = Math.min(1, speedMps / FULL_AMPLITUDE_SPEED_MPS);
    const scale = IDLE_AMPLITUDE_SHARE + (1 - IDLE_AMPLITUDE_SHARE) * load;
    for (let channel = 0; channel < values.length; channel++) {
      values[channel] = scale * random.drawUniform(-broadbandLimit, broadbandLimit);
    }
    for (const { order, sineWeights, cosineWeights } of harmonics) {
      const sine = scale * Math.sin(order * crankRad);
      const cosine = scale * Math.cos(order * crankRad);
      for (let channel = 0; channel < values.length; channel++) {
        values[channel] += sineWeights[channel] * sine + cosineWeights[channel] * cosine;
      }
    }
    return values;
  };
}
