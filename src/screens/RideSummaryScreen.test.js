import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp, setLayout } from '../../test/renderApp';
import { storeTestRide } from '../../test/storeTestRide';

async function renderSummary(fields, services = createTestServices()) {
  const ride = await storeTestRide(services.rideStore, fields);
  await renderApp({ services, route: 'RideSummary', params: { rideId: ride.id } });
  await screen.findByText('Ride notes');
  return services;
}

async function renameRide(name) {
  await pressButton('More actions');
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

test('counts the corners of the ride', async () => {
  await renderSummary();

  expect(screen.getByRole('button', { name: 'Corners' })).toHaveTextContent(/^2\s*Corners$/);
});

test('marks the maximum lean to each side on the map', async () => {
  await renderSummary();
  const map = screen.getByLabelText('Map of the ride, coloured by lean');

  setLayout(map);

  expect(screen.getByText(/^(19|2[0-3])° L$/)).toBeOnTheScreen();
  expect(screen.getByText(/^(29|3[0-3])° R$/)).toBeOnTheScreen();
});

test('shows no wheelie card without a firm mount', async () => {
  await renderSummary({ firmMount: false });

  expect(screen.queryByText('Wheelies')).toBeNull();
});

test('shows the wheelie card after Firm mount is switched on', async () => {
  await renderSummary({ firmMount: false });

  fireEvent.press(screen.getByRole('switch', { name: /Firm mount/ }));

  expect(await screen.findByText('Wheelies')).toBeOnTheScreen();
});

test('says what a tunnel affected', async () => {
  await renderSummary({ scenario: { events: [{ type: 'tunnel', startS: 42, durationS: 12 }] } });

  expect(screen.getByText('GPS dropped out')).toBeOnTheScreen();
  expect(screen.getByText(/Affects .*speed/)).toBeOnTheScreen();
});

test('stores a new name without its surrounding spaces', async () => {
  const { rideStore } = await renderSummary();

  await renameRide('  Pass & <back>  ');

  expect((await rideStore.getRide('ride-1')).name).toBe('Pass & <back>');
});

test('refuses an empty name', async () => {
  await renderSummary();

  await renameRide('   ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('keeps the typed name when it cannot be stored', async () => {
  const { rideStore } = await renderSummary();
  jest.spyOn(rideStore, 'updateRide').mockRejectedValue(new Error('disk full'));

  await renameRide('Evening pass');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening pass');
});

test('returns to the list after the ride is deleted', async () => {
  await renderSummary();

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete ride');

  expect(await screen.findByRole('button', { name: 'Record a ride' })).toBeOnTheScreen();
});

test('offers no changes to the sample ride', async () => {
  await renderApp({ route: 'RideSummary', params: { rideId: 'sample' } });
  await screen.findByText('Ride notes');

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test.each([
  ['a recorded ride', 'ride-1', 1],
  ['the sample ride', 'sample', 0],
])('credits map tiles on %s (%s) %d times', async (_, rideId, expectedCount) => {
  const services = createTestServices({
    tileSource: { urlTemplate: 'https://tiles.test/{z}/{x}/{y}' },
  });
  await storeTestRide(services.rideStore);

  await renderApp({ services, route: 'RideSummary', params: { rideId } });
  await screen.findByText('Ride notes');

  expect(screen.queryAllByText('© Mapbox')).toHaveLength(expectedCount);
});

test("explains the lean ratio in the accuracy card's detail", async () => {
  await renderSummary({ scenario: { leanRatio: 1.15 } });

  await pressButton(/Accuracy:/);

  expect(await screen.findByText(/^1\.1[2-8]×$/)).toBeOnTheScreen();
});

test("shows the rename dialog in the menu's modal, because iOS cannot close two at once", async () => {
  await renderSummary();
  await pressButton('More actions');
  const menuModal = screen.UNSAFE_getByType(Modal).instance;

  await pressButton('Rename');

  expect(screen.UNSAFE_getByType(Modal).instance === menuModal).toBe(true);
});
