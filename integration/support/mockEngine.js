import { buffer } from 'node:stream/consumers';
import { sendJson, startHttpServer } from '../../dev/stack/http';

export const TRANSCRIPT = 'Spoken on the way home.';

/** Keeps requests in progress for long enough that a fault meets some. */
const LATENCY_MS = 100;
const REPLIES = {
  '/v1/audio/transcriptions': { language: 'en', text: TRANSCRIPT },
  '/v1/chat/completions': {
    choices: [{ finish_reason: 'stop', message: { content: 'A quiet day.' } }],
  },
};

/** A speech and summary engine whose `mode` is 'answer', 'fail' or 'stall'. */
export async function startMockEngine() {
  const stalledResponses = [];

  async function handleRequest(request, response) {
    await buffer(request).catch(() => {});
    engine.requestCount += 1;
    if (engine.mode === 'stall') {
      stalledResponses.push(response);
    } else if (engine.mode === 'fail') {
      sendJson(response, 500, { error: { message: 'out of memory' } });
    } else {
      setTimeout(sendJson, LATENCY_MS, response, 200, REPLIES[request.url]);
    }
  }

  const { port, stop } = await startHttpServer(handleRequest);
  const engine = {
    url: `http://127.0.0.1:${port}/v1`,
    mode: 'answer',
    requestCount: 0,
    stop,
    countStalledRequests: () => stalledResponses.length,

    /** Stalled requests end without a reply. */
    restart() {
      engine.mode = 'answer';
      stalledResponses.splice(0).forEach(response => response.destroy());
    },
  };
  return engine;
}
