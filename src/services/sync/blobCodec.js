import { Blob } from '../../api/generated/schemas';
import { createTimeSlice } from '../../utils/createTimeSlice';
import { listRows } from './syncTable';

// `updatedAt` and `deleted` are not authenticated; the ciphertext has both.
const blobSchema = Blob.omit({ updatedAt: true, deleted: true });

/**
 * @typedef {object} ReceivedBlob
 * @property {string} id
 * @property {number} sequence
 * @property {number} version
 * @property {boolean} [isStored] This phone holds the same bytes, so they were not decrypted.
 * @property {import('../records/recordStore').Envelope} [envelope]
 * @property {object | null} [record] Null if it fails authentication or validation.
 */

/** Converts between rows of `records` and the server's blobs. */
export function createBlobCodec({ database, recordStore, keyring, crypto }) {
  const encodeRow = row => ({
    id: row.id,
    recordType: row.record_type,
    version: row.version,
    updatedAt: new Date(row.updated_at).toISOString(),
    deleted: Boolean(row.is_deleted),
    baseSequence: row.base_sequence,
    nonce: crypto.encodeBase64(row.nonce),
    ciphertext: crypto.encodeBase64(row.ciphertext),
  });

  const isSameBlob = (blob, row) =>
    blob.version === row?.version &&
    blob.recordType === row.record_type &&
    blob.nonce === crypto.encodeBase64(row.nonce) &&
    blob.ciphertext === crypto.encodeBase64(row.ciphertext);

  function decryptBlob(blob) {
    try {
      const envelope = {
        ...blob,
        keyId: keyring.getActiveKey().keyId,
        nonce: crypto.decodeBase64(blob.nonce),
        ciphertext: crypto.decodeBase64(blob.ciphertext),
      };
      return { envelope, record: recordStore.decryptEnvelope(envelope) };
    } catch {
      return { record: null };
    }
  }

  /**
   * Leaves out values that are not blobs. Runs outside a transaction, so that
   * the slow record cipher never holds up the screens' queries.
   *
   * @returns {Promise<ReceivedBlob[]>}
   */
  async function decodeBlobs(values) {
    const rows = await listRows(
      database,
      values.map(value => value?.id),
    );
    const rowsById = new Map(rows.map(row => [row.id, row]));
    const timeSlice = createTimeSlice();
    const receivedBlobs = [];
    for (const value of values) {
      const { data: blob } = blobSchema.safeParse(value);
      if (blob) {
        const { id, sequence, version } = blob;
        const content = isSameBlob(blob, rowsById.get(id))
          ? { isStored: true }
          : decryptBlob(blob);
        receivedBlobs.push({ id, sequence, version, ...content });
      }
      await timeSlice.yieldIfExpired();
    }
    return receivedBlobs;
  }

  return { encodeRow, decodeBlobs };
}
