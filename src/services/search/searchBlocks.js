import { decodeJson, encodeJson, encodeUtf8 } from '../../utils/bytes';
import { logError } from '../../utils/logError';
import { IS_CURRENT_SUMMARY_SQL } from '../summaries/summaryRows';
import { foldText } from './matching';

/** Raise it when `foldText` or the document changes: older blocks are rebuilt. */
const FORMAT_VERSION = 1;
/** Bounds the time that decrypting, parsing or scanning one block takes. */
const MAX_BLOCK_CHARACTERS = 128_000;
const MAX_BLOCK_DOCUMENTS = 500;
const ROW_BATCH_SIZE = 25;

/**
 * @typedef {object} BlockAddress
 * @property {string} month 'YYYY-MM'.
 * @property {number} revision The month's revision when the search began.
 * @property {number} index
 *
 * @typedef {object} Block
 * @property {object[]} documents Entries and summaries, newest first.
 * @property {unknown[] | null} nextCursor Where the month's next block starts.
 */

function toDocument(record) {
  const body = record.body.replace(/\s+/g, ' ').trim();
  return {
    id: record.id,
    recordType: record.recordType,
    journalId: record.journalId,
    localDate: record.localDate ?? record.periodStart,
    createdAt: record.createdAt,
    utcOffsetMinutes: record.utcOffsetMinutes,
    kind: record.kind,
    level: record.level,
    body,
    foldedBody: foldText(body),
  };
}

/**
 * The search cache on disk: each month's texts under the native cipher.
 * Triggers drop a month's blocks in the transaction of any write to it.
 */
export function createSearchBlocks({
  database,
  recordStore,
  bulkCipher,
  keyring,
}) {
  const getCipherContext = ({ month, revision, index }) => ({
    key: keyring.getActiveKey().key,
    purpose: `search/${FORMAT_VERSION}`,
    associatedData: encodeUtf8(`${month}/${revision}/${index}`),
  });

  /** Null for an absent block, and for one that is damaged or outdated. */
  async function readBlock(address) {
    const [row] = await database.query(
      'SELECT ciphertext FROM search_blocks WHERE month = ? AND block_index = ?',
      [address.month, address.index],
    );
    if (!row) {
      return null;
    }
    try {
      const context = getCipherContext(address);
      return decodeJson(bulkCipher.decryptBlock(context, row.ciphertext));
    } catch {
      return null;
    }
  }

  function listRows(month, cursor) {
    return database.query(
      `SELECT * FROM records INDEXED BY records_with_text
       WHERE has_text AND local_date >= ?
         AND (local_date, created_at, id) < (?, ?, ?)
         AND (record_type = 'entry' OR ${IS_CURRENT_SUMMARY_SQL})
       ORDER BY local_date DESC, created_at DESC, id DESC LIMIT ?`,
      [`${month}-01`, ...cursor, ROW_BATCH_SIZE],
    );
  }

  async function buildBlock(month, startCursor, timeSlice) {
    const documents = [];
    let characterCount = 0;
    let cursor = startCursor ?? [`${month}-32`, 0, ''];
    let rows;
    do {
      rows = await listRows(month, cursor);
      for (const row of rows) {
        if (
          characterCount >= MAX_BLOCK_CHARACTERS ||
          documents.length >= MAX_BLOCK_DOCUMENTS
        ) {
          return { documents, nextCursor: cursor };
        }
        const record = recordStore.decryptRow(row);
        if (record) {
          documents.push(toDocument(record));
          characterCount += record.body.length;
        }
        cursor = [row.local_date, row.created_at, row.id];
        await timeSlice.yieldIfExpired();
      }
    } while (rows.length === ROW_BATCH_SIZE);
    return { documents, nextCursor: null };
  }

  /** Stores nothing if the month was written to since `address.revision`. */
  async function storeBlock(address, block) {
    const context = getCipherContext(address);
    await database.query(
      `INSERT OR REPLACE INTO search_blocks
       SELECT month, ?, ? FROM search_months WHERE month = ? AND revision = ?`,
      [
        address.index,
        bulkCipher.encryptBlock(context, encodeJson(block)),
        address.month,
        address.revision,
      ],
    );
  }

  return {
    /** Every month with its `revision`, newest first. */
    listMonths: () =>
      database.query(
        'SELECT month, revision FROM search_months ORDER BY month DESC',
      ),

    /**
     * @param {BlockAddress} address
     * @param {unknown[] | null} cursor The previous block's `nextCursor`.
     * @returns {Promise<Block>}
     */
    async loadBlock(address, cursor, timeSlice) {
      const storedBlock = await readBlock(address);
      if (storedBlock) {
        return storedBlock;
      }
      const block = await buildBlock(address.month, cursor, timeSlice);
      await timeSlice.yieldIfExpired();
      // A full disk makes the next search slower, and must not fail this one.
      await storeBlock(address, block).catch(error =>
        logError('storeSearchBlock', error),
      );
      return block;
    },
  };
}
