import { View } from 'react-native';
import { MIN_TOUCH_SIZE, createStyleHook } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{value, label}`; `label` names the group for VoiceOver. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isDisabled,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'accentStrong' : 'text'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, isLargeText, radii, shadows, spacing }) => ({
    track: {
      flexDirection: isLargeText ? 'column' : 'row',
      borderRadius: radii.button,
      backgroundColor: colors.border,
    },
    target: {
      flexGrow: 1,
      flexBasis: isLargeText ? 'auto' : 0,
      minHeight: MIN_TOUCH_SIZE,
      padding: 3,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.icon,
    },
    selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  }),
);
