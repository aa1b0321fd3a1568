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
export const ICON_SIZES = {
  xxs: 12,
  xs: 14,
  sm: 16,
  md: 18,
  lg: 20,
  standard: 22,
  xl: 28,
  xxl: 36,
} as const;
export const FLAG_WIDTHS = { xs: 18, sm: 21, md: 27, lg: 30, xl: 48 } as const;
export const OUTLINE_WIDTH = 2;
export const THIN_OUTLINE_WIDTH = 1;
export const SHADOW_OFFSET = 3;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
export const OPACITIES = { pressed: 0.6, muted: 0.45, disabled: 0.4 } as const;
