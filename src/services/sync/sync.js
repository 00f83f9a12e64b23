import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { GLOBALLY_HANDLED_CODES } from '../../constants/errorCodes';
import { createSerialTask } from '../../utils/createSerialTask';
import { createTimer } from '../../utils/createTimer';
import { logError } from '../../utils/logError';
import { listMemos } from '../recording/memoTable';
import { createSyncEngine } from './syncEngine';
import {
  countBlockedRecords,
  countUnsentRecords,
  getCheckpoint,
  listPendingSizes,
} from './syncTable';

const FIRST_RETRY_DELAY_MS = 2000;
/** Also the longest wait for a change whose notification was lost. */
const POLL_INTERVAL_MS = 5 * 60_000;
const SILENT_CODES = [...GLOBALLY_HANDLED_CODES, 'cancelled'];

const INITIAL_STATE = {
  /** @type {'off' | 'paused' | 'offline' | 'syncing' | 'failed' | 'synced'} */
  status: 'off',
  /** `{direction, completedCount, totalCount}` during a transfer. */
  progress: null,
  errorCode: null,
  lastSyncedAt: null,
  blockedCount: 0,
};

/** Decides when to sync, and reports how it goes. */
export function createSync(services) {
  const { api, database, account, settings, connectivity } = services;
  const { liveUpdates, appState, clock } = services;
  const engine = createSyncEngine(services);
  const store = createStore(() => INITIAL_STATE);
  const mutex = new Mutex();
  const timer = createTimer(clock);
  const task = createSerialTask('sync', () => mutex.runExclusive(syncIfDue));
  let abortController = new AbortController();
  let isStarted = false;
  let isSuspended = false;
  /** False while only a local change can be a reason to contact the server. */
  let isDue = false;
  let failureCount = 0;
  let lastObstacle = 'off';

  /** The status that keeps sync from running, or null. */
  function getObstacle() {
    if (!isStarted || !settings.store.getState().syncEnabled) {
      return 'off';
    }
    if (!account.getLimits().sync) {
      return 'paused';
    }
    return connectivity.store.getState().isOnline ? null : 'offline';
  }

  const setStatus = (status, changes) =>
    store.setState({ status: getObstacle() ?? status, ...changes });

  async function loadStatistics() {
    store.setState({
      lastSyncedAt: (await getCheckpoint(database))?.lastSyncedAt ?? null,
      blockedCount: await countBlockedRecords(database),
    });
  }

  function requestSync() {
    isDue = true;
    return task.request();
  }

  function handleFailure(error) {
    const isSilent = SILENT_CODES.includes(error.code);
    if (error.code === 'plan_required') {
      account.requestRefresh();
    } else if (!isSilent) {
      logError('sync', error);
    }
    const errorCode = error.details?.reason ?? error.code ?? 'unknown';
    setStatus(isSilent ? 'syncing' : 'failed', { errorCode, progress: null });
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount++;
    const retryAfterMs = (error.details?.retryAfterSec ?? 0) * 1000;
    timer.schedule(
      requestSync,
      Math.min(Math.max(backoffMs, retryAfterMs), POLL_INTERVAL_MS),
    );
  }

  const canSync = () => !isSuspended && getObstacle() === null;

  async function syncIfDue() {
    if (canSync() && !isDue) {
      isDue = (await listPendingSizes(database, 1)).length > 0 || isDue;
    }
    if (!canSync() || !isDue) {
      return;
    }
    isDue = false;
    setStatus('syncing', { errorCode: null });
    try {
      await engine.synchronize({
        signal: abortController.signal,
        onProgress: progress => store.setState({ progress }),
      });
      await loadStatistics();
      setStatus('synced', { progress: null });
      failureCount = 0;
      timer.schedule(requestSync, POLL_INTERVAL_MS);
    } catch (error) {
      handleFailure(error);
    }
  }

  function abortTransfer() {
    abortController.abort();
    abortController = new AbortController();
  }

  /** Ends the sync in progress, and runs `work` before the next one. */
  function interruptWith(work) {
    abortTransfer();
    return mutex.runExclusive(work);
  }

  function handleConditions() {
    const obstacle = getObstacle();
    if (obstacle === lastObstacle) {
      return;
    }
    lastObstacle = obstacle;
    setStatus('syncing');
    if (obstacle === null) {
      requestSync();
    } else if (obstacle !== 'offline') {
      abortTransfer();
    }
  }

  const setEnabled = syncEnabled => settings.update({ syncEnabled });

  [settings, account, connectivity].forEach(service =>
    service.store.subscribe(handleConditions),
  );
  database.subscribe(task.request);
  appState.subscribe(state => state === 'active' && requestSync());
  liveUpdates.subscribe(type => type === 'blobs' && requestSync());

  return {
    store,
    setEnabled,
    /** Resolves when sync is idle again, and never rejects. */
    requestSync,
    waitUntilIdle: task.waitUntilIdle,

    /** Turns sync off and erases the account's blobs. Local records stay. */
    async deleteServerCopy() {
      await setEnabled(false);
      await interruptWith(async () => {
        await api.sync.deleteBlobs();
        await engine.reset();
        await loadStatistics();
      });
    },

    /** Syncs if it can, then counts what erasing this phone would lose. */
    async prepareForErase() {
      await requestSync();
      const memos = await listMemos(database);
      return {
        unsentCount: await countUnsentRecords(database),
        memoCount: memos.filter(memo => memo.hasAudio).length,
      };
    },

    /** Gives blocked records another try. */
    async rereadServerCopy() {
      await interruptWith(engine.reset);
      await requestSync();
    },

    /** Downloads without uploading, also while sync is off. */
    downloadServerCopy: () =>
      interruptWith(() =>
        engine.download({ signal: abortController.signal, onProgress() {} }),
      ),

    /** Holds sync back while the phone changes its account and key. */
    suspend() {
      isSuspended = true;
      return interruptWith(() => setStatus('syncing'));
    },

    resume() {
      if (isSuspended) {
        isSuspended = false;
        requestSync();
      }
    },

    async start() {
      await loadStatistics();
      isStarted = true;
      handleConditions();
    },

    async stop() {
      isStarted = false;
      handleConditions();
      await interruptWith(timer.cancel);
      store.setState(INITIAL_STATE);
    },
  };
}
