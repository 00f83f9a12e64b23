import { encodeUtf8 } from '../../utils/bytes';

const DIGEST_KEY = encodeUtf8('hushleaf/text-digest');
const DIGEST_BYTES = 18;

/**
 * Identifies `text` alike under every master key. Anyone can compute it, so it
 * is stored only inside a ciphertext.
 */
export function digestText(crypto, text) {
  const digest = crypto.computeHmac(DIGEST_KEY, encodeUtf8(text));
  return crypto.encodeBase64(digest.subarray(0, DIGEST_BYTES));
}
