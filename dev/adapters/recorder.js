import { Mutex } from 'async-mutex';
import { BYTES_PER_SECOND, SAMPLE_RATE, createWavHeader } from '../audio/wav';

const SILENCE_DB = -160;

function measureLevelDb(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const amplitude = Math.sqrt(energy / samples.length) / 32768;
  return Math.max(SILENCE_DB, 20 * Math.log10(amplitude));
}

/** Resolves to a function that closes the microphone. */
async function openMicrophone(onSamples) {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  try {
    await context.audioWorklet.addModule('/captureProcessor.js');
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: {
        autoGainControl: false,
        echoCancellation: false,
        noiseSuppression: false,
      },
    });
    const processor = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
    });
    processor.port.onmessage = event => onSamples(event.data);
    context.createMediaStreamSource(stream).connect(processor);

    return async function closeMicrophone() {
      processor.port.close();
      stream.getTracks().forEach(track => track.stop());
      await context.close();
    };
  } catch (error) {
    await context.close();
    throw error;
  }
}

/**
 * Records the browser's microphone. Each block is stored with an updated
 * header, so the file is a complete WAV whenever the page is closed.
 */
export function createRecorder({ files }) {
  const writeMutex = new Mutex();
  let capture = null;

  async function storeSamples(target, samples) {
    const byteCount = target.byteCount + samples.byteLength;
    try {
      await files.appendBytes(
        target.path,
        new Uint8Array(samples.buffer),
        createWavHeader(byteCount),
      );
    } catch {
      // As on iOS, a full disk ends the progress events with no other signal.
      target.isPaused = true;
      return;
    }
    target.byteCount = byteCount;
    if (capture === target && !target.isPaused) {
      target.onProgress({
        durationMs: Math.round((byteCount * 1000) / BYTES_PER_SECOND),
        levelDb: measureLevelDb(samples),
      });
    }
  }

  async function captureSamples(samples) {
    const target = capture;
    if (target && !target.isPaused) {
      await writeMutex.runExclusive(() => storeSamples(target, samples));
    }
  }

  async function setPaused(isPaused) {
    if (capture) {
      capture.isPaused = isPaused;
    }
  }

  return {
    fileExtension: 'wav',

    async start(path, onProgress) {
      await files.writeBytes(path, createWavHeader(0));
      const closeMicrophone = await openMicrophone(captureSamples);
      capture = {
        path,
        onProgress,
        closeMicrophone,
        byteCount: 0,
        isPaused: false,
      };
    },

    pause: () => setPaused(true),
    resume: () => setPaused(false),
    recover: async () => {},

    async stop() {
      const stopped = capture;
      capture = null;
      await stopped?.closeMicrophone();
      await writeMutex.waitForUnlock();
    },

    /** Adds `durationMs` of silence to the recording at once. */
    appendSilence: durationMs =>
      captureSamples(new Int16Array((durationMs * SAMPLE_RATE) / 1000)),
  };
}
