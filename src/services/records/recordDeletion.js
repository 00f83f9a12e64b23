import { createTimeSlice } from '../../utils/createTimeSlice';
import { getMemo, removeMemo } from '../recording/memoTable';

/** Deletes records together with any audio that belongs to them. */
export function createRecordDeletion({ database, recordStore, audioStore }) {
  return {
    /** `selectIds` runs in the deleting transaction. Resolves to its result. */
    async deleteRecords(selectIds) {
      const timeSlice = createTimeSlice();
      const memos = [];
      const deletedIds = await database.runTransaction(async transaction => {
        const ids = await selectIds(transaction);
        for (const id of ids) {
          const memo = await getMemo(transaction, id);
          if (memo) {
            memos.push(memo);
            await removeMemo(transaction, id);
          }
          await recordStore.deleteRecord(transaction, id);
          await timeSlice.yieldIfExpired();
        }
        return ids;
      });
      await Promise.all(memos.map(audioStore.removeAudio));
      return deletedIds;
    },
  };
}
