import { createSignedInPhone } from '../../../../dev/testing/phone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createServices } from '../../createServices';

let phone, appState, prompts;

beforeEach(async () => {
  phone = await createSignedInPhone();
  appState = phone.adapters.appState;
  prompts = [];
  // As on iOS, the app is inactive while the system's prompt shows.
  phone.adapters.biometrics.authenticate = () =>
    new Promise((resolve, reject) => {
      prompts.push({ resolve, reject });
      appState.setState('inactive');
    });
});

const getLockState = () => phone.services.lock.store.getState();

async function answerPrompt(isAccepted) {
  prompts.at(-1).resolve(isAccepted);
  await waitUntil(() => !getLockState().isAuthenticating);
  appState.setState('active');
}

function leaveAndReturn() {
  ['inactive', 'background', 'active'].forEach(appState.setState);
}

test('never locks by default', () => {
  leaveAndReturn();

  expect(getLockState().isLocked).toBe(false);
});

test('stays on after a reinstall', async () => {
  phone.adapters.biometrics.authenticate = async () => true;
  await phone.services.lock.setEnabled(true);
  phone.adapters.biometrics.authenticate = async () => false;
  phone.adapters.settingsStorage.items.clear();
  await phone.services.database.remove();

  await (await phone.launch()).session.signIn();

  expect(getLockState().isLocked).toBe(true);
});

describe.each([true, false])('setEnabled(%s)', isEnabled => {
  beforeEach(() => phone.services.settings.update({ lockEnabled: !isEnabled }));

  async function changeSetting(isAccepted) {
    const change = phone.services.lock.setEnabled(isEnabled);
    await answerPrompt(isAccepted);
    await change;
    return phone.services.settings.store.getState().lockEnabled;
  }

  test('applies after authentication', async () => {
    expect(await changeSetting(true)).toBe(isEnabled);
  });

  test('changes nothing after a refusal', async () => {
    expect(await changeSetting(false)).toBe(!isEnabled);
  });
});

describe('when enabled', () => {
  beforeEach(() => phone.services.settings.update({ lockEnabled: true }));

  test('locks before the session shows any screen', async () => {
    const { lock, session } = createServices(phone.startProcess());
    let isLockedAtSignIn;
    session.store.subscribe(() => {
      isLockedAtSignIn ??= lock.store.getState().isLocked;
    });

    await session.start();

    expect(isLockedAtSignIn).toBe(true);
  });

  test('locks on entering the background, without a prompt', () => {
    appState.setState('background');

    expect(getLockState().isLocked).toBe(true);
    expect(prompts).toHaveLength(0);
  });

  test('does not lock while merely inactive', () => {
    appState.setState('inactive');

    expect(getLockState().isLocked).toBe(false);
  });

  test('unlocks with one prompt on return', async () => {
    leaveAndReturn();

    await answerPrompt(true);

    expect(getLockState().isLocked).toBe(false);
    expect(prompts).toHaveLength(1);
  });

  test('stays locked after a refusal, and does not prompt again', async () => {
    leaveAndReturn();

    await answerPrompt(false);

    expect(getLockState().isLocked).toBe(true);
    expect(prompts).toHaveLength(1);
  });

  test('ignores an approval that arrives after the app was left', async () => {
    leaveAndReturn();
    appState.setState('background');

    await answerPrompt(true);

    expect(getLockState().isLocked).toBe(true);
  });

  test('stays locked when authentication fails with an error', async () => {
    leaveAndReturn();

    prompts[0].reject(new Error('The keychain is unavailable'));

    await waitUntil(() => !getLockState().isAuthenticating);
    expect(getLockState()).toMatchObject({ isLocked: true, hasFailed: true });
  });

  test('locks on signing in again', async () => {
    await phone.services.session.signOut();

    await phone.services.session.signIn();

    expect(getLockState().isLocked).toBe(true);
  });

  test('does not interrupt a recording', async () => {
    const { recording } = phone.services;
    await recording.start((await phone.createJournal()).id);

    leaveAndReturn();
    phone.adapters.recorder.captureAudio(2000);

    expect(recording.store.getState()).toMatchObject({
      status: 'recording',
      durationMs: 2000,
    });
  });
});
