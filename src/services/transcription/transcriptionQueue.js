import { createSerialTask } from '../../utils/createSerialTask';
import { createTimer } from '../../utils/createTimer';
import { getMemo, listMemos, updateMemo } from '../recording/memoTable';
import {
  getFailureChanges,
  getNextAttemptTime,
  QUEUED_FIELDS,
} from './retryPolicy';

/** Sends due memos one at a time. All of its state is in the `memos` table. */
export function createTranscriptionQueue({
  database,
  transcriber,
  audioStore,
  account,
  connectivity,
  appState,
  clock,
}) {
  const timer = createTimer(clock);
  const task = createSerialTask('processTranscriptionQueue', processQueue);
  /** Non-null while the queue runs. */
  let abortController = null;
  let failureStreak = 0;

  const saveChanges = (entryId, changes) =>
    database.runTransaction(transaction =>
      updateMemo(transaction, entryId, changes),
    );

  const getAttemptTime = memo =>
    connectivity.store.getState().isOnline
      ? getNextAttemptTime(memo, account.store.getState().account)
      : Infinity;

  const getExpiryTime = memo =>
    memo.hasAudio ? (memo.expiresAt ?? Infinity) : Infinity;

  async function expireAudio(memo) {
    await saveChanges(memo.entryId, { hasAudio: false, levels: [] });
    await audioStore.removeAudio(memo);
  }

  async function attemptMemo(memo, signal) {
    const { plan } = account.store.getState().account;
    await saveChanges(memo.entryId, {
      ...QUEUED_FIELDS,
      status: 'transcribing',
    });
    try {
      await transcriber.transcribeMemo(memo, signal);
      failureStreak = 0;
    } catch (error) {
      failureStreak += 1;
      const context = { now: clock.now(), plan, failureStreak };
      await saveChanges(memo.entryId, getFailureChanges(memo, error, context));
    }
    account.requestRefresh();
  }

  // Each step commits a change, which requests the next run.
  async function processQueue() {
    const memos = abortController ? await listMemos(database) : [];
    if (!abortController) {
      return;
    }
    const now = clock.now();
    const expiredMemo = memos.find(memo => getExpiryTime(memo) <= now);
    const dueMemo = memos.find(memo => getAttemptTime(memo) <= now);
    const nextTime = Math.min(
      ...memos.map(memo => Math.min(getAttemptTime(memo), getExpiryTime(memo))),
    );
    timer.cancel();
    if (expiredMemo) {
      await expireAudio(expiredMemo);
    } else if (dueMemo) {
      await attemptMemo(dueMemo, abortController.signal);
    } else if (nextTime !== Infinity) {
      timer.schedule(task.request, nextTime - now);
    }
  }

  [database, account.store, connectivity.store, appState].forEach(source =>
    source.subscribe(task.request),
  );

  return {
    waitUntilIdle: task.waitUntilIdle,

    async start() {
      // An attempt that a kill cut short is no longer in progress.
      await database.query(
        "UPDATE memos SET status = 'pending_upload' WHERE status = 'transcribing'",
      );
      abortController = new AbortController();
      task.request();
    },

    async stop() {
      abortController?.abort();
      abortController = null;
      timer.cancel();
      await task.waitUntilIdle();
    },

    retry: entryId =>
      database.runTransaction(async transaction => {
        const memo = await getMemo(transaction, entryId);
        if (
          memo?.hasAudio &&
          ['failed', 'pending_upload'].includes(memo.status)
        ) {
          const changes = { ...QUEUED_FIELDS, retryCount: 0, expiresAt: null };
          await updateMemo(transaction, entryId, changes);
        }
      }),
  };
}
