import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/renderApp';
import { buildStraightScenario, renderTestRide } from '../../test/renderTestRide';

test('opens the braking zone of a row', async () => {
  await renderTestRide('BrakingZoneList');

  await pressButton(/Zone 2 · km/);

  expect(await screen.findByText(/^Braking zone 2 of/)).toBeOnTheScreen();
});

test('says what a braking zone is when the ride has none', async () => {
  await renderTestRide('BrakingZoneList', { scenario: buildStraightScenario() });

  expect(await screen.findByText('No braking zones in this ride')).toBeOnTheScreen();
});
