import { createErrorReply } from '../../../../dev/api.fake';
import {
  openTestJournal,
  replaceMasterKey,
} from '../../../../dev/testing/journalDriver';
import { createTestClock } from '../../../../dev/testing/testClock';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { countCharacters } from '../../../utils/text';
import { getSummaryQuota } from '../summarizer';

let journal;
let phone;

beforeEach(async () => {
  journal = await openTestJournal();
  phone = journal.phone;
});

const listRequests = () => phone.api.listRequests('POST /summaries');
const getSentTexts = () => listRequests().at(-1).body.texts;

async function listDailySummaries() {
  const page = await phone.services.summaries.listSummaries({
    journalId: journal.journalId,
    level: 'daily',
  });
  return page.items;
}

/** Starts a daily summary whose reply waits for `sendReply`. */
async function startHeldSummary() {
  const reply = Promise.withResolvers();
  phone.api.setHandler('POST /summaries', () => reply.promise);
  const run = journal.summarize('daily', '2027-01-05');
  await waitUntil(() => listRequests().length > 0);
  return {
    run,
    sendReply: () => reply.resolve({ data: { body: 'Late', language: 'en' } }),
  };
}

describe('sources', () => {
  test('sends the day’s entries, oldest first', async () => {
    await journal.writeEntry('2027-01-05', 'Noon');
    await journal.writeEntry('2027-01-05', 'Morning', {
      createdAt: Date.parse('2027-01-05T07:00Z'),
    });
    await journal.writeEntry('2027-01-06', 'Next day');

    await journal.summarize('daily', '2027-01-05');

    expect(listRequests()[0].body).toEqual({
      level: 'daily',
      texts: ['Morning', 'Noon'],
      requestId: expect.any(String),
    });
  });

  test('leaves out other journals, and blank and unreadable entries', async () => {
    const other = await phone.createJournal('Work');
    await journal.writeEntry('2027-01-05', 'Elsewhere', {
      journalId: other.id,
    });
    await journal.writeEntry('2027-01-05', ' \n');
    await journal.damageRecord(
      (await journal.writeEntry('2027-01-05', 'Damaged')).id,
    );
    const entry = await journal.writeEntry('2027-01-05', 'Readable');

    expect((await journal.summarize('daily', '2027-01-05')).sourceIds).toEqual([
      entry.id,
    ]);
  });

  test('builds a month from every weekly summary that overlaps it', async () => {
    const weekIds = [];
    for (const date of [
      '2026-11-23',
      '2026-11-30',
      '2026-12-31',
      '2027-01-04',
    ]) {
      await journal.writeEntry(date, `Written on ${date}`);
      weekIds.push((await journal.summarize('weekly', date)).id);
    }

    const month = await journal.summarize('monthly', '2026-12-15', 'summaries');

    expect(month.sourceIds).toEqual(weekIds.slice(1, 3));
  });

  test('sends nothing for a period without sources', async () => {
    await expect(
      journal.summarize('daily', '2027-01-05'),
    ).rejects.toMatchObject({
      code: 'nothing_to_summarize',
    });
    expect(listRequests()).toEqual([]);
  });

  test('without a chosen source, uses daily summaries that cover the week', async () => {
    await journal.writeEntry('2027-01-05', 'Tuesday');
    await journal.summarize('daily', '2027-01-05');

    expect((await journal.summarize('weekly', '2027-01-05')).sourceType).toBe(
      'summaries',
    );
  });

  test('without a chosen source, uses entries when a day has no summary', async () => {
    await journal.writeEntry('2027-01-05', 'Tuesday');
    await journal.writeEntry('2027-01-06', 'Wednesday');
    await journal.summarize('daily', '2027-01-05');

    await journal.summarize('weekly', '2027-01-05');

    expect(getSentTexts()).toEqual(['Tuesday', 'Wednesday']);
  });
});

describe('dates', () => {
  async function writeEntryAt(time, timeZone) {
    journal = await openTestJournal({
      clock: createTestClock({ now: time, timeZone }),
    });
    return journal.phone.writeEntry(journal.journalId, 'Text');
  }

  test('an Auckland entry of 27 May stays on 27 May in Los Angeles', async () => {
    const entry = await writeEntryAt(
      '2027-05-27T08:00+12:00',
      'Pacific/Auckland',
    );
    journal.phone.clock.timeZone = 'America/Los_Angeles';

    expect(await journal.summarize('daily', '2027-05-27')).toMatchObject({
      periodStart: '2027-05-27',
      sourceIds: [entry.id],
    });
  });

  test('07:30 on 20 November in Shanghai belongs to 20 November', async () => {
    const entry = await writeEntryAt('2026-11-20T07:30+08:00', 'Asia/Shanghai');

    expect((await journal.summarize('daily', '2026-11-20')).sourceIds).toEqual([
      entry.id,
    ]);
  });

  test('the Paris week in which the clocks go back includes Sunday at 23:30', async () => {
    const entry = await writeEntryAt('2025-10-26T23:30+01:00', 'Europe/Paris');

    expect(await journal.summarize('weekly', '2025-10-20')).toMatchObject({
      periodStart: '2025-10-20',
      periodEnd: '2025-10-26',
      sourceIds: [entry.id],
    });
  });
});

