// Not a URL, so the Camera app cannot hand the secret to a browser or another app.
const PREFIX = 'HUSHLEAF1';
const CODE_PATTERN = '([\\w-]{43})';
const KEY_PATTERN = '([A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=)';
const PAYLOAD_PATTERN = new RegExp(
  `^${[PREFIX, CODE_PATTERN, KEY_PATTERN, KEY_PATTERN].join(' ')}$`,
);

/**
 * @typedef {object} LinkPayload The content of the QR code.
 * @property {string} code From the server, in base64url.
 * @property {string} publicKey The inviting device's ephemeral X25519 key, in base64.
 * @property {string} secret 32 bytes that the server never sees, in base64.
 */

/** @param {LinkPayload} payload */
export const formatLinkPayload = ({ code, publicKey, secret }) =>
  [PREFIX, code, publicKey, secret].join(' ');

/** @returns {LinkPayload | null} Null for any other text. */
export function parseLinkPayload(text) {
  const match = PAYLOAD_PATTERN.exec(text);
  return match && { code: match[1], publicKey: match[2], secret: match[3] };
}
