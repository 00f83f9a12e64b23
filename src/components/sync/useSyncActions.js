import Pause from 'lucide-react-native/icons/pause';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import {
  useIdleServerCopyQuery,
  useIsSyncIncluded,
  useSyncPaywall,
  useSyncSwitch,
} from '../../hooks/useSync';

/** The switch and the deletion of the server's copy, with their questions. */
export function useSyncActions() {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const { confirmAction, showActionSheet, showToast } = useOverlay();
  const isIncluded = useIsSyncIncluded();
  const openPaywall = useSyncPaywall();
  const syncSwitch = useSyncSwitch();
  const { hasIdleCopy, refetch } = useIdleServerCopyQuery();
  const deletion = useActionMutation({
    async mutationFn() {
      await sync.deleteServerCopy();
      await refetch();
      showToast(t('serverCopy.deleted'));
    },
  });

  async function confirmCopyDeletion() {
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: t('serverCopy.title'),
      message: t('serverCopy.message'),
      confirmLabel: t('serverCopy.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  function askHowToTurnOff() {
    showActionSheet({
      title: t('turnOff.title'),
      actions: [
        {
          icon: Pause,
          title: t('turnOff.keep'),
          subtitle: t('turnOff.keepHint'),
          onPress: () => syncSwitch.mutate(false),
        },
        {
          icon: Trash2,
          title: t('turnOff.delete'),
          subtitle: t('turnOff.deleteHint'),
          isDestructive: true,
          onPress: confirmCopyDeletion,
        },
      ],
    });
  }

  function changeSwitch(isOn) {
    if (!isOn) {
      askHowToTurnOff();
    } else if (isIncluded) {
      syncSwitch.mutate(true);
    } else {
      openPaywall();
    }
  }

  return {
    changeSwitch,
    confirmCopyDeletion,
    hasIdleCopy,
    isDeletingCopy: deletion.isPending,
  };
}
