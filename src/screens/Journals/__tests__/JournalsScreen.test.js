import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

const createJournal = (services, phone) => phone.createJournal();

async function createTwoJournals(services, phone) {
  await phone.createJournal();
  phone.clock.advance(1000);
  return phone.createJournal('Work');
}

test('shows each journal with its entry count', async () => {
  await renderApp({
    prepare: async (services, phone) =>
      phone.writeEntry((await phone.createJournal()).id, 'Text'),
  });

  expect(
    await screen.findByRole('button', { name: 'Personal, 1 entry' }),
  ).toBeOnTheScreen();
});

test('marks the days of this week that have entries', async () => {
  await renderApp({
    prepare: async (services, phone) =>
      phone.writeEntry((await phone.createJournal()).id, 'Text', {
        localDate: '2027-01-05',
      }),
  });

  expect(
    await screen.findByLabelText('Tuesday, January 5, has entries'),
  ).toBeOnTheScreen();
});

test('moves to the next date at midnight', async () => {
  const { phone } = await renderApp();
  await screen.findByText('Friday, January 8');

  await act(() => phone.clock.advance(12 * 3_600_000));

  expect(await screen.findByText('Saturday, January 9')).toBeOnTheScreen();
});

test('offers to record into the journal used last', async () => {
  await renderApp({
    plan: 'pro',
    prepare: async (services, phone) => {
      const journal = await createTwoJournals(services, phone);
      await services.settings.update({ lastJournalId: journal.id });
    },
  });

  expect(await screen.findByText('Record to Work')).toBeOnTheScreen();
});

test('marks a journal above the limit as read-only after a downgrade', async () => {
  const { phone, services } = await renderApp({
    plan: 'pro',
    prepare: createTwoJournals,
  });
  await screen.findByRole('button', { name: 'Work, 0 entries' });

  phone.api.plan = 'free';
  await act(() => services.account.refresh());

  expect(
    await screen.findByRole('button', { name: 'Work, 0 entries, Read-only' }),
  ).toBeOnTheScreen();
});

test('opens a journal while offline', async () => {
  const { adapters } = await renderApp({ prepare: createJournal });

  await act(() => adapters.network.setOnline(false));
  await pressButton(/^Personal, /);

  expect(await screen.findByText('No entries yet.')).toBeOnTheScreen();
});

test('opens the Paywall from New journal at the limit', async () => {
  await renderApp({ prepare: createJournal });

  await pressButton('New journal');

  expect(
    await screen.findByRole('button', { name: 'Restore' }),
  ).toBeOnTheScreen();
});

test('offers device linking before the first journal exists', async () => {
  await renderApp();

  await pressButton('I already keep a journal');
  await pressButton('Link device');

  expect(
    await screen.findByRole('radio', { name: 'Scan code' }),
  ).toBeOnTheScreen();
});
