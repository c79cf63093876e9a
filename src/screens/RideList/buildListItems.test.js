import { buildListItems } from './buildListItems';

const buildRide = (id, monthIndex, state = 'ready') => ({
  id,
  state,
  distanceM: 1000,
  startedAt: new Date(2026, monthIndex, 15).getTime(),
});

test('puts the latest ride first as the hero and the others under their months', () => {
  const items = buildListItems([buildRide('c', 6), buildRide('b', 5), buildRide('a', 4)]);

  expect(items.map(item => item.type)).toEqual(['hero', 'month', 'row', 'month', 'row']);
});

test('has no hero when the latest ride failed', () => {
  expect(buildListItems([buildRide('a', 5, 'failed')]).map(item => item.type)).toEqual([
    'month',
    'row',
  ]);
});

test("totals a month's ready rides, the hero included", () => {
  const items = buildListItems([buildRide('c', 5), buildRide('b', 5), buildRide('a', 5, 'failed')]);

  expect(items.find(item => item.type === 'month').distanceM).toBe(2000);
});
