import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// The app lock and expo-notifications keep items in the same keychain.
const SERVICE_PREFIX = 'hushleaf.storage.';

/** @returns {import('./interfaces').Keychain} */
export function createKeychain() {
  return {
    async getItem(name) {
      const item = await getGenericPassword({ service: SERVICE_PREFIX + name });
      return item === false ? null : item.password;
    },

    async setItem(name, value) {
      await setGenericPassword(name, value, {
        service: SERVICE_PREFIX + name,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    async removeItem(name) {
      await resetGenericPassword({ service: SERVICE_PREFIX + name });
    },

    async listNames() {
      // Without skipUIAuth, the app lock's item would prompt for Face ID.
      const services = await getAllGenericPasswordServices({
        skipUIAuth: true,
      });
      return services
        .filter(service => service.startsWith(SERVICE_PREFIX))
        .map(service => service.slice(SERVICE_PREFIX.length));
    },
  };
}
