import { getDevelopmentServerUrl, getReleaseServerUrl } from '../serverUrl.mjs';

const BUNDLE_URL = 'http://192.168.1.20:8081/index.bundle?platform=ios';

test.each([
  ['https://journal.example', 'https://journal.example'],
  ['https://journal.example:8443/api/', 'https://journal.example:8443/api'],
])('accepts %s in a release build', (configuredUrl, expected) => {
  expect(getReleaseServerUrl(configuredUrl)).toBe(expected);
});

test.each([
  undefined,
  '',
  'journal.example',
  'http://journal.example',
  'https://user:password@journal.example',
  'https://journal.example?key=1',
])('rejects %j in a release build', configuredUrl => {
  expect(() => getReleaseServerUrl(configuredUrl)).toThrow(
    'EXPO_PUBLIC_SERVER_URL',
  );
});

test('defaults to the Metro host in a development build', () => {
  expect(getDevelopmentServerUrl(undefined, BUNDLE_URL)).toBe(
    'http://192.168.1.20:3000',
  );
});

test('accepts http in a development build', () => {
  expect(getDevelopmentServerUrl('http://mac.local:4000/', BUNDLE_URL)).toBe(
    'http://mac.local:4000',
  );
});
