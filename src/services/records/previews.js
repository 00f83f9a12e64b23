import { decodeJson, encodeJson } from '../../utils/bytes';
import { countCharacters, truncateText } from '../../utils/text';
import { digestText } from '../crypto/digestText';

const PREVIEW_LENGTH = 160;
const SCANNED_LENGTH = 4 * PREVIEW_LENGTH;

/** What a list row shows of an entry or summary. */
export function createPreview(record) {
  const opening = record.body.trimStart().slice(0, SCANNED_LENGTH);
  return {
    previewText: truncateText(opening.replace(/\s+/g, ' '), PREVIEW_LENGTH),
    kind: record.kind,
    durationSec: record.durationSec,
    utcOffsetMinutes: record.utcOffsetMinutes,
    isConflictCopy: record.conflictOf !== undefined,
  };
}

/**
 * Previews use the native cipher, so a list does not pay for the record cipher.
 * The record's ciphertext is the associated data: a preview decrypts only
 * beside the undamaged record that it was made from.
 */
export function createPreviewCipher({ bulkCipher, keyring, crypto }) {
  /** Adds what summaries need to know of a source without decrypting it. */
  const createStoredPreview = record => ({
    ...createPreview(record),
    characterCount: countCharacters(record.body),
    bodyDigest: digestText(crypto, record.body),
  });

  const getContext = ({ keyId, ciphertext }) => ({
    key: keyring.getKey(keyId),
    purpose: 'preview',
    associatedData: ciphertext,
  });

  return {
    createStoredPreview,
    encryptPreview: (record, envelope) =>
      bulkCipher.encryptBlock(
        getContext(envelope),
        encodeJson(createStoredPreview(record)),
      ),
    decryptPreview: (block, envelope) =>
      decodeJson(bulkCipher.decryptBlock(getContext(envelope), block)),
  };
}
