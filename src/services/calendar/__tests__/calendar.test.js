import { openTestJournal } from '../../../../dev/testing/journalDriver';

let journal;
let calendar;

beforeEach(async () => {
  journal = await openTestJournal();
  calendar = journal.phone.services.calendar;
});

async function writeEntries(dates) {
  for (const date of dates) {
    await journal.writeEntry(date, `Written on ${date}`);
  }
}

describe('the streak on 2 January', () => {
  test.each([
    ['is 0 without entries', [], 0],
    ['runs across the new year', ['2026-12-31', '2027-01-01', '2027-01-02'], 3],
    ['lasts while today has no entry yet', ['2026-12-31', '2027-01-01'], 2],
    [
      'ends after a whole day without an entry',
      ['2026-12-30', '2026-12-31'],
      0,
    ],
    [
      'starts after the last gap',
      ['2026-12-30', '2027-01-01', '2027-01-02'],
      2,
    ],
    ['counts a day once', ['2027-01-02', '2027-01-02'], 1],
  ])('%s', async (_name, dates, expectedCount) => {
    await writeEntries(dates);

    expect(await calendar.countStreakDays('2027-01-02')).toBe(expectedCount);
  });

  test('spans journals', async () => {
    const { id: journalId } = await journal.phone.createJournal('Work');
    await journal.writeEntry('2027-01-01', 'Home');
    await journal.writeEntry('2027-01-02', 'Work', { journalId });

    expect(await calendar.countStreakDays('2027-01-02')).toBe(2);
  });
});

describe('memories', () => {
  test('are one entry from this date in each earlier year', async () => {
    await writeEntries([
      '2024-01-08',
      '2026-01-07',
      '2026-01-08',
      '2026-01-08',
      '2026-12-08',
      '2027-01-08',
    ]);

    expect(await calendar.listMemories('2027-01-08')).toMatchObject([
      { localDate: '2026-01-08', yearCount: 1 },
      { localDate: '2024-01-08', yearCount: 3 },
    ]);
  });

  test('fall back to a month ago', async () => {
    await writeEntries(['2026-12-08']);

    expect(await calendar.listMemories('2027-01-08')).toMatchObject([
      { localDate: '2026-12-08', yearCount: 0 },
    ]);
  });

  test('are empty when the previous month has no such date', async () => {
    await writeEntries(['2027-02-28', '2027-03-03']);

    expect(await calendar.listMemories('2027-03-31')).toEqual([]);
  });

  test('leave out blank and unreadable entries', async () => {
    await journal.writeEntry('2026-01-08', ' ');
    await journal.damageRecord(
      (await journal.writeEntry('2025-01-08', 'Damaged')).id,
    );

    expect(await calendar.listMemories('2027-01-08')).toEqual([]);
  });
});
