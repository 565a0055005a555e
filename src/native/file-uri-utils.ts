const FILE_URI_PREFIX = 'file://';

/** Encodes each segment, because encodeURI leaves "#" and "?" unescaped. */
export function encodeFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}
