import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenHeader } from '../../components/common';
import { JournalsGate } from '../../components/transfer/JournalsGate';
import { TaskProgress } from '../../components/transfer/TaskProgress';
import { TaskResult } from '../../components/transfer/TaskResult';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import { BackupContents } from './BackupContents';
import { BackupForm } from './BackupForm';

export function BackupScreen({ navigation }) {
  const { t } = useTranslation('backup');
  const { backup } = useServices();
  const lastCodeQuery = useQuery({
    queryKey: ['local', 'recoveryCode'],
    queryFn: () => backup.getLastCode(),
    gcTime: 0,
  });
  return (
    <>
      <ScreenHeader title={t('title')} />
      {lastCodeQuery.data === undefined ? (
        <Screen>
          <QueryFallback query={lastCodeQuery} />
        </Screen>
      ) : (
        <JournalsGate>
          {() => (
            <BackupSteps
              lastCode={lastCodeQuery.data}
              onDone={navigation.goBack}
            />
          )}
        </JournalsGate>
      )}
    </>
  );
}

function BackupSteps({ lastCode, onDone }) {
  const { t } = useTranslation('backup');
  const { backup } = useServices();
  const { showToast } = useOverlay();
  const [code, setCode] = useState(() => lastCode ?? backup.generateCode());
  const [savedCode, setSavedCode] = useState(lastCode);
  const task = useTask(backup.exportBackup, {
    onSuccess: ({ isShared }) =>
      isShared || showToast(t('notSaved'), { tone: 'warning' }),
  });

  if (task.isRunning) {
    return <TaskProgress icon={Archive} title={t('progress')} task={task} />;
  }
  if (task.result?.isShared) {
    return (
      <TaskResult
        title={t('doneTitle')}
        message={t('doneMessage')}
        onDone={onDone}
      >
        <BackupContents contents={task.result} />
      </TaskResult>
    );
  }
  return (
    <BackupForm
      code={code}
      isNewCode={code !== lastCode}
      isCodeSaved={code === savedCode}
      error={task.error}
      onCodeSavedChange={isSaved => setSavedCode(isSaved ? code : null)}
      onReplaceCode={() => setCode(backup.generateCode())}
      onSubmit={() => task.start(code)}
    />
  );
}
