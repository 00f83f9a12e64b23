import { TurboModuleRegistry } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';
import { createServerBilling } from '../services/billing/serverBilling';
import { createAppState } from './appState';
import { createBiometrics } from './biometrics';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createCrypto } from './crypto';
import { createDatabase } from './database';
import { DatePickerView } from './DatePickerView';
import { createDevice } from './device';
import { DATABASE_DIRECTORY } from './directories';
import { createFilePicker } from './filePicker';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createKeychain } from './keychain';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPdf } from './pdf';
import { createPermissions } from './permissions';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { ScannerView } from './ScannerView';
import { getDevelopmentServerUrl, getReleaseServerUrl } from './serverUrl.mjs';
import { createSettingsStorage } from './settingsStorage';
import { createShareSheet } from './shareSheet';
import { createTransport } from './transport';

function getServerUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (__DEV__) {
    const { scriptURL } =
      TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return getDevelopmentServerUrl(configuredUrl, scriptURL);
  }
  return getReleaseServerUrl(configuredUrl);
}

/** @returns {import('./interfaces').Adapters} */
export function createAdapters() {
  const clock = createClock();
  const files = createFiles();

  return {
    serverUrl: getServerUrl(),
    transport: createTransport(),
    clock,
    appState: createAppState(),
    crypto: createCrypto({
      implementation: QuickCrypto,
      encodeBase64: bytes => fromByteArray(bytes),
      decodeBase64: text => toByteArray(text),
    }),
    keychain: createKeychain(),
    files,
    database: createDatabase({
      name: 'hushleaf.db',
      directory: DATABASE_DIRECTORY,
    }),
    settingsStorage: createSettingsStorage(),
    recorder: createRecorder({ files }),
    player: createPlayer(),
    permissions: createPermissions(),
    network: createNetwork(),
    locale: createLocale(),
    device: createDevice(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    clipboard: createClipboard(),
    pdf: createPdf({ files, clock }),
    shareSheet: createShareSheet(),
    filePicker: createFilePicker({ files }),
    notifications: createNotifications(),
    biometrics: createBiometrics(),
    createBilling: createServerBilling,
    ScannerView,
    DatePickerView,
  };
}
