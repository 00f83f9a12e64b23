import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { createStyleHook } from '../../theme';
import { IconButton } from '../common';

const BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** Plays the audio of a voice entry that has no transcript yet. */
export function MemoPlayer({ entry }) {
  const styles = useStyles();
  const { t } = useTranslation('entries');
  const { playback } = useServices();
  const isPlaying = useStore(
    playback.store,
    state => state.entryId === entry.id && state.isPlaying,
  );
  const playedBarCount = useStore(playback.store, state =>
    state.entryId === entry.id
      ? Math.ceil(
          (BAR_COUNT * state.positionMs) /
            (1000 * Math.max(1, entry.durationSec)),
        )
      : 0,
  );
  const toggle = useActionMutation({
    mutationFn: () => playback.toggle(entry.id),
  });
  const { hasAudio, levels } = entry.memo;

  if (!hasAudio) {
    return null;
  }

  function getBarHeight(index) {
    const level = levels[Math.floor((index * levels.length) / BAR_COUNT)] ?? 0;
    return Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT);
  }

  return (
    <View style={styles.player}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'memo.pause' : 'memo.play')}
        variant="tinted"
        onPress={toggle.mutate}
      />
      <View aria-hidden style={styles.waveform}>
        {Array.from({ length: BAR_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index >= playedBarCount && styles.unplayedBar,
              { height: getBarHeight(index) },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 3, borderRadius: radii.round, backgroundColor: colors.accent },
  unplayedBar: { opacity: 0.5 },
}));
