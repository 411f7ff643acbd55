export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tag: 8, control: 10, card: 16, hero: 24, pill: 999 };
export const ICON_SIZE = { sm: 16, md: 20, lg: 24 };
export const MIN_TOUCH_SIZE = 48;
export const FIELD_HEIGHT = 52;
export const ANIMATION_DURATION_MS = 200;
/** Caps the system text scale where text cannot wrap: grid cells, tab labels and hero figures. */
export const MAX_FIXED_FONT_SCALE = 1.2;
/** The opacity of a bar segment whose amount is still to be paid. */
export const UNPAID_OPACITY = 0.42;
