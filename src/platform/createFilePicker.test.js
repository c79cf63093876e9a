import { NativeModules, Platform } from 'react-native';

const nativeModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
NativeModules.RNDocumentPicker = nativeModule;

// The library looks its native module up on import.
const filePicker = require('./createFilePicker').createFilePicker();

const FILE = { path: '/cache/Tornante backup.zip', mimeType: 'application/zip' };
const CANCELLATION = { code: 'OPERATION_CANCELED' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it('returns the picked file with its size', async () => {
  nativeModule.pick.mockResolvedValue([{ uri: 'content://documents/1', size: 5e9 }]);

  expect(await filePicker.pickFile()).toEqual({ uri: 'content://documents/1', sizeBytes: 5e9 });
});

it('returns null when picking is cancelled', async () => {
  nativeModule.pick.mockRejectedValue(CANCELLATION);

  expect(await filePicker.pickFile()).toBeNull();
});

it('decodes the URL of the local copy', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20cache/1/picked-file' },
  ]);

  expect(await filePicker.copyToCache({ uri: 'content://1' })).toBe('/My cache/1/picked-file');
});

it('rejects a copy whose failure the library resolves', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(filePicker.copyToCache({ uri: 'content://1' })).rejects.toThrow('ENOSPC');
});

it('gives Android the name and type of the file to save', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule.writeDocuments.mockResolvedValue([{ uri: 'content://2', error: null }]);

  expect(await filePicker.saveFile(FILE)).toBe(true);
  expect(nativeModule.saveDocument).toHaveBeenCalledWith({
    sourceUris: ['file:///cache/Tornante%20backup.zip'],
    fileName: 'Tornante backup.zip',
    mimeType: 'application/zip',
    copy: false,
  });
});

it('resolves to false when saving is cancelled', async () => {
  nativeModule.writeDocuments.mockRejectedValue(CANCELLATION);

  expect(await filePicker.saveFile(FILE)).toBe(false);
});

it('rejects a save whose failure the library resolves', async () => {
  nativeModule.writeDocuments.mockResolvedValue([{ uri: 'content://2', error: 'No data' }]);

  await expect(filePicker.saveFile(FILE)).rejects.toThrow('No data');
});
