import AsyncStorage from '@react-native-async-storage/async-storage';

/** @returns {import('./interfaces').KeyValueStorage} */
export function createSettingsStorage() {
  return {
    getItem: name => AsyncStorage.getItem(name),
    setItem: (name, value) => AsyncStorage.setItem(name, value),
    removeItem: name => AsyncStorage.removeItem(name),
    listNames: () => AsyncStorage.getAllKeys(),
  };
}
