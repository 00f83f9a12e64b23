import { createStore } from 'zustand/vanilla';
import { createTimer } from '../../utils/createTimer';

const FIRST_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 60_000;

/** Online means that the phone has a network and the server answers on it. */
export function createConnectivity({ http, api, network, appState, clock }) {
  const store = createStore(() => ({ isOnline: true }));
  const probeTimer = createTimer(clock);
  let hasNetwork = true;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;

  function setOnline(isOnline) {
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  }

  // The outcome arrives through `http.subscribe`, like that of any request.
  const probeServer = () => api.health.getHealth().catch(() => {});

  function handleReachable() {
    probeTimer.cancel();
    probeDelayMs = FIRST_PROBE_DELAY_MS;
    setOnline(true);
  }

  function handleUnreachable() {
    setOnline(false);
    if (hasNetwork && !probeTimer.isPending()) {
      probeTimer.schedule(probeServer, probeDelayMs);
      probeDelayMs = Math.min(2 * probeDelayMs, MAX_PROBE_DELAY_MS);
    }
  }

  http.subscribe(({ error }) =>
    error?.code === 'offline' ? handleUnreachable() : handleReachable(),
  );

  network.subscribe(isConnected => {
    hasNetwork = isConnected;
    (isConnected ? handleReachable : handleUnreachable)();
  });

  appState.subscribe(state => {
    if (state === 'active' && !store.getState().isOnline) {
      probeServer();
    }
  });

  return { store };
}
