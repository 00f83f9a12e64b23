import { createAdjustableClock } from '../clock';

function startTimer(delayMs) {
  const clock = createAdjustableClock({
    offsetMs: 0,
    onOffsetChange: jest.fn(),
  });
  const callback = jest.fn();
  return { clock, callback, timer: clock.setTimeout(callback, delayMs) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fires a timer that a jump has passed', () => {
  const { clock, callback } = startTimer(300_000);

  clock.setTime(clock.now() + 360_000);
  jest.advanceTimersByTime(1);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('fires a timer sooner at a higher speed', () => {
  const { clock, callback } = startTimer(60_000);

  clock.setSpeed(60);
  jest.advanceTimersByTime(999);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not revive a cleared timer after a jump', () => {
  const { clock, callback, timer } = startTimer(1000);

  clock.clearTimeout(timer);
  clock.setTime(clock.now() + 2000);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
