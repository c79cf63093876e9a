import { splitAnalysis } from '../src/storage/rides/analysisFiles';
import { applyAnalysis, buildRideRecord, sortNewestFirst } from '../src/storage/rides/rideRecord';
import { ACCELERATION_FORMAT, FIX_FORMAT } from '../src/storage/rides/sampleFormats';
import { sliceSeries } from '../src/storage/rides/seriesFile';

const CHUNK_SAMPLE_COUNT = 4096;
const MOTION_FIELDS = ['timestampMs', 'x', 'y', 'z'];
const FIX_FIELDS = ['timestampMs', 'lat', 'lon', 'speedMps', 'headingDeg', 'hAccM', 'arrivalMs'];

const createSampleLists = () => ({ accelerometer: [], gyroscope: [], fixes: [], gaps: [] });

function toColumns(rows, fields) {
  return Object.fromEntries(
    fields.map(field => [field, Float64Array.from(rows, row => row[field] ?? NaN)]),
  );
}

function toStream(samples) {
  return {
    chunkCount: Math.ceil(samples.length / CHUNK_SAMPLE_COUNT),
    readChunk: async index =>
      toColumns(
        samples.slice(index * CHUNK_SAMPLE_COUNT, (index + 1) * CHUNK_SAMPLE_COUNT),
        MOTION_FIELDS,
      ),
  };
}

function estimateSize({ samples: { accelerometer, gyroscope, fixes } }) {
  const motionBytes = (accelerometer.length + gyroscope.length) * ACCELERATION_FORMAT.recordBytes;
  return motionBytes + fixes.length * FIX_FORMAT.recordBytes;
}

/** An in-memory RideStore. It has no files, so it lacks `lockRideFiles` and `importRide`. */
export function createFakeRideStore() {
  const entries = new Map();

  function getEntry(id) {
    if (!entries.has(id)) {
      throw new Error(`No ride has the id "${id}"`);
    }
    return entries.get(id);
  }

  function getAnalysis(id) {
    const { analysis } = getEntry(id);
    if (!analysis) {
      throw new Error(`Ride "${id}" has no analysis`);
    }
    return analysis;
  }

  function openSampleWriter(id) {
    let buffered = createSampleLists();
    async function flush() {
      const { samples } = getEntry(id);
      Object.entries(buffered).forEach(([name, rows]) =>
        rows.forEach(row => samples[name].push(row)),
      );
      buffered = createSampleLists();
    }
    return {
      addAcceleration: (timestampMs, x, y, z) =>
        buffered.accelerometer.push({ timestampMs, x, y, z }),
      addRotationRate: (timestampMs, x, y, z) => buffered.gyroscope.push({ timestampMs, x, y, z }),
      addFix: fix => buffered.fixes.push({ ...fix }),
      addGap: ({ startT, endT }) => buffered.gaps.push({ startT, endT }),
      flush,
      close: flush,
    };
  }

  return {
    listRides: async () => sortNewestFirst([...entries.values()].map(entry => entry.ride)),
    getRide: async id => entries.get(id)?.ride ?? null,
    rebuildIndex: async () => {},

    async createRide(fields) {
      const ride = buildRideRecord(fields);
      if (entries.has(ride.id)) {
        throw new Error(`A ride with the id "${ride.id}" already exists`);
      }
      entries.set(ride.id, { ride, samples: createSampleLists(), analysis: null });
      return ride;
    },

    async updateRide(id, changes) {
      const entry = getEntry(id);
      entry.ride = { ...entry.ride, ...changes, id };
      return entry.ride;
    },

    async deleteRide(id) {
      entries.delete(id);
    },
    deleteAllRides: async () => entries.clear(),
    getUsedBytes: async () =>
      [...entries.values()].reduce((sum, entry) => sum + estimateSize(entry), 0),

    openSampleWriter,

    async getLastSampleT(id) {
      const { accelerometer, gyroscope, fixes } = getEntry(id).samples;
      const times = [...accelerometer, ...gyroscope, ...fixes].map(
        sample => sample.arrivalMs ?? sample.timestampMs,
      );
      return times.length > 0 ? times.reduce((first, second) => Math.max(first, second)) : null;
    },

    async readRecording(id) {
      const { accelerometer, gyroscope, fixes, gaps } = getEntry(id).samples;
      return {
        accelerometer: toStream(accelerometer),
        gyroscope: toStream(gyroscope),
        fixes: toColumns(fixes, FIX_FIELDS),
        gaps: [...gaps],
      };
    },

    async saveAnalysis(id, analysis, changes) {
      const entry = getEntry(id);
      entry.ride = applyAnalysis({ ...entry.ride, ...changes }, analysis);
      entry.analysis = analysis;
      return entry.ride;
    },
    readOverview: async id => splitAnalysis(getAnalysis(id)).overview,
    readEvents: async id => splitAnalysis(getAnalysis(id)).events,
    readThumbnail: async id => splitAnalysis(getAnalysis(id)).thumbnail,
    readSeries: async (id, range) => sliceSeries(getAnalysis(id).series, range),
  };
}
