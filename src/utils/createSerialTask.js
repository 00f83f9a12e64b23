import { logError } from './logError';

/**
 * Runs `task` one call at a time. Requests made during a run are merged into
 * one further run. `request` never rejects: a failure is logged under `name`.
 */
export function createSerialTask(name, task) {
  let currentRun = null;
  let isRequested = false;

  async function runWhileRequested() {
    while (isRequested) {
      isRequested = false;
      try {
        await task();
      } catch (error) {
        logError(name, error);
      }
    }
    currentRun = null;
  }

  return {
    request() {
      isRequested = true;
      currentRun ??= Promise.resolve().then(runWhileRequested);
      return currentRun;
    },
    waitUntilIdle: () => currentRun ?? Promise.resolve(),
  };
}
