import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildRouteAnalysis } from '../../../test/buildRouteAnalysis';
import {
  createStorageServices,
  createTestRide,
  NOW,
  readWholeRide,
  storeTestRide,
} from '../../../test/storageServices';
import { readHiddenCircles, readPrivacy, savePrivacyZone } from '../privacyStorage';
import { readSettings, updateSettings } from '../settingsStorage';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';

const MANIFEST = 'tornante-backup.json';
const HOME_ZONE = { id: 'home', name: 'Home', lat: 46, lon: 10, radiusM: 300 };

const analysis = buildRouteAnalysis({ distanceM: 100, cornerStartTs: [0] });

let source;
let target;
let backupBytes;

beforeEach(async () => {
  source = createStorageServices();
  await storeTestRide(source.rideStore, 'a', { analysis, startedAt: 1000 });
  await storeTestRide(source.rideStore, 'b', { analysis, startedAt: 2000 });
  await source.rideStore.updateRide('a', { name: 'Stelvio ☀', crop: { startT: 0, endT: 9e4 } });
  await savePrivacyZone(source.keyValueStore, HOME_ZONE);
  await updateSettings(source.keyValueStore, { units: 'imperial', trimM: 500 });
  await readHiddenCircles(source.keyValueStore, analysis.ride);
  const [segment] = (await source.segmentStore.listSegments()).segments;
  await source.segmentStore.renameSegment(segment.id, 'Tornante 48', NOW);
  await saveBackup(source);
  backupBytes = source.dialogs.sentFiles[0].bytes;
  target = createStorageServices();
});

async function restoreBytes(bytes, services = target, controls = {}) {
  services.dialogs.pickedBytes = bytes;
  return restoreBackup(services, await services.filePicker.pickFile(), controls);
}

const addEntries = entries => zipSync({ ...unzipSync(backupBytes), ...entries });

function mapEntries(mapEntry) {
  return zipSync(Object.fromEntries(Object.entries(unzipSync(backupBytes)).flatMap(mapEntry)));
}

function editManifest(editDocument) {
  const manifest = JSON.parse(strFromU8(unzipSync(backupBytes)[MANIFEST]));
  editDocument(manifest);
  return addEntries({ [MANIFEST]: strToU8(JSON.stringify(manifest)) });
}

const readAllRides = async ({ rideStore }) =>
  Promise.all((await rideStore.listRides()).map(ride => readWholeRide(rideStore, ride.id)));

async function readStoredState({ fileSystem, keyValueStore }) {
  return {
    files: ['/documents', '/cache'].flatMap(fileSystem.listTree),
    values: await keyValueStore.getMany(await keyValueStore.getAllKeys()),
  };
}

describe('saveBackup', () => {
  it('hands out one dated ZIP file and leaves no working file', async () => {
    expect(source.dialogs.sentFiles).toMatchObject([
      { name: expect.stringMatching(/^Tornante backup 2026-06-0[12]\.zip$/) },
    ]);
    expect(await source.fileSystem.listDirectory('/cache')).toEqual([]);
  });

  it('records the time of a saved backup', async () => {
    expect((await readSettings(source.keyValueStore)).lastBackupAt).toBe(NOW);
  });

  it('records no time when the dialog is dismissed', async () => {
    target.dialogs.isCancelling = true;

    expect(await saveBackup(target)).toBeNull();
    expect((await readSettings(target.keyValueStore)).lastBackupAt).toBeNull();
  });

  it('holds no other stored value, such as a token', async () => {
    await source.keyValueStore.setItem('token', 'secret-token');
    await updateSettings(source.keyValueStore, { token: 'secret-token' });

    await saveBackup(source);

    const contents = Object.values(unzipSync(source.dialogs.sentFiles[1].bytes));
    expect(contents.map(bytes => strFromU8(bytes, true)).join()).not.toContain('secret-token');
  });

  it('checks the free space before compressing', async () => {
    const compress = jest.spyOn(source.archive, 'compress');
    source.fileSystem.setFreeBytes(50e6);

    await expect(saveBackup(source)).rejects.toMatchObject({
      reason: 'no_space',
      details: { missingBytes: await source.rideStore.getUsedBytes() },
    });
    expect(compress).not.toHaveBeenCalled();
  });

  it('refuses while a ride is being recorded', async () => {
    await createTestRide(source.rideStore, 'c');

    await expect(saveBackup(source)).rejects.toMatchObject({ reason: 'recording' });
  });

  it('does not hand out an archive that lacks a file', async () => {
    const incompleteBytes = mapEntries(entry => (entry[0] === 'a/fixes.1.bin' ? [] : [entry]));
    source.archive.compress = ({ archivePath }) =>
      source.fileSystem.writeBytes(archivePath, incompleteBytes);

    await expect(saveBackup(source)).rejects.toThrow('a/fixes.1.bin is missing');
    expect(source.dialogs.sentFiles).toHaveLength(1);
  });
});

