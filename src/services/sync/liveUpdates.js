import { EventMessage } from '../../api/generated/schemas';
import { PATHS } from '../../api/paths';
import { createEmitter } from '../../utils/createEmitter';
import { createTimer } from '../../utils/createTimer';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const POLICY_CLOSE_CODE = 1008;
const CHANGE_TYPES = ['blobs', 'link', 'plan', 'devices'];

/** Null for a message that this release does not know. */
function parseEventType(text) {
  try {
    return EventMessage.parse(JSON.parse(text)).type;
  } catch {
    return null;
  }
}

/**
 * The server's change notifications, received while sync is on and the app is
 * in front. They only make things sooner: every listener also asks by itself.
 */
export function createLiveUpdates({
  serverUrl,
  transport,
  credentials,
  account,
  settings,
  connectivity,
  appState,
  clock,
}) {
  const changes = createEmitter();
  const reconnectTimer = createTimer(clock);
  let socket = null;
  let isStarted = false;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function handleEvent(type) {
    if (type === 'ready') {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      // Anything may have changed while no socket was open.
      CHANGE_TYPES.forEach(changes.emit);
    } else if (type) {
      changes.emit(type);
    }
  }

  function handleClose({ code }) {
    socket = null;
    if (code === POLICY_CLOSE_CODE) {
      // The reply to an ordinary request tells the session what happened.
      account.requestRefresh();
    }
    // The jitter spreads out the phones of an instance that went down.
    reconnectTimer.schedule(
      updateConnection,
      reconnectDelayMs * (0.5 + Math.random() / 2),
    );
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket() {
    const newSocket = transport.createWebSocket(
      serverUrl.replace(/^http/, 'ws') + PATHS.events,
    );
    const listen = (name, listener) =>
      newSocket.addEventListener(name, event => {
        if (socket === newSocket) {
          listener(event);
        }
      });
    listen('open', async () => {
      const token = await credentials.getToken();
      if (socket === newSocket) {
        newSocket.send(JSON.stringify({ token }));
      }
    });
    listen('message', event => handleEvent(parseEventType(event.data)));
    // A failed connection raises `error`, with or without a `close` after it.
    listen('error', handleClose);
    listen('close', handleClose);
    return newSocket;
  }

  function updateConnection() {
    const isNeeded =
      isStarted &&
      settings.store.getState().syncEnabled &&
      connectivity.store.getState().isOnline &&
      appState.getState() !== 'background';
    reconnectTimer.cancel();
    if (isNeeded) {
      socket ??= openSocket();
    } else {
      const closingSocket = socket;
      socket = null;
      closingSocket?.close();
    }
  }

  function setStarted(value) {
    isStarted = value;
    updateConnection();
  }

  [settings.store, connectivity.store, appState].forEach(source =>
    source.subscribe(updateConnection),
  );
  changes.subscribe(type => {
    if (type === 'plan' || type === 'devices') {
      account.requestRefresh();
    }
  });

  return {
    /** Listeners receive 'blobs', 'link', 'plan' or 'devices'. */
    subscribe: changes.subscribe,
    start: () => setStarted(true),
    stop: () => setStarted(false),
  };
}
