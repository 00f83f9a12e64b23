import { getMetadata, setMetadata } from '../database/metadata';
import { getCheckpoint } from './syncTable';

/** The notices on Journals that the user can dismiss for good. */
export function createSyncNotices({ api, database, settings }) {
  const getMetadataName = notice => `dismissed.${notice}`;

  const isDismissed = async notice =>
    (await getMetadata(database, getMetadataName(notice))) === true;

  const dismiss = notice =>
    database.runTransaction(async transaction => {
      await setMetadata(transaction, getMetadataName(notice), true);
      transaction.markChanged();
    });

  /** True after a reinstall: the account has blobs that this database never read. */
  async function hasJournalsToRestore() {
    if (
      settings.store.getState().syncEnabled ||
      (await getCheckpoint(database)) !== null ||
      (await isDismissed('restore'))
    ) {
      return false;
    }
    const hasBlobs = (await api.sync.countBlobs()) > 0;
    if (!hasBlobs) {
      // Saves the request at every later launch.
      await setMetadata(database, getMetadataName('restore'), true);
    }
    return hasBlobs;
  }

  return { isDismissed, dismiss, hasJournalsToRestore };
}
