import { buildRouteAnalysis } from '../../../test/buildRouteAnalysis';
import { buildSpeedProfile, measureSelection, moveEdge, splitTrack } from './cropSelection';

// 100 s at 20 m/s.
const { series, track } = buildRouteAnalysis({ distanceM: 2000 });
const BOUNDS = { startT: 0, endT: 100000 };

it.each([
  ['keeps an edge within the ride', 'startT', -5000, { startT: 0, endT: 60000 }],
  ['lets the start push the end', 'startT', 70000, { startT: 70000, endT: 70000 }],
  ['lets the end push the start', 'endT', 10000, { startT: 10000, endT: 10000 }],
])('%s', (_, edge, t, expectedSelection) => {
  expect(moveEdge({ startT: 20000, endT: 60000 }, edge, t, BOUNDS)).toEqual(expectedSelection);
});

it('measures the selected part', () => {
  expect(measureSelection(series, { startT: 10000, endT: 70000 })).toEqual({
    durationS: 60,
    distanceM: expect.closeTo(1200, 0),
    isLongEnough: true,
  });
});

it('mutes the track outside the selection, cutting between its points', () => {
  const sparseTrack = [[track[0][0], track[0].at(-1)]];

  const tracks = splitTrack(sparseTrack, series, { startT: 0, endT: 40000 });

  expect(tracks.map(({ points, isMuted }) => [points.map(({ t }) => t), isMuted])).toEqual([
    [[0, 40000], undefined],
    [[40000, 100000], true],
  ]);
});

it('shows a stop as empty bars', () => {
  const distanceM = [0, 10, 30, 30, 30];

  expect(buildSpeedProfile({ distanceM, length: 5 }, 4)).toEqual([0.5, 1, 0, 0]);
});
