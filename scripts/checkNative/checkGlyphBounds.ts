import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { getTextBleed } from '../../src/graphics/text/getTextBleed';
import { FONT_DIRECTORY, listFiles } from './projectFiles';

/** In ems, from tighter than any wrapped name or image title to looser than any label. */
const LINE_HEIGHT_RATIOS = [1, 1.02, 1.04, 1.2, 1.25, 1.6];

/** Returns each platform's distance from the top of a line to its baseline, in font units. */
function getBaselineOffsets({ ascent, descent }: Font, lineHeight: number): Record<string, number> {
  const centeredOffset = (lineHeight + ascent + descent) / 2;
  return {
    android: centeredOffset,
    // RCTAttributedTextUtils.mm centers a line only when it is at least as tall as its font.
    ios: lineHeight < ascent - descent ? lineHeight + descent : centeredOffset,
  };
}

export function checkGlyphBounds(): string {
  const fontPaths = listFiles(FONT_DIRECTORY, /\.ttf$/);
  for (const fontPath of fontPaths) {
    const font = createFont(readFileSync(fontPath)) as Font;
    for (const ratio of LINE_HEIGHT_RATIOS) {
      const lineHeight = font.unitsPerEm * ratio;
      const { top, bottom } = getTextBleed(font.unitsPerEm, lineHeight);
      for (const [platform, offset] of Object.entries(getBaselineOffsets(font, lineHeight))) {
        assert.ok(
          Math.round(top + offset) >= font.bbox.maxY &&
            Math.round(bottom + lineHeight - offset) >= -font.bbox.minY,
          `${platform} clips the glyphs of ${fontPath} at a line height of ${ratio} em`,
        );
      }
    }
  }
  return `no glyph of ${fontPaths.length} fonts is clipped`;
}
