import Braces from 'lucide-react-native/icons/braces';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import {
  AccentTitle,
  Banner,
  Button,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { CountList } from '../../components/transfer/CountList';
import { JournalsGate } from '../../components/transfer/JournalsGate';
import { TaskError } from '../../components/transfer/TaskError';
import { TaskProgress } from '../../components/transfer/TaskProgress';
import { TaskResult } from '../../components/transfer/TaskResult';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';

export function PlainExportScreen({ navigation }) {
  const { t } = useTranslation('transfer');
  return (
    <>
      <ScreenHeader title={t('export.title')} />
      <JournalsGate>
        {journals => (
          <PlainExportSteps journals={journals} navigation={navigation} />
        )}
      </JournalsGate>
    </>
  );
}

function PlainExportSteps({ journals, navigation }) {
  const { t } = useTranslation('transfer');
  const { dayOneExport } = useServices();
  const task = useTask((_input, options) =>
    dayOneExport.exportJournals(options),
  );
  const { result } = task;

  if (task.isRunning) {
    return (
      <TaskProgress icon={Braces} title={t('export.progress')} task={task} />
    );
  }
  if (result?.isShared) {
    return (
      <TaskResult
        title={t('export.doneTitle')}
        message={t('export.warning')}
        onDone={navigation.goBack}
      >
        <CountList
          counts={{ journals: result.journalCount, entries: result.entryCount }}
        />
        <CountList
          title={t('leftOut')}
          tone="warning"
          counts={{
            empty: result.emptyCount,
            unreadable: result.unreadableCount,
          }}
        />
      </TaskResult>
    );
  }
  return (
    <Screen
      footer={
        <Button
          icon={Braces}
          label={t('export.confirm')}
          onPress={task.start}
        />
      }
    >
      <TaskError error={task.error} />
      <PageTitle
        title={<AccentTitle t={t} i18nKey="export.heading" />}
        subtitle={t('export.subtitle')}
      />
      <Banner
        icon={LockOpen}
        title={t('export.warningTitle')}
        message={t('export.warning')}
        action={{
          label: t('export.useBackup'),
          onPress: () => navigation.replace('Backup'),
        }}
      />
      <CountList
        counts={{
          journals: journals.length,
          entries: journals.reduce((total, item) => total + item.entryCount, 0),
        }}
        footnote={t('export.footnote')}
      />
    </Screen>
  );
}
