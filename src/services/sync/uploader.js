import { AppError } from '../../utils/AppError';
import { createTimeSlice } from '../../utils/createTimeSlice';
import {
  countPendingRecords,
  getCheckpoint,
  listPendingSizes,
  listRows,
  saveOutcomes,
  updateCheckpoint,
} from './syncTable';

const MAX_BATCH_COUNT = 500;
const MAX_BATCH_BYTES = 4 * 1024 * 1024;
const MAX_BLOB_BYTES = 256 * 1024;

async function listBatchRows(transaction) {
  const ids = [];
  let batchBytes = 0;
  for (const item of await listPendingSizes(transaction, MAX_BATCH_COUNT)) {
    batchBytes += Math.min(item.byteCount, MAX_BLOB_BYTES);
    if (batchBytes > MAX_BATCH_BYTES) {
      break;
    }
    ids.push(item.id);
  }
  return listRows(transaction, ids);
}

function assertResultsMatch(writes, results) {
  const isComplete = (write, index) =>
    results[index]?.id === write.id &&
    (results[index].status === 'conflict' || results[index].sequence > 0);
  if (!writes.every(isComplete)) {
    throw new AppError('server_error', 'results do not match the blobs sent');
  }
}

/**
 * The server refused a write that was based on its current blob, and the merge
 * had nothing to add: that blob's version or date is wrong. Sending the write
 * again would be refused again.
 */
function blockRefusedWrite(outcome, write) {
  const isRefused =
    outcome.state === 'pending' && outcome.sequence === write?.baseSequence;
  return isRefused
    ? { ...outcome, state: 'blocked', version: write.version }
    : outcome;
}

export function createUploader({
  api,
  database,
  recordStore,
  blobCodec,
  recordMerger,
}) {
  /** Encodes the rows that can be sent, and blocks the others. */
  async function prepareWrites(rows, timeSlice) {
    const writes = [];
    const outcomes = [];
    for (const row of rows) {
      await timeSlice.yieldIfExpired();
      if (
        row.ciphertext.length <= MAX_BLOB_BYTES &&
        recordStore.isReadable(row)
      ) {
        writes.push(blobCodec.encodeRow(row));
      } else {
        const { id, version, base_sequence: sequence } = row;
        outcomes.push({ id, sequence, version, state: 'blocked' });
      }
    }
    await saveOutcomes(database, outcomes);
    return writes;
  }

  /** `cursor` comes with the reply if no other device wrote since the last one. */
  async function storeResults(writes, { results, cursor }) {
    const writesById = new Map(writes.map(write => [write.id, write]));
    const outcomes = writes.flatMap(({ id, version }, index) => {
      const { status, sequence, blob } = results[index];
      if (status === 'stored') {
        return { id, sequence, version, state: cursor ? 'synced' : 'sent' };
      }
      return blob === null ? { id, sequence: 0, state: 'pending' } : [];
    });
    const conflictingBlobs = await blobCodec.decodeBlobs(
      results.map(result => result.blob).filter(Boolean),
    );
    await database.runTransaction(async transaction => {
      const merged = await recordMerger.mergeBlobs(
        transaction,
        conflictingBlobs,
      );
      await saveOutcomes(transaction, [
        ...outcomes,
        ...merged.map(outcome =>
          blockRefusedWrite(outcome, writesById.get(outcome.id)),
        ),
      ]);
      if (cursor) {
        await updateCheckpoint(transaction, { cursor });
      }
    });
  }

  /** Resolves to whether the server stored every write. */
  async function sendWrites(writes, signal) {
    const { cursor } = await getCheckpoint(database);
    const reply = await api.sync.writeBlobs({ blobs: writes, cursor, signal });
    assertResultsMatch(writes, reply.results);
    await storeResults(writes, reply);
    return reply.results.every(result => result.status === 'stored');
  }

  return {
    /**
     * Sends pending records until none is left or a batch has a conflict.
     * Resolves to the nonces of the last batch, which identify its versions;
     * null if nothing was pending.
     */
    async uploadChanges({ signal, onProgress }) {
      const totalCount = await countPendingRecords(database);
      let completedCount = 0;
      let nonces = null;
      const timeSlice = createTimeSlice();
      while (completedCount < totalCount) {
        await timeSlice.yieldIfExpired();
        onProgress({ direction: 'upload', completedCount, totalCount });
        const rows = await database.runTransaction(listBatchRows);
        const writes = await prepareWrites(rows, timeSlice);
        nonces = writes.map(write => write.nonce);
        const isStored =
          writes.length === 0 || (await sendWrites(writes, signal));
        if (rows.length === 0 || !isStored) {
          break;
        }
        completedCount += rows.length;
      }
      return nonces;
    },
  };
}
