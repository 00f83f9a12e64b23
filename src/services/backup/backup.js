import { getToday } from '../../utils/localDate';
import { getMetadata, setMetadata } from '../database/metadata';
import { createTask } from '../transfer/task';
import { createBackupFile, createDamageError } from './backupFile';
import { decodeFrame } from './backupFrames';
import { createBackupWriter } from './backupWriter';
import { generateRecoveryCode } from './recoveryCode';

const CODE_ITEM = 'recovery-code';
const LAST_BACKUP_NAME = 'lastBackupDate';

/**
 * @typedef {object} BackupContents
 * @property {string} localDate The day on which the backup was made.
 * @property {number} journalCount
 * @property {number} entryCount
 * @property {number} summaryCount
 * @property {number} memoCount Recordings that have no transcript yet.
 * @property {number} omittedCount Records and recordings that could not be decrypted.
 */

export function createBackup(dependencies) {
  const { database, transferFiles, keychain, files, crypto, clock } =
    dependencies;
  const backupFile = createBackupFile(dependencies);
  const writer = createBackupWriter({ ...dependencies, backupFile });

  /** Yields the `{type, content}` of each frame of `file`, a `{path, size}`. */
  async function* iterateContents({ file, code }, task) {
    for await (const frame of backupFile.iterateFrames(file, code)) {
      await task.yieldOrCancel();
      yield decodeFrame(frame.plaintext);
      task.reportProgress(frame.endOffset, file.size);
    }
  }

  /**
   * Authenticates and validates the whole file, and changes nothing.
   *
   * @returns {Promise<BackupContents>}
   */
  async function verifyBackup(source, options) {
    const counts = { journal: 0, entry: 0, summary: 0, memo: 0 };
    let lastFrame;
    for await (lastFrame of iterateContents(source, createTask(options))) {
      if (lastFrame.type === 'records') {
        lastFrame.content.forEach(record => (counts[record.recordType] += 1));
      } else if (lastFrame.type === 'memo') {
        counts.memo += 1;
      }
    }
    if (lastFrame.type !== 'end') {
      throw createDamageError(`The last frame has type=${lastFrame.type}`);
    }
    return {
      localDate: lastFrame.content.localDate,
      omittedCount: lastFrame.content.omittedCount,
      journalCount: counts.journal,
      entryCount: counts.entry,
      summaryCount: counts.summary,
      memoCount: counts.memo,
    };
  }

  /**
   * Offers a backup under `code` in the share sheet, after reading it back.
   *
   * @returns {Promise<BackupContents & {isShared: boolean}>}
   */
  async function exportBackup(code, options) {
    const task = createTask(options);
    const name = `Hushleaf-${getToday(clock)}.hushleaf`;
    const result = await transferFiles.shareNewFile(
      { name, mimeType: 'application/octet-stream', task },
      async path => {
        await writer.writeBackup(path, code, task);
        const file = { path, size: await files.getSize(path) };
        return verifyBackup({ file, code }, { signal: options?.signal });
      },
    );
    if (result.isShared) {
      await keychain.setItem(CODE_ITEM, code);
      await database.runTransaction(async transaction => {
        await setMetadata(transaction, LAST_BACKUP_NAME, result.localDate);
        transaction.markChanged();
      });
    }
    return result;
  }

  return {
    exportBackup,
    verifyBackup,
    iterateContents,
    checkHeader: backupFile.checkHeader,
    generateCode: () => generateRecoveryCode(crypto),
    /** The code of this phone's last backup, so that one code opens them all; or null. */
    getLastCode: () => keychain.getItem(CODE_ITEM),
    /** A local date, or null. */
    getLastBackupDate: () => getMetadata(database, LAST_BACKUP_NAME),
  };
}
