import sodium from 'libsodium-wrappers';
import { decodeJson, encodeJson, encodeUtf8 } from '../../utils/bytes';

const FORMAT_VERSION = 1;
const NONCE_BYTES = 24;

/** Binds a ciphertext to its record, so that it cannot be swapped or relabeled. */
function getAssociatedData({ recordType, id, version }) {
  return encodeUtf8(
    `hushleaf/${FORMAT_VERSION}/${recordType}/${id}/${version}`,
  );
}

/** XChaCha20-Poly1305 over the JSON form of a record. */
export function createRecordCipher({ crypto }) {
  return {
    waitUntilReady: () => sodium.ready,

    encryptRecord(key, { id, recordType, version, ...fields }) {
      const nonce = crypto.generateRandomBytes(NONCE_BYTES);
      const ciphertext = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        encodeJson(fields),
        getAssociatedData({ recordType, id, version }),
        null,
        nonce,
        key,
      );
      return { nonce, ciphertext };
    },

    /** Throws if the ciphertext fails authentication. */
    decryptRecord(key, { id, recordType, version, nonce, ciphertext }) {
      const plaintext = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        ciphertext,
        getAssociatedData({ recordType, id, version }),
        nonce,
        key,
      );
      return { ...decodeJson(plaintext), id, recordType, version };
    },
  };
}
