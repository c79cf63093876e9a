import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSharingServices } from '../../test/createSharingServices';
import { pressButton, renderComponent } from '../../test/renderApp';
import { DeleteAllDataDialog } from '../screens/Settings/DeleteAllDataDialog';
import { DeleteRideDialog } from './DeleteRideDialog';

async function renderDeleteRide(services) {
  const ride = await services.rideStore.getRide('ride-1');
  await renderComponent(<DeleteRideDialog ride={ride} onDeleted={jest.fn()} />, services);
}

const renderDeleteAll = services =>
  renderComponent(<DeleteAllDataDialog onClose={jest.fn()} />, services);

const expectNoRides = ({ rideStore }) =>
  waitFor(async () => expect(await rideStore.listRides()).toEqual([]));

describe('deleting a ride', () => {
  it('withdraws its share by default', async () => {
    const { services, listFriendFeed } = await createSharingServices({ isShared: true });
    await renderDeleteRide(services);

    await pressButton('Delete ride');

    await expectNoRides(services);
    expect(await listFriendFeed()).toEqual([]);
  });

  it('keeps the share when the rider chooses so', async () => {
    const { services, listFriendFeed } = await createSharingServices({ isShared: true });
    await renderDeleteRide(services);

    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Delete ride');

    await expectNoRides(services);
    expect(await listFriendFeed()).toHaveLength(1);
  });

  it('keeps the ride when the withdrawal fails', async () => {
    const { services } = await createSharingServices({ isShared: true });
    await renderDeleteRide(services);
    services.apiClient.setFailure('timeout');

    await pressButton('Delete ride');

    expect(await screen.findByText('The server took too long')).toBeOnTheScreen();
    expect(await services.rideStore.listRides()).toHaveLength(1);
  });

  it('makes no offer and no request for a ride that was never shared', async () => {
    const { services } = await createSharingServices();

    await renderDeleteRide(services);

    expect(screen.queryByRole('switch')).toBeNull();
    expect(services.apiClient.sentOperations).not.toContain('listOwnSharedRides');
  });
});

describe('deleting all data', () => {
  it('withdraws a share whose ride is gone, and signs out', async () => {
    const { services, listFriendFeed } = await createSharingServices({ isShared: true });
    await services.rideStore.deleteRide('ride-1');
    await renderDeleteAll(services);

    await pressButton('Delete everything');

    await waitFor(() => expect(services.apiClient.sentOperations).toContain('signOut'));
    expect(await listFriendFeed()).toEqual([]);
    expect(await services.tokenStore.read()).toBeNull();
  });

  it('says offline that the shares remain, and still signs out', async () => {
    const { services } = await createSharingServices({ isShared: true });
    services.connectivity.setOnline(false);
    await renderDeleteAll(services);
    expect(screen.getByText('Rides you shared remain on the server')).toBeOnTheScreen();

    await pressButton('Delete everything');

    await expectNoRides(services);
    expect(await services.tokenStore.read()).toBeNull();
  });
});
