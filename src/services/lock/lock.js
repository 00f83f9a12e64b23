import { createStore } from 'zustand/vanilla';
import { logError } from '../../utils/logError';

/** Settings go with the app when it is deleted; the keys and this item stay. */
const ENABLED_ITEM = 'lock-enabled';

/**
 * Locks the app when a session starts and when the app enters the background.
 * The `inactive` state is ignored: the system's own prompt causes it, and the
 * native privacy cover hides the app switcher.
 */
export function createLock({ settings, i18n, biometrics, keychain, appState }) {
  const store = createStore(() => ({
    isLocked: false,
    isAuthenticating: false,
    /** True if the last attempt failed for a reason other than a refusal. */
    hasFailed: false,
  }));
  let isStarted = false;
  /** Each locking prompts once by itself; after a refusal the user asks again. */
  let isPromptDue = false;
  let lockCount = 0;

  function lockIfEnabled() {
    if (isStarted && settings.store.getState().lockEnabled) {
      lockCount += 1;
      isPromptDue = true;
      store.setState({ isLocked: true, hasFailed: false });
    }
  }

  function promptIfDue() {
    if (isPromptDue && appState.getState() === 'active') {
      unlock();
    }
  }

  /** Never rejects; the outcome is in `store`. */
  async function unlock() {
    const { isLocked, isAuthenticating } = store.getState();
    if (!isLocked || isAuthenticating) {
      return;
    }
    const lockCountAtPrompt = lockCount;
    isPromptDue = false;
    store.setState({ isAuthenticating: true, hasFailed: false });
    try {
      const isAccepted = await biometrics.authenticate(i18n.t('lock:prompt'));
      // An approval from before the app was last left does not count.
      if (isAccepted && lockCount === lockCountAtPrompt) {
        store.setState({ isLocked: false });
      }
    } catch (error) {
      logError('authenticate', error);
      store.setState({ hasFailed: true });
    }
    store.setState({ isAuthenticating: false });
    promptIfDue();
  }

  appState.subscribe(state =>
    state === 'background' ? lockIfEnabled() : promptIfDue(),
  );

  return {
    store,
    unlock,

    /** Both directions need the owner; a refusal changes nothing. */
    async setEnabled(lockEnabled) {
      if (await biometrics.authenticate(i18n.t('lock:changePrompt'))) {
        await (lockEnabled
          ? keychain.setItem(ENABLED_ITEM, 'true')
          : keychain.removeItem(ENABLED_ITEM));
        await settings.update({ lockEnabled });
      }
    },

    async start() {
      isStarted = true;
      try {
        const { lockEnabled } = settings.store.getState();
        if (!lockEnabled && (await keychain.getItem(ENABLED_ITEM)) !== null) {
          await settings.update({ lockEnabled: true });
        }
      } finally {
        lockIfEnabled();
        promptIfDue();
      }
    },

    // A locked app stays locked: its screens are visible while they slide away.
    stop() {
      isStarted = false;
    },
  };
}
