import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';
import { createServicesWithPasses, renderSegmentScreen } from '../../test/renderSegmentScreen';

const PASSES = [
  { name: 'Lake loop', maxLeanDeg: 34, apexSpeed: 15, brakingM: -60 },
  { name: 'Evening ride', maxLeanDeg: 30, apexSpeed: 20, brakingM: -50 },
  { name: 'Wet morning', maxLeanDeg: 26, apexSpeed: 10, brakingM: -70 },
];

const renderDetail = async passes =>
  renderSegmentScreen('SegmentDetail', await createServicesWithPasses(passes));

async function findPassRow(rideName) {
  const rows = await screen.findAllByHintText(/Opens this pass/);
  return rows.find(row => within(row).queryByText(rideName));
}

async function toggleCounted() {
  const toggle = await screen.findByRole('switch', { name: /Count towards bests/ });
  await act(async () => fireEvent.press(toggle));
}

test('marks the passes that hold the bests', async () => {
  await renderDetail(PASSES);

  expect(await findPassRow('Lake loop')).toHaveTextContent(/Best lean.*34°/);
  expect(await findPassRow('Evening ride')).toHaveTextContent(/Best apex speed.*72\skm\/h/);
});

test('shows how much the passes vary', async () => {
  await renderDetail(PASSES);

  expect(
    await screen.findByLabelText('Braking point varies by 10 m over 3 passes'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Max lean varies by 4° over 3 passes')).toBeOnTheScreen();
});

test('flags an unreliable lean and gives it no best', async () => {
  await renderDetail([{ ...PASSES[0], unreliable: ['lean'] }]);

  expect(await screen.findByText('Lean uncertain')).toBeOnTheScreen();
  expect(screen.getByText('No pass counts')).toBeOnTheScreen();
});

test('moves the best to another pass when its pass is left out', async () => {
  await renderDetail(PASSES);
  await pressButton(/^Options for Lake loop/);

  await toggleCounted();
  await screen.findByRole('switch', { checked: false });
  await pressButton('Done');

  expect(await findPassRow('Lake loop')).toHaveTextContent(/Left out of bests/);
  expect(await findPassRow('Evening ride')).toHaveTextContent(/Best lean/);
});

test('gives the best back to a pass that is counted again', async () => {
  await renderDetail(PASSES);
  await pressButton(/^Options for Lake loop/);
  await toggleCounted();
  await screen.findByRole('switch', { checked: false });

  await toggleCounted();
  await screen.findByRole('switch', { checked: true });
  await pressButton('Done');

  expect(await findPassRow('Lake loop')).toHaveTextContent(/Best lean/);
});

test('shows that an exclusion could not be saved', async () => {
  const services = await renderDetail(PASSES);
  jest.spyOn(services.rideStore, 'updateRide').mockRejectedValue(new Error('ENOSPC'));
  await pressButton(/^Options for Lake loop/);

  await toggleCounted();

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('renames the corner', async () => {
  await renderDetail(PASSES);
  await pressButton('Rename corner');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Chapel bend');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Chapel bend' })).toBeOnTheScreen();
});

test('resets a renamed corner to its default name', async () => {
  await renderDetail(PASSES);
  await pressButton('Rename corner');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Chapel bend');
  await pressButton('Save');

  await pressButton('Reset name');
  await pressButton('Reset');

  expect(await screen.findByRole('heading', { name: 'Right bend' })).toBeOnTheScreen();
});

test('offers no comparison for a single pass', async () => {
  await renderDetail([PASSES[0]]);

  expect(await screen.findByText(/Ride this corner again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Compare passes' })).toBeNull();
});

test('explains a corner that no ride has any more', async () => {
  await renderApp({ route: 'SegmentDetail', params: { segmentId: '1365-1904_1' } });

  expect(await screen.findByText('This corner is no longer here')).toBeOnTheScreen();
});
