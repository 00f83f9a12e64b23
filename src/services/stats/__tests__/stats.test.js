import { createErrorReply } from '../../../../dev/api.fake';
import { createSignedInPhone } from '../../../../dev/testing/phone';

const DAY_MS = 24 * 3600_000;

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await phone.services.stats.waitUntilIdle();
});

const listReports = () => phone.api.listRequests('POST /stats');

async function reopenAppAfter(durationMs) {
  phone.clock.setTime(phone.clock.now() + durationMs);
  phone.adapters.appState.setState('active');
  await phone.services.stats.waitUntilIdle();
}

test('sends nothing on the first day', async () => {
  await reopenAppAfter(DAY_MS - 1);

  expect(listReports()).toEqual([]);
});

test('sends three counts and an install id, and nothing else', async () => {
  const journal = await phone.createJournal();
  await phone.writeEntry(journal.id, 'First');
  await phone.writeEntry(journal.id, 'Second');

  await reopenAppAfter(DAY_MS);

  expect(listReports().map(report => report.body)).toEqual([
    {
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      journalCount: 1,
      entryCount: 2,
      summaryCount: 0,
    },
  ]);
});

test('sends no token', async () => {
  await reopenAppAfter(DAY_MS);

  expect(listReports()[0].token).toBeUndefined();
});

test('does not count deleted records', async () => {
  const journal = await phone.createJournal();
  await phone.writeEntry(journal.id, 'First');
  await phone.services.journals.deleteJournal(journal.id);

  await reopenAppAfter(DAY_MS);

  expect(listReports()[0].body).toMatchObject({
    journalCount: 0,
    entryCount: 0,
  });
});

test('sends no second report within 24 hours, also after a restart', async () => {
  await reopenAppAfter(DAY_MS);

  await phone.launch();
  await reopenAppAfter(DAY_MS - 1);

  expect(listReports()).toHaveLength(1);
});

test('does not repeat a failed report on the same day', async () => {
  phone.api.setHandler('POST /stats', () =>
    createErrorReply(429, 'rate_limited'),
  );
  await reopenAppAfter(DAY_MS);

  await reopenAppAfter(1000);

  expect(listReports()).toHaveLength(1);
});

test('reuses the install id on the next day', async () => {
  await reopenAppAfter(DAY_MS);
  await reopenAppAfter(DAY_MS);

  const [first, second] = listReports();
  expect(second.body.installId).toBe(first.body.installId);
});

test('sends a report that fell due offline on reconnecting', async () => {
  phone.adapters.network.setOnline(false);
  await reopenAppAfter(DAY_MS);

  await phone.services.account.waitUntilIdle();

  phone.adapters.network.setOnline(true);
  await phone.services.stats.waitUntilIdle();

  expect(listReports()).toHaveLength(1);
});

test('resumes a day after the clock was set back', async () => {
  await reopenAppAfter(-365 * DAY_MS);

  await reopenAppAfter(DAY_MS);

  expect(listReports()).toHaveLength(1);
});

test('sends nothing while it is off', async () => {
  await phone.services.stats.setEnabled(false);

  await reopenAppAfter(DAY_MS);

  expect(listReports()).toEqual([]);
});

test('uses a new install id after it was off', async () => {
  await reopenAppAfter(DAY_MS);
  await phone.services.stats.setEnabled(false);
  await phone.services.stats.setEnabled(true);

  await reopenAppAfter(DAY_MS);

  const [first, second] = listReports();
  expect(second.body.installId).not.toBe(first.body.installId);
});

test('sends nothing while signed out', async () => {
  await phone.services.session.signOut();

  await reopenAppAfter(DAY_MS);

  expect(listReports()).toEqual([]);
});
