import { analyzeRecording } from '../src/analysis/analyzeRecording';
import { simulateRide } from './simulator/simulateRide';

const FLUSH_INTERVAL_SAMPLE_COUNT = 6000;

const toNullable = value => (Number.isNaN(value) ? null : value);

async function writeSamples(writer, { motion, fixes }) {
  const { timestampMs, ax, ay, az, gx, gy, gz } = motion;
  for (let index = 0; index < timestampMs.length; index++) {
    writer.addAcceleration(timestampMs[index], ax[index], ay[index], az[index]);
    writer.addRotationRate(timestampMs[index], gx[index], gy[index], gz[index]);
    if ((index + 1) % FLUSH_INTERVAL_SAMPLE_COUNT === 0) {
      await writer.flush();
    }
  }
  fixes.timestampMs.forEach((fixTimestampMs, index) =>
    writer.addFix({
      timestampMs: fixTimestampMs,
      arrivalMs: fixTimestampMs,
      lat: fixes.lat[index],
      lon: fixes.lon[index],
      speedMps: toNullable(fixes.speedMps[index]),
      headingDeg: toNullable(fixes.headingDeg[index]),
      hAccM: fixes.hAccM[index],
    }),
  );
  await writer.flush();
  await writer.close();
}

/**
 * Stores a simulated ride as the recorder would: the samples, then their analysis.
 *
 * @param {object} rideStore
 * @param {object} ride `startedAt` is epoch ms; `scenario` holds the options of `simulateRide`.
 * @returns {Promise<object>} The stored Ride.
 */
export async function storeSimulatedRide(
  rideStore,
  { id, name, startedAt, firmMount = true, scenario },
) {
  const simulation = simulateRide(scenario);
  await rideStore.createRide({ id, name, startedAt, firmMount });
  await writeSamples(await rideStore.openSampleWriter(id), simulation);
  await rideStore.updateRide(id, {
    state: 'processing',
    endedAt: startedAt + Math.round(1000 * simulation.truth.durationS),
  });
  const analysis = await analyzeRecording(await rideStore.readRecording(id), {
    firmMount,
    crop: null,
  });
  return rideStore.saveAnalysis(id, analysis);
}
