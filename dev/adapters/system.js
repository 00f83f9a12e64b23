import appPackage from '../../package.json';
import {
  conditionsStore,
  subscribeToField,
  systemStore,
} from '../phone/deviceState';

const PERMISSION_CONDITIONS = {
  microphone: 'isMicrophoneAllowed',
  camera: 'isCameraAllowed',
};

const notifications = {
  requestPermission: async () =>
    conditionsStore.getState().areNotificationsAllowed,
  scheduleDaily: async dailyNotification =>
    conditionsStore.setState({ dailyNotification }),
  cancelDaily: async () =>
    conditionsStore.setState({ dailyNotification: null }),

  subscribeToTaps(listener) {
    function reportPendingTap() {
      if (conditionsStore.getState().hasPendingNotificationTap) {
        conditionsStore.setState({ hasPendingNotificationTap: false });
        listener();
      }
    }
    reportPendingTap();
    return conditionsStore.subscribe(reportPendingTap);
  },
};

function createLocale(language) {
  const languageTags = language ? [language] : [...navigator.languages];
  return {
    getLanguageTags: () => languageTags,
    getRegion: () => new Intl.Locale(languageTags[0]).maximize().region,
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(languageTags[0], {
        hour: 'numeric',
      }).resolvedOptions().hour12,
  };
}

/** The adapters that only read or write the simulated device's state. */
export function createSystemAdapters({ language, model }) {
  return {
    notifications,
    locale: createLocale(language),
    device: {
      getName: () => model.name,
      getAppVersion: () => appPackage.version,
    },
    appState: {
      getState: () => systemStore.getState().appState,
      subscribe: listener =>
        subscribeToField(systemStore, 'appState', listener),
    },
    permissions: {
      request: async name =>
        conditionsStore.getState()[PERMISSION_CONDITIONS[name]],
      openSettings: async () =>
        systemStore.setState(({ settingsOpenCount }) => ({
          settingsOpenCount: settingsOpenCount + 1,
        })),
    },
    biometrics: {
      getMethod: async () => conditionsStore.getState().biometricsMethod,
      authenticate: async () => conditionsStore.getState().isBiometricsAccepted,
    },
    haptics: {
      playImpact: () => systemStore.setState({ lastHaptic: 'impact' }),
      playSuccess: () => systemStore.setState({ lastHaptic: 'success' }),
    },
    keepAwake: {
      activate: () => systemStore.setState({ isKeptAwake: true }),
      deactivate: () => systemStore.setState({ isKeptAwake: false }),
    },
    clipboard: {
      copyText: async clipboardText => systemStore.setState({ clipboardText }),
    },
  };
}
