import { concatBytes } from '../../utils/bytes';

export const SALT_BYTES = 32;
export const TAG_BYTES = 16;
const NONCE_BYTES = 12;
const NO_BYTES = new Uint8Array(0);
const ONLY_CHUNK = { index: 0, isFinal: true };

/** The index and final flag make reordering and truncation fail authentication. */
function getChunkNonce({ index, isFinal }) {
  const nonce = new Uint8Array(NONCE_BYTES);
  const view = new DataView(nonce.buffer);
  view.setUint32(NONCE_BYTES - 5, index);
  view.setUint8(NONCE_BYTES - 1, isFinal ? 1 : 0);
  return nonce;
}

/**
 * Native ChaCha20-Poly1305 for data that is not a record. Each file or block
 * has its own key, derived with HKDF from `key`, a random salt and `purpose`.
 */
export function createBulkCipher({ crypto }) {
  const generateSalt = () => crypto.generateRandomBytes(SALT_BYTES);

  function createChunkCipher(
    { key, purpose, associatedData = NO_BYTES },
    salt,
  ) {
    const chunkKey = crypto.deriveKey({
      key,
      salt,
      info: `hushleaf/${purpose}`,
    });
    const getParameters = position => ({
      key: chunkKey,
      nonce: getChunkNonce(position),
      associatedData,
    });
    return {
      encryptChunk: (plaintext, position) =>
        crypto.encrypt({ ...getParameters(position), plaintext }),
      decryptChunk: (ciphertext, position) =>
        crypto.decrypt({ ...getParameters(position), ciphertext }),
    };
  }

  return {
    generateSalt,
    createChunkCipher,

    encryptBlock(context, plaintext) {
      const salt = generateSalt();
      const { encryptChunk } = createChunkCipher(context, salt);
      return concatBytes(salt, encryptChunk(plaintext, ONLY_CHUNK));
    },

    /** Throws if the block fails authentication. */
    decryptBlock(context, block) {
      const salt = block.subarray(0, SALT_BYTES);
      const { decryptChunk } = createChunkCipher(context, salt);
      return decryptChunk(block.subarray(SALT_BYTES), ONLY_CHUNK);
    },
  };
}
