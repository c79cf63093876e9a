import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createArchive } from './createArchive';

const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const COMPRESSION = { directories: ['/rides', '/manifest'], archivePath: '/cache/a b.zip' };
const emitProgress = progress => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

beforeEach(() => jest.resetAllMocks());

it('compresses several directories at the fastest level', async () => {
  await createArchive().compress(COMPRESSION);

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(['/rides', '/manifest'], '/cache/a b.zip', 1);
});

it('extracts only the selected entries', async () => {
  await createArchive().extract({ archivePath: '/a.zip', entryPaths: ['x'], directory: '/out' });

  expect(nativeModule.unzip).toHaveBeenCalledWith('/a.zip', '/out', 'UTF-8', ['x']);
});

it('lists the uncompressed size of an entry over 4 GB', async () => {
  const flags = { isDirectory: false, isEncrypted: false };
  nativeModule.listContents.mockResolvedValue([
    { path: 'x', size: 5e9, compressedSize: 1e9, ...flags },
  ]);

  expect(await createArchive().listEntries('/a.zip')).toEqual([
    { path: 'x', sizeBytes: 5e9, ...flags },
  ]);
});

it('reports progress only during the operation', async () => {
  const onProgress = jest.fn();
  nativeModule.zipFiles.mockImplementation(async () => emitProgress(0.5));

  await createArchive().compress({ ...COMPRESSION, onProgress });
  emitProgress(1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it("rejects a cancelled operation with native code's own answer", async () => {
  const controller = new AbortController();
  nativeModule.zipFiles.mockImplementation(
    () =>
      new Promise((_, reject) => {
        nativeModule.cancel.mockImplementation(async () => reject(new Error('native stopped')));
        controller.abort();
      }),
  );

  await expect(
    createArchive().compress({ ...COMPRESSION, signal: controller.signal }),
  ).rejects.toThrow('native stopped');
});
