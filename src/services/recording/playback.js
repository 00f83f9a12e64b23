import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/AppError';
import { logError } from '../../utils/logError';
import { getMemo } from './memoTable';

const STOPPED_STATE = { entryId: null, isPlaying: false, positionMs: 0 };

/** Plays one memo at a time from a temporary plaintext copy. */
export function createPlayback({ database, audioStore, player, files }) {
  const store = createStore(() => STOPPED_STATE);
  const mutex = new Mutex();
  let plaintextPath = null;

  async function stopPlayer() {
    if (plaintextPath === null) {
      return;
    }
    const path = plaintextPath;
    plaintextPath = null;
    try {
      await player.stop();
    } finally {
      store.setState(STOPPED_STATE);
      await files.remove(path);
    }
  }

  const runInBackground = step =>
    mutex.runExclusive(step).catch(error => logError('playback', error));

  const stop = () => runInBackground(stopPlayer);

  async function startPlayer(entryId) {
    await stopPlayer();
    const memo = await getMemo(database, entryId);
    if (!memo?.hasAudio) {
      throw new AppError('not_found', `entryId=${entryId} has no audio`);
    }
    plaintextPath = await audioStore.createPlaintextCopy(memo);
    try {
      await player.start(plaintextPath, {
        onProgress: positionMs => store.setState({ positionMs }),
        onEnd: stop,
      });
    } catch (error) {
      await stopPlayer();
      throw error;
    }
    store.setState({ entryId, isPlaying: true });
  }

  function toggle(entryId) {
    return mutex.runExclusive(async () => {
      const state = store.getState();
      if (state.entryId !== entryId) {
        await startPlayer(entryId);
        return;
      }
      await (state.isPlaying ? player.pause() : player.resume());
      store.setState({ isPlaying: !state.isPlaying });
    });
  }

  // The copy must not outlive audio that was transcribed, deleted or expired.
  database.subscribe(() =>
    runInBackground(async () => {
      const { entryId } = store.getState();
      if (entryId !== null && !(await getMemo(database, entryId))?.hasAudio) {
        await stopPlayer();
      }
    }),
  );

  return { store, toggle, stop };
}
