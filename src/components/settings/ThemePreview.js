import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { createStyleHook } from '../../theme';
import { COLOR_SCHEMES } from '../../theme/colors';

const WIDTH = 84;
const HEIGHT = 124;

/** A miniature of the home screen. `system` is half light and half dark. */
export function ThemePreview({ appearance }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Miniature colorScheme={appearance === 'dark' ? 'dark' : 'light'} />
      {appearance === 'system' && (
        <View style={styles.rightHalf}>
          <Miniature colorScheme="dark" />
        </View>
      )}
    </View>
  );
}

function Miniature({ colorScheme }) {
  const styles = useStyles();
  const colors = COLOR_SCHEMES[colorScheme];
  return (
    <View style={styles.miniature}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
        <Rect x={8} y={14} width={20} height={6} rx={3} fill={colors.text} />
        <Rect x={31} y={14} width={26} height={6} rx={3} fill={colors.accent} />
        <G fill={colors.surface} stroke={colors.border}>
          <Rect x={8} y={28} width={68} height={36} rx={8} />
          <Rect x={8} y={70} width={31} height={42} rx={8} />
          <Rect x={45} y={70} width={31} height={42} rx={8} />
        </G>
        <G fill={colors.outline}>
          <Rect x={14} y={40} width={30} height={4} rx={2} />
          <Rect x={14} y={48} width={18} height={4} rx={2} />
          <Rect x={14} y={100} width={18} height={4} rx={2} />
          <Rect x={51} y={100} width={14} height={4} rx={2} />
        </G>
        <G fill={colors.accent}>
          <Circle cx={61} cy={46} r={9} />
          <Rect x={14} y={76} width={11} height={11} rx={4} />
          <Rect x={51} y={76} width={11} height={11} rx={4} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  frame: {
    overflow: 'hidden',
    marginVertical: spacing.xs,
    marginRight: spacing.xs,
    borderRadius: radii.icon,
    borderWidth: 1,
    borderColor: colors.border,
  },
  miniature: { width: WIDTH, height: HEIGHT },
  rightHalf: {
    position: 'absolute',
    right: 0,
    width: WIDTH / 2,
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
}));
