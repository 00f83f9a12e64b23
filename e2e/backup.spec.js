const path = require('node:path');
const { expect, test } = require('./fixtures');
const { openBackup, removeKeys, restoreBackup } = require('./support/backup');
const { openNewJournal, recordSpeech } = require('./support/journal');

const DAY_ONE_PATH = path.join(
  __dirname,
  '../src/services/dayOne/__tests__/fixtures/zip64.zip',
);

const BODIES_BY_JOURNAL = {
  Mornings: 'Up before six.\n\n  “Quiet” house, *strong* tea \\ no phone 👩‍👩‍👧',
  Mañanas: '¿Y si mañana llueve? ¡Qué más da!',
  'Carnet d’été': 'Déjà l’été : œufs à la coque, ça me va.',
  Дневник: 'Ёлка ещё стоит, а за окном уже капель.',
  Щоденник: 'Ґанок, п’ять яблунь і її усмішка.',
  บันทึกประจำวัน: 'วันนี้อากาศดี\u200Bได้กินข้าวเช้ากับแม่',
  日记本: '今天很好，傍晚沿着河走了很久。𠮷',
};

async function writeJournals(phone) {
  await phone.signIn({ plan: 'pro' });
  for (const [name, body] of Object.entries(BODIES_BY_JOURNAL)) {
    const journal = await phone.createJournal({ name });
    await phone.controls.writeEntries(journal.id, [
      { body, createdAt: '2025-05-26T20:00:00.123Z' },
      { body: body.repeat(40), durationSec: 42 },
    ]);
  }
}

/** Every journal with its entries, as the screens receive them. */
function readJournals(phone) {
  return phone.page.evaluate(async () => {
    const { journals, entries } = window.preview.services;
    const result = [];
    for (const { id, name, icon, color } of await journals.listJournals()) {
      const { items } = await entries.listEntries({ journalId: id });
      const contents = await Promise.all(
        items.map(item => entries.getEntry(item.id)),
      );
      const withoutJournal = contents.map(entry => ({
        ...entry,
        journalId: null,
      }));
      result.push({ name, icon, color, entries: withoutJournal });
    }
    return result;
  });
}

/** From Journals. Resolves to the saved file and its code. */
async function createBackup(phone) {
  await phone.tapButton('Settings');
  await phone.tapButton('Backup');
  await phone.tapButton('Copy code');
  await phone.page
    .getByRole('switch', { name: 'I’ve saved this code' })
    .click();
  await phone.tapButton('Create backup');
  const file = await phone.saveSharedFile();
  await expect(phone.getText('Backup saved')).toBeVisible();
  return {
    ...file,
    code: (await phone.controls.getSystemState()).clipboardText,
  };
}

async function importFile(phone, file) {
  await phone.tapButton('Settings');
  await phone.tapButton('Import from Day One');
  await phone.pickFile(phone.getButton('Choose file'), file);
  await phone.tapButton('Import');
  await phone.tapButton('Done');
}

test('moves journals in all seven languages to a fresh install unchanged', async ({
  openPhone,
}) => {
  const oldPhone = await openPhone({ name: 'a', timeZone: 'Pacific/Auckland' });
  await writeJournals(oldPhone);
  const backup = await createBackup(oldPhone);
  const newPhone = await openPhone({
    name: 'b',
    timeZone: 'America/Los_Angeles',
  });
  await newPhone.signIn();

  await restoreBackup(newPhone, backup);

  const journals = await readJournals(newPhone);
  expect(journals).toEqual(await readJournals(oldPhone));
  expect(journals.map(({ name, entries }) => [name, entries[1].body])).toEqual(
    Object.entries(BODIES_BY_JOURNAL),
  );
  await expect(newPhone.getButton(/^Щоденник, /)).toBeVisible();
  for (const phone of [oldPhone, newPhone]) {
    expect(await phone.controls.listFilePaths()).toEqual([]);
  }
});

test('transcribes on the new phone a recording that the old one never sent', async ({
  openPhone,
}) => {
  const oldPhone = await openPhone({ name: 'a' });
  await openNewJournal(oldPhone);
  await oldPhone.controls.setConditions({ isOnline: false });
  await recordSpeech(oldPhone);
  await expect(oldPhone.getText('Pending upload')).toBeVisible();
  await oldPhone.tapButton('Back');
  const backup = await createBackup(oldPhone);
  const newPhone = await openPhone({ name: 'b' });
  await newPhone.signIn();

  await restoreBackup(newPhone, backup);

  await newPhone.tapButton(/^Work, /);
  await expect(newPhone.getText(/go forward/i)).toBeVisible({
    timeout: 90_000,
  });
});

test('restores from the key missing state', async ({ openPhone }) => {
  const phone = await openPhone();
  await writeJournals(phone);
  const journals = await readJournals(phone);
  const backup = await createBackup(phone);
  await removeKeys(phone);

  await phone.tapButton('Restore from a backup');
  await openBackup(phone, backup);
  await phone.tapButton('Restore');
  await phone.tapButton('Erase and restore');
  await phone.tapButton('Done');
  await phone.signIn();

  await expect(phone.getButton(/^Mornings, /)).toBeVisible();
  expect(await readJournals(phone)).toEqual(journals);
  expect(await phone.controls.listFilePaths()).toEqual([]);
});

test('imports a Day One archive under the dates of its own time zones', async ({
  openPhone,
}) => {
  const phone = await openPhone({ timeZone: 'America/Los_Angeles' });
  await phone.signIn();

  await importFile(phone, DAY_ONE_PATH);

  await phone.tapButton(/^Journal, /);
  await expect(
    phone.getText(/Harbour walk Cold wind \(again\)\./),
  ).toBeVisible();
  await expect(phone.getText('May 27, 8:00 AM')).toBeVisible();
});

test('moves journals through the unencrypted export unchanged', async ({
  openPhone,
}) => {
  const oldPhone = await openPhone({ name: 'a', timeZone: 'Asia/Kathmandu' });
  await writeJournals(oldPhone);
  await oldPhone.tapButton('Settings');
  await oldPhone.tapButton('Export as JSON');
  await oldPhone.tapButton('Export without encryption');
  const { name, bytes } = await oldPhone.saveSharedFile();
  const newPhone = await openPhone({ name: 'b' });
  await newPhone.signIn();

  await importFile(newPhone, {
    name,
    mimeType: 'application/zip',
    buffer: bytes,
  });

  expect(await readJournals(newPhone)).toEqual(await readJournals(oldPhone));
});
