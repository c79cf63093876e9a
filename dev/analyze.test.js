import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { createStraight, WARM_UP_SECTIONS } from '../test/analysisScenarios';
import { simulateRide } from './simulator/simulateRide';

let directory;

function writeCsv(fileName, fields, columns) {
  const data = Array.from(columns[0], (_, row) => columns.map(values => values[row]));
  writeFileSync(path.join(directory, fileName), Papa.unparse({ fields, data }));
}

function runAnalyze(...args) {
  return spawnSync(process.execPath, ['-r', 'tsx/cjs', 'dev/analyze.js', ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, INIT_CWD: path.dirname(directory), NODE_OPTIONS: '--jitless' },
    encoding: 'utf8',
  });
}

beforeAll(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tornante-analyze-'));
  const { motion, fixes } = simulateRide({ sections: [...WARM_UP_SECTIONS, createStraight(15)] });
  const axes = ['ax', 'ay', 'az', 'gx', 'gy', 'gz'];
  writeCsv(
    'motion.csv',
    ['t_ms', ...axes],
    [motion.timestampMs, ...axes.map(name => motion[name])],
  );
  writeCsv(
    'position.csv',
    ['t_ms', 'lat', 'lon', 'speed_mps', 'heading_deg', 'h_acc_m'],
    [fixes.timestampMs, fixes.lat, fixes.lon, fixes.speedMps, fixes.headingDeg, fixes.hAccM],
  );
});

afterAll(() => rmSync(directory, { recursive: true }));

test("prints only JSON for a directory relative to the caller's, without a JIT", () => {
  const { status, stdout } = runAnalyze(path.basename(directory), '--firm-mount');

  const report = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(Object.keys(report).join(' ')).toBe(
    'ride calibration corners brakingZones wheelies notes accuracy leanSeries analysisDurationMs',
  );
  expect(report.ride).toMatchObject({ state: 'ready', firmMount: true, cornerCount: 2 });
  expect(report.leanSeries.timestampMs[1] - report.leanSeries.timestampMs[0]).toBe(100);
});

test('reports an error on stderr and exits with 1', () => {
  const { status, stdout, stderr } = runAnalyze();

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('Usage: npm run analyze');
});
