import { generateId } from '../crypto/ids';

/**
 * The audio files of memos. A capture is plaintext until recording stops, and
 * is then replaced by an encrypted file named after its entry and key.
 */
export function createAudioStore({ files, fileCipher, keyring, crypto }) {
  const directory = `${files.dataDirectory}/audio`;

  const getCapturePath = memo =>
    `${directory}/${memo.entryId}.${memo.fileExtension}`;
  const getEncryptedPath = memo =>
    `${directory}/${memo.entryId}.${memo.keyId}.enc`;
  const getContext = memo => ({
    key: keyring.getKey(memo.keyId),
    purpose: `audio/${memo.entryId}`,
  });

  const encryptAudio = (memo, sourcePath) =>
    fileCipher.encryptFile(getContext(memo), {
      sourcePath,
      targetPath: getEncryptedPath(memo),
    });

  /** Resolves to the path of a temporary file that the caller removes. */
  async function createPlaintextCopy(memo) {
    const name = `${generateId(crypto)}.${memo.fileExtension}`;
    const targetPath = `${files.temporaryDirectory}/${name}`;
    try {
      await files.createDirectory(files.temporaryDirectory);
      await fileCipher.decryptFile(getContext(memo), {
        sourcePath: getEncryptedPath(memo),
        targetPath,
      });
    } catch (error) {
      await files.remove(targetPath);
      throw error;
    }
    return targetPath;
  }

  async function withPlaintextCopy(memo, work) {
    const path = await createPlaintextCopy(memo);
    try {
      return await work(path);
    } finally {
      await files.remove(path);
    }
  }

  async function removeAudio(memo) {
    await files.remove(getCapturePath(memo));
    await files.remove(getEncryptedPath(memo));
  }

  /** Removes what a kill left between a commit and the deletion that follows it. */
  async function removeUnreferencedFiles(memos) {
    // The recorder may keep further files whose names extend a capture's path.
    const referencedPrefixes = memos
      .filter(memo => memo.hasAudio)
      .map(memo =>
        memo.status === 'capturing'
          ? getCapturePath(memo)
          : getEncryptedPath(memo),
      );
    for (const name of await files.listNames(directory)) {
      const path = `${directory}/${name}`;
      if (!referencedPrefixes.some(prefix => path.startsWith(prefix))) {
        await files.remove(path);
      }
    }
  }

  return {
    getCapturePath,
    encryptAudio,
    createPlaintextCopy,
    withPlaintextCopy,
    removeAudio,
    removeUnreferencedFiles,
    createDirectory: () => files.createDirectory(directory),
    erase: () => files.remove(directory),
  };
}
