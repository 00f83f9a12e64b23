import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme';

/** `variant` names a style of the type scale and `color` a color token. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
