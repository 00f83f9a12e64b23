import { ActivityIndicator } from 'react-native';
import {
  BUTTON_HEIGHT,
  applyAlpha,
  createStyleHook,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onAccent',
  secondary: 'accentStrong',
  danger: 'onDanger',
  plain: 'accentStrong',
  plainDanger: 'danger',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={20} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.accentStrong },
  secondary: {
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.2),
    backgroundColor: colors.accentTint,
  },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
