import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { createStyleHook, useTheme } from '../../theme';

/**
 * The frame of a screen: scrolling content above a pinned `footer`, both clear
 * of the keyboard and the home indicator. A screen with a list of its own sets
 * `isScrollable={false}` and pads the list itself.
 */
export function Screen({
  children,
  footer,
  footerVariant = 'bar',
  background = 'background',
  hasHeader = true,
  isScrollable = true,
  canBounce = true,
  onDraggingChange,
  contentStyle,
  footerStyle,
}) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottomInset = keyboardHeight > 0 ? 0 : insets.bottom;
  const frame = {
    backgroundColor: colors[background],
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: keyboardHeight,
  };
  const contentInset = {
    paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
  };
  const footerInset = { paddingBottom: Math.max(bottomInset, spacing.sm) };

  return (
    <View style={[styles.fill, frame]}>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={canBounce}
          onScrollBeginDrag={() => onDraggingChange?.(true)}
          onScrollEndDrag={() => onDraggingChange?.(false)}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentInset, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            footerVariant === 'bar' && styles.bar,
            footerInset,
            footerStyle,
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
