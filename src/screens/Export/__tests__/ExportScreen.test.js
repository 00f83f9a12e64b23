import { act, screen } from '@testing-library/react-native';
import { pressButton, renderJournal } from '../../../../dev/testing/renderApp';
import { getSharedFile } from '../../../../dev/testing/transfer';
import { waitUntil } from '../../../../dev/testing/waitUntil';

async function openExport(options) {
  const app = await renderJournal({
    plan: 'pro',
    prepare: (journal, phone) =>
      phone.writeEntry(journal.id, 'Long ago', { localDate: '2001-02-03' }),
    ...options,
  });
  await pressButton('More');
  await pressButton('Export PDF');
  return app;
}

test('opens the Paywall below Pro', async () => {
  await openExport({ plan: 'comfort' });
  expect(
    await screen.findByRole('button', { name: 'Get Pro' }),
  ).toBeOnTheScreen();
});

test('shares the journal that it was opened from', async () => {
  const { phone } = await openExport();
  await screen.findByText('US Letter pages');

  await pressButton('Export PDF');

  await screen.findByText('PDF exported');
  expect(getSharedFile(phone).bytes.toString()).toContain('Long ago');
});

test('disables the export for a range without entries', async () => {
  await openExport();

  await pressButton('This month', 'radio');

  await screen.findByText('No entries between these dates.');
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('shares nothing after Cancel', async () => {
  const { phone, adapters } = await openExport();
  const printing = Promise.withResolvers();
  const { createFile } = adapters.pdf;
  adapters.pdf.createFile = input =>
    createFile(input).finally(() => printing.promise);
  await screen.findByText('US Letter pages');
  await pressButton('Export PDF');
  await screen.findByRole('progressbar', { value: { now: 80 } });

  await pressButton('Cancel');
  await act(async () => {
    printing.resolve();
    await waitUntil(() => phone.listLooseFiles().length === 0);
  });

  await screen.findByText('US Letter pages');
  expect(getSharedFile(phone)).toBeUndefined();
});

test('turns off the back swipe while it works', async () => {
  const { adapters } = await openExport();
  adapters.pdf.createFile = () => new Promise(() => {});
  await screen.findByText('US Letter pages');
  await pressButton('Export PDF');
  await screen.findByRole('progressbar');
  const countLockedScreens = () =>
    screen.container.queryAll(node => node.props.gestureEnabled === false)
      .length;
  const countWhileRunning = countLockedScreens();

  await pressButton('Cancel');

  await screen.findByText('US Letter pages');
  expect([countWhileRunning, countLockedScreens()]).toEqual([1, 0]);
});

test('says so when printing fails', async () => {
  const { adapters } = await openExport();
  adapters.pdf.createFile = () => Promise.reject(new Error('timeout'));
  await screen.findByText('US Letter pages');

  await pressButton('Export PDF');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('asks for Pro when the plan ends while it is open', async () => {
  const { phone, services } = await openExport();
  await screen.findByText('US Letter pages');

  await act(async () => {
    phone.api.plan = 'free';
    await services.account.refresh();
  });

  expect(
    await screen.findByText('PDF export is part of Pro'),
  ).toBeOnTheScreen();
});
