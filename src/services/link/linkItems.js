import { z } from 'zod';

const payloadSchema = z.object({
  code: z.string(),
  publicKey: z.base64(),
  secret: z.base64(),
});

const ITEM_SCHEMAS = {
  'link-invitation': z.object({
    payload: payloadSchema,
    privateKey: z.base64(),
    expiresAt: z.number(),
  }),
  'link-answer': z.object({
    payload: payloadSchema,
    publicKey: z.base64(),
    privateKey: z.base64(),
  }),
  'link-key': z.object({ code: z.string(), masterKey: z.base64() }),
};

/**
 * One step of an unfinished link, kept in the keychain so that it survives a
 * kill. Each step has its own item, because replacing an item is not atomic.
 */
export function createLinkItem(keychain, name) {
  let value = null;
  return {
    getValue: () => value,
    async load() {
      const text = await keychain.getItem(name);
      value = text === null ? null : ITEM_SCHEMAS[name].parse(JSON.parse(text));
    },
    async save(newValue) {
      await keychain.setItem(name, JSON.stringify(newValue));
      value = newValue;
    },
    async remove() {
      await keychain.removeItem(name);
      value = null;
    },
  };
}
