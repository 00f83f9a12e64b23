// expo-notifications on iOS (EmitterModule.swift, UNUserNotificationCenter).
export const center = {
  reset() {
    Object.assign(center, {
      requests: new Map(),
      listeners: new Set(),
      lastResponse: null,
      isGranted: true,
    });
  },

  // The module stores a response at once; its event reaches JavaScript later.
  storeTap() {
    center.lastResponse = { actionIdentifier: 'DEFAULT' };
  },
  emitTap: () => center.listeners.forEach(listener => listener({})),
};
center.reset();

export const SchedulableTriggerInputTypes = { DAILY: 'daily' };
export const getLastNotificationResponse = () => center.lastResponse;

export async function requestPermissionsAsync() {
  return { granted: center.isGranted };
}

export async function scheduleNotificationAsync(request) {
  center.requests.set(request.identifier ?? center.requests.size, request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  center.requests.delete(identifier);
}

export function clearLastNotificationResponse() {
  center.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  center.listeners.add(listener);
  return { remove: () => center.listeners.delete(listener) };
}
