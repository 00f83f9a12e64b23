import { AppError } from '../../utils/AppError';
import { createBlobCodec } from './blobCodec';
import { createDownloader } from './downloader';
import { createJournalRecovery } from './journalRecovery';
import { createRecordMerger } from './recordMerger';
import {
  getCheckpoint,
  requeueSentRecords,
  resetSyncState,
  updateCheckpoint,
} from './syncTable';
import { createUploader } from './uploader';

/** Keeps a server that never accepts a record from holding the phone in a loop. */
const MAX_REPEAT_COUNT = 5;

/**
 * The exchange with the server. Its methods must not overlap. Those that
 * transfer take `{signal, onProgress}`, and can be interrupted at any point.
 */
export function createSyncEngine(services) {
  const { database, account, keyring, clock } = services;
  const dependencies = {
    ...services,
    blobCodec: createBlobCodec(services),
    recordMerger: createRecordMerger(services),
    journalRecovery: createJournalRecovery(services),
  };
  const { downloadChanges } = createDownloader(dependencies);
  const { uploadChanges } = createUploader(dependencies);

  const getScope = () => ({
    accountId: account.store.getState().account.id,
    keyId: keyring.getActiveKey().keyId,
  });

  const reset = () =>
    database.runTransaction(transaction =>
      resetSyncState(transaction, getScope()),
    );

  async function prepareState(transaction) {
    const checkpoint = await getCheckpoint(transaction);
    const scope = getScope();
    const isSameScope =
      checkpoint?.accountId === scope.accountId &&
      checkpoint.keyId === scope.keyId;
    await (isSameScope
      ? requeueSentRecords(transaction)
      : resetSyncState(transaction, scope));
  }

  async function runFromCheckpoint(transfer, options) {
    await database.runTransaction(prepareState);
    try {
      await transfer(options);
    } catch (error) {
      if (error.code !== 'cursor_invalid') {
        throw error;
      }
      await reset();
      await transfer(options);
    }
  }

  /** Downloads, uploads and downloads again, until nothing is left to upload. */
  async function exchangeChanges(options) {
    const sentNonces = new Set();
    let repeatCount = 0;
    while (repeatCount <= MAX_REPEAT_COUNT) {
      await downloadChanges(options);
      const nonces = await uploadChanges(options);
      if (nonces === null) {
        return database.runTransaction(transaction =>
          updateCheckpoint(transaction, { lastSyncedAt: clock.now() }),
        );
      }
      repeatCount += Number(nonces.every(nonce => sentNonces.has(nonce)));
      nonces.forEach(nonce => sentNonces.add(nonce));
    }
    throw new AppError(
      'sync_incomplete',
      `The same records are pending after repeatCount=${repeatCount}`,
    );
  }

  return {
    reset,
    download: options => runFromCheckpoint(downloadChanges, options),
    synchronize: options => runFromCheckpoint(exchangeChanges, options),
  };
}
