export const SPACING = { lg: 16, md: 12, sm: 8, xl: 20, xs: 4, xxl: 32 };

export const SCREEN_GUTTER = SPACING.xl;

export const RADII = { card: 16, control: 12, full: 999, sheet: 24 };

export const MIN_TOUCH_SIZE = 44;

export const MOTION_DURATION_MS = 250;
