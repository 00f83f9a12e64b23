import { createTimeSlice } from '../../utils/createTimeSlice';
import { createPreview } from '../records/previews';
import { getRecordRow } from '../records/recordStore';
import { LEVELS } from './periods';
import {
  IS_CURRENT_SUMMARY_SQL,
  getRowPeriod,
  listOverlappingRows,
  listPeriodRows,
} from './summaryRows';

const PAGE_SIZE = 20;
const GROUP_SIZE = 3;
const LAST_DATE = '9999-12-31';

/** Reads and deletes stored summaries. */
export function createSummaries({
  database,
  recordStore,
  recordDeletion,
  entries,
  summarySources,
}) {
  async function toSummary(row, timeSlice) {
    const record = recordStore.decryptRow(row);
    const summary = {
      body: '',
      sourceIds: [],
      ...record,
      id: row.id,
      journalId: row.journal_id,
      period: getRowPeriod(row),
      previewText: record ? createPreview(record).previewText : '',
      isUnreadable: record === null,
    };
    const isOutOfDate =
      record !== null && (await summarySources.isOutOfDate(summary, timeSlice));
    return { ...summary, isOutOfDate };
  }

  async function toSummaries(rows) {
    const timeSlice = createTimeSlice();
    const summaries = [];
    for (const row of rows) {
      summaries.push(await toSummary(row, timeSlice));
      await timeSlice.yieldIfExpired();
    }
    return summaries;
  }

  /** One page, newest first. `cursor` is the previous page's `nextCursor`. */
  async function listSummaries({
    journalId,
    level,
    cursor = LAST_DATE,
    pageSize = PAGE_SIZE,
  }) {
    const rows = await database.query(
      `SELECT * FROM records
       WHERE record_type = 'summary' AND journal_id = ? AND level = ?
         AND local_date <= ? AND ${IS_CURRENT_SUMMARY_SQL}
       ORDER BY local_date DESC LIMIT ?`,
      [journalId, level, cursor, pageSize + 1],
    );
    return {
      items: await toSummaries(rows.slice(0, pageSize)),
      nextCursor: rows[pageSize]?.local_date ?? null,
    };
  }

  /** Each level that has summaries, monthly first, with its newest ones. */
  async function listSummaryGroups(journalId) {
    const rows = await database.query(
      `SELECT level, count(DISTINCT local_date) AS summary_count FROM records
       WHERE record_type = 'summary' AND journal_id = ? GROUP BY level`,
      [journalId],
    );
    const groups = [];
    for (const { level, summary_count: totalCount } of rows) {
      const { items } = await listSummaries({
        journalId,
        level,
        pageSize: GROUP_SIZE,
      });
      groups.push({ level, totalCount, items });
    }
    return groups.sort(
      (a, b) => LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level),
    );
  }

  /** The summaries of the day, week and month of `localDate`, in that order. */
  async function listSummariesOnDate(journalId, localDate) {
    const range = { startDate: localDate, endDate: localDate };
    const rowLists = await Promise.all(
      LEVELS.map(level =>
        listOverlappingRows(database, journalId, level, range),
      ),
    );
    return toSummaries(rowLists.flat());
  }

  /** The summarized periods of `level` that overlap `range`. Decrypts nothing. */
  async function listSummarizedPeriods(journalId, level, range) {
    const rows = await listOverlappingRows(database, journalId, level, range);
    return rows.map(getRowPeriod);
  }

  /** The sources that still exist, oldest first: entry list items or summaries. */
  async function listStoredSources({ sourceIds, sourceType }) {
    const rows = await database.query(
      `SELECT records.* FROM json_each(?) AS source
       JOIN records ON records.id = source.value
       WHERE NOT is_deleted ORDER BY source.key`,
      [JSON.stringify(sourceIds)],
    );
    return sourceType === 'summaries'
      ? toSummaries(rows)
      : entries.toListItems(rows);
  }

  /** The summary with its `sources`; null if it is deleted. */
  async function getSummary(id) {
    const row = await getRecordRow(database, id);
    if (!row || row.is_deleted) {
      return null;
    }
    const [summary] = await toSummaries([row]);
    const sources = await listStoredSources(summary);
    const deletedSourceCount = summary.sourceIds.length - sources.length;
    return { ...summary, sources, deletedSourceCount };
  }

  async function deleteSummary({ journalId, period }) {
    await recordDeletion.deleteRecords(async transaction => {
      const rows = await listPeriodRows(transaction, journalId, period);
      return rows.map(row => row.id);
    });
  }

  return {
    toSummaries,
    listSummaries,
    listSummaryGroups,
    listSummariesOnDate,
    listSummarizedPeriods,
    getSummary,
    deleteSummary,
  };
}
