import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { applyAlpha, createStyleHook } from '../../theme';
import { IconButton, Touchable } from '../common';

export function RecorderButtons({ isPaused, isDisabled, onDiscard }) {
  const styles = useStyles();
  const { t } = useTranslation('recorder');
  const { recording } = useServices();
  const sideButtonProps = { variant: 'outlined', size: 56, isDisabled };

  return (
    <View style={styles.row}>
      <IconButton
        {...sideButtonProps}
        icon={Trash2}
        label={t('discard.button')}
        onPress={onDiscard}
      />
      <Touchable
        aria-label={t('stop')}
        isDisabled={isDisabled}
        onPress={recording.stop}
        style={styles.stopRing}
      >
        <View style={styles.stopButton}>
          <View style={styles.stopSquare} />
        </View>
      </Touchable>
      <IconButton
        {...sideButtonProps}
        icon={isPaused ? Mic : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        onPress={isPaused ? recording.resume : recording.pause}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.sm,
  },
  stopRing: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: applyAlpha(colors.recording, 0.16),
  },
  stopButton: {
    padding: 30,
    borderRadius: radii.round,
    backgroundColor: colors.recording,
  },
  stopSquare: {
    width: 28,
    height: 28,
    borderRadius: 8,
    backgroundColor: colors.onColor,
  },
}));
