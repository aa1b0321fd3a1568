export const SPACING = {
  hairline: 1,
  xxs: 2,
  xs: 4,
  tight: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;
export const RADII = { sm: 3, md: 5, lg: 8, pill: 999 } as const;
export const OUTLINE_WIDTH = 2;
export const THIN_OUTLINE_WIDTH = 1;
export const SHADOW_OFFSET = 3;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
export const OPACITIES = { pressed: 0.6, muted: 0.45, disabled: 0.4 } as const;
