import { XMLBuilder } from 'fast-xml-parser';
import { wrapDegrees } from '../../geo/geodesy';
import { getSampleT } from '../../sharing/trimRide';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const EXTENSION_NAMESPACE = 'urn:tornante:gpx:1';
const COORDINATE_DECIMALS = 7;

// XML 1.0 cannot represent other characters, even escaped.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

// The schema allows -180 but not 180, so the value is wrapped after rounding.
function formatLongitude(lon) {
  return wrapDegrees(Number(lon.toFixed(COORDINATE_DECIMALS))).toFixed(COORDINATE_DECIMALS);
}

function buildTrackPoint(startedAt, series, index) {
  return {
    '@_lat': series.lat[index].toFixed(COORDINATE_DECIMALS),
    '@_lon': formatLongitude(series.lon[index]),
    time: new Date(startedAt + getSampleT(series, index)).toISOString(),
    extensions: {
      'tornante:speedMps': series.speedMps[index].toFixed(2),
      'tornante:leanDeg': series.leanDeg[index].toFixed(1),
    },
  };
}

/**
 * Builds a GPX 1.1 document with one track. It has no metadata time or bounds, which would
 * describe the parts that trimming removed.
 * @param {{name: string, startedAt: number}} ride
 * @param {number[][]} sections The series indexes of each `trkseg`.
 */
export function buildGpx(ride, series, sections) {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Tornante',
      '@_xmlns': GPX_NAMESPACE,
      '@_xmlns:tornante': EXTENSION_NAMESPACE,
      trk: {
        name: ride.name.replace(NON_XML_CHARACTERS, ''),
        type: 'motorcycling',
        trkseg: sections.map(indexes => ({
          trkpt: indexes.map(index => buildTrackPoint(ride.startedAt, series, index)),
        })),
      },
    },
  });
}
