import { AxiosError, getAdapter } from 'axios';

const ASYNC_ADAPTER_NAMES = [
  'files',
  'keychain',
  'settingsStorage',
  'recorder',
  'player',
];

/**
 * One run of the app over a phone's adapters. After `kill`, its timers and
 * listeners never fire and its I/O never settles, as if the process had ended.
 */
export function createAppProcess(adapters) {
  const sockets = [];
  let isAlive = true;

  const hangForever = () => new Promise(() => {});

  const guardCallback =
    callback =>
    (...args) =>
      isAlive && callback(...args);

  const guardCall =
    call =>
    async (...args) => {
      try {
        return await (isAlive ? call(...args) : hangForever());
      } finally {
        if (!isAlive) {
          await hangForever();
        }
      }
    };

  // Methods are looked up per call, so that a test can replace one at any time.
  const guardAdapter = adapter =>
    new Proxy(adapter, {
      get: (target, name) =>
        typeof target[name] === 'function'
          ? guardCall((...args) => target[name](...args))
          : target[name],
    });

  const guardSubscriptions = adapter => ({
    ...adapter,
    subscribe: listener => adapter.subscribe(guardCallback(listener)),
  });

  function sendRequest(config) {
    if (!adapters.network.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return getAdapter(adapters.transport.httpAdapter)(config);
  }

  function createWebSocket(url) {
    const socket = adapters.transport.createWebSocket(url);
    sockets.push(socket);
    return socket;
  }

  const { clock, database } = adapters;
  return {
    adapters: {
      ...adapters,
      ...Object.fromEntries(
        ASYNC_ADAPTER_NAMES.map(name => [name, guardAdapter(adapters[name])]),
      ),
      appState: guardSubscriptions(adapters.appState),
      network: guardSubscriptions(adapters.network),
      clock: {
        ...clock,
        setTimeout: (callback, delayMs) =>
          clock.setTimeout(guardCallback(callback), delayMs),
      },
      database: guardAdapter({
        open: async () => guardAdapter(await database.open()),
        remove: () => database.remove(),
      }),
      transport: { httpAdapter: guardCall(sendRequest), createWebSocket },
    },
    kill() {
      isAlive = false;
      database.closeConnection();
      sockets.forEach(socket => socket.close());
    },
  };
}
