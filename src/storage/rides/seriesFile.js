// The 10 Hz series is stored column by column, so that reading a time range needs no decoding loop.
import { appendByteRange, readByteRange, verifyFileSize } from '../fileOperations';
import { decodeHeader, encodeHeader, getHeaderSize } from './binaryHeader';

const HEADER_BYTES = getHeaderSize(3);

/** The columns in file order, each with its array type. */
const SERIES_COLUMNS = Object.entries({
  lat: Float64Array,
  lon: Float64Array,
  leanDeg: Float32Array,
  speedMps: Float32Array,
  accelerationG: Float32Array,
  pitchDeg: Float32Array,
  distanceM: Float32Array,
  flags: Uint8Array,
});

const ROW_BYTES = SERIES_COLUMNS.reduce((sum, [, Column]) => sum + Column.BYTES_PER_ELEMENT, 0);

/** The rows that cover `range` (all of them without one), clamped to the series. */
function getSeriesWindow({ startT, intervalMs, length }, range) {
  const clampIndex = index => Math.max(0, Math.min(length, index));
  const firstIndex = range ? clampIndex(Math.floor((range.startT - startT) / intervalMs)) : 0;
  const endIndex = range ? clampIndex(Math.ceil((range.endT - startT) / intervalMs) + 1) : length;
  return {
    firstIndex,
    startT: startT + firstIndex * intervalMs,
    intervalMs,
    length: Math.max(0, endIndex - firstIndex),
  };
}

/** Copies `range` of a series in memory to typed columns, as `readSeriesFile` does from a file. */
export function sliceSeries(source, range) {
  const { firstIndex, ...series } = getSeriesWindow(source, range);
  for (const [name, Column] of SERIES_COLUMNS) {
    series[name] = new Column(source[name].slice(firstIndex, firstIndex + series.length));
  }
  return series;
}

export async function writeSeriesFile(fileSystem, path, series) {
  const { startT, intervalMs, length } = series;
  await fileSystem.writeBytes(path, encodeHeader([startT, intervalMs, length]));
  for (const [name, Column] of SERIES_COLUMNS) {
    await appendByteRange(fileSystem, path, new Uint8Array(new Column(series[name]).buffer));
  }
  await verifyFileSize(fileSystem, path, HEADER_BYTES + length * ROW_BYTES);
}

/** @param {{startT: number, endT: number}} [range] */
export async function readSeriesFile(fileSystem, path, range) {
  const fields = decodeHeader(await readByteRange(fileSystem, path, 0, HEADER_BYTES));
  if (!fields) {
    throw new Error(`${path} has no valid header`);
  }
  const [startT, intervalMs, length] = fields;
  await verifyFileSize(fileSystem, path, HEADER_BYTES + length * ROW_BYTES);

  const { firstIndex, ...series } = getSeriesWindow({ startT, intervalMs, length }, range);
  let columnPosition = HEADER_BYTES;
  for (const [name, Column] of SERIES_COLUMNS) {
    const valueBytes = Column.BYTES_PER_ELEMENT;
    const position = columnPosition + firstIndex * valueBytes;
    const bytes = await readByteRange(fileSystem, path, position, series.length * valueBytes);
    series[name] = new Column(bytes.buffer);
    columnPosition += length * valueBytes;
  }
  return series;
}
