import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/api.fake';
import { scriptSummaryReplies } from '../../../../dev/testing/journalDriver';
import { pressButton } from '../../../../dev/testing/renderApp';
import { renderDrivenJournal } from '../../../../dev/testing/renderDrivenJournal';
import { createTestClock } from '../../../../dev/testing/testClock';

const writeTuesday = journal => journal.writeEntry('2027-01-05', 'A walk');

async function writeWeekWithGap(journal) {
  await writeTuesday(journal);
  await journal.summarize('daily', '2027-01-05');
  await journal.writeEntry('2027-01-07', 'A swim');
}

const renderSummarize = options =>
  renderDrivenJournal({
    prepare: writeTuesday,
    path: [/^Personal, /, 'Summarize'],
    ...options,
  });

const findDisabledGenerate = () =>
  screen.findByRole('button', { name: 'Generate', disabled: true });

test('generates the day of the last entry and opens the result', async () => {
  await renderSummarize();

  await pressButton('Generate');

  expect(await screen.findByText('About: A walk')).toBeOnTheScreen();
});

test('marks the days that have entries', async () => {
  await renderSummarize();

  expect(
    await screen.findByRole('button', {
      name: 'Tuesday, January 5, has entries',
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Monday, January 4' }),
  ).toBeOnTheScreen();
});

test('disables Generate for a day without entries', async () => {
  await renderSummarize();

  await pressButton('Previous day');

  await screen.findByText('Nothing to summarize.');
  expect(await findDisabledGenerate()).toBeOnTheScreen();
});

test('reaches an entry dated after today by travel westward', async () => {
  await renderSummarize({
    clock: createTestClock({
      now: '2027-05-26T21:00:00Z',
      timeZone: 'America/Los_Angeles',
    }),
    prepare: journal => journal.writeEntry('2027-05-27', 'Auckland'),
  });

  await pressButton('Previous day');
  await pressButton('Next day');

  expect(await screen.findByText('May 27, 2027')).toBeOnTheScreen();
});

test('builds a week from entries when the user chooses them', async () => {
  await renderSummarize({ prepare: writeWeekWithGap });
  await pressButton('Weekly', 'radio');
  await screen.findByRole('radio', { name: /^Daily summaries/, checked: true });

  await pressButton(/^Entries/, 'radio');
  await pressButton('Generate');

  expect(await screen.findByText('Built from 2 entries')).toBeOnTheScreen();
});

test('names the missing days in the form and above Generate', async () => {
  await renderSummarize({ prepare: writeWeekWithGap });

  await pressButton('Weekly', 'radio');

  expect(await screen.findAllByText('1 day has no summary')).toHaveLength(2);
});

test('summarizes a missing day in one tap, and adds it to the sources', async () => {
  await renderSummarize({ prepare: writeWeekWithGap });
  await pressButton('Weekly', 'radio');

  await pressButton('Summarize Thu, Jan 7');

  expect(await screen.findByText('2 summaries')).toBeOnTheScreen();
});

test('warns that input over 60,000 characters is cut', async () => {
  await renderSummarize({
    prepare: journal => journal.writeEntry('2027-01-05', 'a'.repeat(60_001)),
  });

  expect(
    await screen.findByText(/Only the newest 60,000 characters/),
  ).toBeOnTheScreen();
});

test('shows the quota that is left', async () => {
  await renderSummarize({ plan: 'comfort', prepare: writeWeekWithGap });

  expect(
    await screen.findByText('4 of 5 summaries left today'),
  ).toBeOnTheScreen();
});

test('leads to the Paywall when the quota is used', async () => {
  await renderSummarize({ plan: 'free', prepare: writeWeekWithGap });

  await pressButton('Get more summaries');

  expect(
    await screen.findByText(/Free includes one summary a day/),
  ).toBeOnTheScreen();
});

test('asks again for a summary that used the quota and never arrived', async () => {
  await renderSummarize({
    plan: 'free',
    prepare: async journal => {
      await writeTuesday(journal);
      const { api } = journal.phone;
      api.setHandler('POST /summaries', () => ({ status: 502 }));
      await journal.summarize('daily', '2027-01-05').catch(() => {});
      api.usage.summaries = 1;
      scriptSummaryReplies(journal.phone);
    },
  });
  await screen.findByText(/Your last summary didn’t arrive/);

  await pressButton('Generate');

  expect(await screen.findByText('About: A walk')).toBeOnTheScreen();
});

test('offers no upgrade when the highest plan’s quota is used', async () => {
  await renderSummarize({
    prepare: async journal => {
      await writeTuesday(journal);
      journal.phone.api.usage.summaries = 20;
    },
  });

  await screen.findByText(/You’ve used today’s summaries/);
  expect(await findDisabledGenerate()).toBeOnTheScreen();
});

test('needs a connection', async () => {
  const { adapters } = await renderSummarize();

  await act(async () => adapters.network.setOnline(false));

  await screen.findByText('Needs connection.');
  expect(await findDisabledGenerate()).toBeOnTheScreen();
});

test('reports an engine failure and stays ready for another try', async () => {
  const { phone } = await renderSummarize();
  phone.api.setHandler('POST /summaries', () =>
    createErrorReply(503, 'engine_unavailable'),
  );

  await pressButton('Generate');

  await screen.findByText(/The summary couldn’t be written/);
  expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
});

test('finishes a summary after the screen is closed', async () => {
  const { phone } = await renderSummarize();
  const reply = Promise.withResolvers();
  phone.api.setHandler('POST /summaries', () => reply.promise);
  await pressButton('Generate');
  await screen.findByText('Summarizing…');

  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText('Summarizing…')).toBeNull());
  await act(async () =>
    reply.resolve({ data: { body: 'Late', language: 'en' } }),
  );

  expect(await screen.findByText('Your summary is ready.')).toBeOnTheScreen();
});
