import generatedWidths from './advanceWidths.generated.json';

export type FontRole = 'text' | 'textBold' | 'heading' | 'display';

export const FIRST_CODE_POINT = 0x20;
export const LAST_CODE_POINT = 0x7e;
export const UNITS_PER_EM = 1000;

/** Indexed by code point minus FIRST_CODE_POINT. Written by `npm run generate:widths`. */
export const ADVANCE_WIDTHS: Readonly<Record<FontRole, readonly number[]>> = generatedWidths;
