import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The simulated device's conditions. They survive a reload, as a relaunch. */
export const conditionsStore = createStore(
  persist(
    () => ({
      isOnline: true,
      isStorageFull: false,
      isMicrophoneAllowed: true,
      isCameraAllowed: true,
      areNotificationsAllowed: true,
      biometricsMethod: 'faceId',
      isBiometricsAccepted: true,
      clockOffsetMs: 0,
      dailyNotification: null,
      hasPendingNotificationTap: false,
    }),
    { name: 'conditions' },
  ),
);

/** The state of the simulated system, which a reload resets. */
export const systemStore = createStore(() => ({
  appState: 'active',
  isKeptAwake: false,
  clipboardText: null,
  lastHaptic: null,
  settingsOpenCount: 0,
  sharedFile: null,
}));

/** Calls `listener` with each new value of the field `name` of `store`. */
export function subscribeToField(store, name, listener) {
  return store.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) {
      listener(state[name]);
    }
  });
}
