const ORPHANED_JOURNALS_SQL = `
  SELECT id FROM records AS journal
  WHERE record_type = 'journal' AND is_deleted AND EXISTS (
    SELECT 1 FROM records
    WHERE record_type IN ('entry', 'summary') AND journal_id = journal.id)
  UNION
  SELECT journal_id FROM entry_counts
  WHERE entry_count > 0 AND journal_id NOT IN (SELECT id FROM records)`;

/** Brings back a journal that one device deleted while another wrote in it. */
export function createJournalRecovery({ recordStore, journals }) {
  async function restoreJournal(transaction, id) {
    const [row] = await transaction.query(
      'SELECT * FROM deleted_journals WHERE id = ?',
      [id],
    );
    const lastVersion = row && recordStore.decryptRow(row);
    if (lastVersion) {
      await recordStore.saveRecord(transaction, lastVersion);
      return;
    }
    await journals.restoreJournalIfAbsent(transaction, id);
    // Backdated, so that it loses a conflict with the journal's real name.
    const placeholder = await recordStore.getRecord(transaction, id);
    await recordStore.storeRecord(transaction, {
      ...placeholder,
      updatedAt: 0,
    });
  }

  return {
    /** Only after the last page: a later page may move or delete the contents. */
    async restoreOrphanedJournals(transaction) {
      for (const { id } of await transaction.query(ORPHANED_JOURNALS_SQL)) {
        await restoreJournal(transaction, id);
      }
      await transaction.query(
        `DELETE FROM deleted_journals WHERE 'synced' =
           (SELECT state FROM sync_records WHERE id = deleted_journals.id)`,
      );
    },
  };
}
