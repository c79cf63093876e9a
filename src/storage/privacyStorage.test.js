import { createFakeKeyValueStore } from '../../test/createFakeKeyValueStore';
import {
  deletePrivacyZone,
  mergePrivacy,
  readHiddenCircles,
  readPrivacy,
  savePrivacyZone,
} from './privacyStorage';
import { updateSettings } from './settingsStorage';

const HOME_ZONE = { id: 'home', name: 'Home', lat: 46, lon: 10, radiusM: 200 };
const WORK_ZONE = { id: 'work', name: 'Work', lat: 46.1, lon: 10.1, radiusM: 500 };
const START = { lat: 45, lon: 9 };
const RIDE = { startAt: START, endAt: START, recordedStartAt: START, recordedEndAt: START };

let store;
beforeEach(() => {
  store = createFakeKeyValueStore();
});

const readZoneNames = async () => (await readPrivacy(store)).zones.map(zone => zone.name);

it('keeps both of two zones saved at once, each with its own offset', async () => {
  await Promise.all([savePrivacyZone(store, HOME_ZONE), savePrivacyZone(store, WORK_ZONE)]);

  const { zones } = await readPrivacy(store);
  expect(zones).toMatchObject([HOME_ZONE, WORK_ZONE]);
  expect(zones[0].offset).not.toEqual(zones[1].offset);
});

it('keeps the offset of a zone that is moved and resized', async () => {
  await savePrivacyZone(store, HOME_ZONE);
  const [{ offset }] = (await readPrivacy(store)).zones;

  await savePrivacyZone(store, { ...HOME_ZONE, lat: 47, radiusM: 900 });

  expect((await readPrivacy(store)).zones).toEqual([
    { ...HOME_ZONE, lat: 47, radiusM: 900, offset },
  ]);
});

it('gives a second zone around the same position the offset of the first', async () => {
  await savePrivacyZone(store, HOME_ZONE);

  await savePrivacyZone(store, { ...HOME_ZONE, id: 'street', lat: 46.001 });

  const { zones } = await readPrivacy(store);
  expect(zones[1].offset).toEqual(zones[0].offset);
});

describe('after a zone is deleted', () => {
  let deletedOffset;
  beforeEach(async () => {
    await savePrivacyZone(store, HOME_ZONE);
    deletedOffset = (await readPrivacy(store)).zones[0].offset;
    await deletePrivacyZone(store, 'home');
  });

  it('stores nothing of it but its offset', async () => {
    expect(await readPrivacy(store)).toEqual({
      endpointOffset: null,
      zones: [],
      deletedZoneOffset: deletedOffset,
    });
  });

  it('gives its offset to the next zone only', async () => {
    await savePrivacyZone(store, { ...HOME_ZONE, id: 'redrawn' });
    await savePrivacyZone(store, WORK_ZONE);

    const { zones } = await readPrivacy(store);
    expect(zones[0].offset).toEqual(deletedOffset);
    expect(zones[1].offset).not.toEqual(deletedOffset);
  });
});

it('deletes only the given zone', async () => {
  await savePrivacyZone(store, HOME_ZONE);
  await savePrivacyZone(store, WORK_ZONE);

  await deletePrivacyZone(store, 'home');

  expect(await readZoneNames()).toEqual(['Work']);
});

it.each([{ radiusM: 99 }, { radiusM: 1001 }, { lat: NaN }, { name: ' ' }])(
  'refuses a zone with %p',
  async changes => {
    await expect(savePrivacyZone(store, { ...HOME_ZONE, ...changes })).rejects.toThrow('Invalid');
    expect(await readZoneNames()).toEqual([]);
  },
);

describe('readHiddenCircles', () => {
  it('returns the same circles to concurrent first calls and to later ones', async () => {
    const [first, second] = await Promise.all([
      readHiddenCircles(store, RIDE),
      readHiddenCircles(store, RIDE),
    ]);

    expect(second).toEqual(first);
    expect(await readHiddenCircles(store, RIDE)).toEqual(first);
  });

  it('changes only the radius when the trim distance changes', async () => {
    const [circle] = await readHiddenCircles(store, RIDE);

    await updateSettings(store, { trimM: 1000 });

    const [changedCircle] = await readHiddenCircles(store, RIDE);
    expect(changedCircle).toEqual({ ...circle, radiusM: circle.radiusM + 700 });
  });

  it.each(['', '{"zones":', 'null', '{"endpointOffset":null,"zones":[{"id":"a"}]}'])(
    'rejects the stored value %p and leaves it in place',
    async storedJson => {
      await store.setItem('privacy/v1', storedJson);

      await expect(readHiddenCircles(store, RIDE)).rejects.toThrow();
      expect(await store.getItem('privacy/v1')).toBe(storedJson);
    },
  );

  it.each(['getItem', 'setItem'])('rejects when %s fails', async methodName => {
    store[methodName] = () => Promise.reject(new Error('I/O error'));

    await expect(readHiddenCircles(store, RIDE)).rejects.toThrow('I/O error');
  });
});

describe('mergePrivacy', () => {
  async function createBackup() {
    const oldStore = createFakeKeyValueStore();
    await savePrivacyZone(oldStore, HOME_ZONE);
    await savePrivacyZone(oldStore, WORK_ZONE);
    const circles = await readHiddenCircles(oldStore, RIDE);
    return { circles, backup: await readPrivacy(oldStore) };
  }

  it('makes a new phone hide the same circles as the old one', async () => {
    const { backup, circles } = await createBackup();
    await readHiddenCircles(store, RIDE);

    await mergePrivacy(store, backup);

    expect(await readHiddenCircles(store, RIDE)).toEqual(circles);
  });

  it("gives a zone that was drawn again on the new phone the backup's offset", async () => {
    const { backup } = await createBackup();
    await savePrivacyZone(store, { ...HOME_ZONE, id: 'redrawn', lat: 46.0005 });

    await mergePrivacy(store, backup);

    expect((await readPrivacy(store)).zones[0]).toMatchObject({
      id: 'redrawn',
      lat: 46.0005,
      offset: backup.zones[0].offset,
    });
  });

  it('adds only the zones that are missing', async () => {
    const { backup } = await createBackup();
    await savePrivacyZone(store, { ...HOME_ZONE, name: 'New home' });

    expect(await mergePrivacy(store, backup)).toEqual({ addedZoneCount: 1 });
    expect(await readZoneNames()).toEqual(['New home', 'Work']);
  });
});
