/** No screen draws smaller text, in points. Text that cannot fit at this size wraps or is omitted. */
export const MIN_FONT_SIZE = 10;
