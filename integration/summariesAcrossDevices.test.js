import { createJournalDriver } from '../dev/testing/journalDriver';
import { createSyncPhone, linkPhones, syncPhones } from './support/syncPhones';
import { startTestServer } from './support/testServer';

const DATE = '2026-12-01';
const DAY_MS = 24 * 3600_000;

let server;
let author;
let reader;
let entry;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

// The author has a day and a week summarized; the reader is a fresh phone.
beforeEach(async () => {
  const authorPhone = await createSyncPhone(server, { plan: 'pro' });
  const { id: journalId } = await authorPhone.createJournal();
  author = createJournalDriver(authorPhone, journalId);
  reader = createJournalDriver(
    await createSyncPhone(server, { plan: 'pro' }),
    journalId,
  );
  entry = await author.writeEntry(DATE, 'A long walk by the river.');
  await author.summarize('daily', DATE);
  await author.summarize('weekly', DATE, 'summaries');
});

const listSummaries = ({ phone, journalId }) =>
  phone.services.summaries.listSummariesOnDate(journalId, DATE);

async function expectCurrentWeekAndDay(journal) {
  const [day, week] = await listSummaries(journal);
  expect(await journal.getSummary(week.id)).toMatchObject({
    isOutOfDate: false,
    sources: [{ id: day.id, isOutOfDate: false, sourceIds: [entry.id] }],
  });
}

test('summaries are current on a phone that received them by sync', async () => {
  await linkPhones(author.phone, reader.phone);

  await expectCurrentWeekAndDay(reader);
});

test('summaries stay current on a phone that joined another account', async () => {
  await linkPhones(reader.phone, author.phone);

  await expectCurrentWeekAndDay(author);
});

test('summaries are current after a restore under another key', async () => {
  const { backup } = author.phone.services;
  const code = backup.generateCode();
  await backup.exportBackup(code);
  const { filePicker } = reader.phone.adapters;
  const [{ bytes }] = author.phone.adapters.shareSheet.sharedFiles;
  filePicker.nextFile = { name: 'Backup.hushleaf', bytes };

  await reader.phone.services.restore.restoreBackup({
    file: await filePicker.pickFile(),
    code,
  });

  await expectCurrentWeekAndDay(reader);
});

test('an edit on a phone whose clock is behind marks the day out of date', async () => {
  await linkPhones(author.phone, reader.phone);
  reader.phone.clock.setTime(reader.phone.clock.now() - DAY_MS);

  await reader.phone.editEntry(entry.id, 'A short walk.');
  await syncPhones([reader.phone, author.phone]);

  expect((await listSummaries(author))[0].isOutOfDate).toBe(true);
});

test('two phones that summarize one month end with one record', async () => {
  await linkPhones(author.phone, reader.phone);

  await Promise.all(
    [author, reader].map(journal => journal.summarize('monthly', DATE)),
  );
  await syncPhones([author.phone, reader.phone]);

  const records = await reader.phone.listRecords('summary');
  expect(records.filter(record => record.level === 'monthly')).toHaveLength(1);
});

test('search finds the text that arrived by sync after the cache was built', async () => {
  await linkPhones(author.phone, reader.phone);
  await reader.phone.services.search.preloadBlocks();

  await author.phone.editEntry(entry.id, 'A swim in the lake.');
  await syncPhones([author.phone, reader.phone]);

  const { matches } = await reader.phone.services.search.findMatches({
    query: 'lake',
  });
  expect(matches).toMatchObject([{ id: entry.id }]);
});
