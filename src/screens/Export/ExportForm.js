import FileDown from 'lucide-react-native/icons/file-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  ListGroup,
  QueryFallback,
  Screen,
  SwitchRow,
  Text,
} from '../../components/common';
import { TaskError } from '../../components/transfer/TaskError';
import { TaskProgress } from '../../components/transfer/TaskProgress';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useTask } from '../../hooks/useTask';
import { BookCard } from './BookCard';
import { RangeSection } from './RangeSection';
import { useExportForm } from './useExportForm';

export function ExportForm({ journals, initialJournalId }) {
  const { t } = useTranslation('pdf');
  const { pdfExport } = useServices();
  const { showToast } = useOverlay();
  const { formatNumber } = useFormatter();
  const form = useExportForm(journals, initialJournalId);
  const task = useTask(pdfExport.exportPdf, {
    onSuccess: ({ isShared }) => isShared && showToast(t('done')),
  });
  const description = form.query.data;

  if (task.isRunning) {
    return <TaskProgress icon={FileDown} title={t('progress')} task={task} />;
  }
  if (!description) {
    return (
      <Screen>
        <QueryFallback query={form.query} />
      </Screen>
    );
  }

  const obstacle =
    (description.entryCount === 0 && 'nothing_to_export') ||
    (description.isTooLarge && 'pdf_too_large');
  return (
    <Screen
      footer={
        <>
          {obstacle && (
            <Text
              role="alert"
              variant="caption"
              color="textSecondary"
              align="center"
            >
              {t(`transfer:errors.${obstacle}`)}
            </Text>
          )}
          <Button
            icon={FileDown}
            label={t('action')}
            isDisabled={Boolean(obstacle)}
            onPress={() => task.start(form.request)}
          />
        </>
      }
    >
      <TaskError error={task.error} />
      <BookCard
        journal={form.journal}
        journals={journals}
        description={description}
        onSelect={form.setJournalId}
      />
      <RangeSection form={form} />
      {description.summaryCount > 0 && (
        <ListGroup>
          <SwitchRow
            icon={Sparkles}
            title={t('includeSummaries')}
            value={formatNumber(description.summaryCount)}
            isOn={form.hasSummaries}
            onChange={form.setHasSummaries}
          />
        </ListGroup>
      )}
      <Footnote icon={LockOpen}>{t('notEncrypted')}</Footnote>
    </Screen>
  );
}
