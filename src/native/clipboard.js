import { setStringAsync } from 'expo-clipboard';

export function createClipboard() {
  return {
    async copyText(text) {
      // Universal Clipboard would hand a recovery code to nearby devices.
      await setStringAsync(text, { ios: { localOnly: true } });
    },
  };
}
