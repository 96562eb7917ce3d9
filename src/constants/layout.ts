export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  tile: 8,
  control: 12,
  card: 16,
  /** Fully round on one line of text. Unlike `full`, it does not cut into a label that wraps. */
  pill: 22,
  full: 999,
} as const;

export const ICON_SIZE = { sm: 14, md: 18, lg: 24, xl: 30 } as const;

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 52;
export const BORDER_WIDTH = 1;
export const DIMMED_OPACITY = 0.5;
