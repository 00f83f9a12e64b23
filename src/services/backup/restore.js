import {
  getMemo,
  insertMemo,
  removeMemo,
  updateMemo,
} from '../recording/memoTable';
import { getRecordRow } from '../records/recordStore';
import { createTask } from '../transfer/task';
import { QUEUED_FIELDS } from '../transcription/retryPolicy';
import { createBackupMerger } from './backupMerger';

/** The database holds a preview and indexes beside each record. */
const STORED_BYTES_PER_FILE_BYTE = 2;
const NO_BYTES = new Uint8Array(0);

/**
 * @typedef {object} RestoreResult
 * @property {number} journalCount Journals that were added.
 * @property {number} entryCount Entries that were added or brought up to date.
 * @property {number} summaryCount Likewise.
 * @property {number} memoCount Recordings that were queued for transcription.
 * @property {number} copyCount Entries whose text was added as a conflict copy.
 * @property {number} unchangedCount Entries that this phone already had.
 */

function countOutcome(result, { recordType }, outcome) {
  if (outcome === 'copied') {
    result.copyCount += 1;
  } else if (outcome !== 'unchanged') {
    result[`${recordType}Count`] += 1;
  } else if (recordType === 'entry') {
    result.unchangedCount += 1;
  }
}

export function createRestore(dependencies) {
  const { database, recordStore, audioStore, backup, keyring } = dependencies;
  const { transferFiles, files, eraseDevice } = dependencies;
  /** Outside the temporary directory, which an erase empties. */
  const heldFilePath = `${files.dataDirectory}/restoring.hushleaf`;

  /** An entry gets its `durationSec` together with its transcript. */
  async function needsAudio(executor, entryId) {
    const row = await getRecordRow(executor, entryId);
    const memo = await getMemo(executor, entryId);
    const entry = row && recordStore.decryptRow(row);
    return entry?.durationSec === null && !memo?.hasAudio;
  }

  async function restoreMemo(fields, audioPath) {
    const { entryId, durationMs, levels } = fields;
    if (!(await needsAudio(database, entryId))) {
      return false;
    }
    const memo = { ...fields, keyId: keyring.getActiveKey().keyId };
    await audioStore.createDirectory();
    await audioStore.encryptAudio(memo, audioPath);
    await database.runTransaction(async transaction => {
      await removeMemo(transaction, entryId);
      await insertMemo(transaction, memo);
      const changes = { ...QUEUED_FIELDS, durationMs, levels };
      await updateMemo(transaction, entryId, changes);
    });
    return true;
  }

  async function mergeFrames(source, audioPath, task) {
    const merger = createBackupMerger(dependencies);
    const result = {
      journalCount: 0,
      entryCount: 0,
      summaryCount: 0,
      memoCount: 0,
      copyCount: 0,
      unchangedCount: 0,
    };
    const mergeRecords = records =>
      database.runTransaction(async transaction => {
        for (const record of records) {
          const outcome = await merger.mergeRecord(transaction, record);
          countOutcome(result, record, outcome);
          await task.yieldOrCancel();
        }
      });

    await files.writeBytes(audioPath, NO_BYTES);
    for await (const { type, content } of backup.iterateContents(
      source,
      task,
    )) {
      if (type === 'records') {
        await mergeRecords(content);
      } else if (type === 'audio') {
        await files.appendBytes(audioPath, content);
      } else if (type === 'memo') {
        result.memoCount += Number(await restoreMemo(content, audioPath));
        await files.writeBytes(audioPath, NO_BYTES);
      }
    }
    return result;
  }

  const mergeBackup = (source, options) =>
    transferFiles.withTemporaryPath('audio', audioPath =>
      mergeFrames(source, audioPath, createTask(options)),
    );

  async function assertRestorable(source, options) {
    await backup.verifyBackup(source, { signal: options?.signal });
    await transferFiles.assertFreeSpace(
      source.file.size * STORED_BYTES_PER_FILE_BYTE,
    );
  }

  /**
   * Verifies the whole of `source`, a `{file, code}`, and then merges it. What a
   * cancelled run has merged stays, and the next run adds the rest.
   *
   * @returns {Promise<RestoreResult>}
   */
  async function restoreBackup(source, options) {
    await assertRestorable(source, options);
    return mergeBackup(source, options);
  }

  /**
   * The exit from the "key missing" state: verifies `source`, erases the phone
   * and restores under a new key. It consumes the file and needs no connection.
   *
   * @returns {Promise<RestoreResult>}
   */
  async function eraseAndRestore(source, options) {
    await assertRestorable(source, options);
    await files.remove(heldFilePath);
    await files.move(source.file.path, heldFilePath);
    try {
      await eraseDevice();
      await keyring.createKeyIfAbsent();
      const file = { ...source.file, path: heldFilePath };
      return await mergeBackup({ ...source, file }, options);
    } finally {
      await files.remove(heldFilePath);
    }
  }

  return {
    restoreBackup,
    eraseAndRestore,
    /** The session's worker hook: removes what a kill during a restore left. */
    start: () => files.remove(heldFilePath),
  };
}
