import { trimRide } from '../../sharing/trimRide';
import { prepareTransferDirectory, removeTransferFiles, TransferError } from '../fileTransfer';
import { readTrimmingInput } from '../readTrimmingInput';
import { buildCornersCsv } from './buildCornersCsv';
import { buildExportFileName } from './buildExportFileName';
import { writeGpxFile } from './writeGpxFile';
import { writeSampleCsvFiles } from './writeSampleCsvFiles';

// Share of the progress bar for writing the CSV files; compressing them takes the rest.
const CSV_SHARE = 0.9;

async function readExportContent(services, { ride, isTrimmed }) {
  const { series, corners, circles } = await readTrimmingInput(services, ride.id);
  const retained = trimRide({ series, corners, circles: isTrimmed ? circles : [] });
  return { series, sections: retained.sections, corners: isTrimmed ? retained.corners : corners };
}

async function writeGpx(services, path, options) {
  const { ride } = options;
  const { series, sections } = await readExportContent(services, options);
  if (sections.length === 0) {
    throw new TransferError('no_track', `No part of ride "${ride.id}" can be exported`);
  }
  await writeGpxFile(services.fileSystem, path, { ride, series, sections }, options);
}

async function writeCorners(services, path, options) {
  const { ride, units } = options;
  const { series, corners } = await readExportContent(services, options);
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
