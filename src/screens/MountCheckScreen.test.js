import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';

const denyLocation = ({ permissions }) => permissions.setStatus({ location: 'denied' });
const getStartButton = () => screen.getByRole('button', { name: 'Start' });

function renderMountCheck({ arrange, settings, overrides } = {}) {
  const services = createTestServices(overrides);
  arrange?.(services);
  return renderApp({ services, settings, route: 'MountCheck' });
}

afterEach(() => jest.restoreAllMocks());

it('starts a ride with the default firm-mount setting', async () => {
  const { rideStore } = await renderMountCheck({ settings: { firmMountDefault: true } });

  await pressButton('Start');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
  expect(await rideStore.listRides()).toMatchObject([{ state: 'recording', firmMount: true }]);
});

it('starts a ride with the firm mount switched on', async () => {
  const { rideStore } = await renderMountCheck();

  fireEvent.press(screen.getByRole('switch', { name: /Firm mount/ }));
  await pressButton('Start');

  expect(await rideStore.listRides()).toMatchObject([{ firmMount: true }]);
});

it.each([
  ['Location is off for Tornante', denyLocation],
  [
    'Precise location is off',
    ({ permissions }) => permissions.setStatus({ location: 'approximate' }),
  ],
  ['Motion is off for Tornante', ({ permissions }) => permissions.setStatus({ motion: 'denied' })],
  [
    'This phone cannot measure lean',
    ({ motionSensor }) => motionSensor.setAvailability({ hasGyroscope: false }),
  ],
  ['Not enough storage', ({ fileSystem }) => fileSystem.setFreeBytes(60e6)],
])('blocks Start with "%s"', async (expectedReason, arrange) => {
  await renderMountCheck({ arrange });

  expect(await screen.findByText(expectedReason)).toBeVisible();
  expect(getStartButton()).toBeDisabled();
});

it('opens the system settings for a denied permission', async () => {
  const { permissions } = await renderMountCheck({ arrange: denyLocation });

  await pressButton('Open settings');

  expect(permissions.getSettingsOpenCount()).toBe(1);
});

it('enables Start once the permission is granted in the prompt', async () => {
  await renderMountCheck({ arrange: denyLocation });

  await pressButton('Allow');

  expect(getStartButton()).toBeEnabled();
});

it('enables Start when the rider returns from the settings', async () => {
  const { permissions, appState } = await renderMountCheck({ arrange: denyLocation });

  permissions.setStatus({ location: 'precise' });
  await act(async () => appState.setActive(true));

  expect(getStartButton()).toBeEnabled();
});

it('shows a blocker that arose after the screen opened', async () => {
  const { fileSystem } = await renderMountCheck();

  fileSystem.setFreeBytes(60e6);
  await pressButton('Start');

  expect(screen.getByText('Not enough storage')).toBeVisible();
});

it('says so when the phone refuses the background task', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { backgroundTask } = await renderMountCheck();
  backgroundTask.setStartError(new Error('Task start timed out'));

  await pressButton('Start');

  expect(screen.getByText(/could not start/)).toBeVisible();
  expect(getStartButton()).toBeEnabled();
});

it.each([
  [5, 'GPS good'],
  [60, 'GPS weak'],
])('reports a fix accurate to %d m as "%s"', async (hAccM, expectedText) => {
  const { positionSensor } = await renderMountCheck();
  expect(screen.getByText('Finding GPS')).toBeVisible();

  act(() => positionSensor.emitFix({ hAccM }));

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('stops watching the position in the background', async () => {
  const { appState, positionSensor } = await renderMountCheck();
  expect(positionSensor.getSubscriberCount()).toBe(1);

  await act(async () => appState.setActive(false));

  expect(positionSensor.getSubscriberCount()).toBe(0);
});

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s shows the battery tip %d times', async (platform, expectedCount) => {
  await renderMountCheck({ overrides: { config: { platform } } });

  expect(screen.queryAllByText('Turn off battery saver')).toHaveLength(expectedCount);
});
