const os = require('node:os');
const { buffer } = require('node:stream/consumers');
const { Semaphore } = require('async-mutex');
const { sendJson, startHttpServer } = require('../stack/http');
const { BYTES_PER_SECOND, readWavSamples } = require('../audio/wav');
const { recognizeSpeech } = require('./recognizer');

const MAX_REQUEST_BYTE_COUNT = 64 * 1024 * 1024;

function sendError(response, status, message) {
  sendJson(response, status, { error: { message } });
}

async function readUploadedSamples(request) {
  const form = await new Response(await buffer(request), {
    headers: { 'Content-Type': request.headers['content-type'] },
  }).formData();
  const file = form.get('file');
  if (!(file instanceof Blob)) {
    throw new Error('multipart part "file" is missing');
  }
  return readWavSamples(new Uint8Array(await file.arrayBuffer()));
}

/**
 * Serves PocketSphinx at `POST /v1/audio/transcriptions`, running at most
 * `concurrency` recognizers at once. `port` 0 selects a free port.
 */
async function startSpeechEngine({
  port = 0,
  concurrency = os.availableParallelism(),
} = {}) {
  const semaphore = new Semaphore(concurrency);

  async function handleRequest(request, response) {
    if (
      `${request.method} ${request.url}` !== 'POST /v1/audio/transcriptions'
    ) {
      return sendError(response, 404, `no route for url=${request.url}`);
    }
    if (Number(request.headers['content-length']) > MAX_REQUEST_BYTE_COUNT) {
      return sendError(
        response,
        413,
        `content-length exceeds ${MAX_REQUEST_BYTE_COUNT}`,
      );
    }
    const disconnection = new AbortController();
    response.on('close', () => disconnection.abort());

    let samples;
    try {
      samples = await readUploadedSamples(request);
    } catch (error) {
      return sendError(response, 400, error.message);
    }

    try {
      const text = await semaphore.runExclusive(() =>
        recognizeSpeech(samples, disconnection.signal),
      );
      const duration = samples.length / BYTES_PER_SECOND;
      const segments = text ? [{ id: 0, start: 0, end: duration, text }] : [];
      sendJson(response, 200, { language: 'en', duration, text, segments });
    } catch (error) {
      sendError(response, 500, error.message);
    }
  }

  const server = await startHttpServer(handleRequest, port);
  return { url: `http://127.0.0.1:${server.port}/v1`, stop: server.stop };
}

module.exports = { startSpeechEngine };
