import { createSignedInPhone } from '../../../../dev/testing/phone';

async function createDowngradedPhone() {
  const phone = await createSignedInPhone({ plan: 'pro' });
  const oldest = await phone.createJournal('Oldest');
  phone.clock.advance(1);
  const newest = await phone.createJournal('Newest');
  phone.api.plan = 'free';
  await phone.services.account.refresh();
  return { phone, oldest, newest };
}

test('lists a new journal with no entries', async () => {
  const phone = await createSignedInPhone();
  await phone.createJournal('  Work ');
  expect(await phone.services.journals.listJournals()).toMatchObject([
    { name: 'Work', entryCount: 0 },
  ]);
});

test.each([
  [' ', 'journal_name_empty'],
  ['x'.repeat(41), 'journal_name_too_long'],
])('refuses the name "%s"', async (name, code) => {
  const phone = await createSignedInPhone();
  await expect(phone.createJournal(name)).rejects.toMatchObject({ code });
});

test('accepts a name of 40 astral characters', async () => {
  const phone = await createSignedInPhone();
  await expect(phone.createJournal('🌿'.repeat(40))).resolves.toMatchObject({
    version: 1,
  });
});

test('creates one of two simultaneous journals on Free', async () => {
  const phone = await createSignedInPhone();
  const results = await Promise.allSettled([
    phone.createJournal('A'),
    phone.createJournal('B'),
  ]);
  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'journal_limit' } },
  ]);
});

test('keeps the oldest journal writable after a downgrade', async () => {
  const { phone } = await createDowngradedPhone();
  expect(await phone.services.journals.listJournals()).toMatchObject([
    { name: 'Oldest', isReadOnly: false },
    { name: 'Newest', isReadOnly: true },
  ]);
});

test('refuses to move an entry into a read-only journal', async () => {
  const { phone, oldest, newest } = await createDowngradedPhone();
  const entry = await phone.writeEntry(oldest.id, 'Text');
  await expect(
    phone.services.entries.moveEntry(entry.id, newest.id),
  ).rejects.toMatchObject({ code: 'journal_read_only' });
});

test('counts entries through moves and deletes', async () => {
  const { phone, oldest, newest } = await createDowngradedPhone();
  const [moved, deleted] = await Promise.all(
    ['a', 'b', 'c'].map(body => phone.writeEntry(newest.id, body)),
  );
  await phone.services.entries.moveEntry(moved.id, oldest.id);
  await phone.services.entries.deleteEntry(deleted.id);
  expect(await phone.services.journals.listJournals()).toMatchObject([
    { entryCount: 1 },
    { entryCount: 1 },
  ]);
});

test('deletes every entry of a deleted journal', async () => {
  const phone = await createSignedInPhone();
  const { id } = await phone.createJournal();
  await Promise.all(
    Array.from({ length: 120 }, () => phone.writeEntry(id, 'Text')),
  );
  await phone.services.journals.deleteJournal(id);
  expect(
    await phone.services.database.query(
      'SELECT id FROM records WHERE NOT is_deleted',
    ),
  ).toEqual([]);
});

test('deletes the audio of a deleted journal', async () => {
  const phone = await createSignedInPhone();
  const { id } = await phone.createJournal();
  phone.adapters.network.setOnline(false);
  await phone.recordMemo(id);
  await phone.services.journals.deleteJournal(id);
  expect(phone.listLooseFiles()).toEqual([]);
});
