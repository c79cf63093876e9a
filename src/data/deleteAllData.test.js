import { createTestServices } from '../../test/createTestServices';
import { signInTestRider } from '../../test/signInTestRider';
import { createStorageServices, NOW, storeTestRide } from '../../test/storageServices';
import { exportRide } from '../storage/export/exportRide';
import { readPrivacy, savePrivacyZone } from '../storage/privacyStorage';
import { createAppStore } from './createAppStore';
import { deleteAllData } from './deleteAllData';
import { loadRides } from './rides';
import { restoreSession } from './session';

const HOME_ZONE = { name: 'Home', lat: 46, lon: 10, radiusM: 300 };

let services;
let store;

beforeEach(async () => {
  services = createTestServices(createStorageServices());
  await signInTestRider(services);
  const ride = await storeTestRide(services.rideStore, 'a');
  await savePrivacyZone(services.keyValueStore, HOME_ZONE);
  const [segment] = (await services.segmentStore.listSegments()).segments;
  await services.segmentStore.renameSegment(segment.id, 'Tornante 48', NOW);
  store = createAppStore(services);
  await Promise.all([store.dispatch(loadRides()), store.dispatch(restoreSession())]);
  await exportRide(services, { ride, format: 'gpx' });
});

const listFilePaths = () =>
  ['/documents', '/cache']
    .flatMap(services.fileSystem.listTree)
    .filter(entry => entry.bytes)
    .map(entry => entry.path);

it('leaves no file, key or token', async () => {
  await store.dispatch(deleteAllData());

  expect(listFilePaths()).toEqual([]);
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  expect(await services.tokenStore.read()).toBeNull();
});

it('removes the copy of a backup that an interrupted restore left', async () => {
  services.dialogs.pickedBytes = new Uint8Array(100);
  await services.filePicker.copyToCache();

  await store.dispatch(deleteAllData());

  expect(listFilePaths()).toEqual([]);
});

it('keeps the zones when the rides could not be deleted', async () => {
  jest.spyOn(services.rideStore, 'deleteAllRides').mockRejectedValue(new Error('EIO'));

  await expect(store.dispatch(deleteAllData())).rejects.toThrow('EIO');

  expect((await readPrivacy(services.keyValueStore)).zones).toHaveLength(1);
});

it('stops listing the deleted rides when a later step fails', async () => {
  jest.spyOn(services.tileSource, 'clearCache').mockRejectedValue(new Error('EIO'));

  await expect(store.dispatch(deleteAllData())).rejects.toThrow('EIO');

  expect(store.getState().rides).toEqual([]);
});
