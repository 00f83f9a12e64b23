import { Transcription } from './generated/schemas';
import { PATHS } from './paths';

/** Exceeds the time that the server may wait for quota and for its engine. */
const BASE_TIMEOUT_MS = 100_000;
/** Allows for an engine that runs at half of real time. */
const TIMEOUT_PER_AUDIO_MS = 2;

export const createTranscriptionsApi = http => ({
  createTranscription({ audio, language, durationMs, signal }) {
    const data = new FormData();
    // A wrong hint makes engines translate, so only a chosen language is sent.
    if (language) {
      data.append('language', language);
    }
    data.append('audio', audio);
    return http.request({
      method: 'post',
      url: PATHS.transcriptions,
      data,
      signal,
      schema: Transcription,
      timeout: BASE_TIMEOUT_MS + TIMEOUT_PER_AUDIO_MS * durationMs,
    });
  },
});
