import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createTimer } from '../../utils/createTimer';
import { logError } from '../../utils/logError';
import { createWaveform, normalizeLevel } from './levels';
import { saveCapturedDuration } from './memoTable';

const MEGABYTE = 1024 * 1024;
const MIN_FREE_BYTES_TO_START = 40 * MEGABYTE;
/** Leaves room for the encrypted copy of the longest recording. */
const MIN_FREE_BYTES_TO_CONTINUE = 20 * MEGABYTE;
const INTERRUPTION_TIMEOUT_MS = 1500;
const CHECKPOINT_INTERVAL_MS = 1000;
const METER_LEVEL_COUNT = 64;

const IDLE_STATE = {
  status: 'idle',
  durationMs: 0,
  maxDurationMs: 0,
  levels: [],
  /** @type {'user' | 'maximum' | 'storageFull' | 'empty' | null} */
  stopReason: null,
  errorCode: null,
};

/** The state machine behind the Recorder screen. Its methods never reject. */
export function createRecording({
  database,
  captures,
  audioStore,
  playback,
  account,
  settings,
  recorder,
  permissions,
  files,
  keepAwake,
  clock,
}) {
  const store = createStore(() => IDLE_STATE);
  const mutex = new Mutex();
  const interruptionTimer = createTimer(clock);
  let capture = null;
  let allLevels = [];
  let checkpointMs = 0;
  let isProgressSuspended = false;

  /** Runs `step` after the steps before it, and shows its failure in the store. */
  function runStep(step) {
    return mutex.runExclusive(step).catch(error => {
      logError('recording', error);
      store.setState({ status: 'failed', errorCode: error.code ?? null });
    });
  }

  // A phone call raises no event: the progress reports just stop.
  function watchForInterruption() {
    interruptionTimer.schedule(
      () =>
        isProgressSuspended
          ? watchForInterruption()
          : store.setState({ status: 'interrupted' }),
      INTERRUPTION_TIMEOUT_MS,
    );
  }

  /** While `isSuspended`, missing progress reports are not an interruption. */
  function setProgressSuspended(isSuspended) {
    isProgressSuspended = isSuspended;
    if (interruptionTimer.isPending()) {
      watchForInterruption();
    }
  }

  async function saveCheckpoint(durationMs) {
    checkpointMs = durationMs;
    await saveCapturedDuration(database, capture.entryId, durationMs);
    if ((await files.getFreeByteCount()) < MIN_FREE_BYTES_TO_CONTINUE) {
      await stop('storageFull');
    }
  }

  function handleProgress(progress) {
    const state = store.getState();
    const durationMs = Math.round(progress.durationMs);
    const isCapturing = ['recording', 'interrupted'].includes(state.status);
    if (!isCapturing || durationMs <= state.durationMs) {
      return;
    }
    allLevels.push(normalizeLevel(progress.levelDb));
    store.setState({
      status: 'recording',
      durationMs: Math.min(durationMs, state.maxDurationMs),
      levels: allLevels.slice(-METER_LEVEL_COUNT),
    });
    watchForInterruption();
    if (durationMs >= state.maxDurationMs) {
      stop('maximum');
    } else if (durationMs - checkpointMs >= CHECKPOINT_INTERVAL_MS) {
      saveCheckpoint(durationMs).catch(error =>
        logError('saveCheckpoint', error),
      );
    }
  }

  async function startCapture(journalId) {
    await playback.stop();
    const { fileExtension } = recorder;
    const memo = await captures.beginCapture({ journalId, fileExtension });
    try {
      await recorder.start(audioStore.getCapturePath(memo), handleProgress);
    } catch (error) {
      await captures.discardCapture(memo);
      throw error;
    }
    capture = memo;
    allLevels = [];
    checkpointMs = 0;
    isProgressSuspended = false;
    keepAwake.activate();
    store.setState({ status: 'recording' });
    watchForInterruption();
    settings
      .update({ lastJournalId: journalId })
      .catch(error => logError('saveLastJournalId', error));
  }

  async function endCapture() {
    const memo = capture;
    capture = null;
    interruptionTimer.cancel();
    keepAwake.deactivate();
    store.setState({ status: 'saving' });
    // What reached the file is kept even if the recorder fails to stop cleanly.
    await recorder.stop().catch(error => logError('stopRecorder', error));
    return memo;
  }

  const runCaptureStep = step => runStep(() => capture && step());

  /** A capture whose save failed is still plaintext, and not yet queued. */
  async function recoverFailedCapture() {
    if (store.getState().status === 'failed') {
      await captures.recoverCaptures();
    }
  }

  const start = journalId =>
    runStep(async () => {
      if (capture) {
        return;
      }
      await recoverFailedCapture();
      const maxDurationMs = account.getLimits().maxRecordingSec * 1000;
      store.setState({ ...IDLE_STATE, status: 'starting', maxDurationMs });
      if (!(await permissions.request('microphone'))) {
        store.setState({ status: 'permissionDenied' });
      } else if ((await files.getFreeByteCount()) < MIN_FREE_BYTES_TO_START) {
        store.setState({ status: 'storageFull' });
      } else {
        await startCapture(journalId);
      }
    });

  /** If `step` fails, as during a call, the capture stays open to resume or stop. */
  const runInterruptibleStep = step =>
    runCaptureStep(() =>
      step().catch(error => {
        logError('controlRecorder', error);
        store.setState({ status: 'interrupted' });
      }),
    );

  const pause = () =>
    runInterruptibleStep(async () => {
      await recorder.pause();
      interruptionTimer.cancel();
      store.setState({ status: 'paused' });
    });

  const resume = () =>
    runInterruptibleStep(async () => {
      await recorder.resume();
      store.setState({ status: 'recording' });
      watchForInterruption();
    });

  function stop(stopReason) {
    return runCaptureStep(async () => {
      const hasAudio = await captures.finishCapture(await endCapture(), {
        durationMs: store.getState().durationMs,
        levels: createWaveform(allLevels),
      });
      store.setState({
        status: 'saved',
        stopReason: hasAudio ? stopReason : 'empty',
      });
    });
  }

  const discard = () =>
    runCaptureStep(async () => {
      await captures.discardCapture(await endCapture());
      store.setState(IDLE_STATE);
    });

  /** Saves any open capture and returns to idle. */
  function reset() {
    stop('user');
    return runStep(async () => {
      await recoverFailedCapture();
      store.setState(IDLE_STATE);
    });
  }

  return {
    store,
    start,
    pause,
    resume,
    stop: () => stop('user'),
    discard,
    reset,
    setProgressSuspended,
  };
}
