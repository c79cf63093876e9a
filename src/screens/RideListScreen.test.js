import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { storeTestRide } from '../../test/storeTestRide';

async function renderWithRides(rides) {
  const services = createTestServices();
  for (const ride of rides) {
    await storeTestRide(services.rideStore, ride);
  }
  return renderApp({ services });
}

async function requestDelete(name) {
  fireEvent(await screen.findByText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('offers the sample ride and recording while there are no rides', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Open sample ride' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record a ride' })).toBeOnTheScreen();
});

test('lists rides newest first', async () => {
  await renderWithRides([
    { id: 'old', name: 'Older ride', startedAt: 1e12 },
    { id: 'new', name: 'Newer ride', startedAt: 1.1e12 },
  ]);

  const names = await screen.findAllByText(/er ride$/);

  expect(names.map(name => name.props.children)).toEqual(['Newer ride', 'Older ride']);
});

test('hides the sample ride after the first real ride', async () => {
  await renderWithRides([{}]);
  await screen.findByText('Lake loop');

  expect(screen.queryByText('Open sample ride')).toBeNull();
});

test('keeps the sample ride while the only ride is a failed one', async () => {
  await renderWithRides([{ scenario: { sections: [{ type: 'straight', durationS: 30 }] } }]);

  expect(await screen.findByText('Open sample ride')).toBeOnTheScreen();
});

test('deletes a ride once the rider confirms', async () => {
  const { rideStore } = await renderWithRides([{}]);

  await requestDelete(/Lake loop/);
  await pressButton('Delete ride');

  expect(await rideStore.listRides()).toEqual([]);
});

test('keeps a ride when the rider cancels its deletion', async () => {
  const { rideStore } = await renderWithRides([{}]);

  await requestDelete(/Lake loop/);
  await pressButton('Cancel');

  expect(await rideStore.listRides()).toHaveLength(1);
});

test('offers Retry when the rides cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = createTestServices();
  jest.spyOn(services.rideStore, 'listRides').mockRejectedValueOnce(new Error('read failed'));
  await renderApp({ services });

  await pressButton('Retry');

  expect(await screen.findByText('Open sample ride')).toBeOnTheScreen();
});
