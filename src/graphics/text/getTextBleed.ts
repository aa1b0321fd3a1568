/** Barlow's vertical metrics, in ems. */
const ASCENT = 1;
const DESCENT = 0.2;
/** The extremes of its glyphs, such as Ẳ and Ậ, from the baseline. */
const MAX_GLYPH_HEIGHT = 1.1;
const MAX_GLYPH_DEPTH = 0.26;

/** Returns how far glyphs can reach above and below their line, where a text view clips them. */
export function getTextBleed(
  fontSize: number,
  lineHeight: number,
): { top: number; bottom: number } {
  const leading = lineHeight - (ASCENT + DESCENT) * fontSize;
  // Both platforms split the leading evenly, except that iOS takes a negative one from the top.
  const topLeading = Math.min(leading, leading / 2);
  return {
    top: Math.max(0, (MAX_GLYPH_HEIGHT - ASCENT) * fontSize - topLeading),
    bottom: Math.max(0, (MAX_GLYPH_DEPTH - DESCENT) * fontSize - leading / 2),
  };
}
