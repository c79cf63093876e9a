import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSensorFeed } from '../../test/createSensorFeed';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';

/** Opens the app during a ride, as a rider does who comes back to it. */
async function renderRecording() {
  const services = createTestServices();
  await services.recorder.start({ firmMount: false });
  await createSensorFeed(services).ride(12000);
  await renderApp({ services });
  await screen.findByRole('button', { name: 'Stop' });
  return services;
}

// This bypasses the 2 s minimum, which the browser tests cover.
function holdStop() {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state }));
  return act(async () => fireGestureHandler(getByGestureTestId('stop'), events));
}

afterEach(() => jest.restoreAllMocks());

it('shows the elapsed time and GPS state, and no way to leave', async () => {
  await renderRecording();

  expect(screen.getByText('0:12')).toBeVisible();
  expect(screen.getByText('GPS good')).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.queryByRole('tab')).toBeNull();
});

it('consumes Android’s back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderRecording();

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
});

it('ends the ride after a hold, with haptics at its start and end', async () => {
  const { recorder, haptics } = await renderRecording();

  await holdStop();

  expect(await screen.findByText('Too short to analyse')).toBeVisible();
  expect(recorder.getState().status).toBe('idle');
  expect(haptics.getTriggeredTypes()).toEqual(['impact', 'success']);
});

it('ends the ride through the screen-reader action', async () => {
  await renderRecording();

  await act(async () =>
    fireEvent(screen.getByRole('button', { name: 'Stop' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'stop' },
    }),
  );

  expect(await screen.findByText('Too short to analyse')).toBeVisible();
});

it('says why the recorder ended a ride by itself', async () => {
  const { positionSensor } = await renderRecording();

  await act(async () => positionSensor.emitError('permission_denied'));

  expect(await screen.findByText(/a permission was turned off/)).toBeVisible();
});

it('offers Retry when the ride could not be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { rideStore } = await renderRecording();
  jest.spyOn(rideStore, 'updateRide').mockRejectedValueOnce(new Error('ENOSPC'));
  await holdStop();
  expect(await screen.findByText('Your ride is not saved yet')).toBeVisible();

  await pressButton('Retry');

  expect(await screen.findByText('Too short to analyse')).toBeVisible();
});

it('never lists a ride that is waiting to resume', async () => {
  const services = createTestServices();
  const startedAt = services.clock.now();
  await services.rideStore.createRide({ id: 'a', name: 'Killed', startedAt, firmMount: false });
  services.appState.setActive(false);
  services.recorder.recover();
  await renderApp({ services });
  expect(screen.queryByText('Killed')).toBeNull();

  await act(async () => services.appState.setActive(true));

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
});

it('comes back with the same ride when Android re-creates the Activity', async () => {
  const services = await renderRecording();
  screen.unmount();
  await createSensorFeed(services).ride(5000);

  await renderApp({ services });

  expect(await screen.findByText('0:17')).toBeVisible();
});
