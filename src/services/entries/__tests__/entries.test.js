import { createSignedInPhone } from '../../../../dev/testing/phone';
import { createTestClock } from '../../../../dev/testing/testClock';
import { getWeekRange, listLocalDates } from '../../../utils/localDate';

async function writeEntryAt(now, timeZone) {
  const phone = await createSignedInPhone({
    clock: createTestClock({ now, timeZone }),
  });
  const journal = await phone.createJournal();
  await phone.writeEntry(journal.id, 'Text');
  return { phone, journalId: journal.id };
}

test('pages newest first without gaps when timestamps tie', async () => {
  const { phone, journalId } = await writeEntryAt();
  await Promise.all(
    Array.from({ length: 40 }, () => phone.writeEntry(journalId, 'Tie')),
  );
  phone.clock.advance(1);
  const newest = await phone.writeEntry(journalId, 'Newest');
  const first = await phone.services.entries.listEntries({ journalId });
  const second = await phone.services.entries.listEntries({
    journalId,
    cursor: first.nextCursor,
  });
  const ids = [...first.items, ...second.items].map(item => item.id);
  expect([ids[0], ids.length, new Set(ids).size, second.nextCursor]).toEqual([
    newest.id,
    42,
    42,
    null,
  ]);
});

test('keeps an Auckland date when it is read in Los Angeles', async () => {
  const { phone, journalId } = await writeEntryAt(
    '2026-05-27T08:00+12:00',
    'Pacific/Auckland',
  );
  phone.clock.timeZone = 'America/Los_Angeles';
  expect(await phone.listEntries(journalId)).toMatchObject([
    { localDate: '2026-05-27', utcOffsetMinutes: 720 },
  ]);
});

test('dates a Shanghai morning by its local day', async () => {
  const { phone, journalId } = await writeEntryAt(
    '2026-11-20T07:30+08:00',
    'Asia/Shanghai',
  );
  expect(await phone.listEntries(journalId)).toMatchObject([
    { localDate: '2026-11-20' },
  ]);
});

describe('the Paris week in which daylight saving ends', () => {
  const week = getWeekRange('2025-10-22');

  test('has seven distinct days', () => {
    expect(listLocalDates(week)).toEqual(
      [20, 21, 22, 23, 24, 25, 26].map(day => `2025-10-${day}`),
    );
  });

  test('includes an entry from Sunday at 23:30', async () => {
    const { phone } = await writeEntryAt(
      '2025-10-26T23:30+01:00',
      'Europe/Paris',
    );
    expect(await phone.services.entries.listActiveDates(week)).toEqual([
      '2025-10-26',
    ]);
  });
});
