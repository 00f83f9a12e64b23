import { useNavigation } from '@react-navigation/native';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { isJournalWritable, useJournalDeletion } from '../../hooks/useJournals';
import { useOpenExport } from '../../hooks/useOpenExport';

export function JournalMenuButton({ journal }) {
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const { showActionSheet } = useOverlay();
  const confirmJournalDeletion = useJournalDeletion();
  const openExport = useOpenExport();
  const params = { journalId: journal.id };

  function showMenu() {
    showActionSheet({
      title: journal.name,
      actions: [
        isJournalWritable(journal) && {
          icon: Pencil,
          title: t('editJournal'),
          onPress: () => navigation.navigate('JournalEditor', params),
        },
        {
          icon: FileDown,
          title: t('pdf:action'),
          onPress: () => openExport(params),
        },
        {
          icon: Trash2,
          title: t('deletion.confirm'),
          isDestructive: true,
          onPress: () => confirmJournalDeletion(journal),
        },
      ],
    });
  }

  return (
    <HeaderButton
      icon={CircleEllipsis}
      label={t('common:more')}
      onPress={showMenu}
    />
  );
}
