import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../../theme';

/** An unframed input in a style of the type scale. `label` is read by VoiceOver. */
export function TextInput({ label, variant = 'body', style, ...props }) {
  const { colorScheme, colors, typography } = useTheme();
  const { lineHeight, ...font } = typography[variant];
  // iOS draws a single-line input off center when it has a line height.
  const metrics = props.multiline ? { lineHeight } : { minHeight: lineHeight };
  return (
    <NativeTextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[font, metrics, styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
