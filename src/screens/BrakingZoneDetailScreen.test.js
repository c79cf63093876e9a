import { screen } from '@testing-library/react-native';
import { buildBendCorner, storeCornerRide } from '../../test/buildCornerRide';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';

const ZONE = {
  peakDecelG: 0.52,
  startSpeed: 25,
  endSpeed: 15,
  startDistanceM: 100,
  lengthM: 44,
  unreliable: [],
};
const BRAKING_ZONES = [
  { ...ZONE, id: 0, startT: 8600, endT: 10800, trailBraked: true, overlapS: 0.8, cornerId: 0 },
  {
    ...ZONE,
    id: 1,
    startT: 20000,
    endT: 22000,
    trailBraked: false,
    overlapS: 0,
    cornerId: null,
    unreliable: ['speed', 'position'],
  },
];

async function renderZone(brakingZoneId) {
  const services = createTestServices();
  await storeCornerRide(services.rideStore, {
    id: 'ride-0',
    corners: [buildBendCorner({ brakingZoneId: 0 })],
    brakingZones: BRAKING_ZONES,
  });
  await renderApp({
    services,
    route: 'BrakingZoneDetail',
    params: { rideId: 'ride-0', brakingZoneId },
  });
}

test.each([
  ['peak deceleration', '0.52'],
  ['duration', '2.2'],
  ['start speed', '90'],
  ['end speed', '54'],
])('shows the %s', async (_name, expectedText) => {
  await renderZone(0);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the trail-braking time and names its shading', async () => {
  await renderZone(0);

  expect(await screen.findByText(/^Trail-braked for 0\.8\ss/)).toBeOnTheScreen();
  expect(screen.getByText('Braking while leaning')).toBeOnTheScreen();
});

test('pages to a zone without trail-braking or a corner', async () => {
  await renderZone(0);

  await pressButton('Next zone');

  expect(await screen.findByText(/with no corner straight after it/)).toBeOnTheScreen();
  expect(screen.queryByText('Braking while leaning')).toBeNull();
});

test('flags the peak inside a GPS gap', async () => {
  await renderZone(1);

  expect(await screen.findByText('~0.52')).toBeOnTheScreen();
});

test('opens the corner that the zone leads into', async () => {
  await renderZone(0);

  await pressButton(/1 · Right bend/);

  expect(await screen.findByText('Corner 1 of 1')).toBeOnTheScreen();
});
