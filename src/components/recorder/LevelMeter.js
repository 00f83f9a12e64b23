import { View, useWindowDimensions } from 'react-native';
import { createStyleHook } from '../../theme';

const BAR_COUNT = 40;
/** The bars after these stay empty, so the newest level is never at the edge. */
const MAX_LEVEL_COUNT = 32;
const BAR_WIDTH = 4;
const WINDOW_HEIGHT_RATIO = 0.14;

/** Draws the latest `levels` (0 to 1), oldest first. */
export function LevelMeter({ levels, isActive }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const visibleLevels = levels.slice(-MAX_LEVEL_COUNT);

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < visibleLevels.length && [
              isActive ? styles.activeBar : styles.pausedBar,
              { height: Math.max(BAR_WIDTH, visibleLevels[index] * height) },
            ],
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  bar: {
    width: BAR_WIDTH,
    height: BAR_WIDTH,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  activeBar: { backgroundColor: colors.accent },
  pausedBar: { backgroundColor: colors.outline },
}));
