export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;
export const FIELD_HEIGHT = 52;
export const RADII = { badge: 5, chip: 8, field: 9, card: 14, sheet: 20, pill: 999 };
