import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTE_COUNT = 32;

export const cryptoAdapter = {
  generateRandomBytes: randomBytes,
  deriveKey: ({ key, salt, info }) =>
    hkdf(sha256, key, salt, utf8ToBytes(info), KEY_BYTE_COUNT),
  computeHmac: (key, message) => hmac(sha256, key, message),
  encrypt: ({ key, nonce, plaintext, associatedData }) =>
    chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
  decrypt: ({ key, nonce, ciphertext, associatedData }) =>
    chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
  generateKeyPair() {
    const { publicKey, secretKey } = x25519.keygen();
    return { publicKey, privateKey: secretKey };
  },
  computeSharedSecret: (privateKey, publicKey) =>
    x25519.getSharedSecret(privateKey, publicKey),
  encodeBase64: bytes => bytes.toBase64(),
  decodeBase64: text => Uint8Array.fromBase64(text),
};
