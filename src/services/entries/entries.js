import { AppError } from '../../utils/AppError';
import { listMemos } from '../recording/memoTable';
import { createPreview } from '../records/previews';
import { getRecordRow } from '../records/recordStore';

const PAGE_SIZE = 30;
const LAST_DATE = '9999-12-31';
const FIRST_DATE = '0000-01-01';
const UNREADABLE_PREVIEW = {
  previewText: '',
  kind: 'text',
  durationSec: null,
  utcOffsetMinutes: 0,
  isConflictCopy: false,
};

function getMemoFields(memo) {
  if (!memo) {
    return { status: 'ready', memo: null };
  }
  const { errorCode, hasAudio, expiresAt, levels } = memo;
  const isBlocked = memo.blockedPlan !== null;
  return {
    status: memo.status === 'capturing' ? 'pending_upload' : memo.status,
    durationSec: Math.round(memo.durationMs / 1000),
    memo: { errorCode, isBlocked, hasAudio, expiresAt, levels },
  };
}

function toListItem(row, preview, memos) {
  return {
    id: row.id,
    journalId: row.journal_id,
    createdAt: row.created_at,
    localDate: row.local_date,
    isUnreadable: preview === null,
    ...(preview ?? UNREADABLE_PREVIEW),
    ...getMemoFields(memos.find(memo => memo.entryId === row.id)),
  };
}

export function createEntries({
  database,
  recordStore,
  recordDeletion,
  journals,
}) {
  /** List items for rows of the `records` table. Decrypts only previews. */
  async function toListItems(rows) {
    const memos = await listMemos(database);
    return rows.map(row =>
      toListItem(row, recordStore.decryptPreview(row), memos),
    );
  }

  /** One page, newest first. `cursor` is the previous page's `nextCursor`. */
  async function listEntries({
    journalId,
    cursor,
    startDate = FIRST_DATE,
    endDate = LAST_DATE,
  }) {
    const rows = await database.query(
      `SELECT * FROM records
       WHERE record_type = 'entry' AND journal_id = ? AND local_date >= ?
         AND (local_date, created_at, id) < (?, ?, ?)
       ORDER BY local_date DESC, created_at DESC, id DESC LIMIT ?`,
      [
        journalId,
        startDate,
        ...(cursor ?? [endDate, Number.MAX_SAFE_INTEGER, '']),
        PAGE_SIZE + 1,
      ],
    );
    const items = await toListItems(rows.slice(0, PAGE_SIZE));
    const last = items.at(-1);
    return {
      items,
      nextCursor:
        rows.length > PAGE_SIZE
          ? [last.localDate, last.createdAt, last.id]
          : null,
    };
  }

  async function getEntry(id) {
    const row = await getRecordRow(database, id);
    if (!row || row.is_deleted) {
      return null;
    }
    const record = recordStore.decryptRow(row);
    const preview = record && createPreview(record);
    return {
      ...toListItem(row, preview, await listMemos(database)),
      body: record?.body ?? '',
    };
  }

  /** The dates in the range that have entries, in one journal or in all. */
  async function listActiveDates({ journalId, startDate, endDate }) {
    const rows = await database.query(
      `SELECT DISTINCT local_date FROM records
       WHERE record_type = 'entry' AND local_date BETWEEN ? AND ?
         ${journalId ? 'AND journal_id = ?' : ''}
       ORDER BY local_date`,
      journalId ? [startDate, endDate, journalId] : [startDate, endDate],
    );
    return rows.map(row => row.local_date);
  }

  function moveEntry(id, journalId) {
    return database.runTransaction(async transaction => {
      await journals.assertWritable(transaction, journalId);
      const entry = await recordStore.getRecord(transaction, id);
      if (!entry) {
        throw new AppError('not_found', `entryId=${id} does not exist`);
      }
      await recordStore.saveRecord(transaction, { ...entry, journalId });
    });
  }

  async function deleteEntry(id) {
    await recordDeletion.deleteRecords(() => [id]);
  }

  return {
    toListItems,
    listEntries,
    getEntry,
    listActiveDates,
    moveEntry,
    deleteEntry,
  };
}
