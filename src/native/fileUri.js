const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
