import { NativeModules } from 'react-native';

const open = jest.fn();
NativeModules.RNShare = { open, getConstants: () => ({}) };

// The library looks its native module up on import.
const { createFileShare } = require('./createFileShare');

const FILE = { path: '/cache/Großer Pass #1.gpx', mimeType: 'application/gpx+xml' };

it('shares a percent-encoded file URL', async () => {
  open.mockResolvedValue({ success: true, message: 'OK' });

  expect(await createFileShare().shareFile(FILE)).toBe(true);
  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['file:///cache/Gro%C3%9Fer%20Pass%20%231.gpx'],
      type: 'application/gpx+xml',
    }),
  );
});

it('resolves to false when the sheet is dismissed', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });

  expect(await createFileShare().shareFile(FILE)).toBe(false);
});
