import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

const DURATIONS_MS = {
  success: 3000,
  accent: 4000,
  warning: 6000,
  danger: 6000,
};

/** Opened with `useOverlay().showToast`. Touches pass through it. */
export function Toast({ toast, onHide }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <Overlay position="top">
      <View role="alert" pointerEvents="none" style={styles.toast}>
        <Icon icon={TONE_ICONS[toast.tone]} color="background" size={20} />
        <Text variant="label" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
