import { removeIfExists, resetDirectory } from './fileOperations';
import { readVersionedJson, writeVersionedJson } from './versionedFile';

/** Raise it when the file format or the matching rule changes: the index is then rebuilt. */
const INDEX_VERSION = 1;
const MANIFEST_NAME = 'manifest';

const PASS_FLAGS = { LEAN_RELIABLE: 1, SPEED_RELIABLE: 2, EXCLUDED: 4 };

/**
 * The files of the segment index: a manifest, and for each grid cell one file of segments and one
 * of passes, so that the list of segments is read without any pass.
 *
 * The manifest is removed before cells are written and written after them. An interrupted update
 * therefore leaves no manifest, and the index is rebuilt.
 */
export function createSegmentFiles(fileSystem) {
  const directory = `${fileSystem.documentDirectory}/segments`;
  const manifestDirectory = `${directory}/manifest`;
  const getSegmentsPath = cellId => `${directory}/${cellId}.segments.json`;
  const getPassesPath = cellId => `${directory}/${cellId}.passes.json`;
  const readJson = async path => JSON.parse(await fileSystem.readText(path));

  async function writeCell(cellId, { segments, passesBySegmentId }) {
    if (segments.length === 0) {
      await removeIfExists(fileSystem, getSegmentsPath(cellId));
      await removeIfExists(fileSystem, getPassesPath(cellId));
      return;
    }
    const rows = segments.map(({ id }) => [id, passesBySegmentId[id].map(encodePass)]);
    await fileSystem.writeText(getSegmentsPath(cellId), JSON.stringify(segments));
    await fileSystem.writeText(getPassesPath(cellId), JSON.stringify(rows));
  }

  return {
    /** Resolves to null when there is no complete index of the current version. */
    async readManifest() {
      if (!(await fileSystem.exists(manifestDirectory))) {
        return null;
      }
      const stored = await readVersionedJson(fileSystem, manifestDirectory, MANIFEST_NAME);
      return stored?.version === INDEX_VERSION ? stored.manifest : null;
    },

    readSegments: cellId => readJson(getSegmentsPath(cellId)),

    async readPasses(cellId) {
      const rows = await readJson(getPassesPath(cellId));
      return Object.fromEntries(rows.map(([id, passRows]) => [id, passRows.map(decodePass)]));
    },

    async writeCells(cells) {
      await resetDirectory(fileSystem, manifestDirectory);
      for (const [cellId, cell] of cells) {
        await writeCell(cellId, cell);
      }
    },

    writeManifest: manifest =>
      writeVersionedJson(fileSystem, manifestDirectory, MANIFEST_NAME, {
        version: INDEX_VERSION,
        manifest,
      }),

    removeAll: () => removeIfExists(fileSystem, directory),
  };
}

function encodePass(pass) {
  const flags =
    (pass.isLeanReliable ? PASS_FLAGS.LEAN_RELIABLE : 0) |
    (pass.isSpeedReliable ? PASS_FLAGS.SPEED_RELIABLE : 0) |
    (pass.isExcluded ? PASS_FLAGS.EXCLUDED : 0);
  return [pass.rideId, pass.cornerId, pass.apexT, pass.maxLeanDeg, pass.apexSpeed, flags];
}

// Indexed access: destructuring an array runs an iterator, which is slow without a JIT.
function decodePass(row) {
  return {
    rideId: row[0],
    cornerId: row[1],
    apexT: row[2],
    maxLeanDeg: row[3],
    apexSpeed: row[4],
    isLeanReliable: (row[5] & PASS_FLAGS.LEAN_RELIABLE) !== 0,
    isSpeedReliable: (row[5] & PASS_FLAGS.SPEED_RELIABLE) !== 0,
    isExcluded: (row[5] & PASS_FLAGS.EXCLUDED) !== 0,
  };
}
