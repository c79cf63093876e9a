import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/renderApp';
import { buildStraightScenario, renderTestRide } from '../../test/renderTestRide';

const TWO_WHEELIES = {
  params: { wheelieId: 0 },
  scenario: buildStraightScenario([
    { type: 'wheelie', startS: 35, durationS: 3, pitchDeg: 12 },
    { type: 'wheelie', startS: 55, durationS: 3, pitchDeg: 25 },
  ]),
};

test('draws the bike at the peak pitch', async () => {
  await renderTestRide('WheelieDetail', TWO_WHEELIES);

  expect(await screen.findByLabelText(/front wheel raised to 1[1-3]°/)).toBeOnTheScreen();
});

test('pages to the second wheelie', async () => {
  await renderTestRide('WheelieDetail', TWO_WHEELIES);

  await pressButton('Next wheelie');

  expect(await screen.findByText('Wheelie 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Pitch graph: a peak of 2[4-6]°/)).toBeOnTheScreen();
});

test('shows no wheelie without a firm mount', async () => {
  await renderTestRide('WheelieDetail', { ...TWO_WHEELIES, firmMount: false });

  expect(await screen.findByText('Wheelies need a firm mount')).toBeOnTheScreen();
  expect(screen.queryByText('Peak pitch')).toBeNull();
});
