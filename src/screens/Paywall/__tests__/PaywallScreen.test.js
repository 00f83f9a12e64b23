import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../dev/billing.fake';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { AppError } from '../../../utils/AppError';

const JOURNAL_NAMES = ['Personal', 'Work', 'Dreams'];

/** Opens the Paywall from the "New journal" tile of a plan that is full. */
async function openPaywall({ plan = 'free', journalCount = 1 } = {}) {
  const app = await renderApp({
    plan,
    async prepare(services, phone) {
      for (const name of JOURNAL_NAMES.slice(0, journalCount)) {
        await phone.createJournal(name);
        phone.clock.advance(1);
      }
      const billing = createFakeBilling(phone.api);
      phone.adapters.createBilling = () => billing;
      return billing;
    },
  });
  await pressButton(/^New journal/);
  await screen.findByRole('button', { name: 'Restore' });
  return { ...app, billing: app.prepared };
}

const getPlan = services => services.account.store.getState().account.plan;

const waitUntilClosed = () =>
  waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull(),
  );

test('names the limit that opened it', async () => {
  await openPaywall({ plan: 'comfort', journalCount: 3 });

  expect(screen.getByText(/^Comfort includes 3 journals\./)).toBeOnTheScreen();
});

test.each([
  'Journals. Free: 1, Comfort: 3, Pro: Unlimited',
  'Transcriptions a day. Free: 3, Comfort: 20, Pro: Unlimited',
  'Longest recording. Free: 2 min, Comfort: 10 min, Pro: 30 min',
  'Summaries a day. Free: 1, Comfort: 5, Pro: 20',
  'Sync. Free: Not included, Comfort: Not included, Pro: Included',
  'PDF export. Free: Not included, Comfort: Not included, Pro: Included',
])('compares the limits from the server: %s', async label => {
  await openPaywall();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('buys the selected plan and closes', async () => {
  const { services } = await openPaywall();

  await pressButton('Comfort', 'radio');
  await pressButton('Get Comfort');

  await waitUntilClosed();
  expect(screen.getByText('You’re now on Comfort.')).toBeOnTheScreen();
  expect(getPlan(services)).toBe('comfort');
});

test('accepts no other request during a slow purchase', async () => {
  const { billing } = await openPaywall();
  billing.delayCalls();

  await pressButton('Get Pro');

  expect(
    await screen.findByRole('button', { name: 'Changing your plan…' }),
  ).toBeBusy();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Comfort' })).toBeDisabled();
});

test('applies a slow purchase that finishes after it was closed', async () => {
  const { billing, services } = await openPaywall();
  const releaseCalls = billing.delayCalls();
  await pressButton('Get Pro');
  await pressButton('Close');

  await act(async () => releaseCalls());

  await waitFor(() => expect(getPlan(services)).toBe('pro'));
});

test('keeps the plan and offers another try after a failure', async () => {
  const { billing, services } = await openPaywall();
  billing.error = new AppError('server_error', 'status=500');

  await pressButton('Get Pro');

  expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Pro' })).toBeEnabled();
  expect(getPlan(services)).toBe('free');
});

test('explains a server that sells no plans', async () => {
  const { billing } = await openPaywall();
  billing.error = new AppError('purchase_unavailable', 'status=409');

  await pressButton('Get Pro');

  expect(await screen.findByText(/^You weren’t charged/)).toBeOnTheScreen();
});

test('needs a connection', async () => {
  const { adapters } = await openPaywall();

  await act(async () => adapters.network.setOnline(false));

  expect(await screen.findByText(/^Go online to change/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Pro' })).toBeDisabled();
});

test('restores an earlier purchase', async () => {
  const { billing, services } = await openPaywall();
  billing.restorablePlan = 'pro';

  await pressButton('Restore');

  expect(await screen.findByText('Pro is restored.')).toBeOnTheScreen();
  expect(getPlan(services)).toBe('pro');
});

test('stays open when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText(/no other purchase/)).toBeOnTheScreen();
});

test('does not sell the current plan', async () => {
  await openPaywall();

  await pressButton('Free', 'radio');

  expect(screen.getByText('Free is your plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Free/ })).toBeNull();
});

describe('a downgrade', () => {
  async function requestDowngrade() {
    const app = await openPaywall({ plan: 'comfort', journalCount: 3 });
    await pressButton('Free', 'radio');
    await pressButton('Switch to Free');
    return app;
  }

  test('first says how many journals become read-only', async () => {
    await requestDowngrade();

    expect(
      await screen.findByText(/Your 2 newest journals become read-only/),
    ).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const { phone } = await requestDowngrade();

    await pressButton('Keep Comfort');

    expect(phone.api.plan).toBe('comfort');
  });

  test('keeps every journal, and the oldest one writable', async () => {
    const { services } = await requestDowngrade();

    await pressButton('Switch plan');

    await waitUntilClosed();
    expect(await services.journals.listJournals()).toMatchObject([
      { name: 'Personal', isReadOnly: false },
      { name: 'Work', isReadOnly: true },
      { name: 'Dreams', isReadOnly: true },
    ]);
  });
});
