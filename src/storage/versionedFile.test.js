import { createFakeFileSystem } from '../../test/createFakeFileSystem';
import { readVersionedJson, writeVersionedJson } from './versionedFile';

const DIRECTORY = '/documents';
let fileSystem;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
});

const writeDocument = (name, value) => writeVersionedJson(fileSystem, DIRECTORY, name, value);
const readDocument = name => readVersionedJson(fileSystem, DIRECTORY, name);

it('returns null for a document that was never written', async () => {
  await writeDocument('ride-copy', 1);

  expect(await readDocument('ride')).toBeNull();
});

it('keeps only the newest revision', async () => {
  await writeDocument('ride', 1);
  await writeDocument('ride', 2);

  expect(await readDocument('ride')).toBe(2);
  expect(await fileSystem.listDirectory(DIRECTORY)).toHaveLength(1);
});

it('orders revisions by number and ignores an unfinished one', async () => {
  await fileSystem.writeText(`${DIRECTORY}/ride.9.json`, '9');
  await fileSystem.writeText(`${DIRECTORY}/ride.10.json`, '10');
  await fileSystem.writeText(`${DIRECTORY}/ride.11.json.tmp`, '{"na');

  expect(await readDocument('ride')).toBe(10);
});
