import { useEffect, useState } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { createTimer } from '../utils/createTimer';

const MINUTE_MS = 60_000;

/** Epoch milliseconds, renewed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const { appState, clock } = useAdapters();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = createTimer(clock);
    function scheduleUpdate() {
      timer.schedule(updateNow, intervalMs - (clock.now() % intervalMs));
    }
    function updateNow() {
      setNow(clock.now());
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      timer.cancel();
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  return now;
}
