import { Mutex } from 'async-mutex';
import { createSerialTask } from '../../utils/createSerialTask';
import { createTimer } from '../../utils/createTimer';
import { logError } from '../../utils/logError';

const POLL_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 3000;
/** After any other failure, the same step is tried again. */
const FINAL_CODES = [
  'link_expired',
  'link_unverified',
  'quota_exceeded',
  'invalid_request',
];

/** The code whose text a screen shows; `device_limit` arrives as a reason. */
export const getLinkErrorCode = error =>
  error.details?.reason ?? error.code ?? 'unknown';

/**
 * Drives one side of the exchange. `advance(signal)` takes every step that is
 * possible now, and resolves to true if it waits for the other device.
 * `abandon(error)` follows a failure that no retry can mend. `load()` reads the
 * stored steps, once per session and before anything else.
 */
export function createLinkRunner(
  { liveUpdates, connectivity, appState, clock },
  { load, advance, abandon },
) {
  const mutex = new Mutex();
  const timer = createTimer(clock);
  const task = createSerialTask('link', () => mutex.runExclusive(runSteps));
  /** Non-null while the session is signed in. */
  let abortController = null;
  let isLoaded = false;

  async function loadOnce() {
    if (!isLoaded) {
      await load();
      isLoaded = true;
    }
  }

  async function runSteps() {
    if (!abortController) {
      return;
    }
    const { signal } = abortController;
    timer.cancel();
    try {
      await loadOnce();
      if (await advance(signal)) {
        timer.schedule(task.request, POLL_INTERVAL_MS);
      }
    } catch (error) {
      timer.schedule(task.request, RETRY_DELAY_MS);
      if (FINAL_CODES.includes(error.code)) {
        await abandon(error);
        task.request();
      } else if (!['offline', 'cancelled'].includes(error.code)) {
        logError('link', error);
      }
    }
  }

  liveUpdates.subscribe(type => type === 'link' && task.request());
  connectivity.store.subscribe(({ isOnline }) => isOnline && task.request());
  appState.subscribe(state => state === 'active' && task.request());

  return {
    /** Resolves when no further step is possible for now, and never rejects. */
    requestRun: task.request,

    /** Runs `work` between two runs, then takes the steps that it made possible. */
    async runExclusive(work) {
      await mutex.runExclusive(() => loadOnce().then(work));
      await task.request();
    },

    start() {
      abortController = new AbortController();
      isLoaded = false;
      task.request();
    },

    async stop() {
      abortController?.abort();
      abortController = null;
      await mutex.runExclusive(timer.cancel);
    },
  };
}
