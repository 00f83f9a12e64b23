import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

// iOS replaces a pending request that has the same identifier.
const DAILY_IDENTIFIER = 'dailyReminder';

/** @returns {import('./interfaces').Notifications} */
export function createNotifications() {
  return {
    async requestPermission() {
      const { granted } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    async scheduleDaily({ hour, minute, title, body }) {
      await scheduleNotificationAsync({
        identifier: DAILY_IDENTIFIER,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute },
      });
    },

    cancelDaily: () => cancelScheduledNotificationAsync(DAILY_IDENTIFIER),

    subscribeToTaps(listener) {
      // The library stores every tap before it emits the event. Consuming the
      // stored tap reports it once, whether it came before or after this call.
      function consumeTap() {
        if (getLastNotificationResponse()) {
          clearLastNotificationResponse();
          listener();
        }
      }
      const subscription = addNotificationResponseReceivedListener(consumeTap);
      consumeTap();
      return () => subscription.remove();
    },
  };
}
