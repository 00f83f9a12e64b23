import { getCheckpoint, saveOutcomes, updateCheckpoint } from './syncTable';

export function createDownloader({
  api,
  database,
  blobCodec,
  recordMerger,
  journalRecovery,
}) {
  /** A page and its cursor commit together, so an interruption loses neither. */
  async function storePage({ blobs, cursor, hasMore }) {
    const receivedBlobs = await blobCodec.decodeBlobs(blobs);
    await database.runTransaction(async transaction => {
      await saveOutcomes(
        transaction,
        await recordMerger.mergeBlobs(transaction, receivedBlobs),
      );
      await updateCheckpoint(transaction, { cursor });
      if (!hasMore) {
        await journalRecovery.restoreOrphanedJournals(transaction);
      }
    });
  }

  return {
    /** Reads and merges every blob after the stored cursor. */
    async downloadChanges({ signal, onProgress }) {
      let completedCount = 0;
      let page;
      do {
        const { cursor } = await getCheckpoint(database);
        page = await api.sync.listBlobs({ cursor, signal });
        const totalCount =
          completedCount + page.blobs.length + page.remainingCount;
        onProgress({ direction: 'download', completedCount, totalCount });
        await storePage(page);
        completedCount += page.blobs.length;
      } while (page.hasMore);
    },
  };
}
