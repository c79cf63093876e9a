/** A TileSource whose tiles are blank: the map keeps its plain background and requests nothing. */
export function createFakeTileSource() {
  return { urlTemplate: null, cacheDirectory: null, clearCache: async () => {} };
}
