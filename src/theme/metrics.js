export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { icon: 12, button: 14, card: 20, sheet: 28, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export const BUTTON_HEIGHT = 52;

export const ANIMATION_DURATION_MS = 200;
