import tinycolor from 'tinycolor2';
import { COLOR_SCHEMES } from './colors';
import { RADII, SPACING } from './metrics';
import { createTypography } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.4;
const MAX_ICON_SCALE = 1.5;

export function applyAlpha(color, alpha) {
  return tinycolor(color).setAlpha(alpha).toRgbString();
}

export function createTheme({ colorScheme, language, fontScale }) {
  const colors = COLOR_SCHEMES[colorScheme];
  return {
    colorScheme,
    colors,
    spacing: SPACING,
    radii: RADII,
    typography: createTypography({ language, fontScale }),
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    iconScale: Math.min(fontScale, MAX_ICON_SCALE),
    shadows: {
      card: `0px 4px 12px ${applyAlpha(colors.shadow, 0.05)}`,
      raised: `0px 12px 32px ${applyAlpha(colors.shadow, 0.2)}`,
      accent: `0px 6px 16px ${applyAlpha(colors.accent, 0.32)}`,
    },
  };
}
