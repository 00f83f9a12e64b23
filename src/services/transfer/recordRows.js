import { getRecordRow } from '../records/recordStore';

const PAGE_SIZE = 50;

export const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Null for an absent or deleted record. */
export async function getLiveRow(executor, id) {
  const row = await getRecordRow(executor, id);
  return row?.is_deleted === 0 ? row : null;
}

async function* iteratePages(readPage) {
  let rows = await readPage();
  while (rows.length > 0) {
    yield* rows;
    rows = await readPage(rows.at(-1));
  }
}

/** The entry rows of one journal in a range, oldest first, a page in memory at a time. */
export function iterateEntryRows(database, journalId, range = ALL_DATES) {
  return iteratePages(lastRow =>
    database.query(
      `SELECT * FROM records
       WHERE record_type = 'entry' AND journal_id = ? AND local_date <= ?
         AND (local_date, created_at, id) > (?, ?, ?)
       ORDER BY local_date, created_at, id LIMIT ${PAGE_SIZE}`,
      [
        journalId,
        range.endDate,
        lastRow?.local_date ?? range.startDate,
        lastRow?.created_at ?? Number.MIN_SAFE_INTEGER,
        lastRow?.id ?? '',
      ],
    ),
  );
}

/**
 * The live entries, or the summaries of `level`, of all journals. No edit or
 * move changes the order, so none makes a row appear twice or not at all.
 */
export function iterateDatedRows(database, { recordType, level = null }) {
  return iteratePages(lastRow =>
    database.query(
      `SELECT rowid AS row_id, *, id IN (SELECT entry_id FROM memos) AS has_memo
       FROM records
       WHERE record_type = ? AND level IS ? AND (local_date, rowid) > (?, ?)
       ORDER BY local_date, rowid LIMIT ${PAGE_SIZE}`,
      [recordType, level, lastRow?.local_date ?? '', lastRow?.row_id ?? 0],
    ),
  );
}

/**
 * The `createdAt` that puts an arriving journal after those on this phone. The
 * oldest journals are the writable ones, so it cannot make another read-only.
 */
export async function getArrivalTime(executor, createdAt) {
  const [{ newest }] = await executor.query(
    "SELECT max(created_at) AS newest FROM records WHERE record_type = 'journal'",
  );
  return newest === null ? createdAt : Math.max(createdAt, newest + 1);
}
