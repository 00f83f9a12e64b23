import { once } from 'node:events';
import net from 'node:net';

/** Larger than any request that has no audio, records or sources. */
const MIN_UPLOAD_BYTES = 2048;

/**
 * Forwards loopback connections to `targetPort`. With `mode` 'dropUploads' it
 * closes a connection partway through an upload; with 'dropReplies', when the
 * reply to an upload arrives.
 */
export async function startTcpProxy(targetPort) {
  const clients = new Set();

  function forwardConnection(client) {
    const upstream = net.connect(proxy.targetPort, '127.0.0.1');
    let requestByteCount = 0;
    const shouldDrop = mode =>
      proxy.mode === mode && requestByteCount >= MIN_UPLOAD_BYTES;

    client.on('data', bytes => {
      requestByteCount += bytes.length;
      if (shouldDrop('dropUploads')) {
        upstream.write(bytes.subarray(0, bytes.length / 2));
        client.destroy();
      } else {
        upstream.write(bytes);
      }
    });
    upstream.on('data', bytes => {
      if (shouldDrop('dropReplies')) {
        client.destroy();
      } else {
        client.write(bytes);
      }
      requestByteCount = 0;
    });

    // 'close' follows every error.
    client.on('error', () => {}).on('close', () => upstream.end());
    upstream.on('error', () => {}).on('close', () => client.end());
    clients.add(client);
  }

  const listener = net.createServer(forwardConnection).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const closeConnections = () => clients.forEach(client => client.destroy());

  const proxy = {
    url: `http://127.0.0.1:${listener.address().port}`,
    mode: 'forward',
    targetPort,

    setTarget(port) {
      proxy.targetPort = port;
      closeConnections();
    },

    async stop() {
      listener.close();
      closeConnections();
      await once(listener, 'close');
    },
  };
  return proxy;
}
