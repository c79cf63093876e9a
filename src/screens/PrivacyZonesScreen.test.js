import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSharingServices } from '../../test/createSharingServices';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { ROUTE_START, storeRouteRide } from '../../test/storeRouteRide';
import { offsetPosition } from '../geo/geodesy';
import { readPrivacy, savePrivacyZone } from '../storage/privacyStorage';

const HOME_ZONE = { name: 'Home', ...ROUTE_START, radiusM: 200 };
const MIDPOINT = offsetPosition(ROUTE_START, { eastM: 2500, northM: 0 });

const openZones = services => renderApp({ services, route: 'PrivacyZones' });
const readZones = async services => (await readPrivacy(services.keyValueStore)).zones;
const enterName = name => fireEvent.changeText(screen.getByLabelText('Name'), name);

function emitFix({ clock, positionSensor }, position, changes) {
  act(() =>
    positionSensor.emitFix({ ...position, timestampMs: clock.now(), hAccM: 5, ...changes }),
  );
}

async function addZoneAt(services, position) {
  await pressButton('Add a zone');
  await pressButton('My position');
  emitFix(services, position);
  enterName('Garage');
  await pressButton('Save zone');
}

async function openHomeZone() {
  const services = createTestServices();
  await savePrivacyZone(services.keyValueStore, HOME_ZONE);
  await openZones(services);
  await pressButton(/Home/);
  return services;
}

describe('the editor', () => {
  it('adds a zone at the current position while signed out, and sends nothing', async () => {
    const services = await openZones();

    await addZoneAt(services, MIDPOINT);

    expect(await screen.findByText('300 m radius')).toBeOnTheScreen();
    expect(await readZones(services)).toMatchObject([{ name: 'Garage', ...MIDPOINT }]);
    expect(services.apiClient.sentOperations).toEqual([]);
    expect(services.positionSensor.getSubscriberCount()).toBe(0);
  });

  it("adds a zone at a ride's start", async () => {
    const services = createTestServices();
    await storeRouteRide(services.rideStore);
    await openZones(services);
    await pressButton('Add a zone');

    await pressButton('Ride start');
    await pressButton(/Valley run/);
    enterName('Home');
    await pressButton('Save zone');

    expect(await readZones(services)).toMatchObject([ROUTE_START]);
  });

  it.each([
    ['stale', { timestampMs: 0 }],
    ['coarse', { hAccM: 800 }],
  ])('takes no centre from a %s fix', async (_, changes) => {
    const services = await openZones();
    await pressButton('Add a zone');
    await pressButton('My position');

    emitFix(services, MIDPOINT, changes);
    await pressButton('Save zone');

    expect(screen.getByText('Choose where the zone is first.')).toBeOnTheScreen();
  });

  it('explains a denied location permission', async () => {
    const { permissions } = await openZones();
    permissions.setStatus({ location: 'denied' });
    permissions.setPromptResults({ location: 'denied' });
    await pressButton('Add a zone');

    await pressButton('My position');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says so when the permission request fails', async () => {
    const { permissions } = await openZones();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await pressButton('Add a zone');
    jest.spyOn(permissions, 'getStatus').mockRejectedValueOnce(new Error('no activity'));

    await pressButton('My position');

    expect(screen.getByText(/^Your position could not be found/)).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await openHomeZone();

    enterName('  ');
    await pressButton('Save zone');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it("changes a zone's radius", async () => {
    await openHomeZone();

    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 750);
    await pressButton('Save zone');

    expect(await screen.findByText('750 m radius')).toBeOnTheScreen();
  });

  it('deletes a zone', async () => {
    await openHomeZone();

    await pressButton('Delete zone');
    await pressButton('Delete');

    expect(await screen.findByText('Keep home off the map')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await openHomeZone();
    enterName('Flat');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Flat')).toBeOnTheScreen();
  });

  it('discards changes once the rider confirms', async () => {
    const services = await openHomeZone();
    enterName('Flat');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(await readZones(services)).toMatchObject([{ name: 'Home' }]);
  });

  it('keeps the changes when the save fails', async () => {
    const services = await openHomeZone();
    services.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));
    enterName('Flat');

    await pressButton('Save zone');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Flat')).toBeOnTheScreen();
  });
});

describe('a new zone and a shared ride', () => {
  it('offers to withdraw a share that crosses the zone', async () => {
    const { services, listFriendFeed } = await createSharingServices({ isShared: true });
    await openZones(services);
    await addZoneAt(services, MIDPOINT);

    await pressButton('Withdraw');

    expect(await screen.findByText('300 m radius')).toBeOnTheScreen();
    expect(await listFriendFeed()).toEqual([]);
  });

  it('makes the offer for a share whose ride is no longer on the phone', async () => {
    const { services } = await createSharingServices({ isShared: true });
    await services.rideStore.deleteRide('ride-1');
    await openZones(services);

    await addZoneAt(services, MIDPOINT);

    expect(await screen.findByText('A shared ride crosses this zone')).toBeOnTheScreen();
  });

  it('makes no offer when the share already leaves the zone out', async () => {
    const { services, listFriendFeed } = await createSharingServices({ isShared: true });
    await openZones(services);

    await addZoneAt(services, ROUTE_START);

    expect(await screen.findByText('300 m radius')).toBeOnTheScreen();
    expect(await listFriendFeed()).toHaveLength(1);
  });

  it('saves the zone and says that the share is unchecked while offline', async () => {
    const { services } = await createSharingServices({ isShared: true });
    services.connectivity.setOnline(false);
    await openZones(services);

    await addZoneAt(services, MIDPOINT);

    expect(await screen.findByText('A shared ride may cross this zone')).toBeOnTheScreen();
    expect(await readZones(services)).toHaveLength(1);
  });
});

it('reports unreadable zones instead of an empty list', async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem('privacy/v1', '{"zones":');

  await openZones(services);

  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
});
