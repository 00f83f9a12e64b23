import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';
import { createCrypto } from '../crypto';
import quickCrypto from './mocks/quickCrypto';

const decodeHex = text => new Uint8Array(Buffer.from(text, 'hex'));
const encodeUtf8 = text => new Uint8Array(Buffer.from(text));

describe.each([
  ['node:crypto', nodeCrypto],
  ['quick-crypto', quickCrypto],
])('with %s', (_name, implementation) => {
  const crypto = createCrypto({ implementation });
  const parameters = {
    key: crypto.generateRandomBytes(32),
    nonce: crypto.generateRandomBytes(12),
    associatedData: encodeUtf8('header'),
  };

  test('derives the key of RFC 5869, test case 3', () => {
    const key = new Uint8Array(22).fill(0x0b);

    expect(crypto.deriveKey({ key, salt: new Uint8Array(), info: '' })).toEqual(
      decodeHex(
        '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
      ),
    );
  });

  test('computes the HMAC of RFC 4231, test case 2', () => {
    const message = encodeUtf8('what do ya want for nothing?');

    expect(crypto.computeHmac(encodeUtf8('Jefe'), message)).toEqual(
      decodeHex(
        '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
      ),
    );
  });

  test('computes the shared secret of RFC 7748, section 6.1', () => {
    const privateKey = decodeHex(
      '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    );
    const publicKey = decodeHex(
      'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f',
    );

    expect(crypto.computeSharedSecret(privateKey, publicKey)).toEqual(
      decodeHex(
        '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
      ),
    );
  });

  test('generates key pairs that agree on a secret', () => {
    const first = crypto.generateKeyPair();
    const second = crypto.generateKeyPair();

    expect(
      crypto.computeSharedSecret(first.privateKey, second.publicKey),
    ).toEqual(crypto.computeSharedSecret(second.privateKey, first.publicKey));
  });

  test.each([
    ['a low-order point', 32],
    ['a key of the wrong length', 33],
  ])('rejects %s as the public key', (_description, length) => {
    const { privateKey } = crypto.generateKeyPair();

    expect(() =>
      crypto.computeSharedSecret(privateKey, new Uint8Array(length)),
    ).toThrow();
  });

  test.each(['', 'journal text'])('decrypts the encryption of %j', text => {
    const plaintext = encodeUtf8(text);
    const ciphertext = crypto.encrypt({ ...parameters, plaintext });

    expect(crypto.decrypt({ ...parameters, ciphertext })).toEqual(plaintext);
  });

  test('rejects other associated data', () => {
    const plaintext = encodeUtf8('journal text');
    const ciphertext = crypto.encrypt({ ...parameters, plaintext });
    const associatedData = encodeUtf8('other');

    expect(() =>
      crypto.decrypt({ ...parameters, ciphertext, associatedData }),
    ).toThrow();
  });

  test.each([0, 15, 16])('rejects a forged ciphertext of %d bytes', length => {
    expect(() =>
      crypto.decrypt({ ...parameters, ciphertext: new Uint8Array(length) }),
    ).toThrow();
  });
});
