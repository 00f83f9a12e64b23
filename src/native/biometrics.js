import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'hushleaf.appLock';

const METHODS_BY_BIOMETRY_TYPE = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
};

const REFUSAL_CODES = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
];

/**
 * Authenticates by reading a keychain item that requires the user's presence.
 * The item holds no secret and is written before each read, so a change of
 * passcode or of Face ID enrollment has nothing to invalidate.
 *
 * @returns {import('./interfaces').Biometrics}
 */
export function createBiometrics() {
  return {
    async getMethod() {
      if (!(await isPasscodeAuthAvailable())) {
        return 'none';
      }
      const biometryType = await getSupportedBiometryType();
      return METHODS_BY_BIOMETRY_TYPE[biometryType] ?? 'passcode';
    },

    async authenticate(prompt) {
      try {
        await setGenericPassword(SERVICE, SERVICE, {
          service: SERVICE,
          accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
          accessControl: ACCESS_CONTROL.USER_PRESENCE,
        });
        const item = await getGenericPassword({
          service: SERVICE,
          authenticationPrompt: { title: prompt },
        });
        return item !== false;
      } catch (error) {
        // Removing the passcode takes the passcode, and must not lock its
        // owner out of the journals.
        if (error.code === ERROR_CODE.PASSCODE_NOT_SET) {
          return true;
        }
        if (REFUSAL_CODES.includes(error.code)) {
          return false;
        }
        throw error;
      }
    },
  };
}
