import {
  buildBend,
  buildBendCorner,
  buildCornerAnalysis,
  storeCornerRide,
} from '../../test/buildCornerRide';
import { createFakeFileSystem } from '../../test/createFakeFileSystem';
import { createFakeKeyValueStore } from '../../test/createFakeKeyValueStore';
import { createFakeRideStore } from '../../test/createFakeRideStore';
import { encodeCourse, getCornerCourse } from '../segments/course';
import { createSegmentStore } from './createSegmentStore';
import { mergeSegmentNames, readSegmentNames } from './segmentNameStorage';

const INDEX_DIRECTORY = '/documents/segments';
const DISTANT_BEND = buildBend({ origin: { lat: 44.05, lon: 7.05 } });

let services;
let segmentStore;
let rideCount;

beforeEach(() => {
  services = {
    fileSystem: createFakeFileSystem(),
    keyValueStore: createFakeKeyValueStore(),
    rideStore: createFakeRideStore(),
  };
  segmentStore = createSegmentStore(services);
  rideCount = 0;
});

/** Stores a ride, later than the previous one, with one corner for each set of options. */
async function addRide(id, ...cornerOptions) {
  const corners = (cornerOptions.length > 0 ? cornerOptions : [{}]).map(buildBendCorner);
  await storeCornerRide(services.rideStore, { id, startedAt: ++rideCount * 1e8, corners });
  await segmentStore.synchronize();
}

async function analyzeAgain(id, ...cornerOptions) {
  const corners = cornerOptions.map(buildBendCorner);
  await services.rideStore.saveAnalysis(id, buildCornerAnalysis({ corners }));
  await segmentStore.synchronize();
}

const listSegments = async (store = segmentStore) => (await store.listSegments()).segments;
const getFirstSegment = async () => segmentStore.getSegment((await listSegments())[0].id);
const renameFirstSegment = async name =>
  segmentStore.renameSegment((await getFirstSegment()).id, name, 1);
const listIndexFiles = () => services.fileSystem.listTree(INDEX_DIRECTORY).filter(f => f.bytes);

async function readAllStoredText() {
  const files = listIndexFiles().map(({ bytes }) => new TextDecoder().decode(bytes));
  return files.join() + JSON.stringify(await readSegmentNames(services.keyValueStore));
}

describe('matching', () => {
  test('puts two rides over one bend in one segment, with the bests of both', async () => {
    await addRide('first', { maxLeanDeg: 38, apexSpeed: 18 });
    await addRide('second', { maxLeanDeg: 31, apexSpeed: 21, startM: 40 });

    expect(await listSegments()).toMatchObject([
      {
        passCount: 2,
        bestLeanDeg: 38,
        bestLeanRideId: 'first',
        bestApexSpeed: 21,
        bestApexRideId: 'second',
      },
    ]);
  });

  test('matches passes whose centres lie in different cells', async () => {
    const bend = buildBend({ origin: { lat: 46.4995, lon: 10.45 } });
    await addRide('first', { bend, endM: 80 });
    await addRide('second', { bend, startM: 30 });

    expect(await listSegments()).toMatchObject([{ passCount: 2 }]);
  });

  test('counts each lap of one ride as a pass', async () => {
    await addRide('laps', { startDistanceM: 200 }, { startDistanceM: 1200 });

    expect(await listSegments()).toMatchObject([{ passCount: 2 }]);
  });

  test('counts a corner detected in two parts once, by the part with the apex', async () => {
    await addRide('whole', { apexSpeed: 16 });
    await addRide(
      'split',
      { endM: 50, maxLeanDeg: 14, apexSpeed: 25 },
      { startM: 65, maxLeanDeg: 22, apexSpeed: 14 },
    );

    expect(await listSegments()).toMatchObject([{ passCount: 2, bestApexSpeed: 16 }]);
  });

  test('leaves out a corner whose position is unreliable', async () => {
    await addRide('tunnel', { unreliable: ['position'] }, { path: null });

    expect(await listSegments()).toEqual([]);
  });

  test('leaves out a sample ride', async () => {
    await addRide('sample');
    await services.rideStore.updateRide('sample', { isSample: true });

    expect(await listSegments()).toEqual([]);
  });

  test('lists only the segments with minPassCount passes, and counts all', async () => {
    await addRide('first', {}, { bend: DISTANT_BEND });
    await addRide('second');

    expect(await segmentStore.listSegments({ minPassCount: 2 })).toMatchObject({
      segments: [{ passCount: 2 }],
      totalCount: 2,
    });
  });

  test('orders the passes by time when an older ride is added last', async () => {
    await addRide('recent');
    await storeCornerRide(services.rideStore, { id: 'old', corners: [buildBendCorner()] });

    expect((await getFirstSegment()).passes.map(pass => pass.rideId)).toEqual(['old', 'recent']);
  });

  test("finds a corner's segment and its best pass", async () => {
    await addRide('first', { bend: DISTANT_BEND }, { maxLeanDeg: 40 });
    await addRide('second');

    expect(await segmentStore.findCornerSegment('second', buildBendCorner())).toMatchObject({
      passCount: 2,
      bestPass: { rideId: 'first', cornerId: 1 },
    });
  });

  test('finds no segment for a corner of a ride that is not stored', async () => {
    await addRide('first');

    expect(await segmentStore.findCornerSegment('sample', buildBendCorner())).toBeNull();
  });
});

