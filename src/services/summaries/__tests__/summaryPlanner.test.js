import { openTestJournal } from '../../../../dev/testing/journalDriver';
import { getPeriod } from '../periods';

const TODAY = '2027-01-08';

let journal;
let planner;

beforeEach(async () => {
  journal = await openTestJournal();
  planner = journal.phone.services.summaryPlanner;
});

const planSummary = (level, date) =>
  planner.planSummary(journal.journalId, getPeriod(level, date));
const listOffers = (today = TODAY) =>
  planner.listOffers(journal.journalId, today);

describe('a plan', () => {
  test('uses entries for a week without daily summaries', async () => {
    await journal.writeEntry('2027-01-05', 'Tuesday');

    expect((await planSummary('weekly', TODAY)).defaultSourceType).toBe(
      'entries',
    );
  });

  test('uses daily summaries, and names the days that lack one', async () => {
    await journal.writeEntry('2027-01-05', 'Tuesday');
    await journal.writeEntry('2027-01-07', 'Thursday');
    await journal.summarize('daily', '2027-01-05');

    expect(await planSummary('weekly', TODAY)).toMatchObject({
      defaultSourceType: 'summaries',
      gaps: [getPeriod('daily', '2027-01-07')],
    });
  });

  test('names each week of a month that lacks a summary once', async () => {
    await journal.writeEntry('2027-01-01', 'Friday');
    await journal.writeEntry('2027-01-02', 'Saturday');

    expect((await planSummary('monthly', TODAY)).gaps).toEqual([
      { level: 'weekly', startDate: '2026-12-28', endDate: '2027-01-03' },
    ]);
  });

  test('names the source summaries that are out of date', async () => {
    await journal.writeEntry('2027-01-05', 'Tuesday');
    await journal.summarize('daily', '2027-01-05');
    await journal.writeEntry('2027-01-05', 'Later on Tuesday');

    expect((await planSummary('weekly', TODAY)).outOfDatePeriods).toEqual([
      getPeriod('daily', '2027-01-05'),
    ]);
  });

  test('counts the recordings that have no text yet', async () => {
    journal.phone.adapters.network.setOnline(false);
    await journal.phone.recordMemo(journal.journalId);

    expect(await planSummary('daily', TODAY)).toMatchObject({
      untranscribedCount: 1,
      sources: { entries: { count: 0 } },
    });
  });
});

describe('offers', () => {
  test('cover the last finished day, week and month that have entries', async () => {
    for (const date of ['2026-11-02', '2026-12-15', '2027-01-06', TODAY]) {
      await journal.writeEntry(date, 'Text');
    }

    expect(await listOffers()).toEqual([
      getPeriod('daily', '2027-01-06'),
      getPeriod('weekly', '2026-12-15'),
      getPeriod('monthly', '2026-12-15'),
    ]);
  });

  test('leave out a period that is not over', async () => {
    await journal.writeEntry(TODAY, 'Text');

    expect(await listOffers()).toEqual([]);
  });

  test('leave out a summarized period', async () => {
    await journal.writeEntry('2027-01-07', 'Text');
    await journal.summarize('daily', '2027-01-07');

    expect(await listOffers()).toEqual([]);
  });

  test('return after a dismissal only with the next finished period', async () => {
    await journal.writeEntry('2027-01-07', 'Text');
    await journal.writeEntry(TODAY, 'Text');

    await planner.dismissOffers(journal.journalId, await listOffers());

    expect(await listOffers()).toEqual([]);
    expect(await listOffers('2027-01-09')).toEqual([getPeriod('daily', TODAY)]);
  });
});
