import { JOURNAL_COLORS } from '../../constants/journalStyles';
import { MAX_JOURNAL_NAME_LENGTH } from '../../constants/limits';
import { AppError } from '../../utils/AppError';
import { truncateText } from '../../utils/text';
import { generateId } from '../crypto/ids';
import { journalFieldsSchema } from '../journals/journalFieldsSchema';
import { getArrivalTime, getLiveRow } from '../transfer/recordRows';
import { createTask } from '../transfer/task';
import { createEntryConverter } from './entryConverter';
import { createEntryMatcher } from './entryMatcher';
import { readJournalJson } from './journalJson';
import { listJournalSources } from './journalSources';

const BATCH_SIZE = 50;
/** The database holds a preview and indexes beside each entry. */
const STORED_BYTES_PER_ENTRY = 1024;
const STORED_BYTES_PER_CHARACTER = 3;
const COLORS = Object.values(JOURNAL_COLORS);

/**
 * @typedef {object} ImportPlan What an import of one file would do.
 * @property {{sourceIndex: number, name: string, icon: string, color: string, existingId?: string, newCount: number}[]} journals
 * @property {number} newCount Entries that would be added.
 * @property {number} existingCount Entries that this phone already has.
 * @property {number} emptyCount Entries without text, which are left out.
 * @property {number} unknownZoneCount New entries that take the phone's time zone.
 * @property {number} photoCount Left out, like `audioCount` and `otherCount`.
 * @property {number} audioCount
 * @property {number} otherCount Videos and PDFs.
 * @property {number} byteCount An estimate of the space that the entries need.
 */

/** Day One names each file after its journal; a Hushleaf export also has its look. */
function getJournalFields({ fileName }, metadata, sourceIndex) {
  const name = fileName
    .replace(/\.json$/i, '')
    .normalize('NFC')
    .trim();
  return (
    journalFieldsSchema.safeParse(metadata?.hushleaf).data ?? {
      name: truncateText(name, MAX_JOURNAL_NAME_LENGTH).trim() || 'Day One',
      icon: 'book-open',
      color: COLORS[sourceIndex % COLORS.length],
    }
  );
}

function countItem(plan, item, newEntry) {
  for (const [name, count] of Object.entries(item.attachments)) {
    plan[name] += count;
  }
  if (newEntry) {
    plan.newCount += 1;
    plan.unknownZoneCount += Number(!item.hasTimeZone);
    plan.byteCount +=
      STORED_BYTES_PER_ENTRY +
      STORED_BYTES_PER_CHARACTER * newEntry.body.length;
  } else {
    plan[item.hasText ? 'existingCount' : 'emptyCount'] += 1;
  }
}

export function createDayOneImport(dependencies) {
  const { database, recordStore, entryWriter, journals } = dependencies;
  const { transferFiles, files, crypto, clock } = dependencies;
  const selectNewEntry = createEntryMatcher(dependencies);

  /**
   * Resolves to the file's `sources`, and to `readSource(source, onItem)`, which
   * streams the converted entries of one. Sources are read in order.
   */
  async function openExport(file, task) {
    const sources = await listJournalSources(files, file, task);
    const convertEntry = createEntryConverter(dependencies);
    const totalSize = sources.reduce((total, { size }) => total + size, 0);
    let completedSize = 0;

    function readSource(source, onItem) {
      const { fileName } = source;
      let number = 0;
      return readJournalJson(source, async ({ entries, byteCount }) => {
        for (const value of entries) {
          await onItem(convertEntry(value, { fileName, number: ++number }));
          await task.yieldOrCancel();
        }
        completedSize += byteCount;
        task.reportProgress(completedSize, totalSize);
        await task.yieldOrCancel();
      });
    }

    return { sources, readSource };
  }

  /**
   * Reads and validates the whole of a picked `file`, and changes nothing.
   *
   * @returns {Promise<ImportPlan>}
   */
  async function planImport(file, options) {
    const { sources, readSource } = await openExport(file, createTask(options));
    const localJournals = await journals.listJournals();
    const plan = {
      journals: [],
      newCount: 0,
      existingCount: 0,
      emptyCount: 0,
      unknownZoneCount: 0,
      photoCount: 0,
      audioCount: 0,
      otherCount: 0,
      byteCount: 0,
    };
    for (const [sourceIndex, source] of sources.entries()) {
      const previousCount = plan.newCount;
      const { hasEntries, metadata } = await readSource(source, async item =>
        countItem(plan, item, await selectNewEntry(database, item)),
      );
      if (hasEntries) {
        const fields = getJournalFields(source, metadata, sourceIndex);
        const existing = localJournals.find(({ name }) => name === fields.name);
        const newCount = plan.newCount - previousCount;
        plan.journals.push({
          ...fields,
          sourceIndex,
          existingId: existing?.id,
          newCount,
        });
      }
    }
    if (plan.journals.length === 0) {
      throw new AppError('import_foreign', 'No JSON file has an entries array');
    }
    return plan;
  }

  async function saveJournalIfAbsent(transaction, journal) {
    if (!(await getLiveRow(transaction, journal.id))) {
      const createdAt = await getArrivalTime(transaction, clock.now());
      await recordStore.saveRecord(transaction, { ...journal, createdAt });
    }
  }

  /** Creates the journal with its first entries, so that none arrives empty. */
  function saveBatch(items, journal, task) {
    return database.runTransaction(async transaction => {
      let savedCount = 0;
      for (const item of items) {
        const entry = await selectNewEntry(transaction, item);
        if (entry) {
          await entryWriter.saveEntry(transaction, {
            ...entry,
            journalId: journal.id,
          });
          savedCount += 1;
        }
        await task.yieldOrCancel();
      }
      if (savedCount > 0) {
        await saveJournalIfAbsent(transaction, journal);
      }
      return savedCount;
    });
  }

  /**
   * Adds the entries that `planImport(file)` found. What a cancelled run has
   * added stays, and the next run adds the rest. Resolves to `{entryCount}`.
   */
  async function importEntries({ file, plan }, options) {
    await transferFiles.assertFreeSpace(plan.byteCount);
    const task = createTask(options);
    const { sources, readSource } = await openExport(file, task);
    let entryCount = 0;
    for (const target of plan.journals) {
      const { sourceIndex, existingId, name, icon, color } = target;
      const id = existingId ?? generateId(crypto);
      const journal = { id, recordType: 'journal', name, icon, color };
      const batch = [];
      const flushBatch = async () => {
        entryCount += await saveBatch(batch.splice(0), journal, task);
      };
      await readSource(sources[sourceIndex], async item => {
        if (batch.push(item) === BATCH_SIZE) {
          await flushBatch();
        }
      });
      await flushBatch();
    }
    return { entryCount };
  }

  return { planImport, importEntries };
}
