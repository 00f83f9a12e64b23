import { Mutex } from 'async-mutex';
import { FileSystem } from 'react-native-file-access';
import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SEC = 0.1;
const IS_METERING_ENABLED = true;
const AUDIO_SETTINGS = {
  AVFormatIDKeyIOS: 'aac',
  AVNumberOfChannelsKeyIOS: 1,
  AVSampleRateKeyIOS: 22050,
  AudioEncodingBitRate: 32000,
};

// An upper estimate of what a finished segment holds beyond its last progress
// tick: the rest of that interval, plus the encoder's priming and padding. It
// keeps a recording with many pauses within the duration that the server allows.
const SEGMENT_OVERHEAD_MS = 200;

const getSegmentPath = path => `${path}.segment`;

/**
 * The library's `resumeRecorder` calls `AVAudioRecorder.record()` and ignores
 * the result. That call erases the file if the system has stopped the recorder,
 * and the library does not report whether it has. So capture never resumes into
 * a file that holds audio: it continues in a segment that is appended
 * afterwards, which ADTS allows because its frames are self-contained.
 *
 * @param {{files: import('./interfaces').Files}} dependencies
 * @returns {import('./interfaces').Recorder}
 */
export function createRecorder({ files }) {
  const sound = createSound();
  const mutex = new Mutex();
  let recording = null;
  let activeSegment = null;

  async function mergeSegment(path) {
    const segmentPath = getSegmentPath(path);
    const segmentSize = await files.getSize(segmentPath);
    if (segmentSize === null) {
      return;
    }
    // concatFiles ignores write errors, so only the size shows that it worked.
    const expectedSize = ((await files.getSize(path)) ?? 0) + segmentSize;
    await FileSystem.concatFiles(segmentPath, path);
    const actualSize = await files.getSize(path);
    if (actualSize !== expectedSize) {
      throw new Error(
        `merged recording size=${actualSize} differs from expectedSize=${expectedSize}`,
      );
    }
    await files.remove(segmentPath);
  }

  async function startSegment(segmentPath) {
    const segment = { durationMs: 0 };
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
      // A tick that was already queued can arrive after its segment has ended.
      if (segment === activeSegment) {
        segment.durationMs = currentPosition;
        recording.onProgress({
          durationMs: recording.finishedDurationMs + currentPosition,
          levelDb: currentMetering,
        });
      }
    });
    await sound.startRecorder(segmentPath, AUDIO_SETTINGS, IS_METERING_ENABLED);
    activeSegment = segment;
  }

  async function finishSegment() {
    if (activeSegment) {
      recording.finishedDurationMs +=
        activeSegment.durationMs + SEGMENT_OVERHEAD_MS;
      activeSegment = null;
      await sound.stopRecorder();
    }
    if (recording) {
      await mergeSegment(recording.path);
    }
  }

  async function start(path, onProgress) {
    await finishSegment();
    recording = { path, onProgress, finishedDurationMs: 0 };
    await startSegment(path);
  }

  async function resume() {
    await finishSegment();
    await startSegment(getSegmentPath(recording.path));
  }

  async function stop() {
    try {
      await finishSegment();
    } finally {
      recording = null;
    }
  }

  return {
    fileExtension: 'aac',
    start: (path, onProgress) =>
      mutex.runExclusive(() => start(path, onProgress)),
    pause: () => mutex.runExclusive(finishSegment),
    resume: () => mutex.runExclusive(resume),
    stop: () => mutex.runExclusive(stop),
    recover: path => mutex.runExclusive(() => mergeSegment(path)),
  };
}
