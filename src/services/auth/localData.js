const ERASE_MARKER = 'erase-pending';

/** Opens and erases everything that the app keeps on this phone. */
export function createLocalData({
  database,
  keyring,
  credentials,
  account,
  settings,
  audioStore,
  recordCipher,
  keychain,
  settingsStorage,
  files,
}) {
  async function removeEverything() {
    for (const name of await keychain.listNames()) {
      await keychain.removeItem(name);
    }
    await database.remove();
    await audioStore.erase();
    await settings.reset();
    await settingsStorage.removeItem(ERASE_MARKER);
  }

  /** Finishes an interrupted erase first, and resolves to its reason or null. */
  async function open() {
    await settings.load();
    const eraseReason = await settingsStorage.getItem(ERASE_MARKER);
    if (eraseReason !== null) {
      await removeEverything();
    }
    await files.remove(files.temporaryDirectory);
    await files.createDirectory(files.temporaryDirectory);
    await Promise.all([
      recordCipher.waitUntilReady(),
      database.open(),
      keyring.load(),
      credentials.load(),
    ]);
    await account.load();
    return eraseReason;
  }

  /** True if there are records and the keyring has the key of none of them. */
  async function isKeyMissing() {
    const [row] = await database.query(
      `SELECT EXISTS (SELECT 1 FROM records) AND NOT EXISTS (
         SELECT 1 FROM records WHERE key_id IN (SELECT value FROM json_each(?))
       ) AS is_key_missing`,
      [JSON.stringify(keyring.listKeyIds())],
    );
    return Boolean(row.is_key_missing);
  }

  return {
    open,
    isKeyMissing,
    /** The next `open` erases, whether it follows at once or after a kill. */
    markForErasure: reason => settingsStorage.setItem(ERASE_MARKER, reason),
  };
}
