import { leanBandColors, mapColors } from '../../theme/colors';
import { buildLines } from './buildLines';

const buildPoints = leansDeg =>
  leansDeg.map((leanDeg, index) => ({ lat: 46, lon: index, leanDeg }));

test('colours a stretch by the band of its lean, to either side', () => {
  const points = buildPoints([0, 0, -34, -36, -34, 0]);

  const line = buildLines([{ points }], 4).find(({ color }) => color === leanBandColors[3]);

  expect(line.points).toEqual(points.slice(2, 5));
});

test('draws a muted track in grey only', () => {
  const lines = buildLines([{ points: buildPoints([40, 40]), isMuted: true }], 4);

  expect(lines.map(line => line.color)).toEqual([mapColors.mutedTrack]);
});

test('draws nothing for a track of one point', () => {
  expect(buildLines([{ points: buildPoints([0]) }], 4)).toEqual([]);
});
