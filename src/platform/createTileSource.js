import { NativeModules } from 'react-native';

/** Mapbox raster tiles, 256 points square. Without a token `urlTemplate` is null: no tiles. */
export function createTileSource({ mapboxAccessToken, mapboxStyle, fileSystem }) {
  const cacheDirectory = `${fileSystem.cacheDirectory}/map-tiles`;

  return {
    urlTemplate:
      mapboxAccessToken &&
      `https://api.mapbox.com/styles/v1/${mapboxStyle}/tiles/256/{z}/{x}/{y}@2x?access_token=${mapboxAccessToken}`,
    cacheDirectory,

    /** The native renderer caches in `cacheDirectory`, the SVG renderer in the image loader. */
    async clearCache() {
      if (await fileSystem.exists(cacheDirectory)) {
        await fileSystem.remove(cacheDirectory);
      }
      await NativeModules.ImageCache.clear();
    },
  };
}
