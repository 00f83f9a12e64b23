import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { createPhone } from '../../../../dev/testing/phone';

const CHUNK_BYTES = 256 * 1024;
const context = { key: new Uint8Array(32), purpose: 'test' };

async function encryptBytes(bytes) {
  const { fileCipher, files } = await createPhone().launch();
  const plaintextPath = `${files.temporaryDirectory}/plaintext`;
  const path = `${files.temporaryDirectory}/encrypted`;
  fs.writeFileSync(plaintextPath, bytes);
  await fileCipher.encryptFile(context, {
    sourcePath: plaintextPath,
    targetPath: path,
  });
  async function decryptBytes(decryptionContext = context) {
    const targetPath = `${files.temporaryDirectory}/decrypted`;
    await fileCipher.decryptFile(decryptionContext, {
      sourcePath: path,
      targetPath,
    });
    return fs.readFileSync(targetPath);
  }
  return { path, decryptBytes };
}

test.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1])(
  'round-trips %i bytes',
  async byteCount => {
    const bytes = randomBytes(byteCount);
    const { decryptBytes } = await encryptBytes(bytes);
    expect((await decryptBytes()).equals(bytes)).toBe(true);
  },
);

test('rejects a file cut at a chunk boundary', async () => {
  const { path, decryptBytes } = await encryptBytes(
    randomBytes(CHUNK_BYTES + 1),
  );
  fs.truncateSync(path, fs.statSync(path).size - 17);
  await expect(decryptBytes()).rejects.toThrow();
});

test('rejects a file encrypted for another purpose', async () => {
  const { decryptBytes } = await encryptBytes(randomBytes(8));
  await expect(
    decryptBytes({ ...context, purpose: 'other' }),
  ).rejects.toThrow();
});