describe('bests', () => {
  beforeEach(() => addRide('modest', { maxLeanDeg: 25, apexSpeed: 15 }));

  test.each([
    ['lean', { bestLeanDeg: 25, bestApexSpeed: 20 }],
    ['speed', { bestLeanDeg: 45, bestApexSpeed: 15 }],
  ])('an unreliable %s is never a best', async (signal, expectedBests) => {
    await addRide('noted', { maxLeanDeg: 45, apexSpeed: 20, unreliable: [signal] });

    expect(await listSegments()).toMatchObject([expectedBests]);
  });

  test('an excluded pass stays in the history and holds no best', async () => {
    await addRide('track_day', { maxLeanDeg: 45 });
    await services.rideStore.updateRide('track_day', { excludedApexTs: [buildBendCorner().apexT] });

    expect(await getFirstSegment()).toMatchObject({
      bestLeanDeg: 25,
      passes: [{ isExcluded: false }, { isExcluded: true }],
    });
  });

  test('deleting the ride that holds a best recalculates it', async () => {
    await addRide('best', { maxLeanDeg: 45 });
    await services.rideStore.deleteRide('best');

    expect(await listSegments()).toMatchObject([{ passCount: 1, bestLeanDeg: 25 }]);
  });

  test('an exclusion survives a new analysis that renumbers the corners, and a rebuild', async () => {
    await services.rideStore.updateRide('modest', { excludedApexTs: [buildBendCorner().apexT] });

    await analyzeAgain('modest', { bend: DISTANT_BEND, startM: -150, endM: -100 }, { startM: 10 });
    await services.fileSystem.remove(INDEX_DIRECTORY);

    const segments = await listSegments(createSegmentStore(services));
    expect(segments.map(segment => segment.bestLeanDeg)).toEqual([30, null]);
  });

  test('a new analysis replaces the passes and keeps the segment id', async () => {
    const { id } = await getFirstSegment();
    await analyzeAgain('modest', { maxLeanDeg: 22 });

    expect(await listSegments()).toMatchObject([{ id, passCount: 1, bestLeanDeg: 22 }]);
  });
});

