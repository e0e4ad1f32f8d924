// Spacing, corner radii and sizes, in points.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADIUS = { field: 12, button: 14, card: 16, sheet: 22, emergencyCard: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
