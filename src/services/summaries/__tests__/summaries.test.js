import {
  openTestJournal,
  replaceMasterKey,
} from '../../../../dev/testing/journalDriver';
import { listLocalDates } from '../../../utils/localDate';

const DATE = '2027-01-05';

let journal;
let services;
let entry;
let summary;

beforeEach(async () => {
  journal = await openTestJournal();
  services = journal.phone.services;
  entry = await journal.writeEntry(DATE, 'A walk');
  summary = await journal.summarize('daily', DATE);
});

const isOutOfDate = async ({ id }) =>
  (await journal.getSummary(id)).isOutOfDate;
const listDailyPage = cursor =>
  services.summaries.listSummaries({
    journalId: journal.journalId,
    level: 'daily',
    cursor,
  });

describe('a summary is out of date', () => {
  test('after a source is edited, even on a phone whose clock is behind', async () => {
    journal.phone.clock.setTime('2020-01-01T00:00:00Z');
    await journal.updateRecord(entry, { body: 'A talk' });

    expect(await isOutOfDate(summary)).toBe(true);
  });

  test('after an entry joins its period', async () => {
    await journal.writeEntry(DATE, 'A swim');

    expect(await isOutOfDate(summary)).toBe(true);
  });

  test('after a source moves to another journal', async () => {
    await services.entries.moveEntry(
      entry.id,
      (await journal.phone.createJournal('Work')).id,
    );

    expect(await isOutOfDate(summary)).toBe(true);
  });

  test('after a daily summary that it was built from is rewritten', async () => {
    const week = await journal.summarize('weekly', DATE, 'summaries');
    await journal.writeEntry(DATE, 'A swim');
    await journal.summarize('daily', DATE);

    expect(await isOutOfDate(week)).toBe(true);
  });
});

describe('a summary is current', () => {
  test('after a source is saved with the same text at a later version and time', async () => {
    journal.phone.clock.setTime('2030-01-01T00:00:00Z');
    await journal.updateRecord(entry, {});

    expect(await isOutOfDate(summary)).toBe(false);
  });

  test('after every record moves to another master key', async () => {
    await replaceMasterKey(services);

    expect(await isOutOfDate(summary)).toBe(false);
  });

  test('when the stored previews are damaged', async () => {
    await services.database.query(
      'UPDATE records SET preview = zeroblob(64) WHERE has_text',
    );

    expect(await isOutOfDate(summary)).toBe(false);
  });

  test('again after it is regenerated', async () => {
    await journal.writeEntry(DATE, 'A swim');

    expect(await isOutOfDate(await journal.summarize('daily', DATE))).toBe(
      false,
    );
  });
});

test('counts a deleted source and keeps the text', async () => {
  await services.entries.deleteEntry(entry.id);

  expect(await journal.getSummary(summary.id)).toMatchObject({
    body: summary.body,
    sources: [],
    deletedSourceCount: 1,
  });
});

test('lists a summary that cannot be decrypted as unreadable', async () => {
  await journal.damageRecord(summary.id);

  expect((await listDailyPage()).items).toMatchObject([
    { isUnreadable: true, period: { startDate: DATE } },
  ]);
});

test('pages through summaries, newest first', async () => {
  const dates = listLocalDates({
    startDate: '2026-12-10',
    endDate: '2027-01-04',
  });
  for (const date of dates) {
    await journal.updateRecord(summary, {
      id: date,
      periodStart: date,
      periodEnd: date,
    });
  }

  const firstPage = await listDailyPage();
  const lastPage = await listDailyPage(firstPage.nextCursor);

  expect(
    [...firstPage.items, ...lastPage.items].map(item => item.periodStart),
  ).toEqual([...dates, DATE].reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('deleting a summary keeps its sources', async () => {
  await services.summaries.deleteSummary(await journal.getSummary(summary.id));

  expect(await journal.getSummary(summary.id)).toBeNull();
  expect(await journal.phone.listEntries(journal.journalId)).toHaveLength(1);
});

describe('two summaries of one period, made under different keys', () => {
  beforeEach(() =>
    journal.updateRecord(summary, {
      id: 'newer',
      createdAt: summary.createdAt + 1,
    }),
  );

  test('are listed as the newer one', async () => {
    expect((await listDailyPage()).items).toMatchObject([{ id: 'newer' }]);
  });

  test('are one source of the week', async () => {
    expect(
      (await journal.summarize('weekly', DATE, 'summaries')).sourceIds,
    ).toEqual(['newer']);
  });

  test('become one on regeneration', async () => {
    await journal.summarize('daily', DATE);

    expect(await journal.getSummary(summary.id)).toBeNull();
  });

  test('are deleted together', async () => {
    await services.summaries.deleteSummary(await journal.getSummary('newer'));

    expect((await listDailyPage()).items).toEqual([]);
  });
});
