import { AppError } from '../../utils/AppError';
import { concatBytes, encodeJson } from '../../utils/bytes';

const SECRET_BYTES = 32;

/**
 * The cryptography of linking; docs/security.md describes the exchange. Keys
 * are base64 here, as in the API and the keychain. `payload` is the content of
 * the QR code, and `answer` has `ephemeralPublicKey` and `devicePublicKey`.
 */
export function createLinkCipher({ crypto, bulkCipher }) {
  const { encodeBase64, decodeBase64 } = crypto;

  const getTranscript = (payload, answer) =>
    encodeJson([
      'hushleaf/link/1',
      payload.code,
      payload.publicKey,
      answer.ephemeralPublicKey,
      answer.devicePublicKey,
    ]);

  const computeMac = (payload, answer) =>
    encodeBase64(
      crypto.computeHmac(
        decodeBase64(payload.secret),
        getTranscript(payload, answer),
      ),
    );

  const agreeOnSecret = (privateKey, publicKey) =>
    crypto.computeSharedSecret(
      decodeBase64(privateKey),
      decodeBase64(publicKey),
    );

  const getContext = (payload, answer, sharedSecrets) => ({
    key: concatBytes(decodeBase64(payload.secret), ...sharedSecrets),
    purpose: 'link',
    associatedData: getTranscript(payload, answer),
  });

  return {
    computeMac,

    generateSecret: () =>
      encodeBase64(crypto.generateRandomBytes(SECRET_BYTES)),

    generateKeyPair() {
      const { publicKey, privateKey } = crypto.generateKeyPair();
      return {
        publicKey: encodeBase64(publicKey),
        privateKey: encodeBase64(privateKey),
      };
    },

    /** Throws unless `answer` comes from a device that read the QR code. */
    encryptMasterKey({ payload, answer, privateKey, masterKey }) {
      // One mismatch ends the invitation, so timing reveals nothing of use.
      if (answer.mac !== computeMac(payload, answer)) {
        throw new AppError('link_unverified', 'The answer has an invalid mac');
      }
      const context = getContext(payload, answer, [
        agreeOnSecret(privateKey, answer.ephemeralPublicKey),
        agreeOnSecret(privateKey, answer.devicePublicKey),
      ]);
      return encodeBase64(bulkCipher.encryptBlock(context, masterKey));
    },

    /** Throws unless `encryptedKey` comes from the device that showed the QR code. */
    decryptMasterKey({
      payload,
      answer,
      privateKey,
      devicePrivateKey,
      encryptedKey,
    }) {
      try {
        const context = getContext(payload, answer, [
          agreeOnSecret(privateKey, payload.publicKey),
          agreeOnSecret(devicePrivateKey, payload.publicKey),
        ]);
        return bulkCipher.decryptBlock(context, decodeBase64(encryptedKey));
      } catch {
        throw new AppError(
          'link_unverified',
          'encryptedKey fails authentication',
        );
      }
    },
  };
}
