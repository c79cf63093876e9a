const FILE_SCHEME = 'file://';

/** Percent-encodes each path segment: native URL parsers reject spaces and stop at "#" or "?". */
export function toFileUrl(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUrl) {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
