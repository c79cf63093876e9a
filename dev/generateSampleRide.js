import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { analyzeRecording } from '../src/analysis/analyzeRecording';
import { SAMPLE_SCENARIO } from './simulator/sampleScenario';
import { simulateRide } from './simulator/simulateRide';

const OUTPUT_PATH = path.join(__dirname, '..', 'assets', 'sample-ride.json');
const STARTED_AT = Date.UTC(2026, 8, 12, 8, 30);

/** The first pattern that matches a field name gives its decimals; array items inherit them. */
const DECIMAL_COUNTS = [
  [/^(lat|lon|path|w|x|y|z)$/, 6],
  [/^(t|timestampMs)$|[a-z]T$/, 0],
  [/(Deg|M)$/, 1],
  [/Mps$|Speed$/, 2],
  [/./, 3],
];

/** Converts typed arrays to plain ones and rounds every number to what its unit needs. */
function toRoundedJson(value, fieldName) {
  if (typeof value === 'number') {
    const [, decimalCount] = DECIMAL_COUNTS.find(([pattern]) => pattern.test(fieldName));
    return Number(value.toFixed(decimalCount));
  }
  if (Array.isArray(value) || ArrayBuffer.isView(value)) {
    return Array.from(value, item => toRoundedJson(item, fieldName));
  }
  if (value !== null && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([name, item]) => [name, toRoundedJson(item, name)]),
    );
  }
  return value;
}

async function generateSampleRide() {
  const { recording } = simulateRide(SAMPLE_SCENARIO);
  const analysis = await analyzeRecording(recording, { firmMount: true, crop: null });
  const json = JSON.stringify(toRoundedJson({ startedAt: STARTED_AT, ...analysis }));
  await writeFile(OUTPUT_PATH, `${json}\n`);
  const { cornerCount, brakingZoneCount, wheelieCount } = analysis.ride;
  console.log(
    `Wrote ${path.relative(process.cwd(), OUTPUT_PATH)} (${Math.round(json.length / 1000)} kB): ` +
      `${cornerCount} corners, ${brakingZoneCount} braking zones, ${wheelieCount} wheelies`,
  );
}

generateSampleRide();
