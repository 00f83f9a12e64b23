import { useEffect, useState } from 'react';
import { useAdapters } from '../context/ServicesContext';

const MINUTE_MS = 60_000;

/** Epoch milliseconds, renewed each minute and when the app returns to the foreground. */
export function useNow() {
  const { appState, clock } = useAdapters();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = clock.setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clock.clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, clock, now]);

  return now;
}
