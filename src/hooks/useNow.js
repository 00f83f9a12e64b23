import { useEffect, useState } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { createTimer } from '../utils/createTimer';

const MINUTE_MS = 60_000;

/** Epoch milliseconds, renewed each minute and when the app returns to the foreground. */
export function useNow() {
  const { appState, clock } = useAdapters();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = createTimer(clock);
    function scheduleUpdate() {
      timer.schedule(updateNow, MINUTE_MS - (clock.now() % MINUTE_MS));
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
  }, [appState, clock]);

  return now;
}
