import { screen } from '@testing-library/react-native';
import { createFakeFileSystem } from '../../test/createFakeFileSystem';
import { createFakeKeyValueStore } from '../../test/createFakeKeyValueStore';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { storeTestRide } from '../../test/storeTestRide';
import { createRideStore } from '../storage/createRideStore';

test('Retry rebuilds a damaged analysis from the samples', async () => {
  const storage = { fileSystem: createFakeFileSystem(), keyValueStore: createFakeKeyValueStore() };
  const services = createTestServices({ ...storage, rideStore: createRideStore(storage) });
  const { id } = await storeTestRide(services.rideStore);
  await storage.fileSystem.writeText(`/documents/rides/${id}/events.1.json`, '{"format');
  await renderApp({ services, route: 'CornerList', params: { rideId: id } });

  await pressButton('Retry');

  // The first bend is ridden at 30°, and a corner's max lean is accurate to 1.5°.
  expect(await screen.findByText(/^(29|30|31)°$/)).toBeOnTheScreen();
});
