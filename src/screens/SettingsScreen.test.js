import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { storeTestRide } from '../../test/storeTestRide';
import { readSettings } from '../storage/settingsStorage';

async function renderSettings(services = createTestServices()) {
  await renderApp({ services });
  await openTab('Settings');
  return services;
}

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('starts in mph in a region that uses miles', async () => {
  await renderSettings(
    createTestServices({ locale: { languageTag: 'en-US', usesMetricSystem: false } }),
  );

  expect(screen.getByRole('radio', { name: 'mph' })).toBeChecked();
});

test('shows distances in miles after mph is chosen', async () => {
  const services = createTestServices();
  await storeTestRide(services.rideStore);
  await renderSettings(services);

  await pressControl('radio', 'mph');
  await openTab('Rides');

  expect(await screen.findByText('Distance, mi')).toBeOnTheScreen();
});

test('stores the firm-mount default', async () => {
  const { keyValueStore } = await renderSettings();

  await pressControl('switch', /Firm mount by default/);

  expect((await readSettings(keyValueStore)).firmMountDefault).toBe(true);
});

test('stores the trim distance when the slider is released', async () => {
  const { keyValueStore } = await renderSettings();

  await act(async () =>
    fireEvent(screen.getByLabelText('Hide start and end'), 'slidingComplete', 750),
  );

  expect((await readSettings(keyValueStore)).trimM).toBe(750);
});

test('says so when a setting cannot be stored', async () => {
  const { keyValueStore } = await renderSettings();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressControl('radio', 'mph');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test("shows a library's licence", async () => {
  await renderSettings();

  await pressButton('Licences');
  await pressButton(/^Inter/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
