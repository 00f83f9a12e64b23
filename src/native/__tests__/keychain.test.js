import { keychainManager, phone } from './mocks/keychainManager';
import { registerTurboModules } from './mocks/turboModules';

registerTurboModules({ RNKeychainManager: keychainManager });
const keychain = require('../keychain').createKeychain();
const biometrics = require('../biometrics').createBiometrics();

beforeEach(() => phone.reset());

describe('keychain', () => {
  test('keeps one value per name', async () => {
    await keychain.setItem('token', 'first');
    await keychain.setItem('masterKey', 'second');

    expect(await keychain.getItem('token')).toBe('first');
    expect(await keychain.getItem('masterKey')).toBe('second');
  });

  test('stores items for this device only, readable while it is locked', async () => {
    await keychain.setItem('masterKey', 'value');

    const [item] = phone.items.values();
    expect(item.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    expect(item.accessControl).toBeUndefined();
  });

  test('resolves to null for a removed item', async () => {
    await keychain.setItem('token', 'value');
    await keychain.removeItem('token');

    expect(await keychain.getItem('token')).toBeNull();
  });

  test('rejects on a read error instead of reporting an absent item', async () => {
    phone.readErrorCode = 'E_AUTH_INTERACTION_NOT_ALLOWED';

    await expect(keychain.getItem('masterKey')).rejects.toMatchObject({
      code: phone.readErrorCode,
    });
  });

  test('lists only its own items', async () => {
    phone.items.set('other', { service: 'app.hushleaf.journal' });
    await biometrics.authenticate('Unlock');
    await keychain.setItem('token', 'value');

    expect(await keychain.listNames()).toEqual(['token']);
  });
});

describe('biometrics', () => {
  test.each([
    ['faceId', true, 'FaceID'],
    ['touchId', true, 'TouchID'],
    ['passcode', true, null],
    ['none', false, null],
  ])('reports the method %s', async (method, hasPasscode, biometryType) => {
    Object.assign(phone, { hasPasscode, biometryType });

    expect(await biometrics.getMethod()).toBe(method);
  });

  test('prompts on every call', async () => {
    expect(await biometrics.authenticate('First')).toBe(true);
    expect(await biometrics.authenticate('Second')).toBe(true);
    expect(phone.prompts).toEqual(['First', 'Second']);
  });

  test.each([
    'E_AUTH_CANCELED',
    'E_AUTH_ERROR',
    'E_AUTH_INTERACTION_NOT_ALLOWED',
  ])('resolves to false on %s', async code => {
    phone.readErrorCode = code;

    expect(await biometrics.authenticate('Unlock')).toBe(false);
  });

  test('rejects on a keychain failure', async () => {
    phone.readErrorCode = 'E_STORAGE_ACCESS_ERROR';

    await expect(biometrics.authenticate('Unlock')).rejects.toThrow();
  });

  test('succeeds after the passcode was removed', async () => {
    phone.hasPasscode = false;

    expect(await biometrics.authenticate('Unlock')).toBe(true);
  });
});
