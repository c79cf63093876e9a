import { offsetPosition, wrapDegrees } from '../geo/geodesy';

const CELL_SIZE_DEG = 0.1;
/** No two passes of one corner have centres further apart than this. */
const SEARCH_RADIUS_M = 1000;

/** The id of the grid cell, about 11 km high, that holds `position`. */
export function getCellId({ lat, lon }) {
  const rowIndex = Math.floor((lat + 90) / CELL_SIZE_DEG);
  const columnIndex = Math.floor((wrapDegrees(lon) + 180) / CELL_SIZE_DEG);
  return `${rowIndex}-${columnIndex}`;
}

/** The one to four cells that can hold a segment which matches a corner centred on `position`. */
export function getNearbyCellIds(position) {
  const offsetsM = [-SEARCH_RADIUS_M, SEARCH_RADIUS_M];
  const cellIds = offsetsM.flatMap(northM =>
    offsetsM.map(eastM => getCellId(offsetPosition(position, { eastM, northM }))),
  );
  return [...new Set(cellIds)];
}

export const buildSegmentId = (cellId, segmentNumber) => `${cellId}_${segmentNumber}`;

export const getSegmentCellId = segmentId => segmentId.split('_')[0];
