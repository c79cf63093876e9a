import { createFakeFileSystem } from '../createFakeFileSystem';

const FILE_TYPES = { FileTypeRegular: '0', FileTypeDirectory: '1' };
const IOS_DIRECTORY_SIZE = 64;

const decodeBase64 = text => new Uint8Array(Buffer.from(text, 'base64'));
const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

// The library keeps its first `getFSInfo`, which must therefore reach the newest disk.
let disk;

/** The native half of react-native-fs, with the differences between its two implementations. */
export function createFakeNativeFs(platform) {
  disk = createFakeFileSystem();
  const readAll = path => disk.listTree(path)[0].bytes;

  async function removeDestinationOnAndroid(path) {
    if (platform === 'android' && (await disk.exists(path))) {
      await disk.remove(path);
    }
  }

  return {
    getConstants: () => ({
      ...FILE_TYPES,
      DocumentDirectoryPath: disk.documentDirectory,
      CachesDirectoryPath: disk.cacheDirectory,
    }),
    exists: disk.exists,
    unlink: disk.remove,
    mkdir: jest.fn(disk.makeDirectory),
    stat: async path => ({ size: await disk.getSize(path), type: FILE_TYPES.FileTypeRegular }),
    getFSInfo: async () => ({ freeSpace: await disk.getFreeBytes(), totalSpace: 128e9 }),
    readFile: async path => encodeBase64(readAll(path)),
    writeFile: (path, base64) => disk.writeBytes(path, decodeBase64(base64)),
    appendFile: (path, base64) => disk.appendBytes(path, decodeBase64(base64)),

    async read(path, length, position) {
      const bytes = readAll(path);
      if (platform === 'android' && length > 0 && position >= bytes.length) {
        throw new Error('Base64.encodeToString: negative length');
      }
      const end = platform === 'ios' && length === 0 ? bytes.length : position + length;
      return encodeBase64(bytes.subarray(position, end));
    },

    async readDir(path) {
      return (await disk.listDirectory(path)).map(({ name, isDirectory, sizeBytes }) => ({
        name,
        path: `${path}/${name}`,
        size: isDirectory ? IOS_DIRECTORY_SIZE : sizeBytes,
        type: isDirectory ? FILE_TYPES.FileTypeDirectory : FILE_TYPES.FileTypeRegular,
      }));
    },

    async moveFile(from, to) {
      await removeDestinationOnAndroid(to);
      await disk.move(from, to);
    },
  };
}
