import { buildRouteAnalysis } from '../../../test/buildRouteAnalysis';
import { interruptStorage } from '../../../test/interruptStorage';
import {
  createStorageServices,
  NOW,
  readWholeRide,
  storeTestRide,
} from '../../../test/storageServices';
import { removeTransferFiles } from '../fileTransfer';
import { readPrivacy, savePrivacyZone } from '../privacyStorage';
import { readSegmentNames } from '../segmentNameStorage';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';

const analysis = buildRouteAnalysis({ distanceM: 100, cornerStartTs: [0] });

let source;

beforeAll(async () => {
  source = createStorageServices();
  await storeTestRide(source.rideStore, 'a', { analysis });
  await savePrivacyZone(source.keyValueStore, { name: 'Home', lat: 46, lon: 10, radiusM: 300 });
  const [segment] = (await source.segmentStore.listSegments()).segments;
  await source.segmentStore.renameSegment(segment.id, 'Tornante 48', NOW);
  await saveBackup(source);
});

async function runRestore(services, pickedFile) {
  services.dialogs.pickedBytes = source.dialogs.sentFiles[0].bytes;
  return restoreBackup(services, pickedFile ?? (await services.filePicker.pickFile()));
}

describe('with the process killed during any write of a restore', () => {
  async function runUntilKilled(writeIndex) {
    const target = createStorageServices();
    await storeTestRide(target.rideStore, 'own', { analysis });
    const ownRide = await readWholeRide(target.rideStore, 'own');
    const storage = interruptStorage(target, { writeIndex, writtenFraction: 0.5 });
    // The queues of the zones and the settings outlive this process, so their write must settle.
    const { setItem } = storage.keyValueStore;
    storage.keyValueStore.setItem = (...args) => Promise.race([setItem(...args), storage.killed]);
    await Promise.race([runRestore(createStorageServices(storage)), storage.killed]);
    const writeCount = storage.getWriteCount();
    return { services: createStorageServices(target), ownRide, writeCount };
  }

  async function assertAfterEachKill(assertState) {
    const { writeCount } = await runUntilKilled(Infinity);
    expect(writeCount).toBeGreaterThan(30);
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      await assertState(await runUntilKilled(writeIndex));
    }
  }

  it("keeps the phone's own ride", () =>
    assertAfterEachKill(async ({ services, ownRide }) => {
      expect(await readWholeRide(services.rideStore, 'own')).toEqual(ownRide);
    }));

  it('lists no restored ride without its zone', () =>
    assertAfterEachKill(async ({ services }) => {
      const restoredCount = (await services.rideStore.listRides()).length - 1;
      const { zones } = await readPrivacy(services.keyValueStore);

      expect(zones.length).toBeGreaterThanOrEqual(restoredCount);
    }));

  it('completes when it is repeated', () =>
    assertAfterEachKill(async ({ services }) => {
      await runRestore(services);

      expect(await readWholeRide(services.rideStore, 'a')).toEqual(
        await readWholeRide(source.rideStore, 'a'),
      );
      expect(await readSegmentNames(services.keyValueStore)).toHaveLength(1);
    }));

  it('leaves no copy of the backup once the working files are removed', () =>
    assertAfterEachKill(async ({ services: { fileSystem } }) => {
      await removeTransferFiles(fileSystem);

      expect(fileSystem.listTree('/cache').filter(entry => entry.bytes)).toEqual([]);
    }));
});

it('removes the partial copy of a backup that filled the disk', async () => {
  const target = createStorageServices();
  target.fileSystem.setFreeBytes(100);

  await expect(runRestore(target, { uri: 'file:///Inbox/backup.zip' })).rejects.toThrow('ENOSPC');

  expect(await target.fileSystem.listDirectory('/cache')).toEqual([]);
});

it('needs no space for a second copy of a file that the picker has copied', async () => {
  const target = createStorageServices();
  target.fileSystem.setFreeBytes(1e9);

  const counts = await runRestore(target, { uri: 'file:///Inbox/backup.zip', sizeBytes: 2e9 });

  expect(counts.addedRideCount).toBe(1);
});
