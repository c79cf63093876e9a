import { fireEvent, screen } from '@testing-library/react-native';
import { createSensorFeed } from '../../test/createSensorFeed';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { storeTestRide } from '../../test/storeTestRide';

/** Returns services whose recorder has just finished a ride. */
async function recordRide(durationMs, feedOptions) {
  const services = createTestServices();
  await services.recorder.start({ firmMount: false });
  await createSensorFeed(services).ride(durationMs, feedOptions);
  await services.recorder.stop();
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('shows progress while the analysis runs', async () => {
  const services = await recordRide(2000);
  let finishRead;
  const { readRecording } = services.rideStore;
  jest.spyOn(services.rideStore, 'readRecording').mockImplementation(async rideId => {
    await new Promise(resolve => (finishRead = resolve));
    return readRecording(rideId);
  });

  await renderApp({ services });

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
  finishRead();
  await screen.findByText('Too short to analyse');
});

it('opens the summary when the ride is ready', async () => {
  await renderApp({ services: await recordRide(90000) });

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeVisible();
});

it.each([
  [/at least 1\smin/, 30000, {}],
  [/at least 200\sm/, 70000, { speedMps: 2 }],
  [/never found its position/, 70000, { hasFixes: false }],
])('explains a failed ride with %s', async (expectedText, durationMs, feedOptions) => {
  await renderApp({ services: await recordRide(durationMs, feedOptions) });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('deletes a failed ride after confirmation', async () => {
  const { rideStore } = await renderApp({ services: await recordRide(2000) });

  await pressButton('Delete ride');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete ride' }).at(-1));

  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeVisible();
  expect(await rideStore.listRides()).toEqual([]);
});

it('keeps a failed ride on request', async () => {
  const { rideStore } = await renderApp({ services: await recordRide(2000) });

  await pressButton('Keep it');

  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeVisible();
  expect(await rideStore.listRides()).toMatchObject([{ state: 'failed' }]);
});

it('analyses the kept samples on Retry after the analysis threw', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = await recordRide(90000);
  jest.spyOn(services.rideStore, 'readRecording').mockRejectedValueOnce(new Error('EIO'));
  await renderApp({ services });
  expect(await screen.findByText('The analysis did not finish')).toBeVisible();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeVisible();
});

it('analyses a ride that recovery could not mark as ended', async () => {
  const services = createTestServices();
  const { id } = await storeTestRide(services.rideStore);
  await services.rideStore.updateRide(id, { state: 'recording' });

  await renderApp({ services, route: 'Processing', params: { rideId: id } });

  expect(await screen.findByRole('button', { name: 'Replay' })).toBeVisible();
});
