// Every binary file starts with "TRNT", a uint32 format version and float64 fields, little-endian.
const MAGIC_NUMBER = 0x544e5254;
const FORMAT_VERSION = 1;
const PREFIX_BYTES = 8;
const FIELD_BYTES = 8;

export function getHeaderSize(fieldCount) {
  return PREFIX_BYTES + fieldCount * FIELD_BYTES;
}

/** @param {number[]} fields */
export function encodeHeader(fields) {
  const view = new DataView(new ArrayBuffer(getHeaderSize(fields.length)));
  view.setUint32(0, MAGIC_NUMBER, true);
  view.setUint32(4, FORMAT_VERSION, true);
  fields.forEach((value, index) => view.setFloat64(getHeaderSize(index), value, true));
  return new Uint8Array(view.buffer);
}

/** @returns {number[]|null} The fields, or null if `bytes` is not a header of a known version. */
export function decodeHeader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint32(0, true) !== MAGIC_NUMBER || view.getUint32(4, true) !== FORMAT_VERSION) {
    return null;
  }
  return Array.from({ length: (bytes.length - PREFIX_BYTES) / FIELD_BYTES }, (_, index) =>
    view.getFloat64(getHeaderSize(index), true),
  );
}
