/** A single timeout on the injected clock; `schedule` replaces the pending one. */
export function createTimer(clock) {
  let handle = null;

  function cancel() {
    if (handle !== null) {
      clock.clearTimeout(handle);
      handle = null;
    }
  }

  function schedule(callback, delayMs) {
    cancel();
    handle = clock.setTimeout(() => {
      handle = null;
      callback();
    }, delayMs);
  }

  return { schedule, cancel, isPending: () => handle !== null };
}
