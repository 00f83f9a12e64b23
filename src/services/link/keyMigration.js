import { AppError } from '../../utils/AppError';
import { createTimeSlice } from '../../utils/createTimeSlice';
import { logError } from '../../utils/logError';
import { getMemo, listMemos, updateMemo } from '../recording/memoTable';
import { getRecordRow } from '../records/recordStore';

const BATCH_SIZE = 50;
/** A summary is moved before the summaries that it names as sources. */
const SUMMARY_LEVELS = ['monthly', 'weekly', 'daily'];

/**
 * Re-encrypts this phone's records and audio under the linked account's key.
 * Each row and file names its key, so a run continues where the last one ended.
 */
export function createKeyMigration({
  database,
  recordStore,
  audioStore,
  keyring,
}) {
  const getActiveKeyId = () => keyring.getActiveKey().keyId;

  const deriveSummaryId = row =>
    keyring.deriveId('summary', row.journal_id, row.level, row.local_date);

  async function getNewSourceId(transaction, id) {
    const row = await getRecordRow(transaction, id);
    return row?.level ? deriveSummaryId(row) : id;
  }

  /** A summary's id depends on the key, and other summaries refer to it. */
  async function moveSummary(transaction, row, summary) {
    const id = deriveSummaryId(row);
    const sourceIds = [];
    for (const sourceId of summary.sourceIds) {
      sourceIds.push(await getNewSourceId(transaction, sourceId));
    }
    await recordStore.removeRow(transaction, row.id);
    const otherRow = await getRecordRow(transaction, id);
    if (!(otherRow?.created_at > summary.createdAt)) {
      await recordStore.saveRecord(transaction, { ...summary, id, sourceIds });
    }
  }

  async function migrateRecord(transaction, id) {
    const row = await getRecordRow(transaction, id);
    const record = row && recordStore.decryptRow(row);
    if (record) {
      await (row.level
        ? moveSummary(transaction, row, record)
        : recordStore.storeRecord(transaction, record));
    }
  }

  async function listUnmigratedIds() {
    const rows = await database.query(
      `SELECT id FROM records WHERE key_id <> ? ORDER BY instr(?, level)`,
      [getActiveKeyId(), SUMMARY_LEVELS.join()],
    );
    return rows.map(row => row.id);
  }

  async function migrateRecords({ signal, onProgress }) {
    const ids = await listUnmigratedIds();
    const timeSlice = createTimeSlice();
    for (let index = 0; index < ids.length; index += BATCH_SIZE) {
      if (signal.aborted) {
        throw new AppError('cancelled', 'The key migration was cancelled');
      }
      onProgress({ completedCount: index, totalCount: ids.length });
      await database.runTransaction(async transaction => {
        for (const id of ids.slice(index, index + BATCH_SIZE)) {
          await migrateRecord(transaction, id);
          await timeSlice.yieldIfExpired();
        }
      });
    }
  }

  async function migrateAudio(memo) {
    const newMemo = { ...memo, keyId: getActiveKeyId() };
    await audioStore.withPlaintextCopy(memo, path =>
      audioStore.encryptAudio(newMemo, path),
    );
    const currentMemo = await database.runTransaction(async transaction => {
      await updateMemo(transaction, memo.entryId, { keyId: newMemo.keyId });
      return getMemo(transaction, memo.entryId);
    });
    await audioStore.removeAudio(memo);
    if (!currentMemo?.hasAudio) {
      // It was transcribed or deleted meanwhile.
      await audioStore.removeAudio(newMemo);
    }
  }

  const listUnmigratedMemos = async () =>
    (await listMemos(database)).filter(
      memo => memo.hasAudio && memo.keyId !== getActiveKeyId(),
    );

  /** A key stays while audio needs it: a capture is open, or a file failed. */
  async function removeUnusedKeys() {
    const neededKeyIds = (await listUnmigratedMemos()).map(memo => memo.keyId);
    for (const keyId of keyring.listKeyIds()) {
      if (keyId !== getActiveKeyId() && !neededKeyIds.includes(keyId)) {
        await keyring.removeKey(keyId);
      }
    }
  }

  return {
    isNeeded: () => keyring.listKeyIds().length > 1,

    async migrateToActiveKey(options) {
      await migrateRecords(options);
      for (const memo of await listUnmigratedMemos()) {
        if (memo.status !== 'capturing') {
          await migrateAudio(memo).catch(error =>
            logError('migrateAudio', error),
          );
        }
      }
      await removeUnusedKeys();
    },
  };
}
