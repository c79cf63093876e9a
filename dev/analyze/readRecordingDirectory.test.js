import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readRecordingDirectory } from './readRecordingDirectory';

const MOTION_HEADER = 't_ms,ax,ay,az,gx,gy,gz\n';
const MOTION = `${MOTION_HEADER}0,0.5,0,9.75,0,0,0.25\n10,1.5,0,9.75,0,0,0.5\n`;
const POSITION = 't_ms,lat,lon,speed_mps,heading_deg,h_acc_m\n0,46.5,10.4,12,,4\n';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tornante-recording-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function readFiles({ motion = MOTION, position = POSITION }) {
  writeFileSync(path.join(directory, 'motion.csv'), motion);
  writeFileSync(path.join(directory, 'position.csv'), position);
  return readRecordingDirectory(directory);
}

const createRows = (count, getRow) =>
  MOTION_HEADER + Array.from({ length: count }, (_, index) => getRow(index)).join('\n');

test.each([
  ['a clean file', MOTION],
  ['a byte order mark and CRLF', `\uFEFF${MOTION.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', MOTION.replace('\n', '\r\n')],
  ['semicolons', MOTION.replaceAll(',', ';')],
  ['blank rows', MOTION.replaceAll('\n', '\n\n')],
  ['padded fields and upper-case headings', MOTION.replaceAll(',', ' , ').toUpperCase()],
  [
    'reordered and extra columns',
    'gz,note,ax,t_ms,ay,az,gx,gy\n0.25,a,0.5,0,0,9.75,0,0\n0.5,b,1.5,10,0,9.75,0,0',
  ],
])('reads %s', async (_, motion) => {
  const { accelerometer, gyroscope } = await readFiles({ motion });

  expect([...(await accelerometer.readChunk(0)).x]).toEqual([0.5, 1.5]);
  expect([...(await gyroscope.readChunk(0)).z]).toEqual([0.25, 0.5]);
});

test('reads an empty field as unknown', async () => {
  const { fixes } = await readFiles({});

  expect([fixes.speedMps[0], fixes.headingDeg[0], fixes.hAccM[0]]).toEqual([12, NaN, 4]);
});

test('splits rows that hold one sensor each', async () => {
  const recording = await readFiles({ motion: `${MOTION_HEADER}0,0,0,9.8,,,\n4,,,,0,0,1\n` });

  expect([...(await recording.accelerometer.readChunk(0)).timestampMs]).toEqual([0]);
  expect([...(await recording.gyroscope.readChunk(0)).timestampMs]).toEqual([4]);
});

test.each([
  [{ motion: '' }, 'motion.csv: the file is empty'],
  [{ motion: 't_ms,ax,ay,az,gx,gy\n' }, 'motion.csv, row 1: the header lacks gz'],
  [{ motion: `${MOTION}20,abc,0,9.8,0,0,0` }, 'motion.csv, row 4: ax is "abc"'],
  [{ motion: `${MOTION},0,0,9.8,0,0,0` }, 'motion.csv, row 4: t_ms is ""'],
  [{ motion: `${MOTION}20,0,0` }, 'motion.csv, row 4: expected 7 fields, found 3'],
  [{ motion: `${MOTION}20,0,0,9,8,0,0,0` }, 'motion.csv, row 4: expected 7 fields, found 8'],
  [{ position: `${POSITION}1000,146.5,10,1,1,1` }, 'position.csv, row 3: lat is 146.5'],
  [{ motion: `${MOTION_HEADER}0,0,0,1,0,0,0` }, 'expected m/s² including gravity'],
  [{ motion: `${MOTION_HEADER}0,0,0,9.8,5,0,20` }, 'expected rad/s'],
  [{ motion: createRows(20, index => `${index / 100},0,0,9.8,0,0,0`) }, 'expected milliseconds'],
  [{ motion: createRows(99, index => `${-10 * index},0,0,9.8,0,0,0`) }, 'not in time order'],
  [{ motion: createRows(1500, index => `${60000 * index},0,0,9.8,0,0,0`) }, 'limit is 24 hours'],
])('refuses malformed input %#', async (files, expectedMessage) => {
  await expect(readFiles(files)).rejects.toThrow(expectedMessage);
});

test('refuses a speed in km/h', async () => {
  // 0.0001° of latitude a second is 11.1 m/s, or 40 km/h.
  const rows = Array.from({ length: 20 }, (_, row) => `${1000 * row},${46 + row / 1e4},10,40,0,4`);
  const position = [POSITION.split('\n')[0], ...rows].join('\n');

  await expect(readFiles({ position })).rejects.toThrow('speed_mps is 3.6 times');
});

test('names a missing file', async () => {
  await expect(readRecordingDirectory(directory)).rejects.toThrow(/^position\.csv: ENOENT/);
});
