import { i18n } from '../i18n/i18n';

export const SAMPLE_RIDE_ID = 'sample';

const SERIES_COLUMN_TYPES = {
  lat: Float64Array,
  lon: Float64Array,
  leanDeg: Float32Array,
  speedMps: Float32Array,
  accelerationG: Float32Array,
  pitchDeg: Float32Array,
  distanceM: Float32Array,
  flags: Uint8Array,
};

// Required on first use, so that a launch does not evaluate it.
const loadAsset = () => require('../../assets/sample-ride.json');

let sampleRide = null;

/** The sample ride, in the shape of a stored ride. */
export function getSampleRide() {
  const { startedAt, ride, analysisVersion } = loadAsset();
  sampleRide ??= {
    ...ride,
    id: SAMPLE_RIDE_ID,
    name: i18n.t('rides.sampleName'),
    isSample: true,
    startedAt,
    endedAt: startedAt + ride.endT,
    crop: null,
    excludedApexTs: [],
    shareIds: [],
    endReason: null,
    isDamaged: false,
    analysisVersion,
    analysisRevision: 1,
  };
  return sampleRide;
}

/** The RideStore's reading methods, for the sample ride. */
export const sampleRideReader = {
  async readOverview() {
    const { analysisVersion, ride, calibration, notes, accuracy, leanBands, track } = loadAsset();
    return { analysisVersion, ride, calibration, notes, accuracy, leanBands, track };
  },
  async readEvents() {
    const { corners, brakingZones, wheelies } = loadAsset();
    return { corners, brakingZones, wheelies };
  },
  readThumbnail: async () => loadAsset().thumbnail,
  async readSeries(_rideId, { startT = -Infinity, endT = Infinity } = {}) {
    const { series } = loadAsset();
    const startIndex = Math.max(0, Math.floor((startT - series.startT) / series.intervalMs));
    const endIndex = Math.min(
      series.length,
      Math.ceil((endT - series.startT) / series.intervalMs) + 1,
    );
    const columns = Object.entries(SERIES_COLUMN_TYPES).map(([name, Type]) => [
      name,
      Type.from(series[name].slice(startIndex, endIndex)),
    ]);
    return {
      startT: series.startT + startIndex * series.intervalMs,
      intervalMs: series.intervalMs,
      length: endIndex - startIndex,
      ...Object.fromEntries(columns),
    };
  },
};
