import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  AccentTitle,
  Button,
  Footnote,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { CountList } from '../../components/transfer/CountList';
import { FilePrompt } from '../../components/transfer/FilePrompt';
import { ReadOnlyNotice } from '../../components/transfer/ReadOnlyNotice';
import { TaskProgress } from '../../components/transfer/TaskProgress';
import { TaskResult } from '../../components/transfer/TaskResult';
import { useFormatter } from '../../hooks/useFormatter';
import { BackupContents } from './BackupContents';
import { CodeForm } from './CodeForm';
import { useRestore } from './useRestore';

const STEP_NAMES = ['file', 'code', 'review'];

export function RestoreScreen({ navigation, route }) {
  const { t } = useTranslation('backup');
  const isKeyMissing = route.params?.isKeyMissing ?? false;
  return (
    <>
      <ScreenHeader title={t('restore.title')} />
      <RestoreSteps isKeyMissing={isKeyMissing} onDone={navigation.popToTop} />
    </>
  );
}

function RestoreSteps({ isKeyMissing, onDone }) {
  const { t } = useTranslation('backup');
  const restore = useRestore();
  const { verification, merge } = restore;

  if (merge.isRunning) {
    return (
      <TaskProgress
        icon={ArchiveRestore}
        title={t('restore.progress')}
        task={merge}
      />
    );
  }
  if (merge.result) {
    return (
      <RestoreResult
        result={merge.result}
        isSignedIn={!isKeyMissing}
        onDone={onDone}
      />
    );
  }
  if (verification.isRunning) {
    return (
      <TaskProgress
        icon={ShieldCheck}
        title={t('restore.verifying')}
        task={verification}
      />
    );
  }
  if (restore.file && verification.result) {
    return <RestoreReview restore={restore} contents={verification.result} />;
  }
  if (restore.file) {
    return <CodeForm restore={restore} />;
  }
  return (
    <FilePrompt
      title={<AccentTitle t={t} i18nKey="restore.heading" />}
      subtitle={t('restore.subtitle')}
      steps={STEP_NAMES.map(name => t(`restore.steps.${name}`))}
      footnote={{ icon: ShieldCheck, text: t('restore.safety') }}
      error={restore.fileError}
      picker={restore.picker}
    />
  );
}

function RestoreReview({ restore, contents }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  return (
    <Screen
      footer={
        <Button
          icon={ArchiveRestore}
          label={t('restore.confirm')}
          onPress={restore.startMerge}
        />
      }
    >
      <PageTitle
        overline={t('restore.verified')}
        title={formatDate(contents.localDate, 'long')}
      />
      <BackupContents contents={contents} />
      <Footnote icon={ShieldCheck}>
        {t(restore.needsErasure ? 'restore.erase.note' : 'restore.mergeNote')}
      </Footnote>
    </Screen>
  );
}

function RestoreResult({ result, isSignedIn, onDone }) {
  const { t } = useTranslation('backup');
  const counts = {
    journals: result.journalCount,
    entries: result.entryCount,
    summaries: result.summaryCount,
    memos: result.memoCount,
    copies: result.copyCount,
  };
  const hasChanges = Object.values(counts).some(count => count > 0);
  return (
    <TaskResult
      title={t(hasChanges ? 'restore.doneTitle' : 'transfer:nothingNew')}
      message={isSignedIn ? undefined : t('restore.signInNext')}
      onDone={onDone}
    >
      <CountList
        counts={{ ...counts, existing: result.unchangedCount }}
        footnote={result.copyCount > 0 && t('restore.copiesNote')}
      />
      {isSignedIn && <ReadOnlyNotice />}
    </TaskResult>
  );
}
