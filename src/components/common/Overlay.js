import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ANIMATION_DURATION_MS, useTheme } from '../../theme';

/** Keeps a toast off the navigation bar's buttons. */
const NAVIGATION_BAR_HEIGHT = 44;

const LAYOUTS = {
  top: {
    justifyContent: 'flex-start',
    offset: -16,
    topMargin: NAVIGATION_BAR_HEIGHT,
  },
  center: { justifyContent: 'center', offset: 12 },
  bottom: { justifyContent: 'flex-end', offset: 48 },
};

/**
 * Draws above every screen, native sheets included, without presenting a view
 * controller, so an action may navigate or open the share sheet at once. With
 * `onDismiss` it is modal and dims the screen.
 */
export function Overlay({ position, onDismiss, children }) {
  const { colors, spacing } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { justifyContent, offset, topMargin = 0 } = LAYOUTS[position];
  const progress = useSharedValue(0);

  // withTiming jumps to the end when Reduce Motion is on.
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
  const frame = {
    width,
    height,
    justifyContent,
    paddingHorizontal: spacing.md,
    paddingTop: insets.top + topMargin + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };

  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <FullWindowOverlay
        unstable_accessibilityContainerViewIsModal={Boolean(onDismiss)}
      >
        <Animated.View
          pointerEvents="box-none"
          onAccessibilityEscape={onDismiss}
          style={[frame, fadeStyle]}
        >
          {onDismiss && (
            <Pressable
              aria-hidden
              accessible={false}
              onPress={() => onDismiss()}
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: colors.backdrop },
              ]}
            />
          )}
          <Animated.View
            pointerEvents="box-none"
            style={[styles.content, slideStyle]}
          >
            {children}
          </Animated.View>
        </Animated.View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, alignItems: 'center' },
});
