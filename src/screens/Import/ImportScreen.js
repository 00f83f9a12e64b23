import FileSearch from 'lucide-react-native/icons/file-search';
import Import from 'lucide-react-native/icons/import';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AccentTitle, ScreenHeader } from '../../components/common';
import { FilePrompt } from '../../components/transfer/FilePrompt';
import { ReadOnlyNotice } from '../../components/transfer/ReadOnlyNotice';
import { TaskProgress } from '../../components/transfer/TaskProgress';
import { TaskResult } from '../../components/transfer/TaskResult';
import { useServices } from '../../context/ServicesContext';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useTask } from '../../hooks/useTask';
import { ImportReview } from './ImportReview';

const STEP_NAMES = ['open', 'export', 'choose'];

export function ImportScreen({ navigation }) {
  const { t } = useTranslation('transfer');
  return (
    <>
      <ScreenHeader title={t('import.title')} />
      <ImportSteps onDone={navigation.popToTop} />
    </>
  );
}

function ImportSteps({ onDone }) {
  const { t } = useTranslation('transfer');
  const { dayOneImport } = useServices();
  const planning = useTask(async (file, options) => ({
    file,
    plan: await dayOneImport.planImport(file, options),
  }));
  const importing = useTask(
    (input, options) =>
      dayOneImport
        .importEntries(input, options)
        .finally(() => picker.clearFile(input.file)),
    { cancelledMessage: t('import.cancelled') },
  );
  const picker = usePickedFile({
    onPick(file) {
      importing.cancel();
      planning.start(file);
    },
  });

  if (importing.isRunning) {
    return (
      <TaskProgress
        icon={Import}
        title={t('import.progress')}
        task={importing}
      />
    );
  }
  if (importing.result) {
    return (
      <TaskResult
        title={t('import.doneTitle', { count: importing.result.entryCount })}
        message={t('import.doneMessage')}
        onDone={onDone}
      >
        <ReadOnlyNotice />
      </TaskResult>
    );
  }
  if (planning.isRunning) {
    return (
      <TaskProgress
        icon={FileSearch}
        title={t('import.reading')}
        task={planning}
      />
    );
  }
  if (picker.file && planning.result?.file === picker.file) {
    return (
      <ImportReview
        plan={planning.result.plan}
        onConfirm={() => importing.start(planning.result)}
        onDone={onDone}
      />
    );
  }
  return (
    <FilePrompt
      title={<AccentTitle t={t} i18nKey="import.heading" />}
      subtitle={t('import.subtitle')}
      steps={STEP_NAMES.map(name => t(`import.steps.${name}`))}
      footnote={{ icon: ShieldCheck, text: t('import.privacy') }}
      error={planning.error ?? importing.error}
      picker={picker}
    />
  );
}
