import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { readSettings } from '../storage/settingsStorage';

const FIRST_LAUNCH = { safetyAcknowledged: false, onboardingCompleted: false };
const NOT_ASKED = {
  location: 'denied',
  backgroundLocation: 'denied',
  motion: 'denied',
  notifications: 'denied',
};

function renderOnboarding({ status = NOT_ASKED, settings = FIRST_LAUNCH } = {}) {
  const services = createTestServices();
  services.permissions.setStatus(status);
  return renderApp({ services, settings });
}

async function pressThroughSteps(permissionStepCount) {
  await pressButton('I understand');
  for (let stepIndex = 0; stepIndex < permissionStepCount; stepIndex += 1) {
    await pressButton('Continue');
  }
}

afterEach(() => jest.restoreAllMocks());

it('shows only the safety notice until it is acknowledged', async () => {
  await renderOnboarding();

  expect(await screen.findByText('Never touch the phone while riding')).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.queryByRole('tab')).toBeNull();
});

it('gives the reason for a permission before asking for it', async () => {
  const { permissions } = await renderOnboarding();

  await pressButton('I understand');

  expect(screen.getByText('Location gives a ride its route and speed.')).toBeVisible();
  expect(await permissions.getStatus()).toEqual(NOT_ASKED);
});

it('asks for location, motion and notifications, then opens the rides', async () => {
  const { permissions, keyValueStore } = await renderOnboarding();

  await pressThroughSteps(3);

  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeVisible();
  expect(Object.values(await permissions.getStatus())).not.toContain('denied');
  expect(await readSettings(keyValueStore)).toMatchObject({ onboardingCompleted: true });
});

it('skips notifications where they need no permission', async () => {
  await renderOnboarding({ status: { ...NOT_ASKED, notifications: 'not_required' } });

  await pressThroughSteps(2);

  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeVisible();
});

it('opens the rides when every permission is refused', async () => {
  const { permissions } = await renderOnboarding();
  permissions.setPromptResults(NOT_ASKED);

  await pressThroughSteps(3);

  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeVisible();
});

it('continues with the permissions after a relaunch', async () => {
  await renderOnboarding({ settings: { ...FIRST_LAUNCH, safetyAcknowledged: true } });

  expect(await screen.findByText('Put your corners on the map')).toBeVisible();
});

it('stays on the notice when the acknowledgement cannot be stored', async () => {
  const { keyValueStore } = await renderOnboarding();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('I understand');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByText('Ride first, look later')).toBeVisible();
});

it('shows the safety notice again on its own screen', async () => {
  await renderApp({ route: 'SafetyNotice' });

  expect(await screen.findByText('Stats are no reason to ride faster')).toBeVisible();
});
