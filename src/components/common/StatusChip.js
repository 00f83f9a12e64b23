import { View } from 'react-native';
import { TONES, createStyleHook, useTheme } from '../../theme';
import { CaptionIcon } from './CaptionIcon';
import { Text } from './Text';

export function StatusChip({ label, icon, tone = 'accent', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }, style]}>
      {icon && <CaptionIcon icon={icon} color={foreground} size={14} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing, iconScale }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs * iconScale,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
}));
