/** Leaves room, within a block of 50 ms, for one more step and a garbage collection. */
const DEFAULT_SLICE_MS = 10;

/**
 * Keeps bulk work from blocking the interface. It measures processor work, so
 * it uses real time and not the injected clock.
 */
export function createTimeSlice(sliceMs = DEFAULT_SLICE_MS) {
  let startedAt = performance.now();
  return {
    async yieldIfExpired() {
      if (performance.now() - startedAt >= sliceMs) {
        await new Promise(resolve => setTimeout(resolve, 0));
        startedAt = performance.now();
      }
    },
  };
}
