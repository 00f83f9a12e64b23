import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { EmptyState } from '../common';

const JOURNAL_SOURCES = [
  { icon: QrCode, titleKey: 'link:title', routeName: 'LinkDevice' },
  {
    icon: ArchiveRestore,
    titleKey: 'backup:restore.action',
    routeName: 'Restore',
  },
  { icon: FileInput, titleKey: 'transfer:import.action', routeName: 'Import' },
];

export function NoJournalsState() {
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  const { showActionSheet } = useOverlay();

  function showJournalSources() {
    showActionSheet({
      title: t('empty.sourcesTitle'),
      actions: JOURNAL_SOURCES.map(({ icon, titleKey, routeName }) => ({
        icon,
        title: t(titleKey),
        onPress: () => navigation.navigate(routeName),
      })),
    });
  }

  return (
    <EmptyState
      icon={NotebookPen}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        icon: Plus,
        label: t('newJournal'),
        onPress: () => navigation.navigate('JournalEditor'),
      }}
      secondaryAction={{
        label: t('empty.sources'),
        onPress: showJournalSources,
      }}
    />
  );
}
