import { act, screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/api.fake';
import { pressButton } from '../../../../dev/testing/renderApp';
import { renderDrivenJournal } from '../../../../dev/testing/renderDrivenJournal';
import { getPeriod } from '../../../services/summaries/periods';

const DATE = '2027-01-05';

/** Opens the row named `rowName`, after `change` has acted on a summarized day. */
function renderDetail(change, rowName = /^Tue, Jan 5/) {
  return renderDrivenJournal({
    prepare: async journal => {
      const entry = await journal.writeEntry(DATE, 'A walk');
      const summary = await journal.summarize('daily', DATE);
      await change?.({ journal, entry, summary });
    },
    path: [/^Personal, /, 'Summaries', rowName],
  });
}

test('opens a source entry', async () => {
  await renderDetail();

  await pressButton(/^Tue, Jan 5 · 12:00 PM/);

  expect(await screen.findByDisplayValue('A walk')).toBeOnTheScreen();
});

test('says that a source was deleted', async () => {
  await renderDetail(({ journal, entry }) =>
    journal.phone.services.entries.deleteEntry(entry.id),
  );

  expect(await screen.findByText('1 source was deleted')).toBeOnTheScreen();
});

test('updates a summary that is out of date', async () => {
  await renderDetail(({ journal, entry }) =>
    journal.updateRecord(entry, { body: 'A run' }),
  );

  await pressButton('Update summary');
  await pressButton('Write again');

  await screen.findByText('About: A run');
  expect(screen.queryByText('Out of date')).toBeNull();
});

test('regenerates a week from entries once its daily summaries are deleted', async () => {
  await renderDetail(async ({ journal }) => {
    await journal.summarize('weekly', DATE, 'summaries');
    const { journalId, phone } = journal;
    await phone.services.summaries.deleteSummary({
      journalId,
      period: getPeriod('daily', DATE),
    });
  }, /^Jan 4 – 10/);

  await pressButton('Regenerate');
  await pressButton('Write again');

  expect(await screen.findByText('Built from 1 entry')).toBeOnTheScreen();
});

test('keeps the text when regenerating fails', async () => {
  const { phone } = await renderDetail();
  phone.api.setHandler('POST /summaries', () =>
    createErrorReply(503, 'engine_unavailable'),
  );

  await pressButton('Regenerate');
  await pressButton('Write again');

  await screen.findByText(/The summary couldn’t be written/);
  expect(screen.getByText('About: A walk')).toBeOnTheScreen();
});

test('needs a connection to regenerate', async () => {
  const { adapters } = await renderDetail();
  await act(async () => adapters.network.setOnline(false));

  await pressButton('Regenerate');

  expect(
    await screen.findByText(/^Needs connection\. Check/),
  ).toBeOnTheScreen();
});

test('deletes the summary after a confirmation', async () => {
  await renderDetail();

  await pressButton('Delete summary');
  await pressButton('Delete');

  expect(await screen.findByText('No summaries yet.')).toBeOnTheScreen();
});

test('does not offer to regenerate an unreadable summary', async () => {
  await renderDetail(({ journal, summary }) =>
    journal.damageRecord(summary.id),
  );

  await screen.findByText(/couldn’t be decrypted/);

  expect(screen.queryByRole('button', { name: 'Regenerate' })).toBeNull();
});
