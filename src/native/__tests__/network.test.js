import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs; iOS sends no isInternetReachable.
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});
const network = require('../network').createNetwork();

const emitState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

let listener;
let unsubscribe;

beforeEach(async () => {
  global.fetch = jest.fn();
  listener = jest.fn();
  unsubscribe = network.subscribe(listener);
  await new Promise(resolve => setImmediate(resolve));
});

afterEach(() => unsubscribe());

test('contacts no host to check reachability', () => {
  emitState({ type: 'cellular', isConnected: true });

  expect(global.fetch).not.toHaveBeenCalled();
});

test('reports the current state, then only changes', () => {
  emitState({ type: 'wifi', isConnected: true });
  emitState({ type: 'none', isConnected: false });
  emitState({ type: 'cellular', isConnected: true });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
