import Papa from 'papaparse';
import { getSampleIndex, roundTo } from '../../sharing/seriesSamples';

// Without it, Excel reads the file in a legacy encoding and garbles the ride's name.
const BYTE_ORDER_MARK = '\uFEFF';
// A spreadsheet evaluates text that starts like this.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
// Where the locale's separator is not a comma, these would start a new cell, and so a formula.
const SEPARATOR_PATTERN = /[;\t]/;
const CSV_OPTIONS = {
  escapeFormulae: FORMULA_PATTERN,
  quotes: value => SEPARATOR_PATTERN.test(value),
};

const SPEED_UNITS = {
  metric: { suffix: 'kmh', sizeMps: 1 / 3.6 },
  imperial: { suffix: 'mph', sizeMps: 0.44704 },
};

// Corners are renumbered and their times are absolute: an id or a time since the start would tell
// how far away a trimmed start is.
function buildRow({ ride, series, units }, corner, index) {
  const { suffix, sizeMps } = SPEED_UNITS[units];
  const apexIndex = getSampleIndex(series, corner.apexT);
  const getOffsetS = t => (t === null ? null : roundTo((t - corner.startT) / 1000, 2));
  return {
    ride: ride.name,
    corner: index + 1,
    direction: corner.direction,
    start_time: new Date(ride.startedAt + corner.startT).toISOString(),
    duration_s: getOffsetS(corner.endT),
    turn_in_s: getOffsetS(corner.turnInT),
    apex_s: getOffsetS(corner.apexT),
    throttle_on_s: getOffsetS(corner.throttleOnT),
    max_lean_deg: roundTo(corner.maxLeanDeg, 1),
    [`entry_speed_${suffix}`]: roundTo(corner.entrySpeed / sizeMps, 1),
    [`apex_speed_${suffix}`]: roundTo(corner.apexSpeed / sizeMps, 1),
    [`exit_speed_${suffix}`]: roundTo(corner.exitSpeed / sizeMps, 1),
    apex_lat: roundTo(series.lat[apexIndex], 6),
    apex_lon: roundTo(series.lon[apexIndex], 6),
    unreliable: corner.unreliable.join(' '),
  };
}

/**
 * Builds a table with one row a corner.
 * @param {{ride: object, series: object, corners: object[], units: 'metric'|'imperial'}} source
 */
export function buildCornersCsv(source) {
  const rows = source.corners.map((corner, index) => buildRow(source, corner, index));
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, CSV_OPTIONS)}\r\n`;
}
