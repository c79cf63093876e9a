import { listTiles } from './listTiles';

const SIZE = { width: 256, height: 256 };

test('covers the meeting of four tiles with those four', () => {
  const tiles = listTiles({ center: { lat: 0, lon: 0 }, zoom: 3, ...SIZE }, '{z}/{x}/{y}');

  expect(tiles.map(({ url, left, top }) => [url, left, top])).toEqual([
    ['3/3/3', -128, -128],
    ['3/4/3', 128, -128],
    ['3/3/4', -128, 128],
    ['3/4/4', 128, 128],
  ]);
});

test('wraps columns at the 180th meridian', () => {
  const tiles = listTiles({ center: { lat: 0, lon: -180 }, zoom: 3, ...SIZE }, '{x}');

  expect(tiles.map(tile => tile.url)).toEqual(['7', '0', '7', '0']);
});
