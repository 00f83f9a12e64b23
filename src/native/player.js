import { Mutex } from 'async-mutex';
import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SEC = 0.1;

/** @returns {import('./interfaces').Player} */
export function createPlayer() {
  const sound = createSound();
  // startPlayer finishes on another thread and would outlive an earlier stop.
  const mutex = new Mutex();

  async function stop() {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  async function start(path, { onProgress, onEnd }) {
    // startPlayer does not cancel the progress timer of the previous file.
    await stop();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    sound.addPlayBackListener(({ currentPosition }) =>
      onProgress(currentPosition),
    );
    sound.addPlaybackEndListener(() => onEnd());
    await sound.startPlayer(path);
  }

  return {
    start: (path, listeners) =>
      mutex.runExclusive(() => start(path, listeners)),
    pause: () => mutex.runExclusive(() => sound.pausePlayer()),
    resume: () => mutex.runExclusive(() => sound.resumePlayer()),
    stop: () => mutex.runExclusive(stop),
  };
}
