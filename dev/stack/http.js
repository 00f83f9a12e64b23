const { once } = require('node:events');
const http = require('node:http');

/** Serves `handleRequest` on loopback. `port` 0 selects a free port. */
async function startHttpServer(handleRequest, port = 0) {
  const server = http.createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

module.exports = { sendJson, startHttpServer };
