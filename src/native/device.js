import { getModel, getVersion } from 'react-native-device-info';

export function createDevice() {
  // Since iOS 16 the device name is "iPhone" on every phone.
  return { getName: getModel, getAppVersion: getVersion };
}
