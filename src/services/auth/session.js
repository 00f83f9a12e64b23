import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { logError } from '../../utils/logError';

const SIGN_OUT_REASONS = {
  unauthorized: 'unauthorized',
  device_revoked: 'deviceRevoked',
};

/** The device may be gone already, for example if an earlier reply was lost. */
async function ignoreIfRemoved(request) {
  try {
    await request;
  } catch (error) {
    if (!['device_revoked', 'account_gone'].includes(error.code)) {
      throw error;
    }
  }
}

/**
 * @typedef {object} Worker A service whose work follows the session.
 * @property {() => unknown} [start] Before the status becomes `signedIn`. Must not wait for the network.
 * @property {() => unknown} [stop] When it stops being `signedIn`. Must not wait for the session.
 * @property {() => unknown} [erase] After `stop`, before local data is erased.
 */

/** Decides which part of the app shows, and starts and stops the `workers`. */
export function createSession({
  http,
  api,
  localData,
  credentials,
  keyring,
  account,
  workers,
}) {
  const store = createStore(() => ({ status: 'starting', reason: 'firstRun' }));
  const mutex = new Mutex();

  const isSignedIn = () => store.getState().status === 'signedIn';

  async function callWorkers(method) {
    for (const worker of workers) {
      try {
        await worker[method]?.();
      } catch (error) {
        logError(`worker.${method}`, error);
      }
    }
  }

  async function enterSignedIn() {
    await callWorkers('start');
    store.setState({ status: 'signedIn' });
  }

  async function openLocalData() {
    try {
      const eraseReason = await localData.open();
      const hasKey = keyring.listKeyIds().length > 0;
      const hasAccount = account.store.getState().account !== null;
      if (await localData.isKeyMissing()) {
        store.setState({ status: 'keyMissing' });
      } else if (hasKey && hasAccount && credentials.hasSession()) {
        await enterSignedIn();
      } else {
        const reason = eraseReason ?? (hasAccount ? 'signedOut' : 'firstRun');
        store.setState({ status: 'signedOut', reason });
      }
    } catch (error) {
      logError('openLocalData', error);
      store.setState({ status: 'startFailed' });
    }
  }

  async function endSession(reason) {
    await callWorkers('stop');
    store.setState({ status: 'signedOut', reason });
    await credentials.removeSession();
  }

  async function eraseLocalData(reason) {
    await localData.markForErasure(reason);
    store.setState({ status: 'starting' });
    await callWorkers('stop');
    await callWorkers('erase');
    await openLocalData();
  }

  async function signIn() {
    if (store.getState().status !== 'signedOut') {
      return;
    }
    try {
      await keyring.createKeyIfAbsent();
      await credentials.authenticate();
      await account.refresh();
    } catch (error) {
      if (error.code === 'account_gone') {
        return eraseLocalData('accountGone');
      }
      throw error;
    }
    await enterSignedIn();
  }

  async function signOut() {
    // Signing out must work offline; the token is then only forgotten.
    await api.auth
      .deleteSession()
      .catch(error => logError('deleteSession', error));
    await endSession('signedOut');
  }

  async function handleRejection({ error, token }) {
    // A late reply to an earlier session's token says nothing about this one.
    if (!isSignedIn() || !credentials.isCurrentToken(token)) {
      return;
    }
    await (error.code === 'account_gone'
      ? eraseLocalData('accountGone')
      : endSession(SIGN_OUT_REASONS[error.code]));
  }

  http.subscribe(outcome => {
    const code = outcome.error?.code;
    if (code === 'account_gone' || code in SIGN_OUT_REASONS) {
      mutex
        .runExclusive(() => handleRejection(outcome))
        .catch(error => logError('endSession', error));
    }
  });

  const serialize = transition => () => mutex.runExclusive(transition);

  return {
    store,
    waitUntilIdle: () => mutex.waitForUnlock(),
    /** Also the "try again" of the `startFailed` and `keyMissing` states. */
    start: serialize(() => isSignedIn() || openLocalData()),
    signIn: serialize(signIn),
    signOut: serialize(signOut),
    eraseDevice: serialize(() => eraseLocalData('firstRun')),
    signOutAndErase: serialize(async () => {
      await ignoreIfRemoved(
        api.devices.revokeDevice(credentials.getIdentity().deviceId),
      );
      await eraseLocalData('firstRun');
    }),
    deleteAccount: serialize(async () => {
      await api.account.deleteAccount();
      await eraseLocalData('accountGone');
    }),
  };
}
