import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../test/renderApp';
import { createServicesWithPasses, renderSegmentScreen } from '../../test/renderSegmentScreen';

const PASSES = [
  { name: 'Lake loop', maxLeanDeg: 34, apexSpeed: 18, brakingM: -60, throttleOnM: 80 },
  { name: 'Wet morning', maxLeanDeg: 22, apexSpeed: 12, throttleOnM: 110 },
  { name: 'Evening ride', maxLeanDeg: 30, apexSpeed: 16, brakingM: -48, throttleOnM: 73 },
];

const renderComparison = async (passes, settings) =>
  renderSegmentScreen('PassComparison', await createServicesWithPasses(passes), settings);

async function chooseSecondPass(name) {
  await pressButton(/^Pass B/);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

test('compares the latest pass with the best one, in metres of road', async () => {
  await renderComparison(PASSES);

  expect(await screen.findByText('12 m later')).toBeOnTheScreen();
  expect(screen.getByText('Same spot')).toBeOnTheScreen();
  expect(screen.getByText('7 m earlier')).toBeOnTheScreen();
});

test('gives the differences in feet for a rider who uses miles', async () => {
  await renderComparison(PASSES, { units: 'imperial' });

  expect(await screen.findByText('39 ft later')).toBeOnTheScreen();
});

test('says which pass has no braking point', async () => {
  await renderComparison(PASSES);

  await chooseSecondPass(/Wet morning/);

  expect(await screen.findByText('None found in B')).toBeOnTheScreen();
});

test('swaps the passes when the other side is chosen', async () => {
  await renderComparison(PASSES);

  await chooseSecondPass(/Evening ride/);

  expect(await screen.findByText('12 m earlier')).toBeOnTheScreen();
});

test('warns about a pass that a ride note affects', async () => {
  await renderComparison([PASSES[0], { ...PASSES[2], unreliable: ['speed'] }]);

  expect(await screen.findByText(/pass A as uncertain/)).toBeOnTheScreen();
});

test('loads the passes on a retry after a failure', async () => {
  const services = await createServicesWithPasses(PASSES);
  jest.spyOn(services.rideStore, 'readSeries').mockRejectedValueOnce(new Error('EIO'));
  await renderSegmentScreen('PassComparison', services);

  await pressButton('Retry');

  expect(await screen.findByText('12 m later')).toBeOnTheScreen();
});
