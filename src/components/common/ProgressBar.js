import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';

/** `progress` runs from 0 to 1; `label` is read by VoiceOver. */
export function ProgressBar({ progress, label, color = 'accent', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
