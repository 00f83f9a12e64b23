import { JOURNAL_COLORS } from '../../constants/journalStyles';
import { AppError } from '../../utils/AppError';
import { createTimeSlice } from '../../utils/createTimeSlice';
import { generateId } from '../crypto/ids';
import { getRecordRow } from '../records/recordStore';
import { journalFieldsSchema } from './journalFieldsSchema';

const DELETE_BATCH_SIZE = 100;
const NEUTRAL_STYLE = { icon: 'book-open', color: JOURNAL_COLORS.slate };

function parseFields(fields) {
  const result = journalFieldsSchema.safeParse(fields);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new AppError(issue.message, `Journal field ${issue.path} is invalid`);
  }
  return result.data;
}

/** Oldest first, the order in which journals count toward the plan's limit. */
function listJournalRows(executor) {
  return executor.query(`
    SELECT records.*, coalesce(entry_count, 0) AS entry_count
    FROM records LEFT JOIN entry_counts ON entry_counts.journal_id = id
    WHERE record_type = 'journal' AND NOT is_deleted
    ORDER BY created_at, id`);
}

export function createJournals({
  database,
  recordStore,
  account,
  recordDeletion,
  i18n,
  crypto,
  clock,
}) {
  const getJournalLimit = () => account.getLimits().journalCount ?? Infinity;

  async function listJournals() {
    const rows = await listJournalRows(database);
    return rows.map((row, index) => {
      const record = recordStore.decryptRow(row);
      const { name, icon, color } = record ?? { name: '', ...NEUTRAL_STYLE };
      return {
        id: row.id,
        name,
        icon,
        color,
        entryCount: row.entry_count,
        isReadOnly: index >= getJournalLimit(),
        isUnreadable: record === null,
      };
    });
  }

  async function canCreateJournal(executor = database) {
    return (await listJournalRows(executor)).length < getJournalLimit();
  }

  async function assertWritable(executor, id) {
    const index = (await listJournalRows(executor)).findIndex(
      row => row.id === id,
    );
    if (index === -1) {
      throw new AppError('not_found', `journalId=${id} does not exist`);
    }
    if (index >= getJournalLimit()) {
      throw new AppError('journal_read_only', `journalId=${id} is read-only`);
    }
  }

  const saveNewJournal = (transaction, fields) =>
    recordStore.saveRecord(transaction, {
      ...fields,
      recordType: 'journal',
      createdAt: clock.now(),
    });

  function createJournal(fields) {
    return database.runTransaction(async transaction => {
      const journal = { ...parseFields(fields), id: generateId(crypto) };
      if (!(await canCreateJournal(transaction))) {
        throw new AppError(
          'journal_limit',
          `The plan allows journalCount=${getJournalLimit()}`,
        );
      }
      return saveNewJournal(transaction, journal);
    });
  }

  function updateJournal(id, fields) {
    return database.runTransaction(async transaction => {
      await assertWritable(transaction, id);
      const journal = await recordStore.getRecord(transaction, id);
      return recordStore.saveRecord(transaction, {
        ...journal,
        ...parseFields(fields),
      });
    });
  }

  /** Gives text that outlived its journal a place to appear. */
  async function restoreJournalIfAbsent(transaction, id) {
    const row = await getRecordRow(transaction, id);
    if (!row || row.is_deleted) {
      const name = i18n.t('journals:recoveredName');
      await saveNewJournal(transaction, { id, name, ...NEUTRAL_STYLE });
    }
  }

  /** Deletes the journal last, so an interruption leaves no hidden entries. */
  async function deleteJournal(id) {
    const timeSlice = createTimeSlice();
    let deletedIds;
    do {
      deletedIds = await recordDeletion.deleteRecords(async transaction => {
        const rows = await transaction.query(
          `SELECT id FROM records
           WHERE record_type IN ('entry', 'summary') AND journal_id = ? LIMIT ?`,
          [id, DELETE_BATCH_SIZE],
        );
        return rows.length > 0 ? rows.map(row => row.id) : [id];
      });
      await timeSlice.yieldIfExpired();
    } while (!deletedIds.includes(id));
  }

  return {
    listJournals,
    canCreateJournal: () => canCreateJournal(),
    assertWritable,
    createJournal,
    updateJournal,
    restoreJournalIfAbsent,
    deleteJournal,
  };
}
