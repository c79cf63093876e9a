import { NativeModules } from 'react-native';
import { resetPhone } from '../../test/native/mockNativeModules';
import { createFileSystem } from './createFileSystem';

const PATH = '/documents/samples.bin';
const OTHER_PATH = '/documents/other.bin';

describe.each(['ios', 'android'])('on %s', platform => {
  const fileSystem = createFileSystem();

  beforeEach(() => resetPhone(platform));

  test('keeps every byte value across appends that need base64 padding', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

    await fileSystem.writeBytes(PATH, bytes.subarray(0, 100));
    await fileSystem.appendBytes(PATH, bytes.subarray(100, 201));
    await fileSystem.appendBytes(PATH, bytes.subarray(201));

    expect(await fileSystem.readBytes(PATH, 0, 256)).toEqual(bytes);
  });

  test.each([
    ['a range', 1, 2, [2, 3]],
    ['what remains of a range past the end', 3, 10, [4]],
    ['nothing for a length of 0', 1, 0, []],
    ['nothing at the end of the file', 4, 10, []],
  ])('reads %s', async (_, position, length, expectedBytes) => {
    await fileSystem.writeBytes(PATH, Uint8Array.of(1, 2, 3, 4));

    expect([...(await fileSystem.readBytes(PATH, position, length))]).toEqual(expectedBytes);
  });

  test('stores text as UTF-8', async () => {
    await fileSystem.writeText(PATH, 'Großglockner 峠 🏍');

    expect(await fileSystem.readText(PATH)).toBe('Großglockner 峠 🏍');
  });

  test('refuses to move onto an existing file', async () => {
    await fileSystem.writeText(PATH, 'new');
    await fileSystem.writeText(OTHER_PATH, 'old');

    await expect(fileSystem.move(PATH, OTHER_PATH)).rejects.toThrow('EEXIST');
    expect(await fileSystem.readText(OTHER_PATH)).toBe('old');
  });

  test('lists a moved file with its size and a directory with none', async () => {
    await fileSystem.makeDirectory('/documents/rides/first');
    await fileSystem.writeText(PATH, 'abc');
    await fileSystem.move(PATH, '/documents/rides/index');

    expect(await fileSystem.listDirectory('/documents/rides')).toEqual([
      { name: 'index', isDirectory: false, sizeBytes: 3 },
      { name: 'first', isDirectory: true, sizeBytes: 0 },
    ]);
  });

  test('excludes a new directory from cloud backup', async () => {
    await fileSystem.makeDirectory('/documents/rides');

    expect(NativeModules.ReactNativeFs.mkdir).toHaveBeenCalledWith('/documents/rides', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('reports the free space, which a write reduces', async () => {
    const initialFreeBytes = await fileSystem.getFreeBytes();

    await fileSystem.writeText(PATH, 'abc');

    expect(await fileSystem.getFreeBytes()).toBe(initialFreeBytes - 3);
  });
});
