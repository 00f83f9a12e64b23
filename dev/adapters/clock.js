import { createClock } from '../../src/native/clock';

/**
 * A clock that can jump and run fast. `offsetMs` is its initial distance from
 * real time; `onOffsetChange` receives the distance after each adjustment.
 */
export function createAdjustableClock({ offsetMs, onOffsetChange }) {
  const timers = new Set();
  let realOrigin = Date.now();
  let origin = realOrigin + offsetMs;
  let speed = 1;

  function getTime() {
    return Math.round(origin + (Date.now() - realOrigin) * speed);
  }

  function scheduleTimer(timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.ceil((timer.dueAt - getTime()) / speed),
    );
  }

  function adjustClock(timestamp, nextSpeed) {
    origin = timestamp;
    realOrigin = Date.now();
    speed = nextSpeed;
    onOffsetChange(origin - realOrigin);
    [...timers].sort((a, b) => a.dueAt - b.dueAt).forEach(scheduleTimer);
  }

  return {
    ...createClock(),
    now: getTime,

    setTimeout(callback, delayMs) {
      const timer = { callback, dueAt: getTime() + delayMs };
      timers.add(timer);
      scheduleTimer(timer);
      return timer;
    },

    clearTimeout(timer) {
      timers.delete(timer);
      clearTimeout(timer?.handle);
    },

    setTime: timestamp => adjustClock(timestamp, speed),
    setSpeed: nextSpeed => adjustClock(getTime(), nextSpeed),
  };
}
