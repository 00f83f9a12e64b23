import axios from 'axios';
import { writeSampleData } from '../sample-data/writeSampleData';
import { writeEntries } from '../sample-data/writeEntries';
import { camera, captureDisplayedCode } from './camera';
import { conditionsStore, systemStore } from './deviceState';
import { dumpStoredText } from './storedBytes';

/**
 * The operations on a simulated phone. The shell's panel and the end-to-end
 * tests both reach them as `window.preview`.
 */
export function createControls({ adapters, services }) {
  const { clock, files, recorder } = adapters;
  const devApi = axios.create({ baseURL: `${adapters.serverUrl}/dev` });

  function getAccountId() {
    const { account } = services.account.store.getState();
    if (!account) {
      throw new Error('Sign in first.');
    }
    return account.id;
  }

  async function updateAccount(resource, body) {
    await devApi.post(`/accounts/${getAccountId()}/${resource}`, body);
    await services.account.refresh();
  }

  const setPlan = plan => updateAccount('plan', { plan });

  return {
    adapters,
    services,
    conditionsStore,
    systemStore,

    getConditions: conditionsStore.getState,
    setConditions: changes => conditionsStore.setState(changes),
    getSystemState: systemStore.getState,
    setAppState: appState => systemStore.setState({ appState }),
    tapNotification: () =>
      conditionsStore.setState({ hasPendingNotificationTap: true }),

    setTime: clock.setTime,
    setClockSpeed: clock.setSpeed,
    advanceClock: durationMs => clock.setTime(clock.now() + durationMs),

    appendSilence: recorder.appendSilence,
    // The app is not told: on iOS, too, the progress events just stop.
    interruptRecorder: recorder.pause,

    getAccountId,
    setPlan,
    setUsage: usage =>
      updateAccount('usage', { transcriptions: 0, summaries: 0, ...usage }),
    async removeAccount() {
      await devApi.delete(`/accounts/${getAccountId()}`);
    },

    writeEntries: (journalId, entries) =>
      writeEntries(services, journalId, entries),
    async writeSampleData() {
      await setPlan('pro');
      return writeSampleData(services);
    },

    isScannerOpen: camera.isOpen,
    failCamera: camera.reportError,
    scanImage: base64 =>
      camera.scanImage(new Blob([Uint8Array.fromBase64(base64)])),
    async presentCode() {
      await axios.put('/preview/camera-image', await captureDisplayedCode());
    },
    async scanPresentedCode() {
      const response = await fetch('/preview/camera-image');
      if (!response.ok) {
        throw new Error('Present the code on the other phone first.');
      }
      await camera.scanImage(await response.blob());
    },

    listFilePaths: () => files.listPaths(''),
    dumpStoredText: () => dumpStoredText(files),
  };
}
