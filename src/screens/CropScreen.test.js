import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeSimulatedRide } from '../../dev/storeSimulatedRide';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { STARTED_AT } from '../../test/storageServices';

const WAIT_OPTIONS = { timeout: 30000 };
const STRAIGHT = { type: 'straight', durationS: 100, speedMps: 20 };

let services;

async function openRide(route, sections = [STRAIGHT]) {
  services = createTestServices();
  const ride = { id: 'a', name: 'Stelvio', startedAt: STARTED_AT, scenario: { sections } };
  await storeSimulatedRide(services.rideStore, ride);
  await renderApp({ services, route, params: { rideId: 'a' } });
}

async function moveSlider(name, valueS) {
  const slider = await screen.findByLabelText(name);
  await act(async () => fireEvent(slider, 'valueChange', valueS));
}

const readRide = () => services.rideStore.getRide('a');

async function submitAndWait(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByText('Crop ride')).toBeNull(), WAIT_OPTIONS);
}

afterEach(() => jest.restoreAllMocks());

it('crops to the sliders and analyses the ride again', async () => {
  await openRide('Crop');
  await moveSlider('Start', 10);
  await moveSlider('End', 85);
  await pressButton('End 5 seconds earlier');

  await submitAndWait('Crop');

  const { crop, distanceM } = await readRide();
  expect(crop).toEqual({ startT: 10000, endT: 80000 });
  expect(Math.abs(distanceM - 70 * 20)).toBeLessThan(40);
});

it('refuses a crop that leaves less than a minute', async () => {
  await openRide('Crop');

  await moveSlider('End', 50);

  expect(screen.getByText(/^Keep at least/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Crop' })).toBeDisabled();
});

it('leaves the ride unchanged when the analysis throws', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await openRide('Crop');
  jest.spyOn(services.rideStore, 'readRecording').mockRejectedValue(new Error('EIO'));
  await moveSlider('End', 80);

  await pressButton('Crop');

  expect(await screen.findByText(/so it is unchanged/)).toBeOnTheScreen();
  expect((await readRide()).crop).toBeNull();
});

it('reverts a crop whose analysis is a failed ride', async () => {
  await openRide('Crop');
  const recording = await services.rideStore.readRecording('a');
  const fixes = { ...recording.fixes, lat: recording.fixes.lat.map(() => NaN) };
  jest.spyOn(services.rideStore, 'readRecording').mockResolvedValueOnce({ ...recording, fixes });
  await moveSlider('End', 80);

  await pressButton('Crop');

  expect(await screen.findByText(/^Keep at least/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(await readRide()).toMatchObject({ state: 'ready', crop: null });
});

it('is offered on the summary after a long stop, with the end set to that stop', async () => {
  await openRide('RideSummary', [STRAIGHT, { type: 'stop', durationS: 320 }]);

  await pressButton('Crop the end');
  await submitAndWait('Crop');

  const { durationS, movingTimeS } = await readRide();
  expect(durationS - movingTimeS).toBeLessThan(15);
  expect(screen.queryByText('Forgot to stop?')).toBeNull();
});
