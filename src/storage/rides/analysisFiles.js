// An analysis is four files that share a revision number. The ride's metadata names the current
// revision, so replacing the metadata switches all four at once.
import { readSeriesFile, writeSeriesFile } from './seriesFile';

const FORMAT_VERSION = 1;
const FILE_NAME_PATTERN = /^(?:overview|events|thumbnail|series)\.(\d+)\.(?:json|bin)$/;

const getDocumentPath = (directory, name, revision) => `${directory}/${name}.${revision}.json`;
const getSeriesPath = (directory, revision) => `${directory}/series.${revision}.bin`;

/** Splits an analysis into the documents that screens load separately. */
export function splitAnalysis(analysis) {
  const { analysisVersion, ride, calibration, notes, accuracy, leanBands, track } = analysis;
  const { corners, brakingZones, wheelies, thumbnail } = analysis;
  return {
    overview: { analysisVersion, ride, calibration, notes, accuracy, leanBands, track },
    events: { corners, brakingZones, wheelies },
    thumbnail,
  };
}

export async function writeAnalysisFiles(fileSystem, directory, revision, analysis) {
  for (const [name, content] of Object.entries(splitAnalysis(analysis))) {
    const json = JSON.stringify({ formatVersion: FORMAT_VERSION, content });
    await fileSystem.writeText(getDocumentPath(directory, name, revision), json);
  }
  await writeSeriesFile(fileSystem, getSeriesPath(directory, revision), analysis.series);
}

/** @param {'overview'|'events'|'thumbnail'} name */
export async function readAnalysisDocument(fileSystem, directory, revision, name) {
  const path = getDocumentPath(directory, name, revision);
  const { formatVersion, content } = JSON.parse(await fileSystem.readText(path));
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`${path} has the unknown formatVersion ${formatVersion}`);
  }
  return content;
}

export function readAnalysisSeries(fileSystem, directory, revision, range) {
  return readSeriesFile(fileSystem, getSeriesPath(directory, revision), range);
}

/** Removes the analysis files of every revision but `currentRevision`. */
export async function removeObsoleteAnalysisFiles(fileSystem, directory, currentRevision) {
  for (const { name } of await fileSystem.listDirectory(directory)) {
    const match = FILE_NAME_PATTERN.exec(name);
    if (match && Number(match[1]) !== currentRevision) {
      await fileSystem.remove(`${directory}/${name}`);
    }
  }
}
