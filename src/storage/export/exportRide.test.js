import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readWholeFile } from '../../../dev/fakes/readWholeFile';
import { buildRouteAnalysis, ROUTE_ORIGIN } from '../../../test/buildRouteAnalysis';
import {
  addTestSamples,
  createStorageServices,
  createTestRide,
  storeTestRide,
} from '../../../test/storageServices';
import { SERIES_FLAGS } from '../../analysis/seriesFlags';
import { getDistanceM, offsetPosition } from '../../geo/geodesy';
import { savePrivacyZone } from '../privacyStorage';
import { buildExportFileName } from './buildExportFileName';
import { exportRide } from './exportRide';

const getRoutePosition = northM => offsetPosition(ROUTE_ORIGIN, { eastM: 0, northM });
const ZONE = { name: 'Home', ...getRoutePosition(3000), radiusM: 200 };

let services;
let analysis;

beforeEach(() => {
  services = createStorageServices();
  // Corners at 100 m, 1,500 m and 3,000 m.
  analysis = buildRouteAnalysis({ distanceM: 6000, cornerStartTs: [5000, 75000, 150000] });
});

async function exportText(format, { name = 'Stelvio', ...options } = {}) {
  const ride = await storeTestRide(services.rideStore, 'a', { analysis, name });
  const { path } = await exportRide(services, { ride, format, ...options });
  return services.fileSystem.readText(path);
}

describe('GPX', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: name => name === 'trkseg' || name === 'trkpt',
  });
  const exportGpx = async options => parser.parse(await exportText('gpx', options)).gpx;
  const listPoints = gpx => gpx.trk.trkseg.flatMap(segment => segment.trkpt);

  function getClearanceM(gpx, position) {
    const positions = listPoints(gpx).map(({ lat, lon }) => ({ lat: +lat, lon: +lon }));
    return Math.min(...positions.map(point => getDistanceM(point, position)));
  }

  it("has the schema's required attributes, element order and value types", async () => {
    const gpx = await exportGpx({ isTrimmed: false });

    expect(gpx).toMatchObject({
      version: '1.1',
      creator: 'Tornante',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    });
    expect(Object.keys(gpx.trk)).toEqual(['name', 'type', 'trkseg']);
    expect(Object.entries(listPoints(gpx)[0])).toEqual([
      ['time', '2026-05-17T12:00:00.000Z'],
      ['extensions', { 'tornante:speedMps': '20.00', 'tornante:leanDeg': '0.0' }],
      ['lat', '46.5000000'],
      ['lon', '10.4000000'],
    ]);
  });

  it.each([
    [179.99999999, '-180.0000000'],
    [1e-7, '0.0000001'],
  ])('writes longitude %d as the decimal %s, in [-180, 180)', async (lon, expectedText) => {
    analysis.series.lon.fill(lon);

    expect(listPoints(await exportGpx({ isTrimmed: false }))[0].lon).toBe(expectedText);
  });

  it('has one trkseg between gaps', async () => {
    analysis.series.flags.fill(SERIES_FLAGS.GPS_GAP, 1000, 1200);

    const { trk } = await exportGpx({ isTrimmed: false });

    expect(trk.trkseg.map(({ trkpt }) => [trkpt[0].time, trkpt.at(-1).time])).toEqual([
      ['2026-05-17T12:00:00.000Z', '2026-05-17T12:01:39.900Z'],
      ['2026-05-17T12:02:00.000Z', '2026-05-17T12:05:00.000Z'],
    ]);
  });

  it('has each point of a ride longer than one batch once, in order', async () => {
    analysis = buildRouteAnalysis({ distanceM: 50000, cornerStartTs: [] });

    const times = listPoints(await exportGpx({ isTrimmed: false })).map(({ time }) => time);

    expect(times.map(time => (Date.parse(time) - Date.parse(times[0])) / 1000)).toEqual(
      Array.from({ length: 2501 }, (_, index) => index),
    );
  });

  it('has no lean where the phone was handled', async () => {
    analysis.series.leanDeg[0] = 80;
    analysis.series.flags[0] = SERIES_FLAGS.NOT_RIDING;

    const [point] = listPoints(await exportGpx({ isTrimmed: false }));

    expect(point.extensions).toEqual({ 'tornante:speedMps': '20.00' });
  });

  it('is refused when an append reports success and writes nothing', async () => {
    const ride = await storeTestRide(services.rideStore, 'a', { analysis });
    services.fileSystem.setDropsAppends(true);

    await expect(exportRide(services, { ride, format: 'gpx' })).rejects.toThrow('has 0 bytes');
  });

  it('omits both ends and the zones by default', async () => {
    await savePrivacyZone(services.keyValueStore, ZONE);

    const gpx = await exportGpx();

    expect(gpx.trk.trkseg).toHaveLength(2);
    expect(getClearanceM(gpx, getRoutePosition(0))).toBeGreaterThan(300);
    expect(getClearanceM(gpx, getRoutePosition(6000))).toBeGreaterThan(300);
    expect(getClearanceM(gpx, ZONE)).toBeGreaterThan(200);
  });

  it('omits the recorded end of a cropped ride that passed it earlier', async () => {
    analysis.ride.recordedEndAt = getRoutePosition(3000);

    expect(getClearanceM(await exportGpx(), getRoutePosition(3000))).toBeGreaterThan(300);
  });

  it('is refused when trimming leaves nothing', async () => {
    analysis = buildRouteAnalysis({ distanceM: 500, cornerStartTs: [] });

    await expect(exportGpx()).rejects.toMatchObject({ reason: 'no_track' });
  });

  it('keeps a name with markup as text', async () => {
    const xml = await exportText('gpx', { name: '</trk><x a="1">&amp; ]]> 🏍\u0000\uD83C' });

    expect(XMLValidator.validate(xml)).toBe(true);
    expect(parser.parse(xml).gpx.trk.name).toBe('</trk><x a="1">&amp; ]]> 🏍');
  });
});

