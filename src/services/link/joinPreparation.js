import { AppError } from '../../utils/AppError';
import { countSharedRecords } from '../sync/syncTable';

/** What has to be settled about this phone's own account before it leaves it. */
export function createJoinPreparation({
  api,
  database,
  account,
  journals,
  keyring,
  sync,
}) {
  return {
    /** What the user must agree to; null for an account with nothing in it. */
    async describeMerge() {
      const { plan, entitledPlan, deviceCount } = await account.refresh();
      const hasJournals =
        (await journals.listJournals()).length > 0 ||
        (await api.sync.countBlobs()) > 0;
      const hasPaidPlan = plan !== 'free' || entitledPlan !== 'free';
      const hasOtherDevices = deviceCount > 1;
      return hasJournals || hasPaidPlan || hasOtherDevices
        ? { hasJournals, hasPaidPlan, hasOtherDevices }
        : null;
    },

    /** The server erases an account, blobs included, when its last device leaves. */
    async secureOwnRecords() {
      if (keyring.listKeyIds().length > 1) {
        throw new AppError(
          'link_unfinished',
          'The key of the previous link is still in use',
        );
      }
      const blobCount = await api.sync.countBlobs();
      if (blobCount === 0) {
        return;
      }
      if (account.getLimits().sync) {
        await sync.downloadServerCopy();
        return;
      }
      const sharedCount = await countSharedRecords(database);
      const { deviceCount } = account.store.getState().account;
      if (deviceCount === 1 && sharedCount < blobCount) {
        throw new AppError(
          'server_copy_unreachable',
          `blobCount=${blobCount} exceeds sharedCount=${sharedCount}`,
        );
      }
    },
  };
}
