/** @returns {import('./interfaces').Clock} */
export function createClock() {
  return {
    now: () => Date.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    // Subtraction, because negating the offset of UTC would give -0.
    getUtcOffsetMinutes: timestamp =>
      0 - new Date(timestamp).getTimezoneOffset(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: timer => clearTimeout(timer),
  };
}
