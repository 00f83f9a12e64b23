// Starts index.js as the phone does. Only code that needs the phone is mocked.

jest.mock('expo-notifications', () =>
  require('../src/native/__tests__/mocks/notifications'),
);
jest.mock('expo-sqlite', () => require('../src/native/__tests__/mocks/sqlite'));
jest.mock('react-native-file-access', () =>
  require('../src/native/__tests__/mocks/fileAccess'),
);
jest.mock('react-native-nitro-sound', () =>
  require('../src/native/__tests__/mocks/nitroSound'),
);
jest.mock('react-native-quick-base64', () =>
  require('../src/native/__tests__/mocks/quickBase64'),
);
jest.mock('react-native-quick-crypto', () =>
  require('../src/native/__tests__/mocks/quickCrypto'),
);
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('libsodium-wrappers', () => {
  // Under Node, libsodium would fall back to node:crypto and hide a wrong order.
  if (!global.crypto?.getRandomValues) {
    throw new Error('libsodium loaded before crypto.getRandomValues existed');
  }
  // Without WebAssembly it leaves one rejection unhandled, which fails a Jest
  // test, so the promises that it creates while loading are marked as handled.
  const thenSpy = jest.spyOn(Promise.prototype, 'then');
  const sodium = jest.requireActual('libsodium-wrappers');
  const promises = thenSpy.mock.results.map(({ value }) => value);
  thenSpy.mockRestore();
  Promise.allSettled(promises);
  return sodium;
});

const HERMES_INTL_NAMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

function removeBuiltInsThatHermesLacks() {
  for (const name of ['Buffer', 'Temporal', 'WebAssembly', 'crypto']) {
    delete global[name];
  }
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_NAMES.includes(name)) {
      delete Intl[name];
    }
  }
  delete Intl.DateTimeFormat.prototype.formatRange;
  delete Intl.NumberFormat.prototype.formatRange;
}

function registerNativeModules() {
  const mocks = {
    ...require('../src/native/__tests__/mocks/keychainManager'),
    ...require('../src/native/__tests__/mocks/turboModules'),
  };
  mocks.registerTurboModules({
    RNDocumentPicker: {},
    RNKeychainManager: mocks.keychainManager,
    RNShare: { getConstants: () => ({}) },
    SourceCode: {
      getConstants: () => ({ scriptURL: 'http://localhost:8081/index.bundle' }),
    },
  });
}

// The shared test setup has already loaded services under the full built-ins.
jest.resetModules();
const { render, waitFor } = require('@testing-library/react-native');
const { AppRegistry } = require('react-native');

// With a cold cache, loading index.js transforms the whole app.
const LOAD_TIMEOUT_MS = 300_000;
let Root;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerNativeModules();
  removeBuiltInsThatHermesLacks();
  require('../index');
  Root = registerComponent.mock.lastCall[1]();
}, LOAD_TIMEOUT_MS);

test('reaches Sign-in without the built-ins that Hermes lacks', async () => {
  const { findByRole } = await render(<Root />);

  expect(
    await findByRole('button', { name: 'Sign in' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

test('turns a paused recording into an entry through the native adapters', async () => {
  const { createFakeApi } = require('../dev/api.fake');
  const { JOURNAL_COLORS } = require('../src/constants/journalStyles');
  const { disk } = require('../src/native/__tests__/mocks/fileAccess');
  const { audio } = require('../src/native/__tests__/mocks/nitroSound');
  const { createAdapters } = require('../src/native/createAdapters');
  const { createServices } = require('../src/services/createServices');
  const adapters = createAdapters();
  const api = createFakeApi({ clock: adapters.clock });
  api.setHandler('POST /transcriptions', () => ({
    data: {
      id: '3f0c6c1e-5b0e-4c57-9d55-0c2f6f0f8a11',
      text: 'Spoken',
      language: 'en',
      durationSec: 20,
    },
  }));
  const { session, journals, recording, entries } = createServices({
    ...adapters,
    transport: { ...adapters.transport, httpAdapter: api.httpAdapter },
  });
  await session.start();
  await session.signIn();
  const journal = await journals.createJournal({
    name: 'Personal',
    icon: 'leaf',
    color: JOURNAL_COLORS.blue,
  });

  await recording.start(journal.id);
  audio.capture('a'.repeat(100));
  await recording.pause();
  await recording.resume();
  audio.capture('b'.repeat(100));
  await recording.stop();

  await waitFor(
    async () => {
      const { items } = await entries.listEntries({ journalId: journal.id });
      expect(items).toMatchObject([{ status: 'ready', previewText: 'Spoken' }]);
      expect([...disk.files.keys()]).toEqual([]);
    },
    { timeout: 10_000 },
  );
  await session.signOut();
});
