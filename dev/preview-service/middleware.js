const { buffer, json } = require('node:stream/consumers');
const { sendJson } = require('../stack/http');
const { printPdf } = require('./printPdf');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/**
 * The routes that the preview needs outside the browser. Metro mounts them in
 * development, and the static server mounts them in end-to-end tests.
 */
function createPreviewMiddleware({ serverUrl }) {
  let cameraImage = null;

  const routes = {
    'GET /preview/config': (request, response) =>
      sendJson(response, 200, { serverUrl }),

    'POST /preview/pdf': async (request, response) => {
      const pdf = await printPdf(await json(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    },

    // Simulated phones have separate origins, so a QR code passes through here.
    'PUT /preview/camera-image': async (request, response) => {
      cameraImage = await buffer(request);
      response.writeHead(204).end();
    },
    'GET /preview/camera-image': (request, response) =>
      response.writeHead(cameraImage ? 200 : 404).end(cameraImage),
  };

  return async function handleRequest(request, response, next) {
    const handleRoute = routes[`${request.method} ${request.url}`];
    if (!handleRoute) {
      return next();
    }
    // Metro listens on every interface.
    const { remoteAddress } = request.socket;
    if (!LOOPBACK_ADDRESSES.includes(remoteAddress)) {
      return sendJson(response, 403, {
        message: `remoteAddress=${remoteAddress} is not loopback`,
      });
    }
    try {
      await handleRoute(request, response);
    } catch (error) {
      sendJson(response, 500, { message: error.message });
    }
  };
}

module.exports = { createPreviewMiddleware };
