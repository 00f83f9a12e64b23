import { getRecordRow } from '../records/recordStore';
import { getRowHistory, isDescendant } from '../records/writerVersions';
import { listPeriodRows } from '../summaries/summaryRows';
import { markRestored } from '../sync/syncTable';
import { getArrivalTime, getLiveRow } from '../transfer/recordRows';
import { createRestoration, hasSeenText } from './textHistory';

const isSameJournal = (first, second) =>
  ['name', 'icon', 'color'].every(field => first[field] === second[field]);

/**
 * Merges the records of one backup, in the file's order, into this phone's.
 * Each merge resolves to 'added', 'updated', 'copied' or 'unchanged'.
 */
export function createBackupMerger({
  recordStore,
  entryWriter,
  journals,
  keyring,
}) {
  /** From a summary's id in the backup to its id under this phone's key. */
  const summaryIds = new Map();

  /**
   * Keeps the record's own history where it can, so that a later edit on a
   * linked phone simply replaces it. Over a tombstone it needs a new version.
   */
  async function writeRecord(transaction, record) {
    const row = await getRecordRow(transaction, record.id);
    if (!row || isDescendant(record, getRowHistory(row))) {
      await recordStore.storeRecord(transaction, record);
      await markRestored(transaction, record.id);
      return;
    }
    const version = Math.max(row.version, record.version) + 1;
    const restoration = createRestoration(record, version);
    await recordStore.saveRecord(
      transaction,
      { ...record, restoration },
      record,
    );
  }

  async function mergeJournal(transaction, journal) {
    const row = await getLiveRow(transaction, journal.id);
    const local = row && recordStore.decryptRow(row);
    const isOutdated =
      local && !isSameJournal(journal, local) && hasSeenText(journal, local);
    if (row && !isOutdated) {
      return 'unchanged';
    }
    const createdAt =
      local?.createdAt ??
      (await getArrivalTime(transaction, journal.createdAt));
    await writeRecord(transaction, { ...journal, createdAt });
    return row ? 'updated' : 'added';
  }

  async function mergeEntry(transaction, entry) {
    const row = await getLiveRow(transaction, entry.id);
    const local = row && recordStore.decryptRow(row);
    if (local && (local.body === entry.body || hasSeenText(local, entry))) {
      return 'unchanged';
    }
    if (!row || (local && hasSeenText(entry, local))) {
      await journals.restoreJournalIfAbsent(transaction, entry.journalId);
      await writeRecord(transaction, entry);
      return row ? 'updated' : 'added';
    }
    if (local?.body.includes(entry.body)) {
      return 'unchanged';
    }
    // Both sides changed the text, or this phone's version is unreadable.
    const copy = { ...entry, journalId: row.journal_id };
    const isCopied = await entryWriter.saveConflictCopy(transaction, copy);
    return isCopied ? 'copied' : 'unchanged';
  }

  async function mergeSummary(transaction, summary) {
    const { journalId, level, periodStart: startDate } = summary;
    const [row] = await listPeriodRows(transaction, journalId, {
      level,
      startDate,
    });
    const id =
      row?.id ?? keyring.deriveId('summary', journalId, level, startDate);
    summaryIds.set(summary.id, id);
    if (
      row &&
      (row.created_at >= summary.createdAt || !recordStore.isReadable(row))
    ) {
      return 'unchanged';
    }
    const sourceIds = summary.sourceIds.map(
      sourceId => summaryIds.get(sourceId) ?? sourceId,
    );
    await journals.restoreJournalIfAbsent(transaction, journalId);
    await recordStore.saveRecord(
      transaction,
      { ...summary, id, sourceIds },
      summary,
    );
    return row ? 'updated' : 'added';
  }

  const mergers = {
    journal: mergeJournal,
    entry: mergeEntry,
    summary: mergeSummary,
  };

  return {
    mergeRecord: (transaction, record) =>
      mergers[record.recordType](transaction, record),
  };
}
