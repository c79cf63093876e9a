import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBend } from '../../test/buildCornerRide';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { createServicesWithPasses } from '../../test/renderSegmentScreen';

const HAIRPIN = buildBend({
  origin: { lat: 46.6, lon: 10.5 },
  direction: 'left',
  radiusM: 15,
  turnDeg: 180,
});
const PASSES = [
  { name: 'Lake loop', maxLeanDeg: 34, apexSpeed: 15, startDistanceM: 12400 },
  { name: 'Evening ride', maxLeanDeg: 28, apexSpeed: 20 },
  { name: 'Col de l’Écre', bend: HAIRPIN, startDistanceM: 3000 },
];

async function openCornersTab(passes, settings) {
  await renderApp({ services: await createServicesWithPasses(passes), settings });
  await openTab('Corners');
}

async function searchAllCorners(query) {
  const allOption = await screen.findByRole('radio', { name: 'All corners' });
  await act(async () => fireEvent.press(allOption));
  await screen.findByText('Left hairpin');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search corners'), query));
}

test('invites a rider without rides to record one', async () => {
  await openCornersTab([]);

  expect(await screen.findByText('Your corners gather here')).toBeOnTheScreen();
});

test('opens on the corners ridden twice or more', async () => {
  await openCornersTab(PASSES);

  expect(await screen.findByRole('button', { name: '2 passes' })).toHaveTextContent(
    /^Right bend.*Lake loop, km\s12\.4.*2 passes.*34°.*72\skm\/h$/,
  );
  expect(screen.queryByText('Left hairpin')).toBeNull();
});

test('names a corner in miles for a rider who uses them', async () => {
  await openCornersTab(PASSES, { units: 'imperial' });

  expect(await screen.findByText('Lake loop, mi 7.7')).toBeOnTheScreen();
});

test('offers all corners when none was ridden twice', async () => {
  await openCornersTab([PASSES[2]]);

  await pressButton('Show all corners');

  expect(await screen.findByText('1 pass')).toBeOnTheScreen();
});

test('finds a corner by words in any order, case and accent', async () => {
  await openCornersTab(PASSES);

  await searchAllCorners('ECRE hairpin');

  expect(screen.getByText('Left hairpin')).toBeOnTheScreen();
  expect(screen.queryByText('Right bend')).toBeNull();
});

test('says so when a search finds nothing', async () => {
  await openCornersTab(PASSES);

  await searchAllCorners('chicane');

  expect(screen.getByText('No corner found')).toBeOnTheScreen();
});

test('loads the corners on a retry after a failure', async () => {
  const services = await createServicesWithPasses(PASSES);
  jest.spyOn(services.segmentStore, 'listSegments').mockRejectedValueOnce(new Error('EIO'));
  await renderApp({ services });
  await openTab('Corners');

  await pressButton('Retry');

  expect(await screen.findByText('2 passes')).toBeOnTheScreen();
});
