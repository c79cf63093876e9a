import { sortEvents } from './sortEvents';

const BY_LEAN = { getValue: corner => corner.maxLeanDeg, signals: ['lean'] };
const buildCorners = leansDeg =>
  leansDeg.map((maxLeanDeg, id) => ({ id, maxLeanDeg, unreliable: [] }));
const listIds = events => events.map(event => event.id);

test('puts the highest value first and keeps ride order among equals', () => {
  expect(listIds(sortEvents(buildCorners([20, 35, 20, 28]), BY_LEAN))).toEqual([1, 3, 0, 2]);
});

test('puts an estimated value after all measured ones', () => {
  const corners = buildCorners([50, 20, 30]);
  corners[0].unreliable = ['lean'];
  corners[2].unreliable = ['speed'];

  expect(listIds(sortEvents(corners, BY_LEAN))).toEqual([2, 1, 0]);
});
