import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../test/renderApp';
import { buildStraightScenario, renderTestRide } from '../../test/renderTestRide';

test('lists the corners in ride order', async () => {
  await renderTestRide('CornerList');

  const titles = await screen.findAllByText(/^\d · /);

  expect(titles.map(title => title.props.children)).toEqual([
    expect.stringMatching(/^1 · Right/),
    expect.stringMatching(/^2 · Left/),
  ]);
});

test('opens the corner of a row after a sort', async () => {
  await renderTestRide('CornerList');
  const sortOption = await screen.findByRole('radio', { name: 'Speed' });
  await act(async () => fireEvent.press(sortOption));

  await pressButton(/2 · Left/);

  expect(await screen.findByText('Corner 2 of 2')).toBeOnTheScreen();
});

test('says what a corner is when the ride has none', async () => {
  await renderTestRide('CornerList', { scenario: buildStraightScenario() });

  expect(await screen.findByText(/more than 10° of lean held for 1\.5\ss/)).toBeOnTheScreen();
});
