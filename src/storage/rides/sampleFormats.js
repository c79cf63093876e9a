// Fixed-size records, so that a file cut at any byte loses only its last, incomplete record.
// Typed-array views use the processor's byte order, which is little-endian on every supported phone.

const TICKS_PER_MS = 10;
const MAX_INT32 = 0x7fffffff;
const MAX_INT24 = 0x7fffff;
const UNKNOWN_INT24 = -0x800000;
const MOTION_RECORD_BYTES = 13;

function writeInt24(bytes, offset, value) {
  const integer = Number.isFinite(value)
    ? Math.max(-MAX_INT24, Math.min(MAX_INT24, Math.round(value)))
    : UNKNOWN_INT24;
  bytes[offset] = integer;
  bytes[offset + 1] = integer >> 8;
  bytes[offset + 2] = integer >> 16;
}

function decodeTimestamps(bytes, recordCount) {
  const timestampMs = new Float64Array(recordCount);
  for (let index = 0, offset = 0; index < recordCount; index++, offset += MOTION_RECORD_BYTES) {
    const lowBits = bytes[offset] | (bytes[offset + 1] << 8);
    const highBits = (bytes[offset + 2] << 16) | (bytes[offset + 3] << 24);
    timestampMs[index] = (lowBits | highBits) / TICKS_PER_MS;
  }
  return timestampMs;
}

function decodeAxis(bytes, recordCount, firstOffset, stepsPerUnit) {
  const values = new Float32Array(recordCount);
  let offset = firstOffset;
  for (let index = 0; index < recordCount; index++, offset += MOTION_RECORD_BYTES) {
    // Assembled in the top 24 bits, so that the shift back extends the sign.
    const steps =
      ((bytes[offset] << 8) | (bytes[offset + 1] << 16) | (bytes[offset + 2] << 24)) >> 8;
    values[index] = steps === UNKNOWN_INT24 ? NaN : steps / stepsPerUnit;
  }
  return values;
}

/** A record is an int32 time in 0.1 ms, then x, y and z as int24 in 1/`stepsPerUnit`. */
function createMotionFormat(name, stepsPerUnit) {
  return {
    name,
    recordBytes: MOTION_RECORD_BYTES,
    encodeRecord(bytes, offset, timestampMs, x, y, z) {
      const ticks = Math.max(
        -MAX_INT32,
        Math.min(MAX_INT32, Math.round(timestampMs * TICKS_PER_MS)),
      );
      bytes[offset] = ticks;
      bytes[offset + 1] = ticks >> 8;
      bytes[offset + 2] = ticks >> 16;
      bytes[offset + 3] = ticks >> 24;
      writeInt24(bytes, offset + 4, x * stepsPerUnit);
      writeInt24(bytes, offset + 7, y * stepsPerUnit);
      writeInt24(bytes, offset + 10, z * stepsPerUnit);
    },
    decodeRecords(bytes) {
      const recordCount = bytes.length / MOTION_RECORD_BYTES;
      return {
        timestampMs: decodeTimestamps(bytes, recordCount),
        x: decodeAxis(bytes, recordCount, 4, stepsPerUnit),
        y: decodeAxis(bytes, recordCount, 7, stepsPerUnit),
        z: decodeAxis(bytes, recordCount, 10, stepsPerUnit),
      };
    },
  };
}

/** A record is one float64 for each of `fields`; NaN means unknown. */
function createFloat64Format(name, fields) {
  return {
    name,
    recordBytes: fields.length * Float64Array.BYTES_PER_ELEMENT,
    encodeRecord(bytes, offset, record) {
      const values = Float64Array.from(fields, field => record[field] ?? NaN);
      bytes.set(new Uint8Array(values.buffer), offset);
    },
    decodeRecords(bytes) {
      const values = new Float64Array(bytes.buffer, bytes.byteOffset, bytes.length / 8);
      const decodeColumn = fieldIndex => {
        const column = new Float64Array(values.length / fields.length);
        for (let index = 0; index < column.length; index++) {
          column[index] = values[index * fields.length + fieldIndex];
        }
        return column;
      };
      return Object.fromEntries(fields.map((field, index) => [field, decodeColumn(index)]));
    },
  };
}

/** Steps of 0.0001 m/s², up to 85 g. */
export const ACCELERATION_FORMAT = createMotionFormat('acceleration', 1e4);
/** Steps of 0.00001 rad/s, up to 4,800°/s. */
export const ROTATION_FORMAT = createMotionFormat('rotation', 1e5);
export const FIX_FORMAT = createFloat64Format('fixes', [
  'timestampMs',
  'lat',
  'lon',
  'speedMps',
  'headingDeg',
  'hAccM',
  'arrivalMs',
]);
export const GAP_FORMAT = createFloat64Format('gaps', ['startT', 'endT']);

export const SAMPLE_FORMATS = [ACCELERATION_FORMAT, ROTATION_FORMAT, FIX_FORMAT, GAP_FORMAT];
