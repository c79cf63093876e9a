import path from 'node:path';
import { performance } from 'node:perf_hooks';
import { parseArgs } from 'node:util';
import { analyzeRecording } from '../src/analysis/analyzeRecording';
import { buildReport } from './analyze/buildReport';
import { readRecordingDirectory } from './analyze/readRecordingDirectory';

const USAGE = 'Usage: npm run analyze -- DIRECTORY [--firm-mount]';

async function runCommand() {
  const { values, positionals } = parseArgs({
    options: { 'firm-mount': { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help || positionals.length !== 1) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const recording = await readRecordingDirectory(directory);

  const startMs = performance.now();
  const analysis = await analyzeRecording(recording, { firmMount: values['firm-mount'] === true });
  console.log(JSON.stringify(buildReport(analysis, performance.now() - startMs)));
}

runCommand().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
