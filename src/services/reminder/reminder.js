import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/AppError';
import { logError } from '../../utils/logError';

/**
 * Keeps the daily notification in step with the settings, and holds a tap on it
 * until a screen can act. Erasing the phone resets the settings, which cancels it.
 */
export function createReminder({
  settings,
  session,
  i18n,
  notifications,
  appState,
}) {
  const store = createStore(() => ({ hasPendingTap: false }));
  const mutex = new Mutex();
  let appliedScheduleJson;

  function buildSchedule() {
    const { reminderEnabled, reminderHour, reminderMinute, language } =
      settings.store.getState();
    if (!reminderEnabled) {
      return null;
    }
    const t = i18n.getFixedT(language, 'reminder');
    return {
      hour: reminderHour,
      minute: reminderMinute,
      title: t('notification.title'),
      body: t('notification.body'),
    };
  }

  function applySchedule() {
    return mutex.runExclusive(async () => {
      const schedule = buildSchedule();
      const scheduleJson = JSON.stringify(schedule);
      if (scheduleJson !== appliedScheduleJson) {
        await (schedule
          ? notifications.scheduleDaily(schedule)
          : notifications.cancelDaily());
        appliedScheduleJson = scheduleJson;
      }
    });
  }

  /** Reverts `changes` if iOS refuses them, so the settings show what will happen. */
  async function updateReminder(changes) {
    const { reminderEnabled, reminderHour, reminderMinute } =
      settings.store.getState();
    await settings.update(changes);
    try {
      await applySchedule();
    } catch (error) {
      await settings.update({ reminderEnabled, reminderHour, reminderMinute });
      throw error;
    }
  }

  async function setEnabled(reminderEnabled) {
    if (reminderEnabled && !(await notifications.requestPermission())) {
      throw new AppError(
        'notifications_denied',
        'The notification permission is not granted',
      );
    }
    await updateReminder({ reminderEnabled });
  }

  const clearTap = () => store.setState({ hasPendingTap: false });
  const canAcceptTap = () =>
    ['starting', 'signedIn'].includes(session.store.getState().status);

  settings.store.subscribe(() =>
    applySchedule().catch(error => logError('applySchedule', error)),
  );
  notifications.subscribeToTaps(() =>
    store.setState({ hasPendingTap: canAcceptTap() }),
  );
  // A tap that could not be followed must not start a recording hours later.
  session.store.subscribe(() => canAcceptTap() || clearTap());
  appState.subscribe(state => state === 'background' && clearTap());

  return {
    store,
    setEnabled,
    setTime: ({ hour, minute }) =>
      updateReminder({ reminderHour: hour, reminderMinute: minute }),
    clearTap,
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
