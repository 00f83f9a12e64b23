import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from './Icon';

/** An icon beside caption text. It grows with the text, and is centered on one line. */
export function CaptionIcon({ size = 16, ...props }) {
  const { typography, iconScale } = useTheme();
  const line = {
    minHeight: typography.caption.lineHeight,
    justifyContent: 'center',
  };
  return (
    <View style={line}>
      <Icon size={size * iconScale} {...props} />
    </View>
  );
}
