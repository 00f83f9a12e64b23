import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import {
  useDismissibleNotice,
  useHasJournalsToRestore,
  useIsSyncIncluded,
  useSyncPaywall,
  useSyncState,
  useSyncSwitch,
} from '../../hooks/useSync';
import { Banner, Card } from '../common';
import { TransferProgress, isLongTransfer } from './TransferProgress';

function RestoreOffer() {
  const { t } = useTranslation('sync');
  const notice = useDismissibleNotice('restore');
  const isIncluded = useIsSyncIncluded();
  const openPaywall = useSyncPaywall();
  const syncSwitch = useSyncSwitch();
  const action = isIncluded
    ? { label: t('restore.action'), onPress: () => syncSwitch.mutate(true) }
    : { label: t('common:seePlans'), onPress: openPaywall };
  return (
    notice.isVisible && (
      <Banner
        tone="accent"
        icon={CloudDownload}
        title={t('restore.title')}
        message={t(isIncluded ? 'restore.message' : 'restore.needsPro')}
        action={action}
        onDismiss={notice.dismiss}
      />
    )
  );
}

/** For the top of Journals: the offer after a reinstall, or a long transfer. */
export function SyncNotices() {
  const hasJournalsToRestore = useHasJournalsToRestore();
  const { progress } = useSyncState();
  if (isLongTransfer(progress)) {
    return (
      <Card>
        <TransferProgress progress={progress} />
      </Card>
    );
  }
  return hasJournalsToRestore && <RestoreOffer />;
}
