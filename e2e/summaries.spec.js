const { expect, server, test } = require('./fixtures');
const {
  chooseOption,
  generateSummary,
  jumpToDate,
  prepareJournal,
} = require('./support/summaries');

const WEEK = {
  '2025-10-20': 'I worried about the review all morning.',
  '2025-10-22': 'The draft is done after two quiet hours.',
  '2025-10-24': 'The review went better than I feared.',
};

async function openSummarize(phone) {
  await phone.tapButton(/^Work/);
  await phone.tapButton('Summarize');
}

test('a weekly summary lists the three daily summaries as its sources', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, WEEK);
  const dailyIds = [];
  for (const date of Object.keys(WEEK)) {
    dailyIds.push((await generateSummary(phone, journalId, 'daily', date)).id);
  }

  await openSummarize(phone);
  await chooseOption(phone, 'Weekly');
  await chooseOption(phone, 'Daily summaries');
  await phone.tapButton('Generate');

  await expect(phone.getText('Built from 3 daily summaries')).toBeVisible();
  const { items } = await phone.services.summaries.listSummaries({
    journalId,
    level: 'weekly',
  });
  expect(items.map(summary => summary.sourceIds)).toEqual([dailyIds]);
});

test('a day with no entries has nothing to summarize', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await prepareJournal(phone, WEEK);
  await openSummarize(phone);

  await jumpToDate(phone, '2025-10-21');

  await expect(phone.getText('Nothing to summarize.')).toBeVisible();
  await expect(phone.getButton('Generate')).toBeDisabled();
});

test('a reader goes from a month down to a single entry', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, {
    '2025-10-22': WEEK['2025-10-22'],
  });
  await generateSummary(phone, journalId, 'daily', '2025-10-22');
  await generateSummary(phone, journalId, 'weekly', '2025-10-22');
  await openSummarize(phone);
  await chooseOption(phone, 'Monthly');
  await expect(phone.getText('Weekly summaries')).toBeVisible();
  await phone.tapButton('Generate');

  await expect(phone.getText('Built from 1 weekly summary')).toBeVisible();
  await phone.tapButton(/^Oct 20 – 26/);
  await expect(phone.getText('Built from 1 daily summary')).toBeVisible();
  await phone.tapButton(/^Wed, Oct 22/);
  await phone.tapButton(/^Wed, Oct 22 · /);

  await expect(phone.page.getByRole('textbox')).toHaveValue(WEEK['2025-10-22']);
});

test('the offer sends text only on its tap', async ({ openPhone }) => {
  const phone = await openPhone();
  const sentTexts = [];
  phone.page.on('request', request => {
    if (request.url().endsWith('/summaries') && request.method() === 'POST') {
      sentTexts.push(request.postDataJSON().texts);
    }
  });
  await prepareJournal(phone, WEEK);
  await phone.tapButton(/^Work/);
  await expect(phone.getText('Ready to summarize')).toBeVisible();
  expect(sentTexts).toEqual([]);

  await phone.tapButton('Summarize Oct 20 – 26');

  await expect(phone.getText('Built from 3 entries')).toBeVisible();
  expect(sentTexts).toEqual([Object.values(WEEK)]);
});

test('the used quota leads to the Paywall', async ({ openPhone }) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, WEEK, { plan: 'free' });
  await generateSummary(phone, journalId, 'daily', '2025-10-20');
  await openSummarize(phone);

  await phone.tapButton('Get more summaries');

  await expect(phone.getText('Free includes one summary a day.')).toBeVisible();
});

test('the Paris week in which the clocks go back has seven days and its last entry', async ({
  openPhone,
}) => {
  const phone = await openPhone({ timeZone: 'Europe/Paris' });
  const { journalId } = await prepareJournal(phone, {});
  await phone.controls.writeEntries(journalId, [
    { body: 'A late Sunday thought.', createdAt: '2025-10-26T23:30+01:00' },
  ]);
  await openSummarize(phone);

  await chooseOption(phone, 'Weekly');

  await expect(
    phone.page.getByLabel(/day, October 2\d/).filter({ visible: true }),
  ).toHaveText([20, 21, 22, 23, 24, 25, 26].map(day => new RegExp(`${day}$`)));
  await phone.tapButton('Generate');
  await expect(phone.getText('Sun, Oct 26 · 11:30 PM')).toBeVisible();
});

test('the server keeps no text of a summary', async ({ openPhone }) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, {
    '2025-10-22': 'The marmalade experiment worked.',
  });

  const { body } = await generateSummary(
    phone,
    journalId,
    'daily',
    '2025-10-22',
  );

  expect(body).toContain('marmalade');
  expect(await server.dumpDatabaseText()).not.toContain('marmalade');
  expect(await server.readLog()).not.toContain('marmalade');
});
