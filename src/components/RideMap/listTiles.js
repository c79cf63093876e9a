import { TILE_SIZE, toWorldPoint } from '../../geo/viewport';

/** The raster tiles that cover a viewport, each with its URL and its square in points. */
export function listTiles(viewport, urlTemplate) {
  const tileZoom = Math.max(0, Math.round(viewport.zoom));
  const tileCount = 2 ** tileZoom;
  const size = TILE_SIZE * 2 ** (viewport.zoom - tileZoom);
  const worldCenter = toWorldPoint(viewport.center);
  const left = worldCenter.x * tileCount - viewport.width / 2 / size;
  const top = worldCenter.y * tileCount - viewport.height / 2 / size;
  const rowLimit = Math.min(tileCount, top + viewport.height / size);

  const tiles = [];
  for (let row = Math.max(0, Math.floor(top)); row < rowLimit; row++) {
    for (let column = Math.floor(left); column < left + viewport.width / size; column++) {
      const wrappedColumn = ((column % tileCount) + tileCount) % tileCount;
      tiles.push({
        key: `${tileZoom}/${column}/${row}`,
        url: urlTemplate.replace('{z}', tileZoom).replace('{x}', wrappedColumn).replace('{y}', row),
        left: (column - left) * size,
        top: (row - top) * size,
        size,
      });
    }
  }
  return tiles;
}
