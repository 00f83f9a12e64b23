import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  damageRecord,
  getSharedFile,
  importFile,
  listRecords,
} from '../../../../dev/testing/transfer';
import { toLocalDate } from '../../../utils/localDate';

let phone;
let journal;

beforeEach(async () => {
  phone = await createSignedInPhone({ plan: 'pro' });
  journal = await phone.createJournal('Work/Life');
});

async function exportArchive() {
  await phone.services.dayOneExport.exportJournals();
  return { name: 'Hushleaf.zip', bytes: getSharedFile(phone).bytes };
}

test('writes the fields that Day One reads', async () => {
  await phone.writeEntry(journal.id, '2 * 3', {
    createdAt: Date.parse('2025-05-26T20:00:00.250Z'),
    utcOffsetMinutes: 720,
  });

  const members = unzipSync((await exportArchive()).bytes);

  expect(JSON.parse(strFromU8(members['Work Life.json']))).toMatchObject({
    metadata: { version: '1.0' },
    entries: [
      {
        uuid: expect.stringMatching(/^[0-9A-F]{32}$/),
        creationDate: '2025-05-26T20:00:00Z',
        timeZone: 'Etc/GMT-12',
        text: '2 \\* 3',
      },
    ],
  });
});

test('gives journals of the same name their own files', async () => {
  await phone.clock.advance(1);
  await phone.createJournal('work:life');
  const members = unzipSync((await exportArchive()).bytes);
  expect(Object.keys(members)).toEqual(['Work Life.json', 'work life 2.json']);
});

test('is imported on another phone with any text, time and offset unchanged', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.constantFrom(
      '\\',
      '\r\n',
      '# ',
      '**',
      ' ',
      'a\uFEFF',
      '![](dayone-moment://A)',
    ),
  );
  const fields = fc.record({
    body: fc.string({ unit }).filter(text => text.trim() !== ''),
    createdAt: fc.integer({ min: -1e12, max: 4e12 }),
    utcOffsetMinutes: fc
      .integer({ min: -48, max: 56 })
      .map(quarters => quarters * 15),
    kind: fc.constantFrom('voice', 'text'),
  });
  const samples = await fc.sample(fields, { seed: 1, numRuns: 200 });
  for (const { body, ...rest } of samples) {
    const localDate = toLocalDate(rest.createdAt, rest.utcOffsetMinutes);
    await phone.writeEntry(journal.id, body, { ...rest, localDate });
  }
  const otherPhone = await createSignedInPhone();

  await importFile(otherPhone, await exportArchive());

  const listEntries = async owner =>
    (await listRecords(owner, 'entry')).map(entry => ({
      ...entry,
      journalId: null,
      importDigest: null,
      writerVersions: null,
    }));
  expect(await listEntries(otherPhone)).toEqual(await listEntries(phone));
  const { name, icon, color } = journal;
  expect(await listRecords(otherPhone, 'journal')).toMatchObject([
    { name, icon, color },
  ]);
});

test('adds nothing when imported on the same phone', async () => {
  await phone.writeEntry(journal.id, 'Text');
  expect(await importFile(phone, await exportArchive())).toMatchObject({
    newCount: 0,
    existingCount: 1,
  });
});

test('counts the entries that it leaves out', async () => {
  await phone.writeEntry(journal.id, '', { kind: 'voice' });
  await damageRecord(phone, (await phone.writeEntry(journal.id, 'Lost')).id);
  expect(await phone.services.dayOneExport.exportJournals()).toMatchObject({
    entryCount: 0,
    emptyCount: 1,
    unreadableCount: 1,
  });
});

test('leaves no file behind', async () => {
  await phone.writeEntry(journal.id, 'Text');
  await exportArchive();
  expect(phone.listLooseFiles()).toEqual([]);
});
