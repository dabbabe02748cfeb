export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40, giant: 48 } as const;

export const GUTTER = spacing.lg;
export const BORDER_WIDTH = 2;
export const MIN_TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 52;
export const HEADER_HEIGHT = 68;
export const MAX_CONTENT_WIDTH = 600;
export const GRID_GAP = spacing.md;
export const PHOTO_ASPECT_RATIO = 3 / 4;
export const DISABLED_OPACITY = 0.45;
export const PRESSED_SCALE = 0.96;
export const MAX_FONT_SCALE = 2;

export const tabBarMetrics = { height: 56, maxWidth: 420, bottomOffset: 10, reservedHeight: 88 } as const;

export const durationsMs = { pressIn: 80, pressOut: 140, selection: 170, fade: 180, sheet: 240, pulse: 800 } as const;
