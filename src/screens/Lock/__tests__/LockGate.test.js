import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  renderApp,
  renderJournal,
} from '../../../../dev/testing/renderApp';

const ENTRY_TEXT = 'A private thought';

/** Opens a journal with one entry, then enables a lock that refuses every face. */
async function renderWithLock() {
  const app = await renderJournal({
    prepare: (journal, phone) => phone.writeEntry(journal.id, ENTRY_TEXT),
  });
  await screen.findByText(ENTRY_TEXT);
  await act(() => app.services.settings.update({ lockEnabled: true }));
  app.adapters.biometrics.isAccepted = false;
  return app;
}

async function leaveAndReturn({ appState }) {
  await act(async () => appState.setState('background'));
  await act(async () => appState.setState('active'));
}

async function unlockApp({ biometrics }) {
  biometrics.isAccepted = true;
  await pressButton('Unlock with Face ID');
}

test('hides journal text from VoiceOver while locked', async () => {
  const { adapters } = await renderWithLock();

  await leaveAndReturn(adapters);

  expect(screen.getByText('Hushleaf is locked')).toBeOnTheScreen();
  expect(screen.queryByText(ENTRY_TEXT)).toBeNull();
});

test('returns to the same screen after unlocking', async () => {
  const { adapters } = await renderWithLock();
  await leaveAndReturn(adapters);

  await unlockApp(adapters);

  expect(await screen.findByText(ENTRY_TEXT)).toBeOnTheScreen();
});

test('starts locked', async () => {
  const { phone } = await renderWithLock();
  await screen.unmount();

  await launchApp(phone);

  await screen.findByText('Hushleaf is locked');
  const journalTile = await screen.findByText('Personal', {
    includeHiddenElements: true,
  });
  expect(journalTile).not.toBeVisible();
});

test('removes an open sheet while locked', async () => {
  const { adapters } = await renderWithLock();
  await pressButton('More');
  await screen.findByRole('button', { name: 'Cancel' });

  await leaveAndReturn(adapters);

  expect(
    screen.queryByText('Cancel', { includeHiddenElements: true }),
  ).toBeNull();
});

test('keeps recording and says so', async () => {
  const { adapters } = await renderWithLock();
  await pressButton('Record');
  await waitFor(() => expect(adapters.recorder.isCapturing()).toBe(true));

  await leaveAndReturn(adapters);

  expect(await screen.findByText('Still recording')).toBeOnTheScreen();
  expect(adapters.recorder.isCapturing()).toBe(true);
});

test('follows a tap on the reminder only after unlocking', async () => {
  const { adapters, services } = await renderWithLock();
  await leaveAndReturn(adapters);
  await act(async () => adapters.notifications.emitTap());
  expect(services.recording.store.getState().status).toBe('idle');

  await unlockApp(adapters);

  await waitFor(() => expect(adapters.recorder.isCapturing()).toBe(true));
});

test('reports an authentication error', async () => {
  const { adapters } = await renderWithLock();
  adapters.biometrics.authenticate = () => Promise.reject(new Error('failed'));

  await leaveAndReturn(adapters);

  expect(await screen.findByText(/couldn’t check/)).toBeOnTheScreen();
});

describe('the switch in Settings', () => {
  async function openSettings(method) {
    const app = await renderApp({
      prepare(services, { adapters }) {
        adapters.biometrics.getMethod = async () => method;
      },
    });
    await pressButton('Settings');
    return app;
  }

  test('turns on the lock under the name of the phone’s method', async () => {
    const { services } = await openSettings('touchId');

    await fireEvent(
      await screen.findByRole('switch', { name: 'Touch ID lock' }),
      'valueChange',
      true,
    );

    await waitFor(() =>
      expect(services.settings.store.getState().lockEnabled).toBe(true),
    );
  });

  test('asks for a passcode on a phone that has none', async () => {
    await openSettings('none');

    expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  });
});
