import { StyleSheet, View } from 'react-native';
import { TONES, useTheme } from '../../theme';
import { Icon } from './Icon';

/** An icon on the tint of `tone`, or in white on `fillColor`. */
export function IconSquare({ icon, tone = 'accent', fillColor, size = 34 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: fillColor ?? colors[background],
  };
  return (
    <View style={[styles.square, shape]}>
      <Icon
        icon={icon}
        color={fillColor ? 'onColor' : foreground}
        size={Math.max(13, Math.round(size / 2))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
