import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/renderApp';
import { renderDrivenJournal } from '../../../../dev/testing/renderDrivenJournal';

const renderSummaries = prepare =>
  renderDrivenJournal({ prepare, path: [/^Personal, /, 'Summaries'] });

async function summarizeFourDays(journal) {
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07']) {
    await journal.writeEntry(date, `Written on ${date}`);
    await journal.summarize('daily', date);
  }
}

test('explains an empty list', async () => {
  await renderSummaries();

  expect(await screen.findByText('No summaries yet.')).toBeOnTheScreen();
});

test('groups summaries by kind, the longest period first', async () => {
  await renderSummaries(async journal => {
    await summarizeFourDays(journal);
    await journal.summarize('monthly', '2027-01-04');
    await journal.summarize('weekly', '2027-01-04');
  });

  const headings = await screen.findAllByRole('heading', {
    name: /ly summaries$/,
  });

  expect(headings.map(heading => heading.children[0])).toEqual([
    'Monthly summaries',
    'Weekly summaries',
    'Daily summaries',
  ]);
});

test('shows the older summaries of a kind on request', async () => {
  await renderSummaries(summarizeFourDays);

  await pressButton('Show all 4');

  expect(
    await screen.findByText('About: Written on 2027-01-04'),
  ).toBeOnTheScreen();
});

test('marks a summary that is out of date', async () => {
  await renderSummaries(async journal => {
    await summarizeFourDays(journal);
    await journal.writeEntry('2027-01-06', 'One more thing');
  });

  expect(
    await screen.findByRole('button', { name: /Jan 6.*Out of date/ }),
  ).toBeOnTheScreen();
});

describe('the offer in a journal', () => {
  const renderOffer = options =>
    renderDrivenJournal({
      prepare: journal => journal.writeEntry('2027-01-07', 'A swim'),
      path: [/^Personal, /],
      ...options,
    });

  test('summarizes a finished day in one tap', async () => {
    await renderOffer();

    await pressButton('Summarize Thu, Jan 7');

    expect(await screen.findByText('About: A swim')).toBeOnTheScreen();
  });

  test('opens the Paywall, and sends no text, when the quota is used', async () => {
    const { phone } = await renderOffer({
      plan: 'free',
      prepare: async journal => {
        await journal.writeEntry('2027-01-07', 'A swim');
        journal.phone.api.usage.summaries = 1;
      },
    });

    await pressButton('Summarize Thu, Jan 7');

    await screen.findByText(/Free includes one summary a day/);
    expect(phone.api.listRequests('POST /summaries')).toEqual([]);
  });

  test('goes away when dismissed', async () => {
    await renderOffer();

    await pressButton('Not now');

    await waitFor(() =>
      expect(screen.queryByText('Ready to summarize')).toBeNull(),
    );
  });
});