describe('the input limit', () => {
  async function summarizeWeek(bodies) {
    const entryIds = [];
    for (const [index, body] of bodies.entries()) {
      entryIds.push(
        (await journal.writeEntry(`2027-01-0${4 + index}`, body)).id,
      );
    }
    return {
      entryIds,
      summary: await journal.summarize('weekly', '2027-01-04'),
    };
  }

  test('sends exactly 60,000 code points uncut', async () => {
    const { summary } = await summarizeWeek(Array(3).fill('🌿'.repeat(20_000)));

    expect(countCharacters(getSentTexts().join(''))).toBe(60_000);
    expect(summary.isInputCut).toBe(false);
  });

  test('cuts the oldest text first and lists only what was sent', async () => {
    const bodies = [
      'dropped',
      'start end',
      'a'.repeat(19_997),
      'b'.repeat(20_000),
      'c'.repeat(20_000),
    ];

    const { entryIds, summary } = await summarizeWeek(bodies);

    expect(getSentTexts()).toEqual(['end', ...bodies.slice(2)]);
    expect(summary).toMatchObject({
      sourceIds: entryIds.slice(1),
      isInputCut: true,
    });
  });

  test('never cuts inside a grapheme', async () => {
    await summarizeWeek([
      '👩‍👩‍👧!',
      'a'.repeat(19_997),
      'b'.repeat(20_000),
      'c'.repeat(20_000),
    ]);

    expect(getSentTexts()[0]).toBe('!');
  });
});

describe('storing', () => {
  beforeEach(() => journal.writeEntry('2027-01-05', 'A secret walk'));

  test('derives the id from the journal, level and period', async () => {
    const { id } = await journal.summarize('daily', '2027-01-05');

    expect(id).toBe(
      phone.services.keyring.deriveId(
        'summary',
        journal.journalId,
        'daily',
        '2027-01-05',
      ),
    );
  });

  test('writes no plaintext to disk', async () => {
    await journal.summarize('daily', '2027-01-05');

    expect(phone.readStoredBytes().includes('secret walk')).toBe(false);
  });

  test('replaces the same summary after the master key changed', async () => {
    const { id } = await journal.summarize('daily', '2027-01-05');
    await replaceMasterKey(phone.services);

    await journal.summarize('daily', '2027-01-05');

    expect(await listDailySummaries()).toMatchObject([{ id, version: 2 }]);
  });

  test('keeps the fields of a later release when it regenerates', async () => {
    await journal.updateRecord(await journal.summarize('daily', '2027-01-05'), {
      mood: 'calm',
    });

    expect((await journal.summarize('daily', '2027-01-05')).mood).toBe('calm');
  });

  test('keeps the previous summary when the engine fails', async () => {
    const { body } = await journal.summarize('daily', '2027-01-05');
    phone.api.setHandler('POST /summaries', () =>
      createErrorReply(503, 'engine_unavailable'),
    );

    await expect(
      journal.summarize('daily', '2027-01-05'),
    ).rejects.toMatchObject({
      code: 'engine_unavailable',
    });
    expect(await listDailySummaries()).toMatchObject([{ body, version: 1 }]);
  });

  test('sends a new request id once a summary has arrived', async () => {
    await journal.summarize('daily', '2027-01-05');
    await journal.summarize('daily', '2027-01-05');

    const [first, second] = listRequests();
    expect(second.body.requestId).not.toBe(first.body.requestId);
  });

  test('does not write over an unreadable summary', async () => {
    await journal.damageRecord(
      (await journal.summarize('daily', '2027-01-05')).id,
    );

    await expect(
      journal.summarize('daily', '2027-01-05'),
    ).rejects.toMatchObject({
      code: 'record_unreadable',
    });
    expect(listRequests()).toHaveLength(1);
  });

  test('sends one request for a double tap', async () => {
    await Promise.all([
      journal.summarize('daily', '2027-01-05'),
      journal.summarize('daily', '2027-01-05'),
    ]);

    expect(listRequests()).toHaveLength(1);
  });

  test('marks a summary out of date if an entry arrives during the request', async () => {
    const { run, sendReply } = await startHeldSummary();
    await journal.writeEntry('2027-01-05', 'One more thing');
    sendReply();

    expect((await journal.getSummary((await run).id)).isOutOfDate).toBe(true);
  });

  test('stores nothing in a journal that was deleted during the request', async () => {
    const { run, sendReply } = await startHeldSummary();
    await phone.services.journals.deleteJournal(journal.journalId);
    sendReply();

    await expect(run).rejects.toMatchObject({ code: 'not_found' });
    expect(await listDailySummaries()).toEqual([]);
  });

  test('cancels the request on sign-out', async () => {
    const { run } = await startHeldSummary();

    const [outcome] = await Promise.allSettled([
      run,
      phone.services.session.signOut(),
    ]);

    expect(outcome.reason.code).toBe('cancelled');
  });
});

describe('the quota', () => {
  const getQuota = () =>
    getSummaryQuota(
      phone.services.account.store.getState().account,
      phone.clock.now(),
    );

  beforeEach(async () => {
    await journal.writeEntry('2027-01-05', 'Text');
    await journal.summarize('daily', '2027-01-05');
    await phone.services.account.waitUntilIdle();
  });

  test('goes down after a summary', () => {
    expect(getQuota()).toEqual({
      limit: 20,
      remainingCount: 19,
      canUpgrade: false,
    });
  });

  test('is full again after the reset time, before any refresh', () => {
    phone.clock.setTime('2027-01-09T00:00:00Z');

    expect(getQuota().remainingCount).toBe(20);
  });
});
