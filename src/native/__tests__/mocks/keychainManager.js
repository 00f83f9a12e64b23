// The native module of react-native-keychain (RNKeychainManager.mm).
export const phone = {
  reset() {
    Object.assign(phone, {
      items: new Map(),
      prompts: [],
      hasPasscode: true,
      biometryType: 'FaceID',
      readErrorCode: null,
    });
  },
};
phone.reset();

const createError = code => Object.assign(new Error(code), { code });

export const keychainManager = {
  isPasscodeAuthAvailable: async () => phone.hasPasscode,
  getSupportedBiometryType: async () => phone.biometryType,

  async setGenericPasswordForOptions(options, username, password) {
    phone.items.delete(options.service);
    if (options.accessControl && !phone.hasPasscode) {
      throw createError('E_PASSCODE_NOT_SET');
    }
    phone.items.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },

  async getGenericPasswordForOptions({ service, authenticationPrompt }) {
    const item = phone.items.get(service);
    if (item?.accessControl) {
      phone.prompts.push(authenticationPrompt.title);
    }
    if (phone.readErrorCode) {
      throw createError(phone.readErrorCode);
    }
    return item ? { username: item.username, password: item.password } : false;
  },

  async resetGenericPasswordForOptions({ service }) {
    phone.items.delete(service);
    return true;
  },

  getAllGenericPasswordServices: async options =>
    [...phone.items.values()]
      .filter(item => !(options?.skipUIAuth && item.accessControl))
      .map(item => item.service),
};
