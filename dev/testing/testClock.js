import { createClock } from '@sinonjs/fake-timers';
import { tzOffset } from '@date-fns/tz';

/** A Clock that moves only when a test advances it. */
export function createTestClock({
  now = '2027-01-08T12:00:00Z',
  timeZone = 'UTC',
} = {}) {
  const timers = createClock(new Date(now));
  const clock = {
    timeZone,
    now: () => timers.now,
    getTimeZone: () => clock.timeZone,
    getUtcOffsetMinutes: timestamp =>
      tzOffset(clock.timeZone, new Date(timestamp)),
    setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs),
    clearTimeout: timer => timers.clearTimeout(timer),
    /** Moves time forward and fires the timers that fall due. */
    advance: durationMs => timers.tick(durationMs),
    /** Sets the time and fires no timer. */
    setTime: time => timers.setSystemTime(new Date(time)),
  };
  return clock;
}
