const {
  LANGUAGE_VARIANTS,
  VARIANTS,
  createVariantCapturer,
} = require('../support/screenshots');
const {
  NOW,
  chooseOption,
  generateSummary,
  jumpToDate,
  prepareJournal,
} = require('../support/summaries');

const captureInVariants = createVariantCapturer('summaries');
const SUMMARIZED_DATES = [
  '2025-10-26',
  '2025-10-27',
  '2025-10-29',
  '2025-10-30',
];

function scrollToCenter(phone, text) {
  return phone
    .getText(text)
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

/** The sample journals, with days and weeks of "Personal" summarized. */
async function writeSummarizedData(phone) {
  await phone.controls.setTime(NOW);
  await phone.signIn();
  const { Personal: journalId } = await phone.controls.writeSampleData();
  await phone.controls.writeEntries(journalId, [
    {
      body: 'First night in the new flat. Boxes everywhere, and I have not felt this light in months.',
      createdAt: '2024-10-31T21:00Z',
    },
  ]);
  for (const date of SUMMARIZED_DATES) {
    await generateSummary(phone, journalId, 'daily', date);
  }
  await generateSummary(phone, journalId, 'weekly', '2025-10-20');
  return journalId;
}

captureInVariants(
  'main screens',
  { ...VARIANTS, ...LANGUAGE_VARIANTS },
  async ({ phone, capture, t }) => {
    const goBack = () => phone.tapButton(t('common:back'));
    await writeSummarizedData(phone);
    await capture('journals', t('calendar:onThisDay.title'));
    await scrollToCenter(phone, t('calendar:onThisDay.title'));
    await capture('on-this-day', t('calendar:onThisDay.title'));

    await phone.tapButton(t('search:title'));
    await capture('search-idle', t('search:idle.title'));
    await phone.page.getByRole('textbox').fill('phone');
    await phone.getText(t('summaries:title.daily')).first().waitFor();
    await phone.page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await capture('search-results', t('summaries:title.daily'));
    await phone.page.getByRole('textbox').fill('volcano');
    await phone.tapButton('Personal');
    await capture('search-none', t('search:noResults.title'));
    await goBack();

    await phone.tapButton(/^Personal/);
    await capture('offer', t('summaries:offer.title'));
    await phone.tapButton(t('calendar:title'));
    await jumpToDate(phone, '2025-10-26', t('calendar:goToDate'));
    await capture('calendar', t('summaries:list.title'));
    await jumpToDate(phone, '2025-10-28', t('calendar:goToDate'));
    await capture('calendar-empty-day', t('calendar:emptyDay.title'));
    await goBack();

    await phone.tapButton(t('summaries:list.title'));
    await capture('list', t('summaries:group.daily'));
    await phone.tapButton(t('summaries:list.create'));
    await capture('summarize-daily', t('summaries:form.generate'));
    await chooseOption(phone, t('summaries:level.monthly'));
    await capture('summarize-monthly', t('summaries:gaps.message'));
    await chooseOption(phone, t('summaries:level.weekly'));
    await capture('summarize-weekly', t('summaries:gaps.daily', { count: 1 }));
    await scrollToCenter(phone, t('summaries:gaps.message'));
    await capture('summarize-gaps', t('summaries:gaps.message'));
    await phone.tapButton(t('summaries:form.generate'));
    await capture('detail', t('summaries:builtFrom.daily', { count: 3 }));
  },
);

captureInVariants('form states', VARIANTS, async ({ phone, capture }) => {
  const longBody = 'The day went on and on. '.repeat(800);
  const longDays = ['06', '07', '08', '09'].map(day => [
    `2025-10-${day}`,
    longBody,
  ]);
  await prepareJournal(phone, Object.fromEntries(longDays), {
    plan: 'comfort',
  });
  await phone.tapButton(/^Work/);
  await phone.tapButton('Summaries');
  await capture('list-empty', 'No summaries yet.');

  await phone.tapButton('New summary');
  await phone.tapButton('Next day');
  await capture('summarize-nothing', 'Nothing to summarize.');
  await chooseOption(phone, 'Weekly');
  await capture('summarize-cut', 'Too long to send in full');
  await phone.controls.setConditions({ isOnline: false });
  await capture('summarize-offline', 'once you’re back online');
  await phone.controls.setConditions({ isOnline: true });
  await phone.controls.setUsage({ transcriptions: 0, summaries: 5 });
  await capture('summarize-quota', 'Get more summaries');
  await phone.controls.setUsage({ transcriptions: 0, summaries: 0 });
  await phone.page.route('**/summaries', () => {});
  await phone.tapButton('Generate');
  await capture('summarize-generating', 'Summarizing…');
});

captureInVariants('detail states', VARIANTS, async ({ phone, capture }) => {
  const journalId = await writeSummarizedData(phone);
  const { sourceIds } = await generateSummary(
    phone,
    journalId,
    'daily',
    '2025-10-30',
  );
  await phone.services.entries.deleteEntry(sourceIds[0]);
  await phone.tapButton(/^Personal/);
  await phone.tapButton('Summaries');
  await phone.tapButton('Show all 4');
  await capture('level-list', 'Sun, Oct 26');

  await phone.tapButton(/^Thu, Oct 30/);
  await capture('detail-out-of-date', '1 source was deleted');
  await phone.tapButton('Delete summary');
  await capture('detail-delete', 'Delete this summary?');
  await phone.tapButton('Cancel');
  await phone.page.route('**/summaries', () => {});
  await phone.tapButton('Regenerate');
  await capture('detail-regenerate', 'Write this summary again?');
  await phone.tapButton('Write again');
  await capture('detail-regenerating', 'Writing a new version…');
});

captureInVariants('source states', VARIANTS, async ({ phone, capture }) => {
  const { journalId } = await prepareJournal(phone, {
    '2025-10-28': 'A walk.',
  });
  const summary = await generateSummary(
    phone,
    journalId,
    'daily',
    '2025-10-28',
  );
  await generateSummary(phone, journalId, 'weekly', '2025-10-28');
  await phone.controls.writeEntries(journalId, [
    { body: 'A swim.', createdAt: '2025-10-28T18:00Z' },
  ]);
  await phone.tapButton(/^Work/);
  await phone.tapButton('Summarize');
  await chooseOption(phone, 'Weekly');
  await phone.getText('1 source is out of date').first().waitFor();
  await scrollToCenter(phone, 'Already summarized');
  await capture('summarize-stale-sources', '1 source is out of date');

  await phone.tapButton('Read it');
  await capture('detail-stale-source', 'Out of date');
  await phone.services.database.query(
    'UPDATE records SET ciphertext = zeroblob(64) WHERE id = ?',
    [summary.id],
  );
  await phone.tapButton(/^Tue, Oct 28/);
  await capture('detail-unreadable', 'couldn’t be decrypted');
  await phone.services.summaries.deleteSummary(
    await phone.services.summaries.getSummary(summary.id),
  );
  await capture('detail-deleted', 'This summary was deleted.');
});
