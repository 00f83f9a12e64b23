import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/api.fake';
import {
  launchApp,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const EMPTY_PAGE = {
  blobs: [],
  cursor: 'c',
  hasMore: false,
  remainingCount: 0,
};
const OTHER_DEVICE = {
  id: crypto.randomUUID(),
  name: 'iPhone 13 mini',
  linkedAt: '2027-01-05T09:00:00Z',
  isCurrent: false,
};

function renderSyncApp({ plan = 'pro', isEnabled = false, prepare } = {}) {
  return renderApp({
    plan,
    async prepare(services, phone) {
      const { setHandler } = phone.api;
      setHandler('GET /sync/blobs', () => ({ data: EMPTY_PAGE }));
      setHandler('DELETE /sync/blobs', () => ({ status: 204 }));
      await prepare?.(phone);
      await services.sync.setEnabled(isEnabled);
    },
  });
}

async function openSettings(options) {
  const app = await renderSyncApp(options);
  await pressButton('Settings');
  return app;
}

const setSwitch = async isOn =>
  fireEvent(await screen.findByLabelText('Sync'), 'valueChange', isOn);

describe('Settings', () => {
  test('turns sync on and shows its time', async () => {
    await openSettings();

    await setSwitch(true);

    expect(
      await screen.findByText('Last synced at 12:00 PM'),
    ).toBeOnTheScreen();
  });

  test('opens the Paywall instead on the Free plan', async () => {
    const { services } = await openSettings({ plan: 'free' });

    await setSwitch(true);

    await screen.findByRole('button', { name: 'Get Pro' });
    expect(services.settings.store.getState().syncEnabled).toBe(false);
  });

  test('shows sync as paused after a downgrade', async () => {
    await openSettings({ plan: 'comfort', isEnabled: true });

    expect(await screen.findByText(/^Paused on your plan/)).toBeOnTheScreen();
  });

  test("keeps the server's copy when sync is only turned off", async () => {
    const { phone } = await openSettings({ isEnabled: true });
    await setSwitch(false);

    await pressButton(/stays on the server/);

    await screen.findByText('Off. Changes stay on this iPhone.');
    expect(phone.api.listRequests('DELETE /sync/blobs')).toEqual([]);
  });

  test("deletes the server's copy after a confirmation", async () => {
    const { phone } = await openSettings({ isEnabled: true });
    await setSwitch(false);

    await pressButton(/^Turn off and delete/);
    await pressButton('Delete copy');

    await screen.findByText('The server’s copy was deleted.');
    expect(phone.api.listRequests('DELETE /sync/blobs')).toHaveLength(1);
  });

  test('shows a failure and syncs on a retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { phone } = await openSettings({
      isEnabled: true,
      prepare: ({ api }) =>
        api.setHandler('GET /sync/blobs', () =>
          createErrorReply(500, 'internal_error'),
        ),
    });
    await screen.findByText('The server had a problem. Try again later.');
    phone.api.setHandler('GET /sync/blobs', () => ({ data: EMPTY_PAGE }));

    await pressButton(/^Try again/);

    expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
  });

  test('removes a device after a confirmation', async () => {
    const route = `DELETE /devices/${OTHER_DEVICE.id}`;
    const { phone } = await openSettings({
      prepare({ api }) {
        api.setHandler('GET /devices', () => ({
          data: { devices: [OTHER_DEVICE] },
        }));
        api.setHandler(route, () => ({ status: 204 }));
      },
    });

    await pressButton('Remove iPhone 13 mini');
    await pressButton('Remove device');

    await screen.findByText('iPhone 13 mini was removed.');
    expect(phone.api.listRequests(route)).toHaveLength(1);
  });
});

describe('the recovery warning', () => {
  const SYNC_OFF_TITLE = 'This iPhone isn’t syncing';

  test('shows while the only device syncs', async () => {
    await openSettings({ isEnabled: true });

    expect(
      await screen.findByText('Only this iPhone has your key'),
    ).toBeOnTheScreen();
  });

  test('goes once a second device is linked', async () => {
    const { phone, services } = await openSettings({ isEnabled: true });
    await screen.findByText('Make a backup');
    phone.api.setHandler('GET /account', ({ account }) => ({
      data: { ...account, deviceCount: 2 },
    }));

    await act(() => services.account.refresh());

    expect(screen.queryByText('Make a backup')).toBeNull();
  });

  test('stays dismissed on Journals and stays in Settings', async () => {
    const { phone } = await renderSyncApp({
      prepare: ({ createJournal }) => createJournal(),
    });
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText(SYNC_OFF_TITLE)).toBeNull());

    await screen.unmount();
    await launchApp(phone);
    await pressButton('Settings');

    expect(
      await screen.findAllByText(SYNC_OFF_TITLE, {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
  });
});

describe('the restore offer', () => {
  const prepare = ({ api }) =>
    api.setHandler('GET /sync/status', () => ({ data: { blobCount: 3 } }));

  test('turns sync on and goes away', async () => {
    const { phone } = await renderSyncApp({ prepare });

    await pressButton('Restore journals');

    await waitFor(() =>
      expect(phone.api.listRequests('GET /sync/blobs')).not.toEqual([]),
    );
    expect(screen.queryByText('Restore your journals?')).toBeNull();
  });

  test('names the plan that it needs', async () => {
    await renderSyncApp({ plan: 'free', prepare });

    expect(await screen.findByText(/needs Pro/)).toBeOnTheScreen();
  });
});
