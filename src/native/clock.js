import { createOffsetResolver } from '../utils/timeZones';

const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** @returns {import('./interfaces').Clock} */
export function createClock() {
  const getOffset = createOffsetResolver();
  return {
    now: () => Date.now(),
    getTimeZone,
    // Hermes keeps Date's offset from before a change of zone; Intl asks iOS.
    getUtcOffsetMinutes: timestamp =>
      getOffset(getTimeZone(), timestamp) ??
      0 - new Date(timestamp).getTimezoneOffset(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: timer => clearTimeout(timer),
  };
}
