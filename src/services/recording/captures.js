import { logError } from '../../utils/logError';
import { getRecordRow } from '../records/recordStore';
import {
  getMemo,
  insertMemo,
  listMemos,
  removeMemo,
  updateMemo,
} from './memoTable';

/** A smaller file holds at most a header. */
const MIN_CAPTURE_BYTES = 128;

/** Takes a capture from its first database row to an encrypted, queued memo. */
export function createCaptures({
  database,
  recordStore,
  entryWriter,
  journals,
  audioStore,
  keyring,
  recorder,
  files,
}) {
  /** Commits the entry before capture starts, so a kill cannot orphan its audio. */
  async function beginCapture({ journalId, fileExtension }) {
    const entry = entryWriter.buildEntry({ journalId, kind: 'voice' });
    const { keyId } = keyring.getActiveKey();
    const memo = { entryId: entry.id, keyId, fileExtension };
    await audioStore.createDirectory();
    await database.runTransaction(async transaction => {
      await journals.assertWritable(transaction, journalId);
      await recordStore.saveRecord(transaction, entry);
      await insertMemo(transaction, memo);
    });
    return memo;
  }

  async function discardCapture(memo) {
    await database.runTransaction(async transaction => {
      await removeMemo(transaction, memo.entryId);
      const row = await getRecordRow(transaction, memo.entryId);
      if (!row?.has_text) {
        await recordStore.removeRow(transaction, memo.entryId);
      }
    });
    await audioStore.removeAudio(memo);
  }

  /** Resolves to false if nothing was captured, which leaves no entry. */
  async function finishCapture(capture, { durationMs, levels }) {
    const capturePath = audioStore.getCapturePath(capture);
    await recorder.recover(capturePath);
    if (((await files.getSize(capturePath)) ?? 0) < MIN_CAPTURE_BYTES) {
      await discardCapture(capture);
      return false;
    }
    const memo = { ...capture, keyId: keyring.getActiveKey().keyId };
    await audioStore.encryptAudio(memo, capturePath);
    await database.runTransaction(transaction =>
      updateMemo(transaction, memo.entryId, {
        status: 'pending_upload',
        keyId: memo.keyId,
        durationMs,
        levels,
      }),
    );
    await files.remove(capturePath);
    if (!(await getMemo(database, memo.entryId))) {
      // The entry was deleted while its audio was being encrypted.
      await audioStore.removeAudio(memo);
    }
    return true;
  }

  /** Finishes the captures that a kill or a full disk left unfinished. */
  async function recoverCaptures() {
    const memos = await listMemos(database);
    for (const memo of memos.filter(({ status }) => status === 'capturing')) {
      await finishCapture(memo, memo).catch(error =>
        logError('recoverCapture', error),
      );
    }
  }

  /** The session's worker hook; no capture is open when it runs. */
  async function start() {
    await recoverCaptures();
    await audioStore.removeUnreferencedFiles(await listMemos(database));
  }

  return {
    beginCapture,
    discardCapture,
    finishCapture,
    recoverCaptures,
    start,
  };
}
