import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components/common';
import { JournalsGate } from '../../components/transfer/JournalsGate';
import { useCanExportPdf } from '../../hooks/useOpenExport';
import { ExportForm } from './ExportForm';

export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation('pdf');
  const canExportPdf = useCanExportPdf();
  return (
    <>
      <ScreenHeader title={t('title')} />
      {canExportPdf ? (
        <JournalsGate>
          {journals => (
            <ExportForm
              journals={journals}
              initialJournalId={route.params?.journalId}
            />
          )}
        </JournalsGate>
      ) : (
        <Screen>
          <EmptyState
            icon={FileDown}
            title={t('proRequired.title')}
            message={t('proRequired.message')}
            action={{
              label: t('common:seePlans'),
              onPress: () =>
                navigation.navigate('Paywall', { reason: 'pdfExport' }),
            }}
          />
        </Screen>
      )}
    </>
  );
}
