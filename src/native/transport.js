/** @returns {import('./interfaces').Transport} */
export function createTransport() {
  return {
    // Expo's fetch rejects the {uri, name, type} parts of an upload.
    httpAdapter: 'xhr',
    createWebSocket: url => new WebSocket(url),
  };
}
