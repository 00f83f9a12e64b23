import { MIN_TOUCH_SIZE, createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'accentStrong',
  tinted: 'accentStrong',
  outlined: 'text',
  accent: 'onAccent',
};

/** A round button. `label` is read by VoiceOver and not drawn. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = MIN_TOUCH_SIZE,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={color} size={Math.max(22, size * 0.42)} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  tinted: { backgroundColor: colors.accentTint },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  accent: { backgroundColor: colors.accent, boxShadow: shadows.accent },
}));