describe('names', () => {
  beforeEach(async () => {
    await addRide('first');
    await renameFirstSegment(' Chapel bend ');
  });

  test('a name survives a rebuild of the index', async () => {
    await services.fileSystem.remove(INDEX_DIRECTORY);

    expect(await listSegments(createSegmentStore(services))).toMatchObject([
      { name: 'Chapel bend' },
    ]);
  });

  test('a name survives the deletion of the ride that it was given on', async () => {
    await addRide('second', { startM: 40 });
    await services.rideStore.deleteRide('first');

    expect(await listSegments()).toMatchObject([{ name: 'Chapel bend' }]);
  });

  test('a name returns when a crop that removed its corner is undone', async () => {
    await analyzeAgain('first', { bend: DISTANT_BEND });
    await analyzeAgain('first', { startM: 10 });

    expect(await listSegments()).toMatchObject([{ name: 'Chapel bend' }]);
  });

  test('a null name removes the stored one', async () => {
    await renameFirstSegment(null);

    expect(await readSegmentNames(services.keyValueStore)).toEqual([]);
  });

  test('a second name replaces the first', async () => {
    await renameFirstSegment('Bridge');

    expect(await listSegments()).toMatchObject([{ name: 'Bridge' }]);
  });

  test('merging an older name keeps the newer one', async () => {
    const [storedName] = await readSegmentNames(services.keyValueStore);
    await mergeSegmentNames(services.keyValueStore, [{ ...storedName, name: 'Old', renamedAt: 0 }]);

    expect(await listSegments()).toMatchObject([{ name: 'Chapel bend' }]);
  });

  test('merging rejects a name without a course', async () => {
    const [storedName] = await readSegmentNames(services.keyValueStore);

    await expect(
      mergeSegmentNames(services.keyValueStore, [{ ...storedName, encodedPath: '' }]),
    ).rejects.toThrow('encodedPath');
  });

  test('clear removes the names and the index', async () => {
    await segmentStore.clear();

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
    expect(await services.fileSystem.exists(INDEX_DIRECTORY)).toBe(false);
  });

  test.each([
    ['shares its corner with another ride', { startM: 40 }],
    ['was the only one on its corner', { bend: DISTANT_BEND }],
  ])('no position remains of a deleted ride that %s', async (_, otherCornerOptions) => {
    const deletedLat = String(encodeCourse(getCornerCourse(buildBendCorner())).centreLat);
    await addRide('second', otherCornerOptions);
    const textBefore = await readAllStoredText();

    await services.rideStore.deleteRide('first');
    await segmentStore.synchronize();

    expect(textBefore).toContain(deletedLat);
    expect(await readAllStoredText()).not.toContain(deletedLat);
  });
});

describe('files', () => {
  beforeEach(() => addRide('first'));

  test('a restart reads no ride again', async () => {
    const readEvents = jest.spyOn(services.rideStore, 'readEvents');

    expect(await listSegments(createSegmentStore(services))).toHaveLength(1);
    expect(readEvents).not.toHaveBeenCalled();
  });

  test("a ride elsewhere does not rewrite this ride's cell", async () => {
    const { path } = listIndexFiles().find(file => file.path.endsWith('.passes.json'));
    const writeText = jest.spyOn(services.fileSystem, 'writeText');

    await addRide('elsewhere', { bend: DISTANT_BEND });

    expect(writeText.mock.calls.map(([writtenPath]) => writtenPath)).not.toContain(path);
  });

  test.each(['manifest.1', 'segments', 'passes'])('rebuilds after damage to %s', async name => {
    const { path } = listIndexFiles().find(file => file.path.endsWith(`${name}.json`));
    await services.fileSystem.writeText(path, '[{"id');
    segmentStore = createSegmentStore(services);

    expect((await getFirstSegment()).passes).toMatchObject([{ rideId: 'first' }]);
  });

  test('counts each pass once after the app was killed during an update', async () => {
    await storeCornerRide(services.rideStore, { id: 'second', corners: [buildBendCorner()] });
    await new Promise(resolve => {
      jest
        .spyOn(services.fileSystem, 'move')
        .mockImplementationOnce(() => new Promise(() => resolve()));
      segmentStore.synchronize();
    });

    expect(await listSegments(createSegmentStore(services))).toMatchObject([{ passCount: 2 }]);
  });

  test('rejects on a full disk and recovers when space is free', async () => {
    await storeCornerRide(services.rideStore, { id: 'second', corners: [buildBendCorner()] });
    const writeText = jest.spyOn(services.fileSystem, 'writeText');
    writeText.mockRejectedValue(new Error('ENOSPC'));
    await expect(listSegments()).rejects.toThrow('ENOSPC');

    writeText.mockRestore();

    expect(await listSegments()).toMatchObject([{ passCount: 2 }]);
  });

  test('skips an unreadable ride and adds it once it can be read', async () => {
    await storeCornerRide(services.rideStore, { id: 'second', corners: [buildBendCorner()] });
    jest.spyOn(services.rideStore, 'readEvents').mockRejectedValueOnce(new Error('EIO'));

    expect(await listSegments()).toMatchObject([{ passCount: 1 }]);
    expect(await listSegments()).toMatchObject([{ passCount: 2 }]);
  });
});
