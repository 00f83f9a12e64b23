import fs from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function openSettings({ usage, ...options } = {}) {
  const app = await renderApp({
    ...options,
    async prepare(services, phone) {
      Object.assign(phone.api.usage, usage);
      await phone.createJournal();
    },
  });
  await pressButton('Settings');
  await screen.findByText('Your plan');
  return app;
}

const getSettings = services => services.settings.store.getState();

describe('the plan card', () => {
  test('shows usage against the limits', async () => {
    await openSettings({ usage: { transcriptions: 2, summaries: 1 } });

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  test('shows no bar for an unlimited quota', async () => {
    await openSettings({ plan: 'pro', usage: { transcriptions: 6 } });

    expect(await screen.findByText('6 · unlimited')).toBeOnTheScreen();
    expect(screen.getAllByRole('progressbar')).toHaveLength(1);
  });

  test('shows the reset time', async () => {
    await openSettings();

    expect(screen.getByText(/reset at 12:00 AM$/)).toBeOnTheScreen();
  });

  test('shows no usage once the day ends offline', async () => {
    const { adapters, phone } = await openSettings({
      usage: { transcriptions: 2 },
    });
    await screen.findByText('2 of 3');

    await act(async () => {
      adapters.network.setOnline(false);
      phone.clock.advance(12 * 3600_000);
    });

    expect(await screen.findByText('0 of 3')).toBeOnTheScreen();
  });

  test('opens the Paywall', async () => {
    await openSettings();

    await pressButton('Upgrade');

    expect(await screen.findByText(/^You’re on Free\./)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('a new language applies at once', async () => {
    await openSettings();
    await pressButton(/^Language/);

    await pressButton(/^Русский/, 'radio');

    expect(await screen.findByText('Английский')).toBeOnTheScreen();
  });

  test('the spoken language is saved apart from the language', async () => {
    const { services } = await openSettings();
    await pressButton(/^Spoken language/);

    await pressButton(/^Français/, 'radio');

    await screen.findByRole('radio', { name: /^Français/, checked: true });
    expect(getSettings(services)).toMatchObject({
      language: 'en',
      spokenLanguage: 'fr',
    });
  });

  test('the appearance is saved', async () => {
    const { services } = await openSettings();
    await pressButton(/^Appearance/);

    await pressButton(/^Dark/, 'radio');

    await screen.findByRole('radio', { name: /^Dark/, checked: true });
    expect(getSettings(services).appearance).toBe('dark');
  });

  test('a failed save is reported', async () => {
    const { adapters } = await openSettings();
    await pressButton(/^Appearance/);
    adapters.settingsStorage.setItem = () => Promise.reject(new Error('full'));

    await pressButton(/^Dark/, 'radio');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  test('statistics can be turned off', async () => {
    const { services } = await openSettings();

    await fireEvent(
      screen.getByRole('switch', { name: 'Anonymous statistics' }),
      'valueChange',
      false,
    );

    await waitFor(() => expect(getSettings(services).statsEnabled).toBe(false));
  });
});

describe('information', () => {
  test('copies the account id', async () => {
    const { adapters, services } = await openSettings();

    await pressButton('Copy account ID');

    await screen.findByText('Account ID copied');
    expect(adapters.clipboard.text).toBe(
      services.account.store.getState().account.id,
    );
  });

  test('says that the server can read what it summarizes', async () => {
    await openSettings();

    await pressButton('How privacy works');

    expect(
      await screen.findByText(/can read it while they work/),
    ).toBeOnTheScreen();
  });

  test.each(['inter', 'noto-sans-thai'])(
    'shows the copyright notice that ships with %s',
    async packageName => {
      const [notice] = fs
        .readFileSync(
          require.resolve(`@expo-google-fonts/${packageName}/LICENSE_FONT`),
          'utf8',
        )
        .split('\n');
      await openSettings();

      await pressButton(/^About Hushleaf/);

      expect(await screen.findByText(notice)).toBeOnTheScreen();
    },
  );
});

describe('leaving the account', () => {
  test('signing out keeps the journals', async () => {
    await openSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await pressButton('Sign in');

    expect(
      await screen.findByRole('button', { name: /^Personal, / }),
    ).toBeOnTheScreen();
  });

  test('erasing the only iPhone warns that the account goes too', async () => {
    await openSettings();

    await pressButton('Sign out and erase this iPhone');

    expect(
      await screen.findByText(/^This is your only iPhone/),
    ).toBeOnTheScreen();
  });

  test('erasing a linked iPhone says that the others keep their data', async () => {
    const { phone, services } = await openSettings();
    phone.api.setHandler('GET /account', ({ account }) => ({
      data: { ...account, deviceCount: 2 },
    }));
    await act(() => services.account.refresh());

    await pressButton('Sign out and erase this iPhone');

    expect(await screen.findByText(/other iPhones keep/)).toBeOnTheScreen();
  });

  test('erasing a linked iPhone counts what exists nowhere else', async () => {
    const { phone, services, adapters } = await openSettings();
    phone.api.setHandler('GET /account', ({ account }) => ({
      data: { ...account, deviceCount: 2 },
    }));
    await act(async () => {
      await services.account.refresh();
      adapters.network.setOnline(false);
      const [journal] = await services.journals.listJournals();
      await phone.recordMemo(journal.id);
    });

    await pressButton('Sign out and erase this iPhone');

    expect(
      await screen.findByText(
        /not synced yet.*: 1\..*not transcribed yet.*: 1\./,
      ),
    ).toBeOnTheScreen();
  });

  test('deleting the account removes the keys', async () => {
    const { adapters } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Delete everything');

    await screen.findByText('This account was removed');
    expect(await adapters.keychain.listNames()).toEqual([]);
  });

  test('a cancelled deletion sends nothing', async () => {
    const { phone } = await openSettings();
    await pressButton('Delete account');

    await pressButton('Cancel');

    expect(phone.api.listRequests('DELETE /account')).toEqual([]);
  });

  test('deleting offline erases nothing', async () => {
    const { adapters, services } = await openSettings();
    await act(async () => adapters.network.setOnline(false));
    await pressButton('Delete account');

    await pressButton('Delete everything');

    await screen.findByText(/^Needs connection\. Check/);
    expect(await services.journals.listJournals()).toHaveLength(1);
  });
});
