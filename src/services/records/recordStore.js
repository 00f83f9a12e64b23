import { AppError } from '../../utils/AppError';
import { getMetadata } from '../database/metadata';
import { createPreviewCipher } from './previews';
import { isTombstone, parseRecord } from './recordSchemas';
import { getRowHistory, mergeWriterVersions } from './writerVersions';

const ROW_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';

const getUpsertSql = rowCount => `
  INSERT INTO records (id, record_type, key_id, version, updated_at, is_deleted,
    journal_id, local_date, created_at, level, has_text, nonce, preview, ciphertext,
    writer_versions)
  VALUES ${Array(rowCount).fill(ROW_PLACEHOLDERS).join()}
  ON CONFLICT (id) DO UPDATE SET
    key_id = excluded.key_id, version = excluded.version,
    updated_at = excluded.updated_at, is_deleted = excluded.is_deleted,
    journal_id = excluded.journal_id, local_date = excluded.local_date,
    created_at = excluded.created_at, level = excluded.level,
    has_text = excluded.has_text, nonce = excluded.nonce,
    preview = excluded.preview, ciphertext = excluded.ciphertext,
    writer_versions = excluded.writer_versions`;

/**
 * @typedef {object} Envelope A record in encrypted form.
 * @property {string} id
 * @property {'journal' | 'entry' | 'summary'} recordType
 * @property {number} version
 * @property {string} keyId
 * @property {Uint8Array} nonce
 * @property {Uint8Array} ciphertext
 */

/** @returns {Envelope} */
export function toEnvelope(row) {
  return {
    id: row.id,
    recordType: row.record_type,
    version: row.version,
    keyId: row.key_id,
    nonce: row.nonce,
    ciphertext: row.ciphertext,
  };
}

export async function getRecordRow(executor, id) {
  const [row] = await executor.query('SELECT * FROM records WHERE id = ?', [
    id,
  ]);
  return row ?? null;
}

/** The only writer of the `records` table. */
export function createRecordStore({
  recordCipher,
  bulkCipher,
  keyring,
  crypto,
  clock,
}) {
  const previewCipher = createPreviewCipher({ bulkCipher, keyring, crypto });

  /** Null if the envelope fails authentication or validation. */
  function decryptEnvelope(envelope) {
    try {
      const key = keyring.getKey(envelope.keyId);
      return parseRecord(recordCipher.decryptRecord(key, envelope));
    } catch {
      return null;
    }
  }

  const decryptRow = row => decryptEnvelope(toEnvelope(row));

  /** The preview of a live entry or summary row; null if it is unreadable. */
  function decryptPreview(row) {
    try {
      return previewCipher.decryptPreview(row.preview, toEnvelope(row));
    } catch {
      const record = decryptRow(row);
      return record && previewCipher.createStoredPreview(record);
    }
  }

  const isReadable = row =>
    (row.preview ? decryptPreview(row) : decryptRow(row)) !== null;

  /** Null for an absent or deleted record. Throws for an unreadable one. */
  async function getRecord(executor, id) {
    const row = await getRecordRow(executor, id);
    if (!row || row.is_deleted) {
      return null;
    }
    const record = decryptRow(row);
    if (!record) {
      throw new AppError('record_unreadable', `id=${id} cannot be decrypted`);
    }
    return record;
  }

  function toRowValues({ envelope, record }) {
    const hasBody = record.recordType !== 'journal' && !isTombstone(record);
    return [
      record.id,
      record.recordType,
      envelope.keyId,
      record.version,
      record.updatedAt,
      Number(isTombstone(record)),
      record.journalId ?? null,
      record.localDate ?? record.periodStart ?? null,
      record.createdAt ?? null,
      record.level ?? null,
      Number(hasBody && record.body.trim() !== ''),
      envelope.nonce,
      hasBody ? previewCipher.encryptPreview(record, envelope) : null,
      envelope.ciphertext,
      JSON.stringify(record.writerVersions),
    ];
  }

  /**
   * Stores each `envelope` unchanged, in one statement. `record` is its
   * decrypted content.
   *
   * @param {{envelope: Envelope, record: object}[]} items
   */
  async function storeEnvelopes(transaction, items) {
    await transaction.query(
      getUpsertSql(items.length),
      items.flatMap(toRowValues),
    );
    transaction.markChanged();
  }

  /** Encrypts under the active key, keeping `version` and `updatedAt`. */
  async function storeRecord(transaction, fields) {
    const record = parseRecord(fields);
    const { keyId, key } = keyring.getActiveKey();
    const envelope = { keyId, ...recordCipher.encryptRecord(key, record) };
    await storeEnvelopes(transaction, [{ envelope, record }]);
    return record;
  }

  /**
   * Stores a local change as the next version, also over a tombstone. Sync
   * passes `mergedRecord`, another device's version that this one replaces too.
   */
  async function saveRecord(transaction, fields, mergedRecord) {
    const [row] = await transaction.query(
      'SELECT version, writer_versions FROM records WHERE id = ?',
      [fields.id],
    );
    const ancestors = [getRowHistory(row), mergedRecord].filter(Boolean);
    const version = Math.max(...ancestors.map(item => item.version)) + 1;
    const writerId = await getMetadata(transaction, 'writerId');
    return storeRecord(transaction, {
      deletedAt: null,
      ...fields,
      version,
      updatedAt: clock.now(),
      writerVersions: mergeWriterVersions(
        ...ancestors.map(item => item.writerVersions),
        { [writerId]: version },
      ),
    });
  }

  /** Removes the row and leaves no tombstone, so other devices keep theirs. */
  async function removeRow(transaction, id) {
    await transaction.query('DELETE FROM records WHERE id = ?', [id]);
    transaction.markChanged();
  }

  async function deleteRecord(transaction, id) {
    const row = await getRecordRow(transaction, id);
    if (!row || row.is_deleted) {
      return;
    }
    if (isReadable(row)) {
      const recordType = row.record_type;
      await saveRecord(transaction, { id, recordType, deletedAt: clock.now() });
    } else {
      // A tombstone would also delete the readable copies on other devices.
      await removeRow(transaction, id);
    }
  }

  return {
    decryptEnvelope,
    decryptRow,
    decryptPreview,
    isReadable,
    getRecord,
    storeEnvelopes,
    storeRecord,
    saveRecord,
    removeRow,
    deleteRecord,
  };
}
