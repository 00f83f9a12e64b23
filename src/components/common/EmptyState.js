import { View } from 'react-native';
import { applyAlpha, createStyleHook, useTheme } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

const GRAPHIC_COLORS = {
  accent: 'accent',
  success: 'successGraphic',
  warning: 'warningGraphic',
  danger: 'danger',
  neutral: 'textSecondary',
};

/**
 * A centered explanation of an empty, blocked or finished screen. `tintColor`
 * overrides `tone` with a journal's color; an action has the props of `Button`.
 */
export function EmptyState({
  icon: Glyph,
  tone = 'accent',
  tintColor,
  title,
  message,
  action,
  alternativeAction,
  secondaryAction,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tintColor ?? colors[GRAPHIC_COLORS[tone]];
  return (
    <View style={styles.container}>
      {Glyph && (
        <View
          aria-hidden
          style={[
            styles.outerRing,
            { backgroundColor: applyAlpha(color, 0.08) },
          ]}
        >
          <View
            style={[
              styles.innerRing,
              { backgroundColor: applyAlpha(color, 0.14) },
            ]}
          >
            <Glyph color={color} size={40} />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {alternativeAction && (
            <Button variant="secondary" {...alternativeAction} />
          )}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  outerRing: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radii.round,
  },
  innerRing: { padding: spacing.xl, borderRadius: radii.round },
  message: { maxWidth: 320 },
  actions: {
    width: '100%',
    maxWidth: 300,
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
}));
