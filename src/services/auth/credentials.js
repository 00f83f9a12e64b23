import { z } from 'zod';
import { generateId } from '../crypto/ids';

const IDENTITY_ITEM = 'device-identity';
const SESSION_ITEM = 'session';
const SECRET_BYTES = 32;
const RENEWAL_WINDOW_MS = 7 * 24 * 3600_000;

const identitySchema = z.object({
  deviceId: z.uuid(),
  deviceSecret: z.base64(),
  publicKey: z.base64(),
  privateKey: z.base64(),
});
const sessionSchema = z.object({ token: z.string(), expiresAt: z.string() });

/** This device's identity and session token, both kept in the keychain. */
export function createCredentials({ api, keychain, crypto, device, clock }) {
  let identity = null;
  let session = null;
  let renewal = null;

  async function readItem(name, schema) {
    const value = await keychain.getItem(name);
    return value === null ? null : schema.parse(JSON.parse(value));
  }

  async function createIdentity() {
    const { publicKey, privateKey } = crypto.generateKeyPair();
    const newIdentity = {
      deviceId: generateId(crypto),
      deviceSecret: crypto.encodeBase64(
        crypto.generateRandomBytes(SECRET_BYTES),
      ),
      publicKey: crypto.encodeBase64(publicKey),
      privateKey: crypto.encodeBase64(privateKey),
    };
    await keychain.setItem(IDENTITY_ITEM, JSON.stringify(newIdentity));
    identity = newIdentity;
  }

  async function requestSession() {
    const { token, expiresAt } = await api.auth.createSession({
      deviceId: identity.deviceId,
      deviceSecret: identity.deviceSecret,
      publicKey: identity.publicKey,
      deviceName: device.getName(),
      timeZone: clock.getTimeZone(),
    });
    return { token, expiresAt };
  }

  async function saveSession(newSession) {
    session = newSession;
    await keychain.setItem(SESSION_ITEM, JSON.stringify(newSession));
  }

  async function authenticate() {
    if (!identity) {
      await createIdentity();
    }
    try {
      await saveSession(await requestSession());
    } catch (error) {
      if (error.code !== 'device_revoked') {
        throw error;
      }
      // A removed device keeps its journals and starts a new account.
      await createIdentity();
      await saveSession(await requestSession());
    }
  }

  async function renewSession() {
    const expiringSession = session;
    try {
      const newSession = await requestSession();
      if (session === expiringSession) {
        await saveSession(newSession);
      }
    } catch {
      // The request that needs the token goes on, and reports the same cause.
    } finally {
      renewal = null;
    }
  }

  /** The current token, renewed first if it expires soon; null when signed out. */
  async function getToken() {
    if (
      session &&
      Date.parse(session.expiresAt) - clock.now() < RENEWAL_WINDOW_MS
    ) {
      renewal ??= renewSession();
      await renewal;
    }
    return session?.token ?? null;
  }

  return {
    authenticate,
    getToken,
    getIdentity: () => identity,
    hasSession: () => identity !== null && session !== null,
    isCurrentToken: token => session !== null && token === session.token,

    async load() {
      identity = await readItem(IDENTITY_ITEM, identitySchema);
      session = await readItem(SESSION_ITEM, sessionSchema);
    },

    async removeSession() {
      session = null;
      await keychain.removeItem(SESSION_ITEM);
    },
  };
}
