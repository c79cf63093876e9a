import { screen } from '@testing-library/react-native';
import { buildStraightScenario, renderTestRide } from '../../test/renderTestRide';

test('gives the edge that each side reached', async () => {
  await renderTestRide('Tire');

  expect(
    await screen.findByLabelText(/used to (19|2[0-2])° on the left and (29|3[0-2])° on the right/),
  ).toBeOnTheScreen();
});

test('lists a band that was never reached with no time', async () => {
  await renderTestRide('Tire');

  expect(await screen.findByLabelText('40–50°: 0:00 left, 0:00 right')).toBeOnTheScreen();
});

test('gives no left and right shares for an upright ride', async () => {
  await renderTestRide('Tire', { scenario: buildStraightScenario() });

  expect(await screen.findByLabelText(/You stayed upright throughout/)).toBeOnTheScreen();
});
