import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/renderApp';
import { renderDrivenJournal } from '../../../../dev/testing/renderDrivenJournal';

async function renderSearch() {
  const app = await renderDrivenJournal({
    prepare: async journal => {
      const { id: journalId } = await journal.phone.createJournal('Work');
      await journal.writeEntry('2027-01-05', 'Coffee by the River');
      await journal.writeEntry('2027-01-06', 'Coffee before the review', {
        journalId,
      });
    },
    path: ['Search'],
  });
  const field = await screen.findByPlaceholderText('Entries and summaries');
  return { ...app, typeQuery: query => app.user.type(field, query) };
}

test('highlights the match as it was written', async () => {
  const { typeQuery } = await renderSearch();

  await typeQuery('river');

  expect(await screen.findByText('River')).toBeOnTheScreen();
});

test('opens a result', async () => {
  const { typeQuery } = await renderSearch();
  await typeQuery('river');

  await pressButton(/Coffee by the/);

  expect(
    await screen.findByDisplayValue('Coffee by the River'),
  ).toBeOnTheScreen();
});

test('narrows the results to one journal', async () => {
  const { typeQuery } = await renderSearch();
  await typeQuery('coffee');
  await screen.findByText('2 results');

  await pressButton('Work');

  await screen.findByText('1 result');
  expect(screen.getByText('Coffee before the review')).toBeOnTheScreen();
});

test('offers all journals when the chosen one has no results', async () => {
  const { typeQuery } = await renderSearch();
  await pressButton('Work');
  await typeQuery('river');

  await pressButton('Search all journals');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('adds an entry that arrives while the results show', async () => {
  const { typeQuery, journal } = await renderSearch();
  await typeQuery('river');
  await screen.findByText('1 result');

  await act(() => journal.writeEntry('2027-01-07', 'The river again'));

  expect(await screen.findByText('2 results')).toBeOnTheScreen();
});

test('returns to its hint when the query is cleared', async () => {
  const { typeQuery } = await renderSearch();
  await typeQuery('volcano');
  await screen.findByText('No results');

  await pressButton('Clear search');

  expect(await screen.findByText('Find any thought')).toBeOnTheScreen();
});

test('searches again after a failure', async () => {
  const { typeQuery, services } = await renderSearch();
  jest
    .spyOn(services.search, 'findMatches')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await typeQuery('w');

  await pressButton('Try again');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('shows the first results while older months are still being searched', async () => {
  const { typeQuery, journal, services } = await renderSearch();
  const { loadBlock } = services.searchBlocks;
  const december = Promise.withResolvers();
  jest
    .spyOn(services.searchBlocks, 'loadBlock')
    .mockImplementation(async (address, ...rest) => {
      if (address.month === '2026-12') {
        await december.promise;
      }
      return loadBlock(address, ...rest);
    });
  await act(() => journal.writeEntry('2026-12-05', 'The frozen river'));

  await typeQuery('river');

  await screen.findByText('1 result');
  expect(screen.getByLabelText('Searching…')).toBeOnTheScreen();
  await act(async () => december.resolve());
  expect(await screen.findByText('2 results')).toBeOnTheScreen();
});