describe('corner CSV', () => {
  const exportRows = async options =>
    Papa.parse(await exportText('corners', options), { header: true, skipEmptyLines: true }).data;

  it('has only the corners outside the ends and zones, renumbered', async () => {
    await savePrivacyZone(services.keyValueStore, ZONE);

    expect(await exportRows()).toEqual([
      {
        ride: 'Stelvio',
        corner: '1',
        direction: 'left',
        start_time: '2026-05-17T12:01:15.000Z',
        duration_s: '4',
        turn_in_s: '0.5',
        apex_s: '2',
        throttle_on_s: '',
        max_lean_deg: '30',
        entry_speed_kmh: '72',
        apex_speed_kmh: '54',
        exit_speed_kmh: '90',
        apex_lat: String(Number(getRoutePosition(1540).lat.toFixed(6))),
        apex_lon: '10.4',
        unreliable: '',
      },
    ]);
  });

  it("has every corner without trimming, in the rider's units", async () => {
    const rows = await exportRows({ isTrimmed: false, units: 'imperial' });

    expect(rows.map(row => row.entry_speed_mph)).toEqual(['44.7', '44.7', '44.7']);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '＝1', '=1,"2"\n3'])(
    'keeps the name %j from being evaluated',
    async name => {
      expect((await exportRows({ name }))[0].ride).toBe(`'${name}`);
    },
  );

  it('quotes a name that a spreadsheet with semicolon separators would split', async () => {
    const lines = (await exportText('corners', { name: 'Loop;=1+1' })).split('\r\n');

    expect(lines[1]).toMatch(/^"Loop;=1\+1",1,/);
  });

  it('keeps a negative coordinate a number', async () => {
    analysis.series.lon.fill(-3.5);

    expect((await exportRows({ isTrimmed: false }))[0].apex_lon).toBe('-3.5');
  });
});

describe('raw samples', () => {
  async function exportSampleLines(addSamples) {
    const ride = await createTestRide(services.rideStore, 'a');
    const writer = services.rideStore.openSampleWriter('a');
    addSamples(writer);
    await writer.close();
    const { path } = await exportRide(services, { ride, format: 'samples' });
    const files = unzipSync(await readWholeFile(services.fileSystem, path));
    const readLines = name => strFromU8(files[name]).trimEnd().split('\n');
    return { motion: readLines('motion.csv'), position: readLines('position.csv') };
  }

  it('have the two files of the analyze command, with unknown values empty', async () => {
    expect(await exportSampleLines(writer => addTestSamples(writer, 1))).toEqual({
      motion: ['t_ms,ax,ay,az,gx,gy,gz', '0.0,0.5000,-0.2500,9.7500,0.12500,0.00000,-1.00000'],
      position: [
        't_ms,lat,lon,speed_mps,heading_deg,h_acc_m',
        '0.0,46.50000000,10.40000000,20.000,,5.00',
      ],
    });
  });

  it("interpolate the gyroscope at the accelerometer's times, across chunks", async () => {
    const { motion } = await exportSampleLines(writer => {
      for (let t = 0; t <= 100000; t += 8) {
        writer.addRotationRate(t, t / 10000, 0, 0);
      }
      for (let t = 5; t < 100000; t += 10) {
        writer.addAcceleration(t, 0, 0, 9.81);
      }
    });

    const rows = motion.slice(1).map(line => line.split(',').map(Number));
    expect(rows).toHaveLength(10000);
    expect(Math.max(...rows.map(row => Math.abs(row[4] - row[0] / 10000)))).toBeLessThan(1e-5);
  });

  it('leave the gyroscope empty inside its gaps', async () => {
    const { motion } = await exportSampleLines(writer => {
      [0, 1000].forEach(t => writer.addRotationRate(t, 1, 1, 1));
      writer.addAcceleration(500, 0, 0, 1);
    });

    expect(motion[1]).toBe('500.0,0.0000,0.0000,1.0000,,,');
  });

  it.each([1, 4095])('ignore a gyroscope timestamp far in the future at index %d', async index => {
    const times = Array.from({ length: 5000 }, (_, timeIndex) => timeIndex * 10);
    times[index] = 9e6;

    const { motion } = await exportSampleLines(writer => {
      times.forEach(t => writer.addRotationRate(t, 1, 1, 1));
      writer.addAcceleration(45005, 0, 0, 1);
    });

    expect(motion[1]).toBe('45005.0,0.0000,0.0000,1.0000,1.00000,1.00000,1.00000');
  });
});

describe('buildExportFileName', () => {
  const startedAt = new Date(2026, 4, 17, 0, 30).getTime();

  it.each([
    ['Großglockner 🏍', '2026-05-17 Großglockner 🏍.gpx'],
    ['../../a/b\\c', '2026-05-17 .. .. a b c.gpx'],
    ['50% <fun>: "yes"?\n#1.', '2026-05-17 50 fun yes 1.gpx'],
    ['a\u202Egpx.exe', '2026-05-17 a gpx.exe.gpx'],
    ['', '2026-05-17.gpx'],
    ['🏍'.repeat(80), `2026-05-17 ${'🏍'.repeat(50)}.gpx`],
  ])('turns %j into a portable name', (name, expectedFileName) => {
    expect(buildExportFileName({ name, startedAt }, '.gpx')).toBe(expectedFileName);
  });
});
