import { i18n } from '../i18n/i18n';
import { splitAnalysis } from './rides/analysisFiles';
import { sliceSeries } from './rides/seriesFile';

export const SAMPLE_RIDE_ID = 'sample';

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
  readOverview: async () => splitAnalysis(loadAsset()).overview,
  readEvents: async () => splitAnalysis(loadAsset()).events,
  readThumbnail: async () => loadAsset().thumbnail,
  readSeries: async (_rideId, range) => sliceSeries(loadAsset().series, range),
};
