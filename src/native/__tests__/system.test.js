import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { request } from 'react-native-permissions';
import { createAppState } from '../appState';
import { createClipboard } from '../clipboard';
import { createClock } from '../clock';
import { createDevice } from '../device';
import { createHaptics } from '../haptics';
import { createKeepAwake } from '../keepAwake';
import { createLocale } from '../locale';
import { createPermissions } from '../permissions';
import { createSettingsStorage } from '../settingsStorage';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-localize', () => ({
  getCountry: () => 'CA',
  getLocales: () => [{ languageTag: 'zh-Hans-CA' }, { languageTag: 'fr-CA' }],
}));
jest.mock('react-native-device-info', () => ({
  getDeviceNameSync: () => 'iPhone',
  getModel: () => 'iPhone 17 Pro',
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test.each([
  ['granted', true],
  ['blocked', false],
  ['unavailable', false],
])('maps the permission status %s to %s', async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await createPermissions().request('microphone')).toBe(expected);
  expect(request).toHaveBeenLastCalledWith('ios.permission.MICROPHONE');
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reports the app state %s as %s', (state, expected) => {
  const listener = jest.fn();
  createAppState().subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('takes the UTC offset from the current zone, not from the cache of Date', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Asia/Shanghai' });

  expect(createClock().getUtcOffsetMinutes(0)).toBe(480);
});

test('lists the language tags in order of preference', () => {
  expect(createLocale().getLanguageTags()).toEqual(['zh-Hans-CA', 'fr-CA']);
});

test('names the device after its model', () => {
  expect(createDevice().getName()).toBe('iPhone 17 Pro');
});

test('stores, lists and removes settings', async () => {
  const storage = createSettingsStorage();
  await storage.setItem('language', 'uk');
  await storage.setItem('appearance', 'dark');
  await storage.removeItem('appearance');

  expect(await storage.listNames()).toEqual(['language']);
  expect(await storage.getItem('language')).toBe('uk');
});

test('keeps copied text off Universal Clipboard', async () => {
  await createClipboard().copyText('code');

  expect(setStringAsync).toHaveBeenCalledWith('code', {
    ios: { localOnly: true },
  });
});

test('plays an impact and a success as distinct haptics', () => {
  createHaptics().playImpact();
  createHaptics().playSuccess();

  expect(impactAsync.mock.calls).toEqual([['medium']]);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('releases the wake lock under the tag that took it', () => {
  const keepAwake = createKeepAwake();
  keepAwake.activate();
  keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(
    activateKeepAwakeAsync.mock.calls,
  );
});
