/** A 4 px grid. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const corner = { card: 8, sheet: 16 } as const;

export const TOUCH_TARGET = 48;

/** The most that text grows in bars and titles, to leave room for the rest. */
export const TIGHT_FONT_SCALE = 1.3;

/** Keeps lines readable on a tablet. */
export const CONTENT_MAX_WIDTH = 640;
