import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Braces from 'lucide-react-native/icons/braces';
import FileDown from 'lucide-react-native/icons/file-down';
import Import from 'lucide-react-native/icons/import';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLastBackupDate } from '../../hooks/useLastBackupDate';
import { useCanExportPdf, useOpenExport } from '../../hooks/useOpenExport';
import { ListGroup, ListRow, StatusChip } from '../common';

/** The Settings rows for backup, import and export. */
export function DataSection() {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const lastBackupDate = useLastBackupDate();
  const canExportPdf = useCanExportPdf();
  const openExport = useOpenExport();
  return (
    <ListGroup title={t('section')}>
      <ListRow
        icon={Archive}
        title={t('backup:title')}
        value={lastBackupDate && formatDate(lastBackupDate)}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={ArchiveRestore}
        title={t('backup:restore.action')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon={Import}
        title={t('import.action')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon={FileDown}
        title={t('pdf:action')}
        trailing={!canExportPdf && <StatusChip label="Pro" tone="accent" />}
        onPress={() => openExport()}
      />
      <ListRow
        icon={Braces}
        title={t('export.title')}
        onPress={() => navigation.navigate('PlainExport')}
      />
    </ListGroup>
  );
}
