import { createPhone } from '../../../../dev/testing/phone';

// Every later release must open this ciphertext: never regenerate it.
const FORMAT_1_ENTRY =
  't0RDn84WiCjEIBWzSGFOp/ThwZED1hsncFeQTAajluz1CpO0FHckYjUStdL0mHkJYfVTMQEFcImu8FodK9QXo15Su4JSEPO3aPrHii9iSXpnvmo1eQfb3QhBBWjP5/4egY0aEwb1HPxRRYVK98+ROJpZ+7aP8BXGeO8e3ecX3uxbgwWV1Bd5QICIjBGhbRFEpcQ1u9eWuovmGJc/BsVMSPfoxcwuU+NwjumggIelz4Xq5ZAYBJYgNhGvHk+b8tlmTb2E6F7I76/VezEDy35iPSAsqI7GJaWIta2tfPzvrkQ9QrWI5l8DXKCVJdLju6wGk1NOAPAkk3oMXvgSia16Cg==';

test('opens an entry of format 1', async () => {
  const { keyring, recordStore, crypto } = await createPhone().launch();
  const record = recordStore.decryptEnvelope({
    id: 'entry',
    recordType: 'entry',
    version: 2,
    keyId: await keyring.addKey(new Uint8Array(32).fill(1)),
    nonce: new Uint8Array(24).fill(2),
    ciphertext: crypto.decodeBase64(FORMAT_1_ENTRY),
  });
  expect(record).toMatchObject({
    body: 'Ґанок 🌿',
    localDate: '2027-01-08',
    utcOffsetMinutes: 120,
  });
});
