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
const MAX_ROUND_COUNT = 6;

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

  async function exchangeChanges(options) {
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      await downloadChanges(options);
      if (!(await uploadChanges(options))) {
        await database.runTransaction(transaction =>
          updateCheckpoint(transaction, { lastSyncedAt: clock.now() }),
        );
        return;
      }
    }
    throw new AppError(
      'sync_incomplete',
      `Records are still pending after roundCount=${MAX_ROUND_COUNT}`,
    );
  }

  return {
    reset,
    download: options => runFromCheckpoint(downloadChanges, options),
    synchronize: options => runFromCheckpoint(exchangeChanges, options),
  };
}
