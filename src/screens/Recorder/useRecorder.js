import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOverlay } from '../../context/OverlayContext';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { formatDuration } from '../../utils/createFormatter';

/** The reminder can open the Recorder over any other screen, which it then returns to. */
const JOURNAL_ROUTE_NAMES = ['Journals', 'JournalDetail'];

/**
 * Records into `journalId` while the screen is mounted, and opens that journal
 * once the recording is saved. Unmounting saves an open recording.
 */
export function useRecorder(journalId) {
  const { t } = useTranslation('recorder');
  const navigation = useNavigation();
  const { recording } = useServices();
  const { haptics } = useAdapters();
  const { closeModals, confirmAction, showToast } = useOverlay();

  const handleStatusChange = useEffectEvent(state => {
    // iOS mutes haptics once the microphone is open.
    if (state.status === 'starting') {
      haptics.playImpact();
    }
    if (state.status !== 'saved') {
      return;
    }
    haptics.playSuccess();
    // The maximum can be reached while the discard dialog is open.
    closeModals();
    const isOverJournals = JOURNAL_ROUTE_NAMES.includes(
      navigation.getState().routes.at(-2).name,
    );
    if (isOverJournals) {
      navigation.popTo('JournalDetail', { journalId });
    } else {
      navigation.goBack();
    }
    if (state.stopReason !== 'user') {
      const duration = formatDuration(state.maxDurationMs / 1000);
      showToast(t(`stopped.${state.stopReason}`, { duration }), {
        tone: 'warning',
      });
    } else if (!isOverJournals) {
      showToast(t('stopped.user'));
    }
  });

  useEffect(() => {
    const unsubscribe = recording.store.subscribe((state, previousState) => {
      if (state.status !== previousState.status) {
        handleStatusChange(state);
      }
    });
    recording.start(journalId);
    return () => {
      unsubscribe();
      recording.reset();
    };
  }, [recording, journalId]);

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await recording.discard();
      navigation.goBack();
    }
  }

  return {
    status: useStore(recording.store, state => state.status),
    errorCode: useStore(recording.store, state => state.errorCode),
    restart: () => recording.start(journalId),
    confirmDiscard,
  };
}
