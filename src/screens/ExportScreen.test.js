import { act, fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { buildRouteAnalysis } from '../../test/buildRouteAnalysis';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { createStorageServices, storeTestRide } from '../../test/storageServices';

const START_POINT = 'lat="46.5000000"';

async function openExport(analysisOptions) {
  const storage = createStorageServices();
  await storeTestRide(storage.rideStore, 'a', { analysis: buildRouteAnalysis(analysisOptions) });
  const services = createTestServices(storage);
  await renderApp({ services, route: 'Export', params: { rideId: 'a' } });
  return storage;
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

it('shares a trimmed GPX file by default', async () => {
  const { dialogs } = await openExport();

  await pressButton('Share');

  const gpx = strFromU8(dialogs.sentFiles[0].bytes);
  expect(gpx).toContain('<trkpt');
  expect(gpx).not.toContain(START_POINT);
});

it('warns before it exports the complete track', async () => {
  const { dialogs } = await openExport();

  await pressControl('switch', /Hide private places/);
  expect(screen.getByText(/will show where this ride started/)).toBeOnTheScreen();
  await pressButton('Share');

  expect(strFromU8(dialogs.sentFiles[0].bytes)).toContain(START_POINT);
});

it('says that raw samples hold the complete track, and offers no trimming', async () => {
  await openExport();

  await pressControl('radio', /Raw samples/);

  expect(screen.getByText(/Raw samples hold the complete track/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('confirms a saved file and leaves no copy in the cache', async () => {
  const { fileSystem } = await openExport();

  await pressControl('radio', /Corners/);
  await pressButton('Save file');

  expect(await screen.findByText('The file is saved.')).toBeOnTheScreen();
  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

it('is disabled with the reason when trimming leaves nothing', async () => {
  await openExport({ distanceM: 500, cornerStartTs: [] });

  expect(await screen.findByText(/nothing is left to export/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('exports nothing when the privacy zones cannot be read', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { dialogs, keyValueStore } = await openExport();
  await keyValueStore.setItem('privacy/v1', '{');

  await pressButton('Share');

  expect(await screen.findByText('Nothing was exported')).toBeOnTheScreen();
  expect(dialogs.sentFiles).toEqual([]);
  warn.mockRestore();
});
