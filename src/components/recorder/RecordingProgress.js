import CircleDot from 'lucide-react-native/icons/circle-dot';
import Loader from 'lucide-react-native/icons/loader';
import Pause from 'lucide-react-native/icons/pause';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { createStyleHook } from '../../theme';
import { formatDuration } from '../../utils/createFormatter';
import { Banner, ProgressBar, StatusChip, Text } from '../common';
import { LevelMeter } from './LevelMeter';

const COUNTDOWN_SEC = 10;

const CHIPS = {
  starting: { icon: Loader, tone: 'neutral' },
  recording: { icon: CircleDot, tone: 'danger' },
  ending: { icon: Timer, tone: 'danger' },
  paused: { icon: Pause, tone: 'neutral' },
  interrupted: { icon: PhoneCall, tone: 'warning' },
  saving: { icon: Loader, tone: 'accent' },
};

const CHIP_ALIASES = { idle: 'starting', saved: 'saving' };

/** The timer, level meter and remaining time of the open recording. */
export function RecordingProgress() {
  const styles = useStyles();
  const { t } = useTranslation('recorder');
  const { status, durationMs, maxDurationMs, levels } = useStore(
    useServices().recording.store,
  );
  const remainingSec = Math.ceil((maxDurationMs - durationMs) / 1000);
  const isEnding = status === 'recording' && remainingSec <= COUNTDOWN_SEC;
  const chipName = isEnding ? 'ending' : (CHIP_ALIASES[status] ?? status);

  return (
    <View style={styles.progress}>
      {status === 'interrupted' && (
        <Banner isAnnounced icon={PhoneCall} message={t('interrupted')} />
      )}
      <View style={styles.clock}>
        <StatusChip
          {...CHIPS[chipName]}
          label={t(`status.${chipName}`, { seconds: remainingSec })}
        />
        <Text
          role="timer"
          variant="timer"
          color={isEnding ? 'danger' : 'text'}
          style={styles.digits}
        >
          {formatDuration(durationMs / 1000)}
        </Text>
        <Text color="textSecondary">
          {t('maximum', { duration: formatDuration(maxDurationMs / 1000) })}
        </Text>
      </View>
      <LevelMeter levels={levels} isActive={status === 'recording'} />
      <ProgressBar
        label={t('timeUsed')}
        progress={maxDurationMs > 0 ? durationMs / maxDurationMs : 0}
        color={isEnding ? 'recording' : 'accent'}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  progress: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md },
  clock: { alignItems: 'center', gap: spacing.xs },
  digits: { fontVariant: ['tabular-nums'] },
  bar: { marginHorizontal: spacing.xl },
}));
