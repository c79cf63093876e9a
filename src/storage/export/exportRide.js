import { trimRide } from '../../sharing/trimRide';
import { prepareTransferDirectory, removeTransferFiles, TransferError } from '../fileTransfer';
import { readHiddenCircles } from '../privacyStorage';
import { buildCornersCsv } from './buildCornersCsv';
import { buildExportFileName } from './buildExportFileName';
import { buildGpx } from './buildGpx';
import { writeSampleCsvFiles } from './writeSampleCsvFiles';

// Share of the progress bar for writing the CSV files; compressing them takes the rest.
const CSV_SHARE = 0.9;

/**
 * Reads what a GPX or corner export of a ride contains.
 * @returns {Promise<{series: object, sections: number[][], corners: object[]}>} See `trimRide`.
 */
export async function readExportContent({ keyValueStore, rideStore }, rideId, isTrimmed) {
  const [overview, { corners }, series] = await Promise.all([
    rideStore.readOverview(rideId),
    rideStore.readEvents(rideId),
    rideStore.readSeries(rideId),
  ]);
  const circles = isTrimmed ? await readHiddenCircles(keyValueStore, overview.ride) : [];
  const retained = trimRide({ series, corners, circles });
  return { series, sections: retained.sections, corners: isTrimmed ? retained.corners : corners };
}

async function writeGpx(services, path, { ride, isTrimmed }) {
  const { series, sections } = await readExportContent(services, ride.id, isTrimmed);
  if (sections.length === 0) {
    throw new TransferError('no_track', `No part of ride "${ride.id}" can be exported`);
  }
  await services.fileSystem.writeText(path, buildGpx(ride, series, sections));
}

async function writeCorners(services, path, { ride, isTrimmed, units }) {
  const { series, corners } = await readExportContent(services, ride.id, isTrimmed);
  if (corners.length === 0) {
    throw new TransferError('no_corners', `No corner of ride "${ride.id}" can be exported`);
  }
  await services.fileSystem.writeText(path, buildCornersCsv({ ride, series, corners, units }));
}

async function writeSamples({ archive, fileSystem, rideStore }, path, options) {
  const { ride, directory, onProgress, signal } = options;
  const csvDirectory = `${directory}/samples`;
  await fileSystem.makeDirectory(csvDirectory);
  await writeSampleCsvFiles(fileSystem, csvDirectory, await rideStore.readRecording(ride.id), {
    signal,
    onProgress: fraction => onProgress?.(fraction * CSV_SHARE),
  });
  await archive.compress({
    directories: [csvDirectory],
    archivePath: path,
    signal,
    onProgress: fraction => onProgress?.(CSV_SHARE + fraction * (1 - CSV_SHARE)),
  });
  await fileSystem.remove(csvDirectory);
}

const FORMATS = {
  gpx: { suffix: '.gpx', mimeType: 'application/gpx+xml', writeFile: writeGpx },
  corners: { suffix: ' corners.csv', mimeType: 'text/csv', writeFile: writeCorners },
  samples: { suffix: ' samples.zip', mimeType: 'application/zip', writeFile: writeSamples },
};

/**
 * Writes one ride to a file in the cache, where it stays until the next transfer.
 * @param {object} options
 * @param {object} options.ride
 * @param {'gpx'|'corners'|'samples'} options.format Samples ignore both trimming and the crop.
 * @param {boolean} [options.isTrimmed] Removes the ends and the privacy zones.
 * @param {'metric'|'imperial'} [options.units] For the speeds in the corner table.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<{path: string, mimeType: string}>}
 */
export async function exportRide(services, { isTrimmed = true, units = 'metric', ...options }) {
  const { suffix, mimeType, writeFile } = FORMATS[options.format];
  const directory = await prepareTransferDirectory(services.fileSystem);
  const path = `${directory}/${buildExportFileName(options.ride, suffix)}`;
  try {
    await writeFile(services, path, { ...options, isTrimmed, units, directory });
  } catch (error) {
    await removeTransferFiles(services.fileSystem);
    throw error;
  }
  return { path, mimeType };
}
