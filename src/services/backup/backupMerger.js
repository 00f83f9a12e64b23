import { listPeriodRows } from '../summaries/summaryRows';
import { getArrivalTime, getLiveRow } from '../transfer/recordRows';

/**
 * True if `record` was written over the content of `ancestor`. Unlike sync's
 * `isDescendant`, it ignores that a restore added its phone to either vector.
 */
function isLaterEdit(record, ancestor) {
  const { version, writerVersions } = ancestor;
  return (
    record.version > version &&
    Object.keys(writerVersions).some(
      writerId =>
        writerVersions[writerId] === version &&
        record.writerVersions[writerId] >= version,
    )
  );
}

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

  const isSameJournal = (first, second) =>
    ['name', 'icon', 'color'].every(field => first[field] === second[field]);

  async function mergeJournal(transaction, journal) {
    const row = await getLiveRow(transaction, journal.id);
    const local = row && recordStore.decryptRow(row);
    const isOutdated =
      local && isLaterEdit(journal, local) && !isSameJournal(journal, local);
    if (row && !isOutdated) {
      return 'unchanged';
    }
    const createdAt =
      local?.createdAt ??
      (await getArrivalTime(transaction, journal.createdAt));
    await recordStore.saveRecord(
      transaction,
      { ...journal, createdAt },
      journal,
    );
    return row ? 'updated' : 'added';
  }

  // The entry keeps its version, so a later edit on a linked phone still wins.
  // Its vector gains this phone, so no earlier deletion applies to it.
  async function saveEntry(transaction, entry) {
    await journals.restoreJournalIfAbsent(transaction, entry.journalId);
    await recordStore.saveRecord(transaction, entry, {
      version: entry.version - 1,
      writerVersions: entry.writerVersions,
    });
  }

  async function mergeEntry(transaction, entry) {
    const row = await getLiveRow(transaction, entry.id);
    if (!row) {
      await saveEntry(transaction, entry);
      return 'added';
    }
    const local = recordStore.decryptRow(row);
    if (local && local.body !== entry.body && isLaterEdit(entry, local)) {
      await saveEntry(transaction, entry);
      return 'updated';
    }
    if (
      local &&
      (local.body.includes(entry.body) || isLaterEdit(local, entry))
    ) {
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
