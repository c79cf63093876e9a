import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';

// For the whole file: Reanimated's frame loop outlives a test, and would stall on a timer switch.
jest.useFakeTimers();

async function renderReplay(params) {
  await renderApp({ route: 'Replay', params: { rideId: 'sample', ...params } });
  await screen.findByRole('button', { name: 'Pause' });
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

const seekTo = elapsedMs =>
  fireEvent(screen.getByLabelText('Position in the replay'), 'valueChange', elapsedMs);

test('opens a ride where it sets off', async () => {
  await renderReplay();

  await pressButton('Pause');
  await advanceTime(100);

  // The simulated rider waits for 8 s, then needs about a second to reach riding speed.
  expect(screen.getByText(/^0:(09|10)$/)).toBeOnTheScreen();
});

test('plays a ride in real time', async () => {
  await renderReplay();
  seekTo(0);

  await advanceTime(3500);

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('plays four times as fast at 4×', async () => {
  await renderReplay();
  seekTo(0);

  fireEvent.press(screen.getByRole('radio', { name: '4×' }));
  await advanceTime(2125);

  expect(screen.getByText('0:08')).toBeOnTheScreen();
});

test('holds its position while paused', async () => {
  await renderReplay();
  seekTo(0);

  await pressButton('Pause');
  await advanceTime(3000);

  expect(screen.getByText('0:00')).toBeOnTheScreen();
});

test('plays on from a scrubbed position in another window', async () => {
  await renderReplay();

  seekTo(300000);

  expect(await screen.findByText('5:02')).toBeOnTheScreen();
});

test('stops at the end of a single corner', async () => {
  await renderReplay({ cornerId: 0 });

  fireEvent.press(screen.getByRole('radio', { name: '4×' }));
  await advanceTime(8000);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('moves from one corner to the next', async () => {
  await renderReplay({ cornerId: 0 });

  await pressButton('Next corner');

  expect(screen.getByText('Corner 2 · Sample ride')).toBeOnTheScreen();
});
