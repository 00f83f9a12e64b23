import { z } from 'zod';
import { AppError } from '../../utils/AppError';
import { deriveId } from './ids';

const ITEM_PREFIX = 'master-key.';
const KEY_BYTES = 32;

const itemSchema = z.object({ key: z.base64(), generation: z.int() });

/**
 * The master keys of this phone, one keychain item each. There are two only
 * while records move to a linked account's key; the newest one is active.
 */
export function createKeyring({ keychain, crypto }) {
  /** @type {{keyId: string, key: Uint8Array, generation: number}[]} Oldest first. */
  let masterKeys = [];

  const findKey = keyId => masterKeys.find(item => item.keyId === keyId);

  function requireKey(masterKey, keyId) {
    if (!masterKey) {
      throw new AppError('key_missing', `keyId=${keyId} is not in the keyring`);
    }
    return masterKey;
  }

  const getActiveKey = () => requireKey(masterKeys.at(-1), 'active');

  async function readKey(itemName) {
    const item = itemSchema.parse(JSON.parse(await keychain.getItem(itemName)));
    return {
      keyId: itemName.slice(ITEM_PREFIX.length),
      key: crypto.decodeBase64(item.key),
      generation: item.generation,
    };
  }

  /** Stores `key` and makes it active. A key that is present is left as it is. */
  async function addKey(key) {
    const keyId = deriveId(crypto, key, ['key']);
    if (!findKey(keyId)) {
      const generation = (masterKeys.at(-1)?.generation ?? 0) + 1;
      await keychain.setItem(
        ITEM_PREFIX + keyId,
        JSON.stringify({ key: crypto.encodeBase64(key), generation }),
      );
      masterKeys = [...masterKeys, { keyId, key, generation }];
    }
    return keyId;
  }

  return {
    addKey,
    getActiveKey,
    getKey: keyId => requireKey(findKey(keyId), keyId).key,
    listKeyIds: () => masterKeys.map(item => item.keyId),
    deriveId: (...parts) => deriveId(crypto, getActiveKey().key, parts),

    /** Rejects on a keychain error, which must not pass for an absent key. */
    async load() {
      const names = await keychain.listNames();
      const items = await Promise.all(
        names.filter(name => name.startsWith(ITEM_PREFIX)).map(readKey),
      );
      masterKeys = items.sort((a, b) => a.generation - b.generation);
    },

    async createKeyIfAbsent() {
      if (masterKeys.length === 0) {
        await addKey(crypto.generateRandomBytes(KEY_BYTES));
      }
    },

    async removeKey(keyId) {
      await keychain.removeItem(ITEM_PREFIX + keyId);
      masterKeys = masterKeys.filter(item => item.keyId !== keyId);
    },
  };
}
