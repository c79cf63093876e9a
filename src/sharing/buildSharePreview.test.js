import { simulateRide } from '../../dev/simulator/simulateRide';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { getDistanceM } from '../geo/geodesy';
import { buildSharePreview } from './buildSharePreview';
import { getHiddenCircles } from './hiddenCircles';
import { doesTrackTouchCircle } from './markCrossingLines';
import { decodeSharedTrack } from './sharedTrack';

const HOME = { lat: 46.52, lon: 10.44 };
const STORED_RIDE = { name: 'Ride', startedAt: 0, firmMount: true, accuracyScore: 90 };

const simulateRideFromHome = () => simulateRide({ origin: HOME, road: 'country', durationS: 240 });

async function previewRecording(recording, { crop = null, trimM = 300 } = {}) {
  const { ride, series, corners } = await analyzeRecording(recording, { firmMount: true, crop });
  const endpointOffset = { eastM: 0, northM: 0 };
  const circles = getHiddenCircles(ride, { trimM, endpointOffset, zones: [] });
  return { ride, ...(await buildSharePreview({ ride: STORED_RIDE, series, corners, circles })) };
}

const doesUploadTouch = ({ sharedRide }, center) =>
  doesTrackTouchCircle(decodeSharedTrack(sharedRide.track), { ...center, radiusM: 440 });

it('draws the uploaded points', async () => {
  const { sharedRide, track } = await previewRecording(simulateRideFromHome().recording);

  expect(track).toEqual(decodeSharedTrack(sharedRide.track));
});

it('greys the ride from its start to the first uploaded point', async () => {
  const { track, removedTrack } = await previewRecording(simulateRideFromHome().recording);

  expect(getDistanceM(removedTrack[0][0], HOME)).toBeLessThan(10);
  expect(getDistanceM(removedTrack[0].at(-1), track[0][0])).toBeLessThan(1);
});

it('greys the whole ride when nothing remains', async () => {
  const { recording } = simulateRide({ origin: HOME, road: 'country', durationS: 100 });

  const preview = await previewRecording(recording, { trimM: 2000 });

  expect(preview).toMatchObject({ sharedRide: null, track: [] });
  expect(preview.removedTrack).toHaveLength(1);
});

it('hides the true start when the first fix is stale', async () => {
  const { recording } = simulateRideFromHome();
  recording.fixes.lat[0] = HOME.lat - 0.05;

  expect(doesUploadTouch(await previewRecording(recording), HOME)).toBe(false);
});

it('hides the start of a crop as well as the recorded start', async () => {
  const crop = { startT: 60000, endT: 240000 };

  const preview = await previewRecording(simulateRideFromHome().recording, { crop });

  expect(getDistanceM(preview.ride.startAt, HOME)).toBeGreaterThan(440);
  expect(doesUploadTouch(preview, preview.ride.startAt)).toBe(false);
  expect(doesUploadTouch(preview, HOME)).toBe(false);
});
