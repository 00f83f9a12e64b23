import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Switch, View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a `ListGroup`. With `onPress` it is a button with a chevron. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  value,
  trailing,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
  ...props
}) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const valueText = Boolean(value) && (
    <Text
      variant="caption"
      color="textSecondary"
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      {icon && (
        <IconSquare icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      )}
      <View style={styles.texts}>
        <Text
          variant={subtitle ? 'label' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, isDisabled, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          accessibilityLabel={props.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={colors.onColor}
        />
      }
    />
  );
}

export function RadioRow({ isSelected, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && (
            <Icon icon={Check} color="onAccent" size={14} strokeWidth={3} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  radio: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedRadio: {
    borderColor: colors.accentStrong,
    backgroundColor: colors.accentStrong,
  },
}));
