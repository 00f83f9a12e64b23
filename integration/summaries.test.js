import { createJournalDriver } from '../dev/testing/journalDriver';
import { createSyncPhone, failConnection } from './support/syncPhones';
import { startTestServer } from './support/testServer';

const ENTRIES = {
  '2026-12-01': 'I slept badly again before the review. The train was late.',
  '2026-12-03': 'The garden needed water. I slept badly and skipped the run.',
  '2026-12-08':
    'I slept well after leaving the phone in the kitchen. Work was calm.',
  '2026-12-11': 'Dinner with my sister. I slept well for the third night.',
};

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function openJournal(plan) {
  const phone = await server.createPhone({ plan });
  return createJournalDriver(phone, (await phone.createJournal()).id);
}

test('builds a month from weeks that were built from days', async () => {
  const journal = await openJournal('pro');
  const dayIds = [];
  for (const [date, body] of Object.entries(ENTRIES)) {
    await journal.writeEntry(date, body);
    dayIds.push((await journal.summarize('daily', date)).id);
  }
  await journal.summarize('weekly', '2026-12-01', 'summaries');
  await journal.summarize('weekly', '2026-12-08', 'summaries');

  const { id } = await journal.summarize('monthly', '2026-12-01', 'summaries');

  const month = await journal.getSummary(id);
  expect(month.sources.map(week => week.sourceIds)).toEqual([
    dayIds.slice(0, 2),
    dayIds.slice(2),
  ]);
  expect(month.body).toContain('slept');
});

test('stores the language that the server detected', async () => {
  const journal = await openJournal();
  await journal.writeEntry(
    '2026-12-01',
    'Сьогодні я довго гуляла містом і думала про літо.',
  );

  expect((await journal.summarize('daily', '2026-12-01')).language).toBe('uk');
});

test('the server accepts input that was cut to the limit', async () => {
  const journal = await openJournal();
  for (const date of Object.keys(ENTRIES)) {
    await journal.writeEntry(date, '今天很好🌿。'.repeat(3000));
  }

  expect((await journal.summarize('monthly', '2026-12-01')).isInputCut).toBe(
    true,
  );
});

test('a refusal over the quota leaves the previous summary', async () => {
  const journal = await openJournal();
  await journal.writeEntry('2026-12-01', ENTRIES['2026-12-01']);
  const { id, body } = await journal.summarize('daily', '2026-12-01');

  await expect(journal.summarize('daily', '2026-12-01')).rejects.toMatchObject({
    code: 'quota_exceeded',
    details: { limit: 1, used: 1 },
  });
  expect(await journal.getSummary(id)).toMatchObject({ body, version: 1 });
});

test('charges once for a summary whose reply was lost before a restart', async () => {
  const phone = await createSyncPhone(server);
  const journal = createJournalDriver(phone, (await phone.createJournal()).id);
  await journal.writeEntry('2026-12-01', ENTRIES['2026-12-01']);
  phone.interceptOnce('POST /summaries', ({ send }) =>
    send().then(failConnection),
  );
  await journal.summarize('daily', '2026-12-01').catch(() => {});
  const { account } = await phone.launch();

  const summary = await journal.summarize('daily', '2026-12-01');

  expect(summary.body).toContain('slept');
  expect((await account.refresh()).usage.summaries).toBe(1);
});
