import { concatBytes } from '../utils/bytes';

const CIPHER_NAME = 'chacha20-poly1305';
const TAG_LENGTH = 16;
const KEY_LENGTH = 32;

// The DER headers that precede a raw X25519 key (RFC 8410).
const SPKI_HEADER = Uint8Array.from([
  0x30, 0x2a, 0x30, 0x05, 0x06, 0x03, 0x2b, 0x65, 0x6e, 0x03, 0x21, 0x00,
]);
const PKCS8_HEADER = Uint8Array.from([
  0x30, 0x2e, 0x02, 0x01, 0x00, 0x30, 0x05, 0x06, 0x03, 0x2b, 0x65, 0x6e, 0x04,
  0x22, 0x04, 0x20,
]);

function encodeDerKey(header, rawKey) {
  if (rawKey.length !== KEY_LENGTH) {
    throw new RangeError(
      `X25519 key length=${rawKey.length} differs from ${KEY_LENGTH}`,
    );
  }
  return concatBytes(header, rawKey);
}

/**
 * Results are copied into plain `Uint8Array`s: the implementations return
 * Buffers, whose `slice` aliases memory, or ArrayBuffers.
 *
 * @param {object} dependencies
 * @param {object} dependencies.implementation react-native-quick-crypto or `node:crypto`.
 * @param {(bytes: Uint8Array) => string} dependencies.encodeBase64
 * @param {(text: string) => Uint8Array} dependencies.decodeBase64
 * @returns {import('./interfaces').Crypto}
 */
export function createCrypto({ implementation, encodeBase64, decodeBase64 }) {
  const cipherOptions = { authTagLength: TAG_LENGTH };

  return {
    encodeBase64,
    decodeBase64,

    generateRandomBytes: byteCount =>
      new Uint8Array(implementation.randomBytes(byteCount)),

    deriveKey: ({ key, salt, info }) =>
      new Uint8Array(
        implementation.hkdfSync('sha256', key, salt, info, KEY_LENGTH),
      ),

    computeHmac: (key, message) =>
      new Uint8Array(
        implementation.createHmac('sha256', key).update(message).digest(),
      ),

    encrypt({ key, nonce, plaintext, associatedData }) {
      const cipher = implementation
        .createCipheriv(CIPHER_NAME, key, nonce, cipherOptions)
        .setAAD(associatedData);
      return concatBytes(
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      );
    },

    decrypt({ key, nonce, ciphertext, associatedData }) {
      const tagOffset = ciphertext.length - TAG_LENGTH;
      if (tagOffset < 0) {
        throw new RangeError(
          `ciphertext length=${ciphertext.length} is below the tag length ${TAG_LENGTH}`,
        );
      }
      const decipher = implementation
        .createDecipheriv(CIPHER_NAME, key, nonce, cipherOptions)
        .setAAD(associatedData)
        .setAuthTag(ciphertext.subarray(tagOffset));
      return concatBytes(
        decipher.update(ciphertext.subarray(0, tagOffset)),
        decipher.final(),
      );
    },

    generateKeyPair() {
      const { publicKey, privateKey } = implementation.generateKeyPairSync(
        'x25519',
        {
          publicKeyEncoding: { format: 'der', type: 'spki' },
          privateKeyEncoding: { format: 'der', type: 'pkcs8' },
        },
      );
      return {
        publicKey: new Uint8Array(publicKey).slice(SPKI_HEADER.length),
        privateKey: new Uint8Array(privateKey).slice(PKCS8_HEADER.length),
      };
    },

    computeSharedSecret: (privateKey, publicKey) =>
      new Uint8Array(
        implementation.diffieHellman({
          privateKey: implementation.createPrivateKey({
            key: encodeDerKey(PKCS8_HEADER, privateKey),
            format: 'der',
            type: 'pkcs8',
          }),
          publicKey: implementation.createPublicKey({
            key: encodeDerKey(SPKI_HEADER, publicKey),
            format: 'der',
            type: 'spki',
          }),
        }),
      ),
  };
}
