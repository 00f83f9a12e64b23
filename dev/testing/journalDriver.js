import { getPeriod } from '../../src/services/summaries/periods';
import { createSignedInPhone } from './phone';

/** The fields that date an entry at noon UTC on `localDate`. */
const getDateFields = localDate => ({
  localDate,
  createdAt: Date.parse(`${localDate}T12:00:00Z`),
  utcOffsetMinutes: 0,
});

/** Makes the fake server answer with the start of each text, and count the quota. */
export function scriptSummaryReplies({ api }) {
  api.setHandler('POST /summaries', ({ body }) => {
    api.usage.summaries += 1;
    const openings = body.texts.map(text => text.slice(0, 100));
    return { data: { body: `About: ${openings.join(' + ')}`, language: 'en' } };
  });
}

/** Short forms of the service calls on one journal of `phone`. */
export function createJournalDriver(phone, journalId) {
  return {
    phone,
    journalId,
    writeEntry: (localDate, body, fields) =>
      phone.writeEntry(journalId, body, {
        ...getDateFields(localDate),
        ...fields,
      }),

    /** Saves `record` again with `changes`, as an edit does. */
    updateRecord: (record, changes) =>
      phone.services.database.runTransaction(transaction =>
        phone.services.recordStore.saveRecord(transaction, {
          ...record,
          ...changes,
        }),
      ),

    damageRecord: id =>
      phone.services.database.query(
        'UPDATE records SET ciphertext = zeroblob(64) WHERE id = ?',
        [id],
      ),

    summarize: (level, localDate, sourceType) =>
      phone.services.summarizer.generateSummary({
        journalId,
        period: getPeriod(level, localDate),
        sourceType,
      }),

    getSummary: id => phone.services.summaries.getSummary(id),
  };
}

/** A driver of an empty journal, on a phone whose fake server summarizes. */
export async function openTestJournal(phoneOptions) {
  const phone = await createSignedInPhone({ plan: 'pro', ...phoneOptions });
  scriptSummaryReplies(phone);
  return createJournalDriver(phone, (await phone.createJournal()).id);
}

/** Moves every record to a new master key, as linking does. */
export async function replaceMasterKey({
  crypto,
  database,
  keyring,
  recordStore,
}) {
  const { keyId: previousKeyId } = keyring.getActiveKey();
  await keyring.addKey(crypto.generateRandomBytes(32));
  await database.runTransaction(async transaction => {
    for (const row of await transaction.query('SELECT * FROM records')) {
      await recordStore.storeRecord(transaction, recordStore.decryptRow(row));
    }
  });
  await keyring.removeKey(previousKeyId);
}
