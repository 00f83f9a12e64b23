import { v4 } from 'uuid';
import { encodeJson } from '../../utils/bytes';

const UUID_BYTES = 16;
const ID_SALT = new Uint8Array(32);

export function generateId(crypto) {
  return v4({ random: crypto.generateRandomBytes(UUID_BYTES) });
}

/**
 * A UUID that every holder of `key` computes alike from `parts`, and that
 * others cannot tell from a random one.
 */
export function deriveId(crypto, key, parts) {
  const idKey = crypto.deriveKey({ key, salt: ID_SALT, info: 'hushleaf/id' });
  const digest = crypto.computeHmac(idKey, encodeJson(parts));
  return v4({ random: digest.subarray(0, UUID_BYTES) });
}
