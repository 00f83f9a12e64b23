import { AppError } from '../../utils/AppError';
import { createTimeSlice } from '../../utils/createTimeSlice';

/** Short, because one step of compressing or parsing adds to it. */
const SLICE_MS = 8;

// Shared, so that one task following another does not double a block.
const timeSlice = createTimeSlice(SLICE_MS);

/**
 * @typedef {object} TaskOptions
 * @property {AbortSignal} [signal]
 * @property {(progress: number) => void} [onProgress] From 0 to 1, once per percent.
 */

/**
 * Long work that reports progress, can be cancelled and leaves the interface
 * responsive.
 *
 * @param {TaskOptions} [options]
 */
export function createTask({ signal, onProgress } = {}) {
  let reportedPercent = 0;

  return {
    signal,

    /** Call between steps. Throws `cancelled` once `signal` has aborted. */
    async yieldOrCancel() {
      await timeSlice.yieldIfExpired();
      if (signal?.aborted) {
        throw new AppError('cancelled', 'The task was cancelled');
      }
    },

    reportProgress(completedCount, totalCount) {
      const percent = Math.min(
        100,
        Math.floor((100 * completedCount) / totalCount),
      );
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress?.(percent / 100);
      }
    },
  };
}
