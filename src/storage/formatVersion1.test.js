// The fixtures were written by release 1.0 and are never regenerated: they stand for riders' phones.
// Their simulated ride is 75 s at 20 m/s and 25 Hz, with a 30° left and a 20° right bend.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { createStorageServices, readStreamRows, STARTED_AT } from '../../test/storageServices';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { restoreBackup } from './backup/restoreBackup';
import { readPrivacy } from './privacyStorage';
import { readSettings } from './settingsStorage';

const RIDE_ID = '0b9e7c52-3f1d-4a68-9c47-5d2e8f61a0b3';

const readFixture = name =>
  new Uint8Array(readFileSync(path.join(__dirname, '../../test/fixtures', name)));

async function openStoredRide() {
  const services = createStorageServices();
  const { 'key-values.json': keyValues, ...files } = unzipSync(
    readFixture('stored-ride-format-1.zip'),
  );
  await services.keyValueStore.setMany(JSON.parse(strFromU8(keyValues)));
  for (const [filePath, bytes] of Object.entries(files)) {
    await services.fileSystem.makeDirectory(`/${path.posix.dirname(filePath)}`);
    await services.fileSystem.writeBytes(`/${filePath}`, bytes);
  }
  return services;
}

async function openStoredRideWithRebuiltIndex() {
  const services = await openStoredRide();
  const keys = await services.keyValueStore.getAllKeys();
  await services.keyValueStore.removeMany(keys.filter(key => key.startsWith('rides/')));
  return services;
}

async function openBackup() {
  const services = createStorageServices();
  services.dialogs.pickedBytes = readFixture('backup-format-1.zip');
  await restoreBackup(services, await services.filePicker.pickFile());
  return services;
}

function expectBothBends(corners) {
  expect(corners.map(corner => corner.direction)).toEqual(['left', 'right']);
  expect(Math.abs(corners[0].maxLeanDeg - 30)).toBeLessThan(3);
  expect(Math.abs(corners[1].maxLeanDeg - 20)).toBeLessThan(3);
}

describe.each([
  ['a stored ride of format 1', openStoredRide],
  ['a stored ride of format 1 without its index', openStoredRideWithRebuiltIndex],
  ['a backup of format 1', openBackup],
])('%s', (_, openFixture) => {
  let services;
  beforeAll(async () => {
    services = await openFixture();
  });

  it('has what the rider entered', async () => {
    expect(await services.rideStore.listRides()).toMatchObject([
      {
        id: RIDE_ID,
        name: 'Großglockner',
        startedAt: STARTED_AT,
        state: 'ready',
        firmMount: true,
        crop: { startT: 0, endT: 70000 },
        excludedApexTs: [54000],
        shareIds: ['6f1c2a9e-8b3d-4e57-a1c0-2d9f7b4e6a85'],
      },
    ]);
  });

  it('has a readable analysis', async () => {
    const { rideStore } = services;

    const series = await rideStore.readSeries(RIDE_ID, { startT: 20000, endT: 20000 });

    expectBothBends((await rideStore.readEvents(RIDE_ID)).corners);
    expect(Math.abs((await rideStore.readOverview(RIDE_ID)).ride.distanceM - 1400)).toBeLessThan(
      40,
    );
    expect(await rideStore.readThumbnail(RIDE_ID)).toHaveLength(1);
    expect(series.speedMps[0]).toBeCloseTo(20, 0);
  });

  it('has samples that can be analysed again', async () => {
    const recording = await services.rideStore.readRecording(RIDE_ID);

    const { corners } = await analyzeRecording(recording, { firmMount: true, crop: null });

    expect((await readStreamRows(recording.gyroscope)).length / 25).toBeCloseTo(75, 0);
    expect(recording.gaps).toEqual([{ startT: 72000, endT: 74000 }]);
    expectBothBends(corners);
  });

  it('has its settings, zone, offsets and corner name', async () => {
    const { keyValueStore, segmentStore } = services;
    const offset = { eastM: expect.any(Number), northM: expect.any(Number) };

    const { segments } = await segmentStore.listSegments();

    expect(await readSettings(keyValueStore)).toMatchObject({ units: 'imperial', trimM: 500 });
    expect(await readPrivacy(keyValueStore)).toMatchObject({
      endpointOffset: offset,
      zones: [{ name: 'Home', lat: 46.5, lon: 10.4, radiusM: 300, offset }],
    });
    expect(segments.map(segment => segment.name)).toContain('Kehre 1');
  });
});
