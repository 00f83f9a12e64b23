import { View } from 'react-native';
import { useTheme } from '../../theme';

/** A decorative Lucide icon in a color token. */
export function Icon({
  icon: Glyph,
  color = 'accentStrong',
  size = 22,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} {...props} />
    </View>
  );
}
