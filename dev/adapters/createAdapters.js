import { createServerBilling } from '../../src/services/billing/serverBilling';
import { conditionsStore } from '../phone/deviceState';
import { createAdjustableClock } from './clock';
import { cryptoAdapter } from './crypto';
import { database } from './database';
import { DatePickerView } from './DatePickerView';
import { createDocumentAdapters } from './documents';
import { createFiles } from './files';
import { createKeyValueStorage } from './keyValueStorage';
import { network, transport } from './network';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { ScannerView } from './ScannerView';
import { createSystemAdapters } from './system';

/** @returns {Promise<import('../../src/native/interfaces').Adapters>} */
export async function createAdapters({ serverUrl, language, model }) {
  const files = await createFiles();

  return {
    serverUrl,
    transport,
    network,
    files,
    database,
    crypto: cryptoAdapter,
    keychain: createKeyValueStorage('keychain'),
    settingsStorage: createKeyValueStorage('settings'),
    recorder: createRecorder({ files }),
    player: createPlayer({ files }),
    clock: createAdjustableClock({
      offsetMs: conditionsStore.getState().clockOffsetMs,
      onOffsetChange: clockOffsetMs =>
        conditionsStore.setState({ clockOffsetMs }),
    }),
    createBilling: createServerBilling,
    ScannerView,
    DatePickerView,
    ...createDocumentAdapters({ files }),
    ...createSystemAdapters({ language, model }),
  };
}
