import { View } from 'react-native';
import { MIN_TOUCH_SIZE, createStyleHook } from '../../theme';
import { CaptionIcon } from './CaptionIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A compact outlined button; a plain label without `onPress`. */
export function PillButton({
  label,
  icon,
  leading,
  trailingIcon,
  color = 'accentStrong',
  variant = 'captionStrong',
  lineCount = 2,
  isSelected,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && {
    'aria-label': label,
    'aria-selected': isSelected,
    onPress: () => onPress(),
    ...props,
  };
  return (
    <Container style={[styles.target, style]} {...buttonProps}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        {icon && <CaptionIcon icon={icon} color={color} />}
        <Text
          variant={variant}
          color={color}
          numberOfLines={lineCount}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <CaptionIcon icon={trailingIcon} color={color} />}
      </View>
    </Container>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentStrong,
    backgroundColor: colors.accentTint,
  },
  label: { flexShrink: 1 },
}));
