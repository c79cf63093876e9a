import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRouteAnalysis } from '../../test/buildRouteAnalysis';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { createStorageServices, STARTED_AT, storeTestRide } from '../../test/storageServices';
import { saveBackup } from '../storage/backup/saveBackup';

const analysis = buildRouteAnalysis({ distanceM: 100, cornerStartTs: [] });

async function createStorageWithRides(rideCount) {
  const storage = createStorageServices();
  for (let index = 0; index < rideCount; index++) {
    await storeTestRide(storage.rideStore, `ride-${index}`, { analysis });
  }
  return storage;
}

async function createBackupBytes() {
  const source = await createStorageWithRides(2);
  await saveBackup(source);
  return source.dialogs.sentFiles[0].bytes;
}

const renderWithStorage = (storage, options) =>
  renderApp({ services: createTestServices(storage), ...options });
const openBackup = (storage, settings) => renderWithStorage(storage, { route: 'Backup', settings });

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('backing up', () => {
  it('says that a backup holds the complete tracks', async () => {
    await openBackup(await createStorageWithRides(1));

    expect(await screen.findByText('It holds your complete tracks')).toBeOnTheScreen();
  });

  it('counts the rides since the last backup', async () => {
    await openBackup(await createStorageWithRides(2), { lastBackupAt: STARTED_AT - 1 });

    expect(await screen.findByText('2 rides since your last backup')).toBeOnTheScreen();
  });

  it('confirms a saved backup and shows its date', async () => {
    await openBackup(await createStorageWithRides(1));

    await pressButton('Back up now');

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(screen.getByText(/^Last backup: [12] Jun 2026$/)).toBeOnTheScreen();
  });

  it('says how much space is missing', async () => {
    const storage = await createStorageWithRides(1);
    await openBackup(storage);
    storage.fileSystem.setFreeBytes(20e6);

    await pressButton('Back up now');

    expect(await screen.findByText(/Free up 30.MB/)).toBeOnTheScreen();
  });

  it('shows progress, and saves nothing after Cancel', async () => {
    const storage = await createStorageWithRides(1);
    storage.archive.compress = ({ onProgress, signal }) =>
      new Promise((_, reject) => {
        onProgress(0.4);
        signal.addEventListener('abort', () => reject(new Error('Operation cancelled')));
      });
    await openBackup(storage);
    fireEvent.press(await screen.findByRole('button', { name: 'Back up now' }));
    expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText('No backup was saved')).toBeNull();
    expect(storage.dialogs.sentFiles).toEqual([]);
  });
});

describe('restoring', () => {
  it('reports its counts and leads to the restored rides', async () => {
    const storage = createStorageServices();
    storage.dialogs.pickedBytes = await createBackupBytes();
    await openBackup(storage);

    await pressButton('Restore from a backup');
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
    await pressButton('See your rides');

    expect(await screen.findByText('Ride ride-0')).toBeOnTheScreen();
  });

  it('names the cause when the file is truncated', async () => {
    const storage = createStorageServices();
    storage.dialogs.pickedBytes = (await createBackupBytes()).slice(0, 1000);
    await openBackup(storage);

    await pressButton('Restore from a backup');

    expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
  });
});

describe('the reminder on the Rides list', () => {
  it('opens the backup screen after ten rides', async () => {
    await renderWithStorage(await createStorageWithRides(10));

    await pressButton('Back up');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const storage = await createStorageWithRides(10);
    await renderWithStorage(storage);

    await pressButton('Not now');
    await act(async () => screen.unmount());
    await renderWithStorage(storage);

    expect((await screen.findAllByText(/^Ride ride-/)).length).toBeGreaterThan(0);
    expect(screen.queryByText('10 rides without a backup')).toBeNull();
  });
});
