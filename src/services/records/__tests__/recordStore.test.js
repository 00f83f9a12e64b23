import { createSignedInPhone } from '../../../../dev/testing/phone';
import { getRecordRow, toEnvelope } from '../recordStore';

let phone, journal, entry, database, recordStore, entries;

beforeEach(async () => {
  phone = await createSignedInPhone();
  ({ database, recordStore, entries } = phone.services);
  journal = await phone.createJournal('MARKER-NAME');
  entry = await phone.writeEntry(journal.id, 'MARKER-BODY', { futureField: 7 });
});

const corruptColumn = column =>
  database.query(`UPDATE records SET ${column} = randomblob(80) WHERE id = ?`, [
    entry.id,
  ]);

test('stores no name or body in readable form', () => {
  expect(phone.readStoredBytes().includes('MARKER')).toBe(false);
});

test('leaves no trace of a deleted ciphertext on disk', async () => {
  const { ciphertext } = await getRecordRow(database, entry.id);
  await entries.deleteEntry(entry.id);
  expect(phone.readStoredBytes().includes(Buffer.from(ciphertext))).toBe(false);
});

test.each([{ id: 'other' }, { recordType: 'summary' }, { version: 2 }])(
  'rejects a ciphertext relabeled with %j',
  async label => {
    const envelope = toEnvelope(await getRecordRow(database, entry.id));
    expect(recordStore.decryptEnvelope({ ...envelope, ...label })).toBeNull();
  },
);

test('keeps unknown fields through an edit', async () => {
  const draft = phone.services.drafts.openDraft({
    entry: await entries.getEntry(entry.id),
  });
  draft.setBody('Edited');
  await draft.close();
  expect(await recordStore.getRecord(database, entry.id)).toMatchObject({
    body: 'Edited',
    futureField: 7,
  });
});

test('reads the record when only its preview is damaged', async () => {
  await corruptColumn('preview');
  expect(await phone.listEntries(journal.id)).toMatchObject([
    { previewText: 'MARKER-BODY' },
  ]);
});

describe('a record that fails authentication', () => {
  beforeEach(() => corruptColumn('ciphertext'));

  test('is listed as unreadable beside the others', async () => {
    phone.clock.advance(1);
    await phone.writeEntry(journal.id, 'Intact');
    expect(await phone.listEntries(journal.id)).toMatchObject([
      { previewText: 'Intact', isUnreadable: false },
      { id: entry.id, isUnreadable: true },
    ]);
  });

  test('is not rewritten by a move', async () => {
    await expect(entries.moveEntry(entry.id, journal.id)).rejects.toMatchObject(
      { code: 'record_unreadable' },
    );
  });

  test('leaves no tombstone when it is deleted', async () => {
    await entries.deleteEntry(entry.id);
    expect(await getRecordRow(database, entry.id)).toBeNull();
  });
});
