import { createTimeSlice } from '../../utils/createTimeSlice';
import { getMemo, removeMemo } from '../recording/memoTable';
import { isTombstone } from '../records/recordSchemas';
import { getRecordRow } from '../records/recordStore';
import { getRowHistory, isDescendant } from '../records/writerVersions';
import { isSameChange, resolveConflict } from './conflictRules';
import { isRestored, listAbsentIds } from './syncTable';

/** Bounds the previews that are encrypted between two chances to yield. */
const INSERT_BATCH_SIZE = 25;

/** True if the deleting device cannot have known what this phone would lose. */
async function isProtectedFromDeletion(transaction, id) {
  const memo = await getMemo(transaction, id);
  return memo?.hasAudio || isRestored(transaction, id);
}

/** What can remain at this point is the status of a memo whose audio expired. */
async function removeMemoIfDeleted(transaction, record) {
  if (isTombstone(record)) {
    await removeMemo(transaction, record.id);
  }
}

/** Merges the server's versions of records into this phone's. */
export function createRecordMerger({ recordStore, entryWriter }) {
  /** Saves a version that descends from both `local` and `remote`. */
  async function mergeConflict(transaction, local, remote) {
    const { winner, displacedEntry } = resolveConflict(local, remote);
    if (displacedEntry) {
      await entryWriter.saveConflictCopy(transaction, displacedEntry);
    }
    await recordStore.saveRecord(transaction, winner, remote.record);
    await removeMemoIfDeleted(transaction, winner);
  }

  async function acceptBlob(transaction, { envelope, record }) {
    await recordStore.storeEnvelopes(transaction, [{ envelope, record }]);
    await removeMemoIfDeleted(transaction, record);
    return { state: 'synced', version: record.version };
  }

  /** Resolves to the record's new state and the local version that it is about. */
  async function mergeBlob(transaction, blob) {
    const { id, envelope, record: remote } = blob;
    if (blob.isStored) {
      return { state: 'synced', version: blob.version };
    }
    const row = await getRecordRow(transaction, id);
    if (!remote) {
      // The local version is offered in place of an unreadable blob.
      return { state: row ? 'pending' : 'blocked' };
    }
    if (!row) {
      return acceptBlob(transaction, blob);
    }
    const history = getRowHistory(row);
    if (isDescendant(history, remote)) {
      // This phone's earlier write, a restored server, or a replay.
      return { state: 'pending' };
    }
    const local = recordStore.decryptRow(row);
    if (!local) {
      return { state: 'blocked', version: row.version };
    }
    if (
      isTombstone(remote) &&
      (await isProtectedFromDeletion(transaction, id))
    ) {
      await recordStore.saveRecord(transaction, local, remote);
    } else if (isDescendant(remote, history) || isSameChange(remote, local)) {
      return acceptBlob(transaction, blob);
    } else {
      await mergeConflict(
        transaction,
        { record: local, nonce: row.nonce },
        { record: remote, nonce: envelope.nonce },
      );
    }
    return { state: 'pending' };
  }

  /**
   * Stores the live records that this phone lacks, and resolves to their blobs.
   * They are most of a first sync, and each statement is a call to another thread.
   */
  async function insertNewBlobs(transaction, blobs, timeSlice) {
    const absentIds = await listAbsentIds(
      transaction,
      blobs.map(blob => blob.id),
    );
    const newBlobs = blobs.filter(
      ({ id, record }) => record && !isTombstone(record) && absentIds.has(id),
    );
    for (let index = 0; index < newBlobs.length; index += INSERT_BATCH_SIZE) {
      await recordStore.storeEnvelopes(
        transaction,
        newBlobs.slice(index, index + INSERT_BATCH_SIZE),
      );
      await timeSlice.yieldIfExpired();
    }
    return new Set(newBlobs);
  }

  return {
    /**
     * @param {import('./blobCodec').ReceivedBlob[]} blobs
     * @returns {Promise<import('./syncTable').Outcome[]>}
     */
    async mergeBlobs(transaction, blobs) {
      const timeSlice = createTimeSlice();
      const newBlobs = await insertNewBlobs(transaction, blobs, timeSlice);
      const outcomes = [];
      for (const blob of blobs) {
        const { state, version } = newBlobs.has(blob)
          ? { state: 'synced', version: blob.version }
          : await mergeBlob(transaction, blob);
        outcomes.push({ id: blob.id, sequence: blob.sequence, state, version });
        await timeSlice.yieldIfExpired();
      }
      return outcomes;
    },
  };
}
