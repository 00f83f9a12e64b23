export { COLOR_SCHEMES, TONES } from './colors';
export { applyAlpha, createTheme } from './createTheme';
export {
  ANIMATION_DURATION_MS,
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
} from './metrics';
export { ThemeContext, createStyleHook, useTheme } from './useTheme';
