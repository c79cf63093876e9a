import { act, screen } from '@testing-library/react-native';
import { buildBendCorner, storeCornerRide } from '../../test/buildCornerRide';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { createServicesWithPasses } from '../../test/renderSegmentScreen';

function renderCorner(services, { cornerId = 0, settings } = {}) {
  return renderApp({
    services,
    route: 'CornerDetail',
    params: { rideId: 'ride-0', cornerId },
    settings,
  });
}

const renderPasses = async (passes, options) =>
  renderCorner(await createServicesWithPasses(passes), options);

async function createServicesWithThreeCorners() {
  const services = createTestServices();
  const corners = [21, 32, 43].map((maxLeanDeg, index) =>
    buildBendCorner({ maxLeanDeg, startM: 40 * index, endM: 40 * index + 35 }),
  );
  await storeCornerRide(services.rideStore, { id: 'ride-0', corners });
  return services;
}

test('shows the direction, lean and speeds', async () => {
  await renderPasses([{ maxLeanDeg: 33, entrySpeed: 25, apexSpeed: 15, exitSpeed: 20 }]);

  expect(await screen.findByText(/^Right bend/)).toBeOnTheScreen();
  expect(screen.getByText('33°')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/90\skm\/h at entry, 54\skm\/h at the apex, 72\skm\/h at exit/),
  ).toBeOnTheScreen();
});

test('shows speeds in the chosen units', async () => {
  await renderPasses([{ apexSpeed: 22.352 }], { settings: { units: 'imperial' } });

  expect(await screen.findByLabelText(/50\smph at the apex/)).toBeOnTheScreen();
});

test('says in words that there is no throttle-on point, and leaves it off the map', async () => {
  await renderPasses([{ throttleOnM: null }]);

  expect(await screen.findByText(/there is no throttle point/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Map of the corner, with Turn-in, Apex')).toBeOnTheScreen();
});

test('flags the speeds, and not the lean, inside a GPS gap', async () => {
  await renderPasses([
    { apexSpeed: 20, maxLeanDeg: 30, path: null, unreliable: ['speed', 'position'] },
  ]);

  expect(await screen.findByText('GPS dropped out here')).toBeOnTheScreen();
  expect(screen.getAllByText('~72')).toHaveLength(3);
  expect(screen.getByText('30°')).toBeOnTheScreen();
});

test('flags the lean inside a sensor gap', async () => {
  await renderPasses([{ maxLeanDeg: 30, unreliable: ['lean'] }]);

  expect(await screen.findByText('~30°')).toBeOnTheScreen();
});

test('pages to the next corner and stops at the last', async () => {
  await renderCorner(await createServicesWithThreeCorners(), { cornerId: 1 });

  await pressButton('Next corner');

  expect(await screen.findByText('Corner 3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('43°')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next corner' })).toBeDisabled();
});

test('keeps the current corner on screen until the next one is read', async () => {
  const services = await renderCorner(await createServicesWithThreeCorners());
  await screen.findByText('Corner 1 of 3');
  jest.spyOn(services.rideStore, 'readSeries').mockReturnValue(new Promise(() => {}));

  await pressButton('Next corner');

  expect(screen.getByText('Corner 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('21°')).toBeOnTheScreen();
});

test('offers a retry when the next corner cannot be read', async () => {
  const services = await renderCorner(await createServicesWithThreeCorners());
  await screen.findByText('Corner 1 of 3');
  jest.spyOn(services.rideStore, 'readSeries').mockRejectedValueOnce(new Error('read failed'));

  await pressButton('Next corner');
  await pressButton('Retry');

  expect(await screen.findByText('Corner 2 of 3')).toBeOnTheScreen();
});

test('draws the best pass when another ride holds it', async () => {
  await renderPasses([{ maxLeanDeg: 25 }, { maxLeanDeg: 35 }]);

  expect(await screen.findByText('Your best')).toBeOnTheScreen();
});

test('draws no second line when this pass is the best', async () => {
  await renderPasses([{ maxLeanDeg: 35 }, { maxLeanDeg: 25 }]);

  await screen.findByText('1 other pass');
  await act(async () => {});

  expect(screen.queryByText('Your best')).toBeNull();
});

test('opens the same corner in other rides', async () => {
  await renderPasses([{ name: 'Lake loop' }, { name: 'Evening ride' }]);

  await pressButton(/Same corner in other rides/);

  expect(await screen.findByRole('button', { name: /^Evening ride/ })).toBeOnTheScreen();
});

test('explains a corner that the ride no longer has', async () => {
  await renderPasses([{}], { cornerId: 7 });

  expect(await screen.findByText('This is no longer in the ride')).toBeOnTheScreen();
});
