import { AxiosError, getAdapter } from 'axios';
import { conditionsStore, subscribeToField } from '../phone/deviceState';

const sendXhr = getAdapter('xhr');

export const network = {
  subscribe(listener) {
    listener(conditionsStore.getState().isOnline);
    return subscribeToField(conditionsStore, 'isOnline', listener);
  },
};

/** Calls `listener` if the device is offline or goes offline. */
function subscribeToDisconnection(listener) {
  return network.subscribe(isOnline => {
    if (!isOnline) {
      listener();
    }
  });
}

async function sendRequest(config) {
  const disconnection = new AbortController();
  const unsubscribe = subscribeToDisconnection(() => disconnection.abort());
  const signal = AbortSignal.any(
    [disconnection.signal, config.signal].filter(Boolean),
  );
  try {
    disconnection.signal.throwIfAborted();
    return await sendXhr({ ...config, signal });
  } catch (error) {
    throw disconnection.signal.aborted
      ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      : error;
  } finally {
    unsubscribe();
  }
}

function createWebSocket(url) {
  const socket = new WebSocket(url);
  const unsubscribe = subscribeToDisconnection(() => socket.close());
  socket.addEventListener('close', unsubscribe);
  return socket;
}

/** Going offline fails new requests and sockets, and those in flight. */
export const transport = { httpAdapter: sendRequest, createWebSocket };
