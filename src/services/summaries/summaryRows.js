import { getPeriod } from './periods';

/**
 * A summary's id depends on the master key, so linking or a restore can leave
 * two rows for one period. This condition keeps the same one on every phone.
 */
export const IS_CURRENT_SUMMARY_SQL = `NOT EXISTS (
  SELECT 1 FROM records AS newer
  WHERE newer.record_type = 'summary' AND newer.journal_id = records.journal_id
    AND newer.local_date = records.local_date AND newer.level = records.level
    AND (newer.created_at, newer.id) > (records.created_at, records.id))`;

export const getRowPeriod = row => getPeriod(row.level, row.local_date);

/** Every row of one period, the current one first. */
export function listPeriodRows(executor, journalId, { level, startDate }) {
  return executor.query(
    `SELECT * FROM records
     WHERE record_type = 'summary' AND journal_id = ? AND local_date = ? AND level = ?
     ORDER BY created_at DESC, id DESC`,
    [journalId, startDate, level],
  );
}

/** The current summaries of `level` that overlap the range, oldest first. */
export function listOverlappingRows(executor, journalId, level, range) {
  return executor.query(
    `SELECT * FROM records
     WHERE record_type = 'summary' AND journal_id = ? AND level = ?
       AND local_date BETWEEN ? AND ? AND ${IS_CURRENT_SUMMARY_SQL}
     ORDER BY local_date`,
    [
      journalId,
      level,
      getPeriod(level, range.startDate).startDate,
      range.endDate,
    ],
  );
}