describe('restoreBackup into an empty install', () => {
  it('gives equal rides, bests and segment names', async () => {
    await restoreBytes(backupBytes);

    expect(await readAllRides(target)).toEqual(await readAllRides(source));
    expect(await target.segmentStore.listSegments()).toEqual(
      await source.segmentStore.listSegments(),
    );
  });

  it('gives equal zones, secret offsets and settings', async () => {
    await restoreBytes(backupBytes);

    const privacy = await readPrivacy(target.keyValueStore);
    expect(privacy.endpointOffset).not.toBeNull();
    expect(privacy).toEqual(await readPrivacy(source.keyValueStore));
    expect(await readSettings(target.keyValueStore)).toEqual(
      await readSettings(source.keyValueStore),
    );
  });

  it('reports its counts and rising progress', async () => {
    const fractions = [];

    const counts = await restoreBytes(backupBytes, target, {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(counts).toEqual({
      addedRideCount: 2,
      skippedRideCount: 0,
      addedZoneCount: 1,
      addedNameCount: 1,
    });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('restores more rides than one extraction takes', async () => {
    for (let number = 0; number < 30; number++) {
      await storeTestRide(source.rideStore, `ride-${number}`, { analysis, startedAt: number });
    }
    await saveBackup(source);

    await restoreBytes(source.dialogs.sentFiles[1].bytes);

    expect(await target.rideStore.listRides()).toEqual(await source.rideStore.listRides());
  });

  it.each([
    [
      'Finder',
      ([path, bytes]) => [
        [`Tornante backup/${path}`, bytes],
        [`__MACOSX/Tornante backup/${path.replace(/[^/]+$/, '._$&')}`, strToU8('attributes')],
        ['Tornante backup/a/.DS_Store', strToU8('view')],
        ['Tornante backup/a/', new Uint8Array(0)],
      ],
    ],
    [
      'Windows Explorer',
      ([path, bytes]) => [
        [`Sicherung März/${path}`, bytes],
        ['Sicherung März/desktop.ini', strToU8('view')],
      ],
    ],
    ['PowerShell', ([path, bytes]) => [[`backup/${path}`.replaceAll('/', '\\'), bytes]]],
  ])('restores the same after %s zipped it again', async (_, mapEntry) => {
    await restoreBytes(mapEntries(mapEntry));

    expect(await readAllRides(target)).toEqual(await readAllRides(source));
    expect(await target.rideStore.getUsedBytes()).toBe(await source.rideStore.getUsedBytes());
  });

  it('has the zones before any ride, and completes when repeated after a failure', async () => {
    const { importRide } = target.rideStore;
    jest
      .spyOn(target.rideStore, 'importRide')
      .mockImplementationOnce(importRide)
      .mockRejectedValueOnce(new Error('EIO'));
    await expect(restoreBytes(backupBytes)).rejects.toThrow('EIO');
    const { zones } = await readPrivacy(target.keyValueStore);

    await restoreBytes(backupBytes);

    expect(zones).toHaveLength(1);
    expect(await readAllRides(target)).toEqual(await readAllRides(source));
  });
});

describe('restoreBackup into an install with data', () => {
  it('creates no duplicates and extracts nothing that is already here', async () => {
    await restoreBytes(backupBytes);
    await target.rideStore.deleteRide('b');
    const extract = jest.spyOn(target.archive, 'extract');

    const counts = await restoreBytes(backupBytes);

    expect(counts).toMatchObject({ addedRideCount: 1, skippedRideCount: 1, addedZoneCount: 0 });
    expect(extract.mock.calls.flatMap(([{ entryPaths }]) => entryPaths)).toEqual([MANIFEST, 'b']);
  });

  it("keeps the phone's version of a ride", async () => {
    await storeTestRide(target.rideStore, 'a', { name: 'Renamed here' });

    await restoreBytes(backupBytes);

    expect((await target.rideStore.getRide('a')).name).toBe('Renamed here');
  });

  it("keeps the phone's zones beside the backup's", async () => {
    await savePrivacyZone(target.keyValueStore, { ...HOME_ZONE, id: 'work', lat: 47 });
    const [workZone] = (await readPrivacy(target.keyValueStore)).zones;

    await restoreBytes(backupBytes);

    const [homeZone] = (await readPrivacy(source.keyValueStore)).zones;
    expect((await readPrivacy(target.keyValueStore)).zones).toEqual([workZone, homeZone]);
  });

  it('never shortens the trim distance', async () => {
    await updateSettings(target.keyValueStore, { trimM: 1000 });

    await restoreBytes(backupBytes);

    expect((await readSettings(target.keyValueStore)).trimM).toBe(1000);
  });

  it('does not count as a backup of rides that it lacks', async () => {
    await storeTestRide(target.rideStore, 'c', { analysis });

    await restoreBytes(backupBytes);

    expect((await readSettings(target.keyValueStore)).lastBackupAt).toBeNull();
  });
});

describe('a refused restore', () => {
  const addFile = path => () => addEntries({ [path]: strToU8('text') });
  let previousState;

  beforeEach(async () => {
    await storeTestRide(target.rideStore, 'c', { analysis });
    previousState = await readStoredState(target);
  });

  it.each([
    ['a truncated archive', 'truncated', () => backupBytes.slice(0, -200)],
    ['an empty file', 'foreign', () => new Uint8Array(0)],
    ['a file that is no archive', 'foreign', () => strToU8('<gpx></gpx>')],
    ["another app's archive", 'foreign', () => zipSync({ 'notes.txt': strToU8('text') })],
    ['a newer format', 'newer', () => editManifest(m => Object.assign(m, { formatVersion: 2 }))],
    ['a parent path', 'unexpected_entry', addFile('../settings.1.json')],
    ['an absolute path', 'unexpected_entry', addFile('/documents/ride.1.json')],
    ['an unknown file', 'unexpected_entry', addFile('a/notes.txt')],
    ['a manifest that is not JSON', 'damaged', addFile(MANIFEST)],
    ['a file of another size', 'damaged', addFile('a/fixes.1.bin')],
    ['a repeated ride', 'damaged', () => editManifest(m => m.rides.push(m.rides[0]))],
    ['a path as ride id', 'damaged', () => editManifest(m => (m.rides[0].ride.id = '../c'))],
    ['a trim distance of 0', 'damaged', () => editManifest(m => (m.settings.trimM = 0))],
    ['a zone without offset', 'damaged', () => editManifest(m => delete m.privacy.zones[0].offset)],
  ])('of %s names the cause "%s" and changes nothing', async (_, reason, buildBytes) => {
    await expect(restoreBytes(buildBytes())).rejects.toMatchObject({ reason });

    expect(await readStoredState(target)).toEqual(previousState);
  });

  const buildEntries = (length, sizeBytes) =>
    Array.from({ length }, (_, index) => ({ path: `a/fixes.${index + 2}.bin`, sizeBytes }));

  it.each([
    ['a file over 1 GB', 'too_large', buildEntries(1, 1e9 + 1)],
    ['over 100 GB in all', 'too_large', buildEntries(101, 1e9)],
    ['an encrypted entry', 'encrypted', [{ path: 'a/fixes.2.bin', isEncrypted: true }]],
  ])('of an archive that lists %s extracts no ride', async (_, reason, extraEntries) => {
    const { listEntries } = target.archive;
    target.archive.listEntries = async path => [...(await listEntries(path)), ...extraEntries];
    const extract = jest.spyOn(target.archive, 'extract');

    await expect(restoreBytes(backupBytes)).rejects.toMatchObject({ reason });

    expect(extract.mock.calls.flatMap(([{ entryPaths }]) => entryPaths)).not.toContain('a');
  });

  it('for lack of space changes nothing', async () => {
    target.fileSystem.setFreeBytes(50e6 + backupBytes.length);

    await expect(restoreBytes(backupBytes)).rejects.toMatchObject({ reason: 'no_space' });

    expect(await readStoredState(target)).toEqual(previousState);
  });

  it('that was cancelled during extraction changes nothing', async () => {
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(restoreBytes(backupBytes, target, controls)).rejects.toMatchObject({
      reason: 'cancelled',
    });

    expect(await readStoredState(target)).toEqual(previousState);
  });
});
