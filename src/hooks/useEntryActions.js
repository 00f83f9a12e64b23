import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { JournalIcon } from '../components/common';
import { useOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useActionMutation } from './useActionMutation';
import { useWritableJournals } from './useJournals';

/** Moving and deleting an entry, shared by the entry list and Entry detail. */
export function useEntryActions({ onBeforeDelete, onDeleted } = {}) {
  const { t } = useTranslation('entries');
  const { entries } = useServices();
  const { confirmAction, showActionSheet, showToast } = useOverlay();
  const journals = useWritableJournals();

  const move = useActionMutation({
    mutationFn: ({ entry, journal }) => entries.moveEntry(entry.id, journal.id),
    onSuccess: (_result, { journal }) =>
      showToast(t('move.done', { name: journal.name })),
  });
  const deletion = useActionMutation({
    mutationFn: async entry => {
      await onBeforeDelete?.();
      await entries.deleteEntry(entry.id);
    },
    onSuccess: () => {
      onDeleted?.();
      showToast(t('deletion.done'));
    },
  });

  function canMove(entry) {
    return (
      !entry.isUnreadable &&
      journals.some(journal => journal.id !== entry.journalId)
    );
  }

  function showMoveSheet(entry) {
    showActionSheet({
      title: t('move.title'),
      actions: journals.map(journal => ({
        leading: <JournalIcon journal={journal} size={34} />,
        title: journal.name,
        isSelected: journal.id === entry.journalId,
        onPress: () => {
          if (journal.id !== entry.journalId) {
            move.mutate({ entry, journal });
          }
        },
      })),
    });
  }

  async function confirmDeletion(entry) {
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: t('deletion.title'),
      message: t(
        entry.memo?.hasAudio ? 'deletion.memoMessage' : 'deletion.message',
      ),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(entry);
    }
  }

  return { canMove, showMoveSheet, confirmDeletion };
}
