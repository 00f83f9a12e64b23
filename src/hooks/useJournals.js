import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useActionMutation } from './useActionMutation';
import { useSetting } from './useAppStores';

export function useJournalsQuery() {
  const { journals } = useServices();
  return useQuery({
    queryKey: ['local', 'journals'],
    queryFn: () => journals.listJournals(),
  });
}

/** Undefined while the journals load, and for a deleted journal. */
export function useJournal(journalId) {
  return useJournalsQuery().data?.find(journal => journal.id === journalId);
}

export function isJournalWritable(journal) {
  return !journal.isReadOnly && !journal.isUnreadable;
}

export function useWritableJournals() {
  return useJournalsQuery().data?.filter(isJournalWritable) ?? [];
}

/** The journal used last if it is writable, else the oldest writable one, if any. */
export function useDefaultJournal() {
  const journals = useWritableJournals();
  const lastJournalId = useSetting('lastJournalId');
  return journals.find(journal => journal.id === lastJournalId) ?? journals[0];
}

/** Returns a function that asks, deletes the journal and returns to Journals. */
export function useJournalDeletion() {
  const { t } = useTranslation('journals');
  const { journals } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const navigation = useNavigation();
  const deletion = useActionMutation({
    mutationFn: journalId => journals.deleteJournal(journalId),
    onSuccess: () => {
      navigation.popTo('Journals');
      showToast(t('deletion.done'));
    },
  });

  return async function confirmJournalDeletion({ id, name, entryCount }) {
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: t('deletion.title', { name: name || t('unreadable.name') }),
      message:
        entryCount > 0
          ? t('deletion.message', { count: entryCount })
          : t('deletion.emptyMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  };
}
