import { formatFileDate } from '../fileTransfer';

// At up to 4 bytes a character, this keeps the whole name under the usual limit of 255 bytes.
const MAX_NAME_CHARACTERS = 50;

// Path and URL syntax, what Windows forbids, control characters, unpaired surrogates, and the
// direction marks that can disguise an extension.
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[/\\:*?"<>|%#\u0000-\u001F\u007F-\u009F\u200E\u200F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;

/**
 * Builds a name such as "2026-05-17 Lake loop.gpx". The leading date keeps a ride's name from
 * making a hidden file or a reserved Windows name.
 * @param {string} suffix Includes the extension.
 */
export function buildExportFileName({ name, startedAt }, suffix) {
  const characters = [...name.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim()];
  const safeName = characters.slice(0, MAX_NAME_CHARACTERS).join('');
  return `${formatFileDate(startedAt)} ${safeName}`.replace(/[. ]+$/, '') + suffix;
}
