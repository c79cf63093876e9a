import { XMLBuilder } from 'fast-xml-parser';
import { NO_RIDING_LEAN_MASK } from '../../analysis/seriesFlags';
import { wrapDegrees } from '../../geo/geodesy';
import { getSampleT } from '../../sharing/seriesSamples';
import { assertNotCancelled } from '../fileTransfer';
import { createTextFile } from './createTextFile';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const EXTENSION_NAMESPACE = 'urn:tornante:gpx:1';
const COORDINATE_DECIMALS = 7;
const BATCH_POINT_COUNT = 1000;

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, format: true, indentBy: '' });

// XML 1.0 cannot represent other characters, even escaped.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

// The schema allows -180 but not 180, so the value is wrapped after rounding.
function formatLongitude(lon) {
  return wrapDegrees(Number(lon.toFixed(COORDINATE_DECIMALS))).toFixed(COORDINATE_DECIMALS);
}

function buildTrackPoint(startedAt, series, index) {
  const hasRidingLean = !(series.flags[index] & NO_RIDING_LEAN_MASK);
  return {
    '@_lat': series.lat[index].toFixed(COORDINATE_DECIMALS),
    '@_lon': formatLongitude(series.lon[index]),
    time: new Date(startedAt + getSampleT(series, index)).toISOString(),
    extensions: {
      'tornante:speedMps': series.speedMps[index].toFixed(2),
      'tornante:leanDeg': hasRidingLean ? series.leanDeg[index].toFixed(1) : undefined,
    },
  };
}

/**
 * The text before and after the segments. It has no metadata time or bounds, which would describe
 * the parts that trimming removed.
 */
function buildEnvelope(name) {
  const xml = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Tornante',
      '@_xmlns': GPX_NAMESPACE,
      '@_xmlns:tornante': EXTENSION_NAMESPACE,
      trk: { name: name.replace(NON_XML_CHARACTERS, ''), type: 'motorcycling' },
    },
  });
  const trackEndIndex = xml.lastIndexOf('</trk>');
  return { head: xml.slice(0, trackEndIndex), tail: xml.slice(trackEndIndex) };
}

/**
 * Writes a GPX 1.1 file with one track, in batches, so that a long ride does not block the screen.
 * @param {{ride: object, series: object, sections: number[][]}} content `sections` holds the series
 *   indexes of each `trkseg`.
 */
export async function writeGpxFile(fileSystem, path, content, { onProgress, signal }) {
  const { ride, series, sections } = content;
  const pointCount = sections.reduce((sum, indexes) => sum + indexes.length, 0);
  const appendText = await createTextFile(fileSystem, path);
  const { head, tail } = buildEnvelope(ride.name);
  let writtenCount = 0;

  await appendText(head);
  for (const indexes of sections) {
    await appendText('<trkseg>\n');
    for (let offset = 0; offset < indexes.length; offset += BATCH_POINT_COUNT) {
      assertNotCancelled(signal);
      const trkpt = indexes
        .slice(offset, offset + BATCH_POINT_COUNT)
        .map(index => buildTrackPoint(ride.startedAt, series, index));
      await appendText(xmlBuilder.build({ trkpt }));
      writtenCount += trkpt.length;
      onProgress?.(writtenCount / pointCount);
    }
    await appendText('</trkseg>\n');
  }
  await appendText(tail);
}
