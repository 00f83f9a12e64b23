import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BUTTON_HEIGHT, createStyleHook } from '../../theme';
import { Footnote } from './Footnote';
import { Icon } from './Icon';
import { Section } from './Section';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** A framed input with its label above and its error or hint below. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  leading,
  trailing,
  frameStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Section title={isLabelHidden ? undefined : label}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
          frameStyle,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} color="textSecondary" size={20} />}
        <TextInput
          label={label}
          variant="reading"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}
        >
          {error}
        </Text>
      )}
      {!error && hint && <Footnote>{hint}</Footnote>}
    </Section>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  frame: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, alignSelf: 'stretch' },
  error: { paddingHorizontal: spacing.xs },
}));
