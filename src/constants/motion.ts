export const DURATION_MS = { short: 150, long: 300 } as const;

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.8;
