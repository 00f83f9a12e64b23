import fs from 'node:fs';

const TICK_MS = 100;
const BYTES_PER_TICK = 400;

/** A Recorder whose test decides what is captured, and for how long. */
export function createTestRecorder(clock) {
  let capture = null;
  return {
    fileExtension: 'wav',
    isCapturing: () => capture !== null && !capture.isPaused,
    async start(path, onProgress) {
      fs.writeFileSync(path, '');
      capture = { path, onProgress, durationMs: 0, isPaused: false };
    },
    async pause() {
      capture.isPaused = true;
    },
    async resume() {
      capture.isPaused = false;
    },
    async stop() {
      capture = null;
    },
    async recover() {},

    /** Writes `bytes` to the file and advances the clock, with progress reports. */
    captureAudio(durationMs, bytes) {
      const tickCount = durationMs / TICK_MS;
      const active = capture;
      fs.appendFileSync(
        active.path,
        bytes ?? Buffer.alloc(tickCount * BYTES_PER_TICK, 'audio'),
      );
      for (let index = 0; index < tickCount; index++) {
        clock.advance(TICK_MS);
        active.durationMs += TICK_MS;
        active.onProgress({ durationMs: active.durationMs, levelDb: -20 });
      }
    },
  };
}

export function createTestPlayer() {
  const player = {
    /** The bytes and listeners of the file that is loaded. */
    current: null,
    async start(path, listeners) {
      player.current = { bytes: fs.readFileSync(path), ...listeners };
    },
    async pause() {},
    async resume() {},
    async stop() {
      player.current = null;
    },
  };
  return player;
}
