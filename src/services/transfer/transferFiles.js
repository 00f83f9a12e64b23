import { AppError } from '../../utils/AppError';
import { generateId } from '../crypto/ids';

/** What a write needs beyond its own size, for SQLite's journal and the system. */
const FREE_SPACE_MARGIN_BYTES = 16 * 1024 * 1024;

/** The temporary files through which journals leave the phone and arrive on it. */
export function createTransferFiles({ files, shareSheet, appState, crypto }) {
  async function assertFreeSpace(byteCount) {
    const freeByteCount = await files.getFreeByteCount();
    if (freeByteCount < byteCount + FREE_SPACE_MARGIN_BYTES) {
      throw new AppError(
        'storage_full',
        `freeByteCount=${freeByteCount} is too low for byteCount=${byteCount}`,
      );
    }
  }

  /** Runs `work(path)`, then removes whatever it wrote there. */
  async function withTemporaryPath(name, work) {
    const directory = `${files.temporaryDirectory}/${generateId(crypto)}`;
    try {
      await files.createDirectory(directory);
      return await work(`${directory}/${name}`);
    } catch (error) {
      // No adapter has a code for a full disk, so the free space tells.
      if (!(error instanceof AppError)) {
        await assertFreeSpace(0);
      }
      throw error;
    } finally {
      await files.remove(directory);
    }
  }

  /** iOS cannot show the share sheet in the background, and never says so. */
  function waitUntilActiveOrAborted(signal) {
    return new Promise(resolve => {
      const unsubscribe = appState.subscribe(resolveIfDone);
      signal?.addEventListener('abort', resolveIfDone);
      resolveIfDone();

      function resolveIfDone() {
        if (appState.getState() === 'active' || signal?.aborted) {
          unsubscribe();
          signal?.removeEventListener('abort', resolveIfDone);
          resolve();
        }
      }
    });
  }

  /**
   * Offers the file that `writeFile(path)` creates in the share sheet, and then
   * removes it. Resolves to the result of `writeFile`, with `isShared`.
   */
  function shareNewFile({ name, mimeType, task }, writeFile) {
    return withTemporaryPath(name, async path => {
      const result = await writeFile(path);
      task.reportProgress(1, 1);
      await waitUntilActiveOrAborted(task.signal);
      await task.yieldOrCancel();
      const isShared = await shareSheet.shareFile({ path, mimeType });
      return { ...result, isShared };
    });
  }

  return { assertFreeSpace, withTemporaryPath, shareNewFile };
}
