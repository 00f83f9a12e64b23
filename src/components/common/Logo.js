import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const LEAF_PATH =
  'M64 16v20c0 17-11 28-28 28H16V44c0-17 11-28 28-28zM25.5 44a2 2 0 0 1 4 0v8a2 2 0 0 1-4 0zM33 33a2 2 0 0 1 4 0v20a2 2 0 0 1-4 0zM40.5 30a2 2 0 0 1 4 0v16a2 2 0 0 1-4 0zM48 30a2 2 0 0 1 4 0v7a2 2 0 0 1-4 0z';

export function Logo({ size = 76 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80">
      <Rect width={80} height={80} rx={22} fill={colors.accent} />
      <Path d={LEAF_PATH} fill={colors.onAccent} fillRule="evenodd" />
    </Svg>
  );
}
