import { createReadStream } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { assertDurationLimit } from '../../src/analysis/input/resampleStream';

const TIME_COLUMN = 't_ms';
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const UNKNOWN_VALUE = /^(nan|null|n\/?a)?$/i;
/** A longer step between rows may be a clock step, which only the analysis can tell. */
const MAX_COUNTED_STEP_MS = 60000;

/**
 * Streams a CSV file and reads the named numeric columns, found by their header. An empty field is
 * NaN, except in `t_ms`.
 *
 * @param {Object<string, [number, number]>} ranges The inclusive valid range of each column.
 * @returns {Promise<Object<string, Float64Array>>} Rejects with the file, the row and the cause.
 */
export function readCsvColumns(filePath, ranges) {
  const fileName = path.basename(filePath);
  const table = createTable(ranges);
  const source = createReadStream(filePath, { encoding: 'utf8' });
  let rowNumber = 0;
  return new Promise((resolve, reject) => {
    Papa.parse(source, {
      delimitersToGuess: [',', ';', '\t'],
      // Fields are trimmed, so this also reads CRLF, and files that mix the two.
      newline: '\n',
      beforeFirstChunk: text => text.trimStart(),
      chunk({ data }, parser) {
        try {
          for (const fields of data) {
            rowNumber++;
            table.addRow(fields);
          }
        } catch (error) {
          reject(new Error(`${fileName}, row ${rowNumber}: ${error.message}`));
          parser.abort();
          source.destroy();
        }
      },
      complete() {
        const columns = table.getColumns();
        return columns ? resolve(columns) : reject(new Error(`${fileName}: the file is empty.`));
      },
      error: error => reject(new Error(`${fileName}: ${error.message}`)),
    });
  });
}

function createTable(ranges) {
  const names = Object.keys(ranges);
  const timeIndex = names.indexOf(TIME_COLUMN);
  let columns = names.map(() => new Float64Array(4096));
  let header = null;
  let rowCount = 0;
  let durationMs = 0;

  function addRow(fields) {
    if (fields.every(isBlank)) {
      return;
    }
    if (!header) {
      header = readHeader(fields, names);
      return;
    }
    if (fields.length < header.minFieldCount || !fields.slice(header.fieldCount).every(isBlank)) {
      throw new Error(`expected ${header.fieldCount} fields, found ${fields.length}.`);
    }
    if (rowCount === columns[0].length) {
      columns = columns.map(doubleCapacity);
    }
    for (let index = 0; index < names.length; index++) {
      const name = names[index];
      columns[index][rowCount] = parseField(fields[header.positions[index]], name, ranges[name]);
    }
    const stepMs = columns[timeIndex][rowCount] - columns[timeIndex][rowCount - 1];
    durationMs += Math.abs(stepMs) <= MAX_COUNTED_STEP_MS ? stepMs : 0;
    assertDurationLimit(durationMs);
    rowCount++;
  }

  const getColumns = () =>
    header &&
    Object.fromEntries(names.map((name, index) => [name, columns[index].subarray(0, rowCount)]));
  return { addRow, getColumns };
}

function isBlank(field) {
  return field.trim() === '';
}

function readHeader(fields, names) {
  const headings = fields.map(field => field.trim().toLowerCase());
  const missing = names.filter(name => !headings.includes(name));
  if (missing.length > 0) {
    throw new Error(
      `the header lacks ${missing.join(', ')}. The file must be UTF-8 with LF or CRLF line ends, and its first row must name ${names.join(',')}.`,
    );
  }
  const repeated = names.find(name => headings.indexOf(name) !== headings.lastIndexOf(name));
  if (repeated) {
    throw new Error(`the header names ${repeated} twice.`);
  }
  const positions = names.map(name => headings.indexOf(name));
  return { positions, fieldCount: fields.length, minFieldCount: Math.max(...positions) + 1 };
}

function parseField(field, name, [min, max]) {
  const text = field.trim();
  if (!DECIMAL_NUMBER.test(text)) {
    if (name !== TIME_COLUMN && UNKNOWN_VALUE.test(text)) {
      return NaN;
    }
    const shown = JSON.stringify(text.slice(0, 40));
    throw new Error(`${name} is ${shown}; expected a number with a decimal point, such as 9.81.`);
  }
  const value = Number(text);
  if (value < min || value > max) {
    throw new Error(`${name} is ${text}; expected a value from ${min} to ${max}.`);
  }
  return value;
}

function doubleCapacity(values) {
  const grown = new Float64Array(2 * values.length);
  grown.set(values);
  return grown;
}
