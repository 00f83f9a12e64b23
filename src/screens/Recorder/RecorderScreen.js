import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Footnote,
  HeaderButton,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { JournalPill } from '../../components/journals/JournalPill';
import { RecorderButtons } from '../../components/recorder/RecorderButtons';
import {
  RECORDER_FAILURE_STATUSES,
  RecorderFailure,
} from '../../components/recorder/RecorderFailure';
import { RecordingProgress } from '../../components/recorder/RecordingProgress';
import { useServices } from '../../context/ServicesContext';
import { useJournal } from '../../hooks/useJournals';
import { useRecorder } from './useRecorder';

const CAPTURE_STATUSES = ['recording', 'paused', 'interrupted'];

export function RecorderScreen({ navigation, route }) {
  const { t } = useTranslation('recorder');
  const { journalId } = route.params;
  const { recording } = useServices();
  const journal = useJournal(journalId);
  const { status, errorCode, restart, confirmDiscard } = useRecorder(journalId);
  const isCapturing = CAPTURE_STATUSES.includes(status);
  const hasFailed = RECORDER_FAILURE_STATUSES.includes(status);

  // iOS suspends the recorder's progress timer while a scroll view is dragged.
  return (
    <Screen
      canBounce={false}
      onDraggingChange={recording.setProgressSuspended}
      footerVariant="plain"
      footer={
        !hasFailed && (
          <RecorderButtons
            isPaused={isCapturing && status !== 'recording'}
            isDisabled={!isCapturing}
            onDiscard={confirmDiscard}
          />
        )
      }
    >
      <ScreenHeader
        isFlat
        left={
          <HeaderButton
            icon={X}
            label={t('common:close')}
            onPress={isCapturing ? confirmDiscard : navigation.goBack}
          />
        }
        center={
          journal && (
            <JournalPill
              journal={journal}
              variant="cell"
              lineCount={1}
              style={styles.pill}
            />
          )
        }
      />
      {hasFailed ? (
        <RecorderFailure
          status={status}
          errorCode={errorCode}
          onRetry={restart}
        />
      ) : (
        <>
          <RecordingProgress />
          <Footnote icon={ShieldCheck} isCentered>
            {t('privacy')}
          </Footnote>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: 190 },
});
