const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const { unzipSync } = require('fflate');
const Papa = require('papaparse');
const { getDistanceM } = require('../src/geo/geodesy');
const { expect, getVisibleText, test } = require('./support/app');
const {
  downloadWithButton,
  launchWithHistory,
  listStoredRides,
  openRideAction,
} = require('./support/storedRides');

const RIDE_NAME = 'Over the pass';

const readDownload = async download => fs.readFileSync(await download.path());

test.beforeEach(async ({ page }) => {
  await launchWithHistory(page, 1);
  await openRideAction(page, RIDE_NAME, 'Export');
});

test('the GPX export leaves out the start and the end by default', async ({ page }) => {
  const { startAt, endAt } = await page.evaluate(
    async () => (await window.preview.services.rideStore.readOverview('seed-ride-1')).ride,
  );

  const download = await downloadWithButton(page, 'Share');

  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseAttributeValue: true,
  });
  const { trk } = parser.parse(await readDownload(download)).gpx;
  const points = [trk.trkseg].flat().flatMap(segment => segment.trkpt);
  const distancesM = points.flatMap(point => [startAt, endAt].map(end => getDistanceM(point, end)));
  expect(download.suggestedFilename()).toMatch(/^\d{4}-\d\d-\d\d Over the pass\.gpx$/);
  expect(trk.name).toBe(RIDE_NAME);
  expect(points.length).toBeGreaterThan(300);
  expect(Math.min(...distancesM)).toBeGreaterThan(300);
});

test('the corner export has every corner only when trimming is off', async ({ page }) => {
  async function countExportedCorners() {
    const csv = await readDownload(await downloadWithButton(page, 'Save file'));
    return Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data.length;
  }
  const [{ cornerCount }] = await listStoredRides(page);
  await page.getByRole('radio', { name: /Corners/ }).click();

  const trimmedCount = await countExportedCorners();
  await page.getByRole('switch', { name: /Hide private places/ }).click();

  expect(trimmedCount).toBeLessThan(cornerCount);
  expect(await countExportedCorners()).toBe(cornerCount);
});

test('the analyze command finds the same ride in the raw samples', async ({ page }, testInfo) => {
  await page.getByRole('radio', { name: /Raw samples/ }).click();
  await expect(getVisibleText(page, /hold the complete track/)).toBeVisible();

  const files = unzipSync(await readDownload(await downloadWithButton(page, 'Save file')));

  Object.entries(files).forEach(([name, bytes]) =>
    fs.writeFileSync(testInfo.outputPath(name), bytes),
  );
  const output = execFileSync(
    process.execPath,
    ['-r', 'tsx/cjs', 'dev/analyze.js', testInfo.outputDir, '--firm-mount'],
    { cwd: path.join(__dirname, '..'), maxBuffer: 64e6 },
  );
  const { ride, corners } = JSON.parse(output);
  const [storedRide] = await listStoredRides(page);
  expect(corners).toHaveLength(storedRide.cornerCount);
  expect(ride.distanceM).toBeCloseTo(storedRide.distanceM, 0);
  expect(ride.maxLeanLeftDeg).toBeCloseTo(storedRide.maxLeanLeftDeg, 1);
});
