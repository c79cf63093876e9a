export const spacing = { gutter: 16, cardGap: 8, cardPadding: 16, section: 24 };

export const radii = { field: 14, card: 20, sheet: 28, hero: 40, pill: 999 };

/** Riders wear gloves, so this exceeds both platforms' minimum. */
export const TOUCH_TARGET_SIZE = 48;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
