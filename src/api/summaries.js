import { countCharacters } from '../utils/text';
import { Summary } from './generated/schemas';
import { PATHS } from './paths';

// The time that the server gives a chat engine, which grows with the tokens.
const BASE_TIMEOUT_MS = 2 * 60_000;
const MAX_TIMEOUT_MS = 15 * 60_000;
const TIMEOUT_PER_ASCII_CHARACTER_MS = 16;
const TIMEOUT_PER_OTHER_CHARACTER_MS = 64;
/** Covers the transfer and a wait for quota, so the server times out first. */
const TRANSFER_TIMEOUT_MS = 60_000;

export function getSummaryTimeoutMs(texts) {
  const text = texts.join('');
  const otherCount = countCharacters(text.replace(/[ -~\t\r\n]+/g, ''));
  const asciiCount = countCharacters(text) - otherCount;
  const engineTimeoutMs =
    BASE_TIMEOUT_MS +
    asciiCount * TIMEOUT_PER_ASCII_CHARACTER_MS +
    otherCount * TIMEOUT_PER_OTHER_CHARACTER_MS;
  return Math.min(engineTimeoutMs, MAX_TIMEOUT_MS) + TRANSFER_TIMEOUT_MS;
}

export const createSummariesApi = http => ({
  createSummary: ({ level, texts, requestId, signal }) =>
    http.request({
      method: 'post',
      url: PATHS.summaries,
      data: { level, texts, requestId },
      signal,
      schema: Summary,
      timeout: getSummaryTimeoutMs(texts),
    }),
});
