import Papa from 'papaparse';
import { assertFreeSpace, assertNotCancelled } from '../fileTransfer';
import { createStreamInterpolator } from './createStreamInterpolator';
import { createTextFile } from './createTextFile';

const MOTION_HEADER = ['t_ms', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'];
const POSITION_HEADER = ['t_ms', 'lat', 'lon', 'speed_mps', 'heading_deg', 'h_acc_m'];
const POSITION_FIELDS = ['timestampMs', 'lat', 'lon', 'speedMps', 'headingDeg', 'hAccM'];
const POSITION_DECIMALS = [1, 8, 8, 3, 2, 2];
const POSITION_BATCH_ROW_COUNT = 4096;
// A row of about 60 bytes, plus its share of the archive that is made from the file.
const REQUIRED_BYTES_PER_ROW = 100;

const formatNumber = (value, decimals) => (Number.isFinite(value) ? value.toFixed(decimals) : '');

async function createCsvFile(fileSystem, path, header) {
  const appendText = await createTextFile(fileSystem, path);
  const appendRows = rows => appendText(`${Papa.unparse(rows, { newline: '\n' })}\n`);
  await appendRows([header]);
  return appendRows;
}

function buildMotionRows({ timestampMs, x, y, z }, rotationRate) {
  const rows = [];
  for (let index = 0; index < timestampMs.length; index++) {
    rows.push([
      formatNumber(timestampMs[index], 1),
      formatNumber(x[index], 4),
      formatNumber(y[index], 4),
      formatNumber(z[index], 4),
      formatNumber(rotationRate.x[index], 5),
      formatNumber(rotationRate.y[index], 5),
      formatNumber(rotationRate.z[index], 5),
    ]);
  }
  return rows;
}

// The two sensors are not synchronised and a row has one time, which is the accelerometer's.
async function writeMotionCsv(fileSystem, path, recording, { onProgress, signal }) {
  const { accelerometer } = recording;
  const interpolateGyroscope = createStreamInterpolator(recording.gyroscope);
  const appendRows = await createCsvFile(fileSystem, path, MOTION_HEADER);
  for (let chunkIndex = 0; chunkIndex < accelerometer.chunkCount; chunkIndex++) {
    assertNotCancelled(signal);
    const chunk = await accelerometer.readChunk(chunkIndex);
    const rowCount = chunk.timestampMs.length;
    if (chunkIndex === 0) {
      const totalRowCount = rowCount * accelerometer.chunkCount;
      await assertFreeSpace(fileSystem, totalRowCount * REQUIRED_BYTES_PER_ROW);
    }
    await appendRows(buildMotionRows(chunk, await interpolateGyroscope(chunk.timestampMs)));
    onProgress?.((chunkIndex + 1) / accelerometer.chunkCount);
  }
}

async function writePositionCsv(fileSystem, path, fixes) {
  const appendRows = await createCsvFile(fileSystem, path, POSITION_HEADER);
  const buildRow = index =>
    POSITION_FIELDS.map((field, column) =>
      formatNumber(fixes[field][index], POSITION_DECIMALS[column]),
    );
  const fixCount = fixes.timestampMs.length;
  for (let firstIndex = 0; firstIndex < fixCount; firstIndex += POSITION_BATCH_ROW_COUNT) {
    const length = Math.min(POSITION_BATCH_ROW_COUNT, fixCount - firstIndex);
    await appendRows(Array.from({ length }, (_, offset) => buildRow(firstIndex + offset)));
  }
}

/** Writes `recording` to an empty `directory` as the motion.csv and position.csv of `npm run analyze`. */
export async function writeSampleCsvFiles(fileSystem, directory, recording, controls = {}) {
  await writeMotionCsv(fileSystem, `${directory}/motion.csv`, recording, controls);
  await writePositionCsv(fileSystem, `${directory}/position.csv`, recording.fixes);
}
