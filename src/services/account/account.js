import { createStore } from 'zustand/vanilla';
import { GLOBALLY_HANDLED_CODES } from '../../constants/errorCodes';
import { createSerialTask } from '../../utils/createSerialTask';
import { createTimer } from '../../utils/createTimer';
import { getMetadata, setMetadata } from '../database/metadata';

const METADATA_NAME = 'account';
const MIN_REFRESH_DELAY_MS = 60_000;
const MAX_REFRESH_DELAY_MS = 3600_000;

/** The server's view of the plan, limits and usage, cached for offline use. */
export function createAccount({
  api,
  database,
  connectivity,
  appState,
  clock,
}) {
  const store = createStore(() => ({ account: null }));
  const resetTimer = createTimer(clock);
  const refreshTask = createSerialTask('refreshAccount', refreshInBackground);
  let isStarted = false;
  let latestRequestNumber = 0;
  let appliedRequestNumber = 0;

  async function fetchAccount() {
    const account = await api.account.getAccount();
    const timeZone = clock.getTimeZone();
    if (account.timeZone === timeZone) {
      return account;
    }
    // A zone that the server does not know must not hide the plan and usage.
    return api.account.updateTimeZone(timeZone).catch(() => account);
  }

  async function refresh() {
    const requestNumber = ++latestRequestNumber;
    const account = await fetchAccount();
    if (requestNumber > appliedRequestNumber) {
      appliedRequestNumber = requestNumber;
      await database.runTransaction(async transaction => {
        await setMetadata(transaction, METADATA_NAME, account);
        // The plan decides which journals are read-only.
        if (account.plan !== store.getState().account?.plan) {
          transaction.markChanged();
        }
        store.setState({ account });
      });
    }
    return store.getState().account;
  }

  function scheduleRefreshAtReset() {
    const delayMs = Date.parse(store.getState().account.resetsAt) - clock.now();
    resetTimer.schedule(
      refreshTask.request,
      Math.min(Math.max(delayMs, MIN_REFRESH_DELAY_MS), MAX_REFRESH_DELAY_MS),
    );
  }

  async function refreshInBackground() {
    if (!isStarted) {
      return;
    }
    try {
      await refresh();
    } catch (error) {
      if (isStarted && !GLOBALLY_HANDLED_CODES.includes(error.code)) {
        throw error;
      }
    } finally {
      if (isStarted) {
        scheduleRefreshAtReset();
      }
    }
  }

  connectivity.store.subscribe(
    ({ isOnline }) => isOnline && refreshTask.request(),
  );
  appState.subscribe(state => state === 'active' && refreshTask.request());

  return {
    store,
    refresh,
    /** Refreshes in the background and never rejects. */
    requestRefresh: refreshTask.request,
    waitUntilIdle: refreshTask.waitUntilIdle,

    getLimits() {
      const { limits, plan } = store.getState().account;
      return limits[plan];
    },

    async load() {
      store.setState({ account: await getMetadata(database, METADATA_NAME) });
    },

    start() {
      isStarted = true;
      refreshTask.request();
    },

    stop() {
      isStarted = false;
      resetTimer.cancel();
      // Replies still in flight belong to the session that is ending.
      appliedRequestNumber = latestRequestNumber;
    },
  };
}
