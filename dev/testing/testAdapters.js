import nodeCrypto from 'node:crypto';
import fs from 'node:fs';
import { createCrypto } from '../../src/native/crypto';
import { createServerBilling } from '../../src/services/billing/serverBilling';
import { createEmitter } from '../../src/utils/createEmitter';
import { createMemoryStorage, createNodeFiles } from './nodeStorage';
import { createTestPlayer, createTestRecorder } from './testAudio';

export const nodeCryptoAdapter = createCrypto({
  implementation: nodeCrypto,
  encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
  decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
});

function createAppState() {
  const { subscribe, emit } = createEmitter();
  let currentState = 'active';
  return {
    subscribe,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      emit(state);
    },
  };
}

function createNetwork() {
  const { subscribe, emit } = createEmitter();
  const network = {
    isOnline: true,
    subscribe(listener) {
      listener(network.isOnline);
      return subscribe(listener);
    },
    setOnline(isOnline) {
      network.isOnline = isOnline;
      emit(isOnline);
    },
  };
  return network;
}

function createNotifications() {
  const taps = createEmitter();
  const notifications = {
    isGranted: true,
    schedule: null,
    requestPermission: async () => notifications.isGranted,
    scheduleDaily: async schedule => {
      notifications.schedule = schedule;
    },
    cancelDaily: async () => {
      notifications.schedule = null;
    },
    subscribeToTaps: taps.subscribe,
    emitTap: taps.emit,
  };
  return notifications;
}

/** Node stand-ins for every adapter but the server's address and transport. */
export function createTestAdapters({ directory, clock, createDatabase }) {
  const files = createNodeFiles(directory);
  fs.mkdirSync(files.dataDirectory);
  const adapters = {
    clock,
    files,
    appState: createAppState(),
    network: createNetwork(),
    notifications: createNotifications(),
    crypto: nodeCryptoAdapter,
    keychain: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    database: createDatabase(`${files.dataDirectory}/hushleaf.db`),
    recorder: createTestRecorder(clock),
    player: createTestPlayer(),
    permissions: {
      granted: { microphone: true, camera: true },
      request: async name => adapters.permissions.granted[name],
      openSettings: async () => {},
    },
    locale: {
      getLanguageTags: () => ['en-US'],
      getRegion: () => 'US',
      uses24HourClock: () => false,
    },
    device: { getName: () => 'iPhone 16', getAppVersion: () => '1.0.0' },
    haptics: { playImpact() {}, playSuccess() {} },
    keepAwake: { activate() {}, deactivate() {} },
    clipboard: {
      text: null,
      copyText: async text => {
        adapters.clipboard.text = text;
      },
    },
    // Writes the HTML where the phone writes a PDF.
    pdf: {
      async createFile({ html }) {
        const path = `${files.temporaryDirectory}/${nodeCrypto.randomUUID()}.pdf`;
        fs.writeFileSync(path, html);
        return path;
      },
    },
    shareSheet: {
      sharedFiles: [],
      async shareFile(file) {
        adapters.shareSheet.sharedFiles.push({
          ...file,
          bytes: fs.readFileSync(file.path),
        });
        return true;
      },
    },
    filePicker: {
      /** `{name, bytes}`, or null for a cancelled picker. */
      nextFile: null,
      async pickFile() {
        if (!adapters.filePicker.nextFile) {
          return null;
        }
        const { name, bytes } = adapters.filePicker.nextFile;
        const path = `${files.temporaryDirectory}/${nodeCrypto.randomUUID()}`;
        fs.writeFileSync(path, bytes);
        return { path, name, size: fs.statSync(path).size };
      },
    },
    biometrics: {
      isAccepted: true,
      getMethod: async () => 'faceId',
      authenticate: async () => adapters.biometrics.isAccepted,
    },
    createBilling: createServerBilling,
    ScannerView: () => null,
    DatePickerView: () => null,
  };
  return adapters;
}
