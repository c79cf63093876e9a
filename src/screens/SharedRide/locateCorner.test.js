import { locateCorner } from './locateCorner';

const buildSection = times => times.map(t => ({ t, lat: 46, lon: 10 }));
const TRACK = [buildSection([0, 1000, 2000]), buildSection([5000, 6000, 9000, 12000, 13000])];

const listTimes = points => points.map(({ t }) => t);

it('takes the point nearest in time as the apex', () => {
  expect(locateCorner(TRACK, { startT: 6500, apexT: 8000, endT: 11000 }).apex.t).toBe(9000);
});

it('encloses a corner that lies between two points of a simplified track', () => {
  const { points } = locateCorner(TRACK, { startT: 6500, apexT: 7000, endT: 8000 });

  expect(listTimes(points)).toEqual([6000, 9000]);
});

it('takes no point from across a removed section', () => {
  const { points } = locateCorner(TRACK, { startT: 5000, apexT: 5200, endT: 5800 });

  expect(listTimes(points)).toEqual([5000, 6000]);
});

it('returns null for an apex outside every section', () => {
  expect(locateCorner(TRACK, { startT: 2500, apexT: 3000, endT: 4000 })).toBeNull();
});
