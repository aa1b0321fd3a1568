export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { sm: 3, md: 5, lg: 8, pill: 999 } as const;
export const OUTLINE_WIDTH = 2;
export const SHADOW_OFFSET = 3;
export const MIN_TOUCH_SIZE = 44;
